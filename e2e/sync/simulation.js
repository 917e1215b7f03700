import assert from 'node:assert/strict';

import { MINUTE } from '#rules';

import { createEvents } from './events.js';
import { checkRequests, checkTaps, checkView } from './promises.js';
import { createWorld } from './world.js';

const EVENTS_PER_RUN = 60;

/** One seeded run of two people sharing two phones. Throws if a promise of docs/sync.md is broken. */
export async function simulate(server, { seed, tamper, withRestores }) {
  const world = await createWorld(server, { seed, shuffled: true, tamper });
  const { chance, scheduler, people } = world;
  const phones = [await world.addPhone(), await world.addPhone()];
  for (const phone of phones) await scheduler.finish(world.signIn(phone, chance.pick(people)));
  const [android, iPhone] = phones;
  android.writeFails = () => chance.odds(0.05);
  iPhone.writeFails = (key) => chance.odds(0.05) && (/^outbox/.test(key) ? 'lingers' : true);

  const backups = withRestores && [await world.backUp()];
  const story = { taps: [], requests: [], voided: new Set(), times: new Set(), backups };
  const events = createEvents(world, story);
  for (let count = 0; count < EVENTS_PER_RUN; count++) {
    chance.pick(events)(chance.pick(phones));
    await scheduler.runSteps(chance.pick([0, 1, 2, 5, 10, 40]));
    for (const phone of phones) checkView(phone, people, story);
  }

  // The trouble ends. Whoever is signed in does nothing more: their phone must catch up by itself.
  for (const phone of phones) Object.assign(phone, { fateOf: () => 'ok', writeFails: () => false });
  await scheduler.runSteps();
  for (let minutes = 0; minutes < 2; minutes++) await scheduler.finish(scheduler.advance(MINUTE));
  // An idle phone learns of a restore at its next sync.
  if (withRestores) for (const phone of phones) await scheduler.finish(phone.engine?.sync());
  const inUse = phones.filter((phone) => phone.engine);
  // Rightly set aside: what an admin's correction or answer overtook, or names a voided punch that is gone.
  const overtaken = ['corrected', 'conflict', ...(withRestores ? ['not_found'] : [])];
  const isStuck = ({ kind, problem }) => kind === 'punches' || !overtaken.includes(problem?.code);
  for (const phone of inUse)
    assert.deepEqual(phone.entries.filter(isStuck), [], 'an entry is stuck');
  for (const phone of inUse) {
    const person = people.find(({ userId }) => userId === phone.device.getState().user.id);
    await scheduler.finish(phone.engine.pull());
    assert.deepEqual(world.daysOnPhone(phone), await world.daysOnServer(person), 'the days differ');
  }

  for (const person of people) {
    for (const phone of phones) {
      await scheduler.finish(phone.device.signOut());
      await scheduler.finish(world.signIn(phone, person));
    }
    checkTaps(person, await world.punchesOnServer(person), story);
    checkRequests(person, await world.requestsOnServer(person), story);
    assert.deepEqual(
      world.daysOnPhone(phones[1]),
      await world.daysOnServer(person),
      'the days differ',
    );
  }
  return story.taps.filter(({ outcome }) => outcome === 'shown').length;
}
