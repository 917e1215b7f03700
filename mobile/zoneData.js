const { tz } = require('moment-timezone/moment-timezone-utils');

// The library's data runs to 2499, and a phone would read all 700 kB of it at each launch.
const [FIRST_YEAR, LAST_YEAR] = [1969, 2100];

/** Every zone's rules for those years, in the library's packed format. */
module.exports = () =>
  tz.filterLinkPack(
    { version: tz.dataVersion, zones: tz.names().map((name) => tz.zone(name)), links: [] },
    FIRST_YEAR,
    LAST_YEAR,
  );
