/** "9h 30m", "45m" or "209h 00m": hours never roll over into days. */
export function formatDuration(minutes) {
  if (minutes < 60) return `${minutes}m`;
  return `${Math.floor(minutes / 60)}h ${String(minutes % 60).padStart(2, '0')}m`;
}

/** "+3h 30m" or "−45m". */
export const formatDifference = (minutes) =>
  `${minutes < 0 ? '−' : '+'}${formatDuration(Math.abs(minutes))}`;
