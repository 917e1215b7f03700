import assert from 'node:assert/strict';

import { MINUTE } from '#rules';

import { addCrews, checkOrderOfArrival, createCrewEvents } from './crews.js';
import { createEvents } from './events.js';
import { checkRequests, checkTaps, checkView } from './promises.js';
import { createWorld } from './world.js';

const EVENTS_PER_PHONE = 30;

/**
 * One seeded run of two people sharing two phones, or `withCrews` of two leads and their people on three.
 * Throws if a promise of docs/sync.md is broken. Resolves with the taps that showed success.
 */
export async function simulate(server, { seed, tamper, withRestores, withCrews }) {
  const world = await createWorld(server, { seed, shuffled: true, tamper });
  const { chance, scheduler, people } = world;
  const bystander = withCrews && (await addCrews(world));
  const phones = [];
  for (const person of people) {
    phones.push(await world.addPhone());
    await scheduler.finish(world.signIn(phones.at(-1), withCrews ? person : chance.pick(people)));
  }
  const [android, iPhone] = phones;
  android.writeFails = () => chance.odds(0.05);
  iPhone.writeFails = (key) => chance.odds(0.05) && (/^outbox/.test(key) ? 'lingers' : true);

  const backups = withRestores && [await world.backUp()];
  const story = {
    phones,
    taps: [],
    undos: [],
    requests: [],
    voided: new Set(),
    times: new Set(),
    backups,
  };
  const crewEvents = withCrews ? (tap) => createCrewEvents(world, story, tap) : null;
  const events = createEvents(world, story, crewEvents);
  for (let count = 0; count < EVENTS_PER_PHONE * phones.length; count++) {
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
  const isStuck = ({ punches, problem }) => punches || !overtaken.includes(problem?.code);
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
    checkRequests(person, await world.requestsOnServer(person), story);
    assert.deepEqual(
      world.daysOnPhone(phones.at(-1)),
      await world.daysOnServer(person),
      'the days differ',
    );
  }
  const stored = (await Promise.all(world.everybody.map(world.punchesOnServer))).flat();
  checkTaps(stored, story);
  if (withCrews) {
    assert.deepEqual(
      await world.punchesOnServer(bystander),
      [],
      'someone never chosen has a punch',
    );
    await checkOrderOfArrival(server, world, seed);
  }
  return story.taps.filter(({ outcome }) => outcome === 'shown');
}
