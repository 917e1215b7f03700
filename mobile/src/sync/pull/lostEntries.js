import { labelsChangedBy, LOST_CORRECTION } from '@team-attendance/rules';

import { inWindow } from './fetchChanges.js';

const isVoided = ({ rejectReason }) => rejectReason === 'voided';

/** One id for one lost change, however often and on whichever phone it is found. */
const idOfLoss = ({ id, version }) => id.slice(0, -12) + version.toString(16).padStart(12, '0');

/** With its site's name, by which the server finds or makes a site that it has lost too. */
const withSiteName = (labels, { siteNames }) =>
  siteNames[labels.siteId] ? { ...labels, siteName: siteNames[labels.siteId] } : labels;

function punchEntry(punch, log) {
  const { id, type, deviceTime, siteId, vehicleId, workType, lat, lng, accuracyM, source } = punch;
  const tappedAt = punch.originalDeviceTime ? null : punch.tappedAt;
  const labels = withSiteName({ siteId, vehicleId, workType }, log);
  const sent = { id, type, deviceTime, tappedAt, source, lat, lng, accuracyM, ...labels };
  const by = punch.byMemberId && { byMemberId: punch.byMemberId };
  return { id, kind: 'punches', punches: [{ ...sent, ...by, restored: true }] };
}

function labelsLost([seen, stored], log) {
  const names = labelsChangedBy(seen, stored);
  return withSiteName(Object.fromEntries(names.map((name) => [name, seen[name]])), log);
}

function changeLost([seen, stored], log) {
  if (isVoided(stored)) return [];
  if (isVoided(seen)) return [{ op: 'void', punchId: seen.id }];
  const { deviceTime } = seen;
  const edits = {
    ...labelsLost([seen, stored], log),
    ...(deviceTime !== stored.deviceTime && { deviceTime }),
  };
  return Object.keys(edits).length > 0 ? [{ op: 'edit', punchId: seen.id, ...edits }] : [];
}

/** A phone cannot correct a punch, so it asks for each day's lost corrections to be made again. */
function correctionRequests(pairs, log) {
  const dates = new Set(pairs.map(([, stored]) => stored.date));
  return [...dates].flatMap((date) => {
    const ofDate = pairs.filter(([, stored]) => stored.date === date);
    const changes = ofDate.flatMap((pair) => changeLost(pair, log));
    const [newest] = ofDate
      .map(([seen]) => seen)
      .sort((a, b) => b.version - a.version || a.id.localeCompare(b.id));
    const entry = { id: idOfLoss(newest), kind: 'request', date, reason: LOST_CORRECTION, changes };
    return changes.length > 0 ? [entry] : [];
  });
}

function relabellings(pairs, log) {
  return pairs.flatMap((pair) => {
    const [[seen], details] = [pair, labelsLost(pair, log)];
    const entry = { id: idOfLoss(seen), kind: 'details', punchId: seen.id, details };
    return Object.keys(details).length > 0 ? [entry] : [];
  });
}

const undoEntries = (pairs) =>
  pairs
    .filter(([seen, stored]) => seen.undoneAt && !isVoided(stored))
    .map(([seen]) => ({
      id: idOfLoss(seen),
      kind: 'undo',
      punchIds: [seen.id],
      undoneAt: seen.undoneAt,
    }));

const requestEntries = (requests) =>
  requests
    .filter(({ state }) => state === 'waiting')
    .map(({ id, date, reason, changes }) => ({ id, kind: 'request', date, reason, changes }));

function withdrawals(log, { requests = [] }) {
  const isWaitingAgain = ({ id }) =>
    requests.some((now) => now.id === id && now.state === 'waiting');
  return log.requests
    .filter((seen) => seen.state === 'withdrawn' && isWaitingAgain(seen))
    .map(({ id }) => ({
      id: idOfLoss({ id, version: log.version }),
      kind: 'request_withdrawal',
      requestId: id,
    }));
}

// Dated by the log's version, which is a time, so that a note written since the restore stands.
const noteEntries = (days, log) =>
  days
    .filter(({ note }) => note)
    .map(({ date, note }) => {
      const id = idOfLoss({ id: log.memberId, version: log.version });
      const idOfDay = date.replaceAll('-', '') + id.slice(8);
      return { id: idOfDay, kind: 'note', date, note, writtenAt: log.version };
    });

const punchEntries = (punches, log) =>
  punches.filter((punch) => !isVoided(punch)).map((punch) => punchEntry(punch, log));

/** The outbox entries that give a server all of a `log`, as its member last saw it. */
export const entriesForAllOf = (log) => [
  ...punchEntries(log.punches, log),
  ...requestEntries(log.requests),
  ...noteEntries(log.dayExtras, log),
];

/**
 * The outbox entries that give back what a pull shows the server to have lost of a `log`. The server
 * deletes nothing and lowers no version, so only a restored backup makes any.
 */
export function lostEntries(log, { reply, isWhole }) {
  const stored = new Map(reply.punches.map((punch) => [punch.id, punch]));
  const missing = isWhole ? inWindow(log.punches, reply).filter(({ id }) => !stored.has(id)) : [];
  const reverted = log.punches
    .map((seen) => [seen, stored.get(seen.id)])
    .filter(
      ([seen, now]) => now?.version < seen.version || (now && seen.editedBy && !now.editedBy),
    );
  const requests = inWindow(log.requests, reply).filter(
    ({ id }) => reply.requests?.every((request) => request.id !== id) ?? false,
  );
  const wentBack = reply.version < log.version || reverted.length + missing.length > 0;
  const noteOn = (date) => reply.dayExtras?.find((day) => day.date === date)?.note;
  const notes = inWindow(log.dayExtras, reply).filter(({ date, note }) => note !== noteOn(date));
  const [corrected, relabelled] = [true, false].map((isCorrected) =>
    reverted.filter(([seen]) => !seen.undoneAt && Boolean(seen.editedBy) === isCorrected),
  );
  return [
    ...punchEntries(missing, log),
    ...undoEntries(reverted),
    // First, since a new request takes in what still waits about its day.
    // Before any request, which would take in what still waits about its day.
    ...withdrawals(log, reply),
    ...correctionRequests(corrected, log),
    ...relabellings(relabelled, log),
    ...requestEntries(requests),
    ...(wentBack ? noteEntries(notes, log) : []),
  ];
}
