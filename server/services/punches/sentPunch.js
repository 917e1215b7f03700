import { fields, hasPosition, problemWith, PUNCH_TYPES, readInstant } from '#rules';

import { UUID_PATTERN } from '../../input/fields.js';

const SOURCES = ['app', 'widget'];
const TAKES_A_FIX = ['clock_in', 'clock_out'];

const readId = (value) =>
  typeof value === 'string' && UUID_PATTERN.test(value) ? value.toLowerCase() : null;

function readText(field, value) {
  const isValid = typeof value === 'string' && !problemWith(field, value);
  return isValid ? field(value.toWellFormed()) : null;
}

function readFix(sent) {
  if (!TAKES_A_FIX.includes(sent.type) || !hasPosition(sent)) return null;
  const { lat, lng, accuracyM } = sent;
  return { lat, lng, accuracyM: Number.isFinite(accuracyM) && accuracyM >= 0 ? accuracyM : null };
}

/**
 * One item of a batch, whatever it is: `{id, time, punch, fix, forMemberId, byMemberId}`, or
 * `{id, refusal}` if its id, type, time or person is bad. Any other bad field only becomes null, since
 * the tap itself was real.
 */
export function readSentPunch(sent) {
  const id = readId(sent?.id);
  const bad = (reason) => ({ id, refusal: { code: 'invalid_input', reason } });
  if (!id) return bad('punch:bad_id');
  const { type, source = 'app' } = sent;
  if (!PUNCH_TYPES.includes(type)) return bad('punch:bad_type');
  const deviceTime = readInstant(sent.deviceTime);
  if (!deviceTime) return bad('punch:bad_time');
  const forMemberId = readId(sent.forMemberId);
  if (!forMemberId && (sent.forMemberId ?? null) !== null) return bad('punch:bad_person');
  const punch = {
    id,
    type,
    deviceTime,
    tappedAt: readInstant(sent.tappedAt),
    source: SOURCES.includes(source) ? source : null,
    siteId: readId(sent.siteId),
    siteName: readText(fields.siteName, sent.siteName),
    vehicleId: readId(sent.vehicleId),
    workType: readText(fields.workType, sent.workType),
    clockWentBack: sent.clockWentBack === true,
    restored: sent.restored === true,
  };
  const byMemberId = punch.restored ? readId(sent.byMemberId) : null;
  return { id, time: Date.parse(deviceTime), punch, fix: readFix(sent), forMemberId, byMemberId };
}
