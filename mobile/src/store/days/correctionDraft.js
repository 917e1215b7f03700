import {
  compareCorrection,
  idOfChange,
  isChangeMade,
  isSameMinute,
  labelsThatDiffer,
  MINUTE,
  minutesBetween,
  outstandingChanges,
  REFUSED_ON_ARRIVAL,
  replayLog,
  SEGMENT_OPENERS,
  toInstant,
} from '@team-attendance/rules';

import { wordRefusal } from '../../words/refusals';

/** The day's punches and the added ones, each as `{saved, change, punch}`, in their new order. */
function draftRows(saved, changes, corrected) {
  const added = changes.filter(({ op, id }) => op === 'add' && !saved.some((p) => p.id === id));
  return [...saved, ...added]
    .map((base) => {
      const change = changes.find((each) => idOfChange(each) === base.id);
      const { op, ...entered } = change ?? {};
      const punch = corrected?.find(({ id }) => id === base.id) ?? {
        ...base,
        ...entered,
        ...(op && { rejectReason: op === 'void' ? 'voided' : null }),
      };
      return { saved: op === 'add' ? null : base, change, punch };
    })
    .sort((a, b) => a.punch.deviceTime.localeCompare(b.punch.deviceTime));
}

/** What saving `changes` would do: `{rows, days}`, or `{rows, conflict}` with the sentence that says why not. */
export function previewCorrection(punches, changes, terms) {
  const saved = replayLog(punches, terms.hours).punches.filter(({ date }) => date === terms.date);
  const left = outstandingChanges(changes, punches);
  const { replay, days, conflict } = compareCorrection(punches, left, terms);
  return {
    rows: draftRows(saved, changes, replay?.punches),
    days,
    conflict: conflict && wordRefusal(conflict),
  };
}

/** The edit that gives a saved punch the time and labels entered for it, or null if it has them. */
export function editOf(saved, entered) {
  const { deviceTime, siteName } = entered;
  const hasMoved = !isSameMinute(saved.deviceTime, deviceTime);
  const labels = SEGMENT_OPENERS.includes(saved.type) ? labelsThatDiffer(entered, saved) : [];
  const rejoins = REFUSED_ON_ARRIVAL.includes(saved.rejectReason);
  if (!hasMoved && labels.length === 0 && !rejoins) return null;
  return {
    op: 'edit',
    punchId: saved.id,
    ...(hasMoved && { deviceTime }),
    ...Object.fromEntries(labels.map((name) => [name, entered[name]])),
    ...(siteName && { siteName }),
  };
}

/** The changes that add a whole shift. A break of `breakMin` is put in its middle. */
export function changesForShift({ start, end, breakMin, site }, newId) {
  const breakStart = start + Math.floor((minutesBetween(start, end) - breakMin) / 2) * MINUTE;
  const pause = [
    ['break_start', breakStart],
    ['break_end', breakStart + breakMin * MINUTE],
  ];
  return [['clock_in', start, site], ...(breakMin > 0 ? pause : []), ['clock_out', end]].map(
    ([type, time, labels]) => ({
      op: 'add',
      id: newId(),
      type,
      deviceTime: toInstant(time),
      ...labels,
    }),
  );
}

function changeBetween(before, after) {
  if (!before) return after.editedBy ? 'add' : null;
  if (after.rejectReason === 'voided') return before.rejectReason === 'voided' ? null : 'void';
  const isSame = before.deviceTime === after.deviceTime && !labelsThatDiffer(after, before).length;
  return isSame ? null : 'edit';
}

/**
 * What others have done to the day of `date` since its punches were `seen`, as entries of a history.
 * A new tap is none: it only moves the preview. Nor is what the draft's own `changes` would do.
 */
export function changesByOthers(seen, punches, { date, changes }) {
  const seenById = new Map(seen.map((punch) => [punch.id, punch]));
  return punches.flatMap((after) => {
    const before = seenById.get(after.id);
    const op = [before?.date, after.date].includes(date) && changeBetween(before, after);
    const own = changes.find((change) => idOfChange(change) === after.id);
    if (!op || (own && (own.op === 'add' || isChangeMade(own, after)))) return [];
    return [{ op, punchType: after.type, before, after }];
  });
}

const USUAL_NEXT = { break_start: 'break_end', travel_start: 'arrive', clock_out: 'clock_in' };

/** The kind of punch that someone most likely wants to add after `rows`. */
export function likelyNextType(rows) {
  const last = rows.findLast(({ punch }) => !punch.rejectReason)?.punch;
  return last ? (USUAL_NEXT[last.type] ?? 'clock_out') : 'clock_in';
}
