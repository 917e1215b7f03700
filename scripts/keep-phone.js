// Has a release's own app work two days, the second with no signal, and notes what it stored and showed.
// Usage: node scripts/keep-phone.js CHECKOUT_OF_THE_RELEASE e2e/sync/releases/VERSION.json
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

const [checkout, file] = process.argv.slice(2).map((place) => path.resolve(place));
const { startServer } = await import(path.join(checkout, 'server/test/support/server.js'));
const { signedInPhone } = await import(path.join(checkout, 'e2e/sync/support.js'));

const HOUR = 3_600_000;
const world = await signedInPhone(await startServer());
const { phone, tap, wait, finish, siteIds } = world;

async function workADay(date) {
  const { punches } = await tap('clock_in_with_travel', { siteId: siteIds[0] });
  await finish(phone.engine.relabel(punches[1].id, { workType: 'Paving' }));
  for (const action of ['arrive', 'break_start', 'break_end', 'site_switch', 'clock_out']) {
    await wait(HOUR);
    await tap(action, action === 'site_switch' ? { siteId: siteIds[1] } : {});
  }
  await finish(phone.engine.setNote(date, `Rain on ${date}`));
  await finish(phone.engine.askForFix?.({ date, reason: 'I left later' }));
}

await workADay('2026-03-06');
await wait(19 * HOUR);
world.signal('lost_request');
await workADay('2026-03-07');
await finish(phone.engine.chooseForNextShift({ siteId: siteIds[1] }));

phone.disk.delete('tokens');
const kept = {
  now: new Date(phone.now()).toISOString(),
  days: world.daysOnPhone(phone).map(({ date, workedMin, sites }) => ({ date, workedMin, sites })),
  kinds: phone.entries.map(({ kind }) => kind),
  disk: Object.fromEntries(phone.disk),
};
await writeFile(file, `${JSON.stringify(kept, null, 2)}\n`);
process.exit(0);
