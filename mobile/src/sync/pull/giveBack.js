/** Puts what the server has `lost` into the outbox. Do it before the copy that shows it is overwritten. */
export async function giveBack(lost, memberId, outbox) {
  for (const entry of lost) await outbox.add({ ...entry, memberId });
  // A change that reached the server before the lost punch that it names was refused for that.
  if (lost.length > 0) await outbox.release(({ problem }) => problem.code === 'not_found');
}
