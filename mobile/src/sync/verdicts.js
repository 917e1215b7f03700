import { Refusal } from '@team-attendance/rules';

/** Our server says that this very request can never succeed. Anything else is worth another try. */
export const isFinalRefusal = (error) => [400, 404, 409, 413, 415].includes(error.status);

/** Narrower, for punches: they name nothing that can be missing, so a 404 is about the address. */
export const isFaultOfBody = (error) => [400, 413].includes(error.status);

export const noVerdict = () => new Refusal('no_verdict', 'server:no_verdict');

/** A reply confirms an entry only by naming it: a gateway's empty success does not. */
export function expectNamed(named, wanted) {
  if (named !== wanted) throw noVerdict();
}

/**
 * For an entry that takes a call for each of its `items`. Has `confirm` save the replies that came,
 * and is refused for good only once nothing else is left to try.
 */
export async function sendEach(items, send, confirm) {
  const outcomes = await Promise.allSettled(items.map(send));
  const replies = outcomes.filter(({ status }) => status === 'fulfilled').map(({ value }) => value);
  if (replies.length > 0) await confirm(replies);
  const errors = outcomes.filter(({ status }) => status === 'rejected').map(({ reason }) => reason);
  if (errors.length > 0) throw errors.find((error) => !isFinalRefusal(error)) ?? errors[0];
}
