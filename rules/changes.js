import { LABELS } from './relabelling.js';
import { minutesBetween } from './segments.js';
import { SEGMENT_OPENERS } from './statusFlow.js';

// Lists of changes (see corrections.js) that have not been applied yet.

export const idOfChange = (change) => change.punchId ?? change.id;

/** Times are typed to the minute, and a stored one may have seconds. */
export const isSameMinute = (a, b) => minutesBetween(Date.parse(a), Date.parse(b)) === 0;

export const labelsThatDiffer = (wanted, punch) =>
  LABELS.filter((name) => wanted[name] !== undefined && wanted[name] !== (punch[name] ?? null));

export function isChangeMade(change, punch) {
  if (change.op === 'void') return punch.rejectReason === 'voided';
  const hasTime = !change.deviceTime || isSameMinute(change.deviceTime, punch.deviceTime);
  // The server may have stored a site that was given by name under another id.
  const wanted = change.siteName && punch.editedBy ? { ...change, siteId: undefined } : change;
  return hasTime && labelsThatDiffer(wanted, punch).length === 0 && !punch.rejectReason;
}

/** The changes that `punches` do not show yet. An add that has arrived is from then on an edit. */
export const outstandingChanges = (changes, punches) =>
  changes.flatMap((change) => {
    const punch = punches.find(({ id }) => id === idOfChange(change));
    if (!punch || (change.op === 'add' && change.type !== punch.type)) return [change];
    if (isChangeMade(change, punch)) return [];
    const { id, type, ...entered } = change;
    return [change.op === 'add' ? { ...entered, op: 'edit', punchId: id } : change];
  });

const timeOf = ({ deviceTime }) => Date.parse(deviceTime);
const inTimeOrder = (punches) => [...punches].sort((a, b) => timeOf(a) - timeOf(b));
const addsIn = (changes) => changes.filter(({ op }) => op === 'add');

/** Each shift that `changes` add from end to end, as `{from, to, adds}`. */
function wholeShiftsIn(changes) {
  const adds = inTimeOrder(addsIn(changes));
  const ends = adds.filter(({ type }) => type === 'clock_in' || type === 'clock_out');
  return ends.flatMap((start, at) => {
    const end = ends[at + 1];
    if (start.type !== 'clock_in' || end?.type !== 'clock_out') return [];
    const [from, to] = [timeOf(start), timeOf(end)];
    return [{ from, to, adds: adds.slice(adds.indexOf(start), adds.indexOf(end) + 1) }];
  });
}

/** The adds of each shift in `older` that a shift in `newer` overlaps: it has been entered again. */
export function addsOfOverlappedShifts(older, newer) {
  const shifts = wholeShiftsIn(newer);
  return wholeShiftsIn(older)
    .filter((old) => shifts.some(({ from, to }) => from < old.to && old.from < to))
    .flatMap(({ adds }) => adds);
}

/** What has to come between two punches of one type, or they are one tap given two times. */
const PARTED_BY = {
  clock_in: ['clock_out'],
  clock_out: ['clock_in', 'travel_start'],
  break_start: ['break_end', 'clock_out'],
  break_end: ['break_start'],
  travel_start: ['arrive', 'clock_out'],
  arrive: ['travel_start'],
  site_switch: SEGMENT_OPENERS,
};

// A site that is not listed yet gets a new id each time that it is typed.
const isSameSite = (a, b) =>
  (a.siteId ?? null) === (b.siteId ?? null) || (Boolean(a.siteName) && a.siteName === b.siteName);

const isSameKind = (a, b) => a.type === b.type && (a.type !== 'site_switch' || isSameSite(a, b));

/** The punches, counted or not, where `changes` would put them. */
function timelineOf(punches, changes) {
  const byId = new Map(punches.map((punch) => [punch.id, punch]));
  for (const change of changes) {
    const id = idOfChange(change);
    if (change.op === 'void') byId.delete(id);
    else if (change.op === 'add' || byId.has(id)) byId.set(id, { ...byId.get(id), ...change, id });
  }
  return inTimeOrder([...byId.values()].filter(({ rejectReason }) => rejectReason !== 'voided'));
}

/** The adds in `older` whose tap `newer` gives another time. */
function addsOfRepeatedTaps(older, newer, punches) {
  const timeline = timelineOf(punches, [...older, ...newer]);
  const retimed = new Set(newer.filter(({ deviceTime }) => deviceTime).map(idOfChange));
  return addsIn(older).filter((add) => {
    const place = timeline.findIndex(({ id }) => id === add.id);
    const matters = (other) => isSameKind(add, other) || PARTED_BY[add.type].includes(other.type);
    const neighbours = [
      timeline.slice(0, place).findLast(matters),
      timeline.slice(place + 1).find(matters),
    ];
    return neighbours.some((other) => other && isSameKind(add, other) && retimed.has(other.id));
  });
}

/** The adds in `older` that `newer` takes the place of, though it does not name them. */
export function displacedAdds(older, newer, punches) {
  const named = new Set(newer.map(idOfChange));
  const others = older.filter((change) => !named.has(idOfChange(change)));
  const overlapped = addsOfOverlappedShifts(others, newer);
  const rest = others.filter((change) => !overlapped.includes(change));
  return [...overlapped, ...addsOfRepeatedTaps(rest, newer, punches)];
}

/** Two changes to one punch as one, or none if the second takes back what the first added. */
function combined(first, second) {
  if (second.op === 'void') return first.op === 'add' ? [] : [second];
  if (second.op === 'add' || first.op === 'void') return [second];
  const { op, punchId, ...entered } = second;
  const { siteName, ...withoutName } = first;
  return [{ ...(entered.siteId === undefined ? first : withoutName), ...entered }];
}

/** `older` and `newer` as one list, with a change for each punch. Where they disagree, `newer` stands. */
export function joinChanges(older, newer, punches) {
  const displaced = displacedAdds(older, newer, punches);
  const kept = older.filter((change) => !displaced.includes(change));
  return newer.reduce((list, change) => {
    const first = list.find((each) => idOfChange(each) === idOfChange(change));
    if (!first) return [...list, change];
    return list.flatMap((each) => (each === first ? combined(first, change) : [each]));
  }, kept);
}
