import {
  addDays,
  DAY,
  daysOf,
  flagKindOf,
  idOfShift,
  isAccepted,
  isOnTheClock,
  isWaiting,
  latestAnswers,
  LONG_BREAK_AFTER,
  mayRelabel,
  MINUTE,
  minutesBetween,
  openEndOf,
  punchesOfCause,
  siteAtFix,
  stepsAheadOfClock,
  usualLengthBefore,
} from '@team-attendance/rules';

import { savedCrewOf } from '../../sync/savedCopy';
import { changesOfPunch, isBreakEndAskedFor, isCauseAskedAbout, isEndAskedFor } from './askedFor';
import { keyOfCause } from './useDismissed';
import { unclosedShiftsOf } from './useUnclosedShifts';

// What Home has to ask or tell a member, from their `shift` (see useShift).

const RECENT_DAYS = 14;
const ASKS_AFTERWARDS = 3 * DAY;

const isRecent = (instant, now) => now - Date.parse(instant) < RECENT_DAYS * DAY;

const NOT_COUNTED = ['sequence', 'future', 'inactive'];

/** The latest tap, if it does not count: Home's status would otherwise drop back with no word. */
function notCounted({ replay, requests, today }) {
  const punches = replay.punches.filter(({ byMemberId }) => !byMemberId);
  const arrivalOf = ({ serverTime }) => (serverTime ? Date.parse(serverTime) : Infinity);
  const last = punches.reduce((a, b) => (arrivalOf(b) >= arrivalOf(a) ? b : a), punches[0]);
  if (!NOT_COUNTED.includes(last?.rejectReason) || last.date < addDays(today, -1)) return [];
  if (isAccepted('rejected_punch', last) || changesOfPunch(last.id, requests).length > 0) return [];
  // A clock-in with travel is told by its clock-in.
  const punch = punches.find((each) => each.deviceTime === last.deviceTime && each.rejectReason);
  return [{ kind: 'not_counted', key: `not counted/${punch.id}`, punch }];
}

function wrongClock({ replay, requests, now }) {
  const steps = stepsAheadOfClock(replay, now);
  const isAskedFor = ({ punch }) => changesOfPunch(punch.id, requests).length > 0;
  if (steps.every(isAskedFor) || !isRecent(steps[0].punch.deviceTime, now)) return [];
  return [{ kind: 'wrong_clock', key: `clock/${steps.at(-1).punch.id}`, steps }];
}

/** Only while nothing but a break has followed the clock-in. */
function otherSite({ segment, stay, day, requests }, { sites, siteOf }) {
  const isFirstStay = stay?.punchIds[0] === segment?.shiftId && stay?.segments[0].kind === 'work';
  const site =
    isFirstStay &&
    siteAtFix(
      day.punches.find(({ id }) => id === segment.shiftId),
      sites,
    );
  if (!site || site.id === siteOf(segment.siteId).id) return [];
  if (changesOfPunch(segment.shiftId, requests).some((change) => 'siteId' in change)) return [];
  if (!stay.punches.every((punch) => mayRelabel(punch, 'siteId'))) return [];
  return [{ kind: 'other_site', key: keyOfOtherSite(segment), site: siteOf(site.id) }];
}

export const keyOfOtherSite = ({ shiftId }) => `site/${shiftId}`;

function longBreaks({ status, standing, day, now, question, replay, requests }) {
  if (question) return [];
  if (status === 'on_break') {
    if (isBreakEndAskedFor(replay.shifts.at(-1).steps.at(-1), requests)) return [];
    const minutes = minutesBetween(standing.lastPunchAt, now);
    const key = `on_break/${standing.lastPunchAt}`;
    return minutes * MINUTE > LONG_BREAK_AFTER ? [{ kind: 'running_break', key, minutes }] : [];
  }
  const isOfLastShift = ({ punchId }) =>
    replay.shifts.at(-1).steps.some(({ punch }) => punch.id === punchId);
  return day.causes
    .filter((cause) => cause.flag === 'long_break' && isOfLastShift(cause))
    .filter((cause) => !isCauseAskedAbout(cause, day, requests))
    .map((cause) => {
      const { first, last } = punchesOfCause(cause, day);
      const minutes = minutesBetween(Date.parse(first.deviceTime), Date.parse(last.deviceTime));
      return { kind: 'ended_break', key: keyOfCause(cause), minutes };
    });
}

