/** "9h 30m", "45m" or "209h 00m": hours never roll over into days. */
export function formatDuration(minutes) {
  if (minutes < 60) return `${minutes}m`;
  return `${Math.floor(minutes / 60)}h ${String(minutes % 60).padStart(2, '0')}m`;
}

/** "+3h 30m" or "−45m". */
export const formatDifference = (minutes) =>
  `${minutes < 0 ? '−' : '+'}${formatDuration(Math.abs(minutes))}`;

/**
 * Decimal hours as a whole number of hundredths: 100 minutes are 167. Round each printed row with
 * this and add those up for its total, so that a reader's own sum comes out the same.
 */
export const hundredthsOf = (minutes) => Math.round((minutes * 100) / 60);

/** "1.67" or "-0.33". */
export const formatHundredths = (hundredths) => (hundredths / 100).toFixed(2);
