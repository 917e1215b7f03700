import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { addCrew, at, punch } from './support/log.js';
import { drawPhoto } from './support/photos.js';
import { ok, startServer } from './support/server.js';

const server = await startServer();
const JPEG = await drawPhoto();

/** A night shift that began just after midnight on the 9th, with a note and a photo. */
async function addNightShift() {
  const crew = await addCrew(server);
  const { member } = crew;
  async function addExtras(date, note, photos) {
    await ok(member.post(`/days/${date}/note`, { note }));
    for (let count = 0; count < photos; count++) {
      const headers = { 'content-type': 'image/jpeg' };
      await ok(member.post(`/photos?id=${randomUUID()}&date=${date}`, JPEG, { headers }));
    }
  }
  const clockIn = punch('clock_in', at('00:10', 9));
  await crew.send(clockIn, punch('clock_out', at('06:00', 9)));
  await addExtras('2026-03-09', 'Gate left open', 1);

  async function moveToEveningBefore() {
    await ok(crew.correct({ op: 'edit', punchId: clockIn.id, deviceTime: at('23:50', 8) }));
    const { dayExtras } = await ok(member.get('/sync'));
    return dayExtras.map(({ date, note, photos }) => [date, note, photos.length]).sort();
  }
  return { ...crew, addExtras, moveToEveningBefore };
}

test('a note and photos follow a shift that is corrected to another date', async () => {
  const { addExtras, moveToEveningBefore, days } = await addNightShift();
  await addExtras('2026-03-08', '', 4);
  assert.deepEqual(await moveToEveningBefore(), [['2026-03-08', 'Gate left open', 5]]);
  assert.equal((await days())[0].note, 'Gate left open');
});

test('they stay while another shift stays', async () => {
  const { send, moveToEveningBefore } = await addNightShift();
  await send(punch('clock_in', at('14:00', 9)), punch('clock_out', at('18:00', 9)));
  assert.deepEqual(await moveToEveningBefore(), [['2026-03-09', 'Gate left open', 1]]);
});

test('they replace nothing on the new date, and never make a sixth photo', async () => {
  const { addExtras, moveToEveningBefore } = await addNightShift();
  await addExtras('2026-03-08', 'Day off', 5);
  assert.deepEqual(await moveToEveningBefore(), [
    ['2026-03-08', 'Day off', 5],
    ['2026-03-09', 'Gate left open', 1],
  ]);
});
