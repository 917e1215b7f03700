const EARTH_RADIUS_M = 6_371_008.8;

const toRadians = (degrees) => (degrees * Math.PI) / 180;
const haversine = (degrees) => Math.sin(toRadians(degrees) / 2) ** 2;
const isWithin = (value, limit) => typeof value === 'number' && Math.abs(value) <= limit;

export const hasPosition = (place) => isWithin(place?.lat, 90) && isWithin(place?.lng, 180);

/** A fix that is less exact than this is shown with its accuracy. */
export const VAGUE_FIX_OVER_M = 200;

/** Whole metres between two `{lat, lng}`, or null if either has no position. */
export function distanceBetween(a, b) {
  if (!hasPosition(a) || !hasPosition(b)) return null;
  const shrink = Math.cos(toRadians(a.lat)) * Math.cos(toRadians(b.lat));
  const half = haversine(b.lat - a.lat) + shrink * haversine(b.lng - a.lng);
  return Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(half))));
}

/** Metres from a fix to a place, or null if the fix is too vague to tell whether someone was there. */
export function distanceOfFix(fix, place) {
  const distanceM = distanceBetween(fix, place);
  return fix.accuracyM > VAGUE_FIX_OVER_M && fix.accuracyM > distanceM ? null : distanceM;
}

export const FAR_FROM_SITE_M = 500;

/** Whether a fix, which lies `distanceM` from a place, was clearly not made there. */
export const isFar = (fix, distanceM = fix.distanceM) =>
  distanceM > FAR_FROM_SITE_M + (fix.accuracyM ?? 0);
