export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const DEFAULT_LONGEST_SHIFT_HOURS = 12;
/** A shift still open this long after the member's longest normal shift is overdue. */
export const OVERDUE_GRACE = 4 * HOUR;
export const LONG_BREAK_AFTER = 2 * HOUR;
export const LONG_TRAVEL_AFTER = 3 * HOUR;
/** After this long no punch can continue a shift. */
export const SHIFT_LAPSES_AFTER = 48 * HOUR;
export const CLOCK_TOLERANCE = 5 * MINUTE;
export const FUTURE_LIMIT = 24 * HOUR;
export const LATE_AFTER = 48 * HOUR;
export const INVITE_LIFETIME = 7 * DAY;

export const MAX_BATCH = 500;
export const MAX_CHANGES_OF_HOURS = 200;
export const MAX_RANGE_DAYS = 366;
export const MAX_PHOTOS_PER_DAY = 5;
export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
export const MAX_PHOTO_EDGE = 1600;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_NAME_LENGTH = 100;
