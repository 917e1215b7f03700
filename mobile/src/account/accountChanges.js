import { Refusal } from '@team-attendance/rules';

export async function pullOrThrow(engine) {
  const error = await engine.pull();
  if (error) throw error;
}

/** For whatever ends a membership: the outbox goes first, and what stays in it stops the change. */
async function sendFirst(engine, isInTheWay) {
  await engine.sync();
  const { profile, entries } = engine.getState();
  if (profile.member && entries.some(isInTheWay)) {
    throw new Refusal('unsent', 'outbox:unsent');
  }
}

const isWaiting = ({ problem }) => !problem;

/**
 * Makes a `call` that changes the membership, and saves the team's settings, sites and vehicles for
 * use offline. Where the reply is lost, `isDone(member)` tells from the membership what became of it.
 */
async function changeTeam(engine, call, isDone) {
  const reply = await call().catch(async (error) => {
    // A 403 is what a second try gets, once the first has ended the membership.
    if (!error.mayBeSaved && error.code !== 'forbidden') throw error;
    if (!isDone || (await engine.pull())) throw error;
    if (!isDone(engine.getState().profile.member)) throw error.mayBeSaved ? notDone() : error;
  });
  const error = await engine.pull();
  if (error) {
    throw new Refusal(error.code, 'network:dropped_after_write');
  }
  return reply;
}

const notDone = () => new Refusal('not_done', 'network:not_done');

// Each takes the signed-in user's `{engine, calls}`.

export const createTeam = ({ engine, calls }, team) =>
  changeTeam(engine, () => calls.createTeam(team));

export const joinTeam = ({ engine, calls }, invite) =>
  changeTeam(engine, () => calls.joinTeam(invite));

export async function leaveTeam({ engine, calls }) {
  await sendFirst(engine, isWaiting);
  await changeTeam(engine, calls.leaveTeam, (member) => !member?.active);
}

export async function discardTeam({ engine, calls }) {
  const { id } = engine.getState().profile.member;
  await sendFirst(engine, isWaiting);
  await changeTeam(engine, calls.discardTeam, (member) => member?.id !== id);
}

export const reopenTeam = ({ engine, calls }) =>
  changeTeam(engine, calls.reopenTeam, (member) => member?.active);

/** Nobody could send anything for this account afterwards, so what is set aside stops it too. */
export async function deleteAccount({ engine, calls }, proof) {
  await sendFirst(engine, Boolean);
  await calls.deleteAccount(proof).catch(async (error) => {
    if (!error.mayBeSaved) throw error;
    const failure = await engine.pull();
    if (!failure) throw notDone();
    if (failure.code !== 'signed_out') throw error;
  });
}
