import { flagKindOf, isWaiting, punchesOfCause } from '@team-attendance/rules';

// What a member's waiting requests already hold, so that Home does not ask for it again.

const changesIn = (requests) => requests.filter(isWaiting).flatMap(({ changes }) => changes ?? []);

/** The changes asked for of this punch. */
export const changesOfPunch = (id, requests) =>
  changesIn(requests).filter(({ punchId }) => punchId === id);

const isTakenBack = (id, requests) => changesOfPunch(id, requests).some(({ op }) => op === 'void');

const adds = (requests, types, { from, to = Infinity }) =>
  changesIn(requests)
    .filter(({ op, type }) => op === 'add' && types.includes(type))
    .map(({ deviceTime }) => Date.parse(deviceTime))
    .some((time) => time > from && time <= to);

/** For the clock-out that a shift lacks; see `openEndOf`. */
export const isEndAskedFor = ({ id, start, to }, requests) =>
  isTakenBack(id, requests) || adds(requests, ['clock_out'], { from: start, to });

/** For a running break, given the replay's step that began it. */
export const isBreakEndAskedFor = ({ punch, time }, requests) =>
  isTakenBack(punch.id, requests) || adds(requests, ['break_end', 'clock_out'], { from: time });

/** Whether one of a cause's punches is to be changed, or the one that it lacks added. */
export function isCauseAskedAbout(cause, day, requests) {
  const ids = Object.values(punchesOfCause(cause, day)).map((punch) => punch?.id);
  const { lacks } = flagKindOf(cause.flag);
  const changes = changesIn(requests.filter(({ date }) => date === day.date));
  // A version is asked for by voiding the other one, whose punches the cause does not name.
  if (cause.flag === 'two_versions' && changes.some(({ op }) => op === 'void')) return true;
  return changes.some(({ op, type, punchId }) =>
    op === 'add' ? !lacks || type === lacks : ids.includes(punchId),
  );
}
