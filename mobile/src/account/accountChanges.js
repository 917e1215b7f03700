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
    throw new Refusal(
      'unsent',
      'Not everything has been sent yet. Find a signal, and wait until Home says “All sent”.',
    );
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
    throw new Refusal(
      error.code,
      'That was saved, but the connection then dropped. The app catches up once it is back.',
    );
  }
  return reply;
}

const notDone = () => new Refusal('not_done', 'That did not reach the server. Try again.');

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

/** Resolves with the new tokens. If a try whose reply was lost got through, the new password is the current one. */
export const setPassword = ({ calls }, passwords) =>
  calls.setPassword(passwords).catch((error) => {
    if (error.code !== 'wrong_password') throw error;
    return calls.setPassword({ ...passwords, currentPassword: passwords.newPassword });
  });

/** Nobody could send anything for this account afterwards, so what is set aside stops it too. */
export async function deleteAccount({ engine, calls }, password) {
  await sendFirst(engine, Boolean);
  await calls.deleteAccount(password).catch(async (error) => {
    if (!error.mayBeSaved) throw error;
    const failure = await engine.pull();
    if (!failure) throw notDone();
    if (failure.code !== 'signed_out') throw error;
  });
}
