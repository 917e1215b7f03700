import { statusAt } from '#rules';

import { createWorld } from './world.js';

let lastSeed = 0;

/** A member signed in on one phone, with events running in their natural order. */
export async function signedInPhone(server, settings) {
  const world = await createWorld(server, { seed: ++lastSeed, settings });
  const { scheduler, people } = world;
  const [person] = people;
  const phone = await world.addPhone();
  await scheduler.finish(world.signIn(phone, person));

  const wait = (ms) => scheduler.finish(scheduler.advance(ms));
  return {
    ...world,
    finish: scheduler.finish,
    person,
    phone,
    wait,
    /** Taps a second after whatever came before, and lets everything that follows happen. */
    async tap(action, more, locate) {
      await wait(1000);
      return scheduler.finish(phone.engine.tap({ action, ...more }, locate));
    },
    signal: (fate) => (phone.fateOf = () => fate),
    status() {
      const { standing, calendar } = phone.ownLog;
      return statusAt(standing, phone.now(), calendar.dateOf(phone.now())).status;
    },
    typesOnServer: async (whose = person) =>
      (await world.punchesOnServer(whose)).map(({ type }) => type),
  };
}
