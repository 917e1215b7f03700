import { MINUTE } from '#rules';

import { crewViewOf } from '../../mobile/src/taps/crewView.js';
import { ok } from '../../server/test/support/server.js';
import { addWithoutAccount, setLeading } from './crews.js';
import { signedInPhone } from './support.js';

const namesOf = (people) => people.map(({ displayName }) => displayName);

/** Mia leads, at 07:00. Omar and Pia have no account, and Noor has one. */
export async function leadsPhone(server, settings) {
  const world = await signedInPhone(server, settings);
  const { phone, finish, wait, person } = world;
  await setLeading(world, person, true);
  const [omar, pia] = [
    await addWithoutAccount(world, 'Omar'),
    await addWithoutAccount(world, 'Pia'),
  ];
  const noor = await world.addMember('Noor');
  await finish(phone.engine.sync());

  const crew = () => crewViewOf(phone.engine.getState(), phone.now());
  const forPeople =
    (action) =>
    async (people, ...rest) => {
      await wait(1000);
      return finish(
        phone.engine[action](
          people.map(({ memberId }) => memberId),
          ...rest,
        ),
      );
    };
  return {
    ...{ ...world, omar, pia, noor, crew },
    choose: forPeople('chooseCrew'),
    join: forPeople('joinCrew'),
    leave: forPeople('leaveCrew'),
    release: forPeople('releaseFromCrew'),
    /** The names in one of the crew's lists. */
    names: (list = 'companions') => namesOf(crew()[list]),
    /** A punch from Noor's own phone. */
    noorTaps: (type) =>
      ok(
        noor.post('/punches', {
          punches: [
            { id: crypto.randomUUID(), type, deviceTime: new Date(phone.now()).toISOString() },
          ],
        }),
      ),
    async reconnect() {
      world.signal('ok');
      await wait(MINUTE);
      await finish(phone.engine.sync());
    },
    /** Each one's worked minutes, day by day, on the server. */
    workedOf: (people) =>
      Promise.all(
        people.map(async (each) => (await world.daysOnServer(each)).map((day) => day.workedMin)),
      ),
  };
}