/** A shift past the longest normal one has its own question and flag, so this is about shorter ones. */
function unusualLength({ replay, requests, now }, place) {
  const shift = replay.shifts[place];
  const { start, longAt, steps, state } = shift;
  const { usualMin, limitMin } = usualLengthBefore(replay.shifts, place) ?? {};
  const isDone = state === 'done';
  const [end, lastSign] = isDone
    ? [steps.at(-1).time, steps.at(-2).time]
    : [now, steps.at(-1).time];
  const minutes = minutesBetween(start, end);
  // A punch past the limit shows that they were still there.
  const isForgotten = minutes > limitMin && minutesBetween(start, lastSign) <= limitMin;
  const isPastLongest = isDone ? minutes > minutesBetween(start, longAt) : now >= longAt;
  if (!isForgotten || isPastLongest || now - end > ASKS_AFTERWARDS) return [];

  const facts = { key: `unusual/${idOfShift(shift)}`, start, minutes, usualMin };
  if (!isDone) {
    const open = openEndOf(replay, idOfShift(shift));
    return isEndAskedFor(open, requests) ? [] : [{ kind: 'running_long', ...facts, end: open }];
  }
  const { punch } = steps.at(-1);
  const isAnswered =
    punch.originalDeviceTime ||
    Date.parse(punch.tappedAt) > end ||
    requests.some(({ changes }) => changes?.some(({ punchId }) => punchId === punch.id));
  const within = { from: lastSign, to: end, longAt: start + limitMin * MINUTE };
  return isAnswered ? [] : [{ kind: 'ended_long', ...facts, within }];
}

/** The shift before the present one too: a forgotten clock-out is often tapped just before a clock-in. */
const unusualLengths = (shift) =>
  [1, 2]
    .map((back) => shift.replay.shifts.length - back)
    .flatMap((place) => (place < 0 ? [] : unusualLength(shift, place)));

/** Each question as `{kind, key}` with its facts, the most pressing first. */
export function questionsOf(shift, context) {
  // Of another's log, a lead's phone knows too little to ask.
  if (!shift.isOwn) return [];
  const asks = [notCounted, wrongClock, otherSite, longBreaks, unusualLengths];
  return asks.flatMap((ask) => ask(shift, context));
}

/**
 * Those whom a lead put on the clock and no button goes for any more (see useCrew). They are told of
 * once the lead's `own` shift is over, or sooner if theirs is overdue.
 */
export function leftBehindOf(crew, own) {
  const people = crew?.stillOn.filter((each) => !isOnTheClock(own) || !isOnTheClock(each)) ?? [];
  const key = ['left-behind', own.today, ...people.map(({ memberId }) => memberId)].join('/');
  return people.length > 0 ? [{ kind: 'left_behind', key, people }] : [];
}

/** The last tap for others that came after the right to lead had ended. Their shifts are as before it. */
export const lastUnledPunchOf = (state) =>
  savedCrewOf(state).punches.findLast(({ rejectReason }) => rejectReason === 'not_leading');

export const unledOf = (punch, { now }) =>
  punch && isRecent(punch.deviceTime, now) ? [{ kind: 'unled', key: `unled/${punch.id}` }] : [];

/** The latest answer about each day that has not been asked about again, as questions, newest first. */
export const answersOf = ({ requests, now }) =>
  latestAnswers(requests)
    .filter(({ answeredAt }) => isRecent(answeredAt, now))
    .map((request) => ({ kind: 'answer', key: `answer/${request.id}`, request }));

export const hasMended = (replay, requests) =>
  requests.length > 0 ||
  replay.punches.some(({ tappedAt, deviceTime }) => Date.parse(tappedAt) > Date.parse(deviceTime));

/**
 * What the member can still put right, newest first: `{date, key}` with an unclosed shift's `end`, a
 * waiting `request`, or a flag's `cause` and its `day`.
 */
export function looseEndsOf(shift, dismissed) {
  const { replay, requests, hours, now, today, question, segment } = shift;
  const told = new Set([...dismissed, ...longBreaks(shift).map(({ key }) => key)]);
  const unclosed = unclosedShiftsOf(replay, now);
  const waiting = requests.filter(isWaiting);
  // A wrong clock can date a punch any time ahead, and its member has to hear of it.
  const isShown = ({ date }) => date >= addDays(today, -RECENT_DAYS);
  const recent = { punches: replay.punches.filter(isShown), shifts: replay.shifts.filter(isShown) };
  const isAnsweredElsewhere = (cause, day) =>
    cause.flag === 'missing_clock_out' ||
    isCauseAskedAbout(cause, day, requests) ||
    unclosed.some(({ clockInId }) => clockInId === cause.punchId);

  const causes = daysOf(recent, hours, now).flatMap((bare) => {
    const day = { ...bare, punches: recent.punches.filter(({ date }) => date === bare.date) };
    return day.causes
      .filter((cause) => flagKindOf(cause.flag).memberMends && !isAnsweredElsewhere(cause, day))
      .map((cause) => ({ date: day.date, key: keyOfCause(cause), cause, day }));
  });
  const isInView = ({ id }) => id === question?.end.id || id === segment?.shiftId;
  return [
    ...unclosed
      .filter((end) => !isInView(end) && !isEndAskedFor(end, requests))
      .map((end) => ({ date: end.date, key: end.id, end }))
      .reverse(),
    ...waiting.map((request) => ({ date: request.date, key: request.id, request })),
    ...causes.filter(({ key }) => !told.has(key)).reverse(),
  ];
}
