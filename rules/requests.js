import { idOfChange, joinChanges, outstandingChanges } from './changes.js';
import { compareCorrection } from './correctionPreview.js';
import { MAX_REQUEST_CHANGES } from './corrections.js';
import { fields, problemWith, refuseInput } from './fields.js';
import { replayLog } from './replay.js';
import { totalsOf } from './totals.js';

// A request never changes, so an answer is to exactly what the admin saw. A further mend of its day
// makes a new one that holds both, and the old one is withdrawn as `replacedBy` it.

export function refuseTooManyChanges(changes) {
  if (changes.length <= MAX_REQUEST_CHANGES) return;
  refuseInput('request:too_many_changes', { max: MAX_REQUEST_CHANGES });
}

export const isWaiting = ({ state }) => state === 'waiting';

/** A later mend names an add by its id. One that came with none gets the same on phone and server. */
export const changesOf = ({ id = 'unsent', changes = [] }) =>
  changes.map((change, at) =>
    change.op === 'add' && !change.id
      ? { ...change, id: id.slice(0, -2) + at.toString(16).padStart(2, '0') }
      : change,
  );

/**
 * The reason of a request that a phone makes by itself. It travels inside people's own text, and
 * released apps and servers hold it, so it is a fixed mark that a screen puts into its language.
 */
export const LOST_CORRECTION =
  'This correction was lost when the server was restored from a backup.';

const REASON_SEPARATOR = ' · ';

/** Each reason once. The oldest give way to the limit; the day's history keeps them. */
function joinReasons(reasons) {
  const all = [...new Set(reasons.filter(Boolean).flatMap((each) => each.split(REASON_SEPARATOR)))];
  const joinedFrom = (_, at) => all.slice(at).join(REASON_SEPARATOR);
  return all.map(joinedFrom).find((text) => !problemWith(fields.reason, text)) ?? '';
}

const adds = (request, ids) =>
  changesOf(request).some(({ op, id }) => op === 'add' && ids.includes(id));

/**
 * The `{reason, changes}` of a day's one waiting request once it has a `mend`: `{date, reason, changes,
 * drops}`, where `drops` are the punches whose changes are taken back. `requests` are the member's,
 * oldest first. The mend may have been made before its phone heard of an answer.
 */
export function withMend(requests, mend, punches) {
  const { date, drops = [] } = mend;
  const ofDay = requests.filter((request) => request.date === date);
  // A change to a shift that has since been turned down means nothing without the rest of it.
  const builtOn = ofDay.findLast((request) => adds(request, changesOf(mend).map(idOfChange)));
  const isRevived = (request) =>
    request === builtOn && request.state !== 'approved' && !request.replacedBy;
  const held = ofDay.filter((request) => isWaiting(request) || isRevived(request));
  const kept = held
    .reduce((list, request) => joinChanges(list, changesOf(request), punches), [])
    .filter((change) => !drops.includes(idOfChange(change)));
  const voids = drops
    .filter((id) => ofDay.some((request) => request.state === 'approved' && adds(request, [id])))
    .map((punchId) => ({ op: 'void', punchId }));
  return {
    reason: joinReasons([...held, mend].map(({ reason }) => reason)),
    changes: outstandingChanges(
      joinChanges(kept, [...voids, ...changesOf(mend)], punches),
      punches,
    ),
  };
}

/** What waits about a date, as `{reason, changes}`. Both are empty if nothing does. */
export const heldOn = (requests, date, punches) => withMend(requests, { date }, punches);

/** `requests` once a new one has taken the place of those that waited about its day. */
export const withNewRequest = (requests, request) => [
  ...requests.map((old) =>
    isWaiting(old) && old.date === request.date
      ? { ...old, state: 'withdrawn', replacedBy: request.id }
      : old,
  ),
  request,
];

/** What approving a request would do: `{refusal, days: [{date, before, after}]}`, in totals. */
export function previewOfRequest(punches, request, { hours, now }) {
  const terms = { date: request.date, hours, now };
  const { days = [], conflict } = compareCorrection(punches, changesOf(request), terms);
  return {
    refusal: conflict,
    days: days.map(({ before, after }) => ({
      date: before.date,
      before: totalsOf(before.segments),
      after: totalsOf(after.segments),
    })),
  };
}

/** The worked minutes that a preview adds, or takes away. */
export const gainOf = ({ days }) =>
  days.reduce((sum, { before, after }) => sum + after.workedMin - before.workedMin, 0);

/** The replay of `punches` as it would be with every waiting request that fits approved. */
export const replayAsAsked = (punches, requests, { hours, now }) =>
  requests.filter(isWaiting).reduce(
    (replay, request) => {
      const terms = { date: request.date, hours, now };
      return compareCorrection(replay.punches, changesOf(request), terms).replay ?? replay;
    },
    replayLog(punches, hours),
  );

/** A request's state, except that an answer to mere words which changed nothing is `replied`. */
export function outcomeOfRequest({ state, changes = [], gainedMin = null }) {
  const isAnswered = state === 'approved' || state === 'declined';
  return isAnswered && changes.length === 0 && gainedMin === null ? 'replied' : state;
}

/** The latest answered request of each date, the newest answer first. None where the member has asked again. */
export function latestAnswers(requests) {
  const askedAgain = new Set(requests.filter(isWaiting).map(({ date }) => date));
  return requests
    .filter(({ state, date }) => ['approved', 'declined'].includes(state) && !askedAgain.has(date))
    .reverse()
    .sort((a, b) => Date.parse(b.answeredAt) - Date.parse(a.answeredAt))
    .filter(({ date }, at, all) => all.findIndex((each) => each.date === date) === at);
}
