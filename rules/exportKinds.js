/** `byMember` reports can be limited to some members. `needs` names a team switch. */
export const EXPORT_TYPES = {
  attendance: { byMember: true },
  site_sheet: { byMember: true },
  schedule: { needs: 'scheduleEnabled' },
};

/** The type of export that gives the file of a pay run. It is no report of dates. */
export const PAY_RUN = 'pay_run';

/**
 * What the server writes. For PDF that is a print-ready page, which the app turns into the file.
 * `maxCells` keeps a file within what the server, a spreadsheet and a phone's printer can hold.
 */
export const EXPORT_FORMATS = {
  csv: {
    title: 'CSV',
    maxCells: 20_000_000,
    extension: 'csv',
    contentType: 'text/csv; charset=utf-8',
  },
  xlsx: {
    title: 'Excel',
    maxCells: 8_000_000,
    extension: 'xlsx',
    contentType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  },
  pdf: {
    title: 'PDF',
    maxCells: 1_000_000,
    extension: 'html',
    contentType: 'text/html; charset=utf-8',
  },
};

/** A job's file name, without its extension. */
export const exportNameOf = ({ type, periodStart, periodEnd }) =>
  `${type.replace('_', '-')}_${periodStart}_${periodEnd}`;
