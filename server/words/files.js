// Photos, exports and pay runs.
export default [
  /*i18n*/ { id: 'photo:too_many', message: 'Up to {max} photos' },
  /*i18n*/ { id: 'photo:future', message: 'A photo cannot be added to a day after tomorrow.' },
  /*i18n*/ { id: 'photo:bad_format', message: 'That file is not a JPEG or PNG photo.' },
  /*i18n*/ {
    id: 'photo:too_large',
    message:
      'That photo is {width} × {height} pixels. Send it at {megapixels} megapixels or less, and {edge} pixels a side.',
  },
  /*i18n*/ {
    id: 'export:too_many_cells',
    message:
      'That is more than the {max, number} cells that one {format} file holds. Choose fewer dates, members or sites.',
  },
  /*i18n*/ {
    id: 'export:too_many_sheets',
    message:
      'An Excel file holds the sheets of {maxSites, number} sites. Choose fewer dates or sites, or CSV.',
  },
  /*i18n*/ {
    id: 'export:too_many_jobs',
    message: 'Your team already has {max} exports under way. Try again when they are done.',
  },
  /*i18n*/ {
    id: 'export:not_done',
    message: '{state, select, running {That export is running.} other {That export is failed.}}',
  },
  /*i18n*/ { id: 'export:no_pay_run', message: 'Name the pay run with payRunId.' },
  /*i18n*/ { id: 'pay:future', message: 'A pay run ends today or earlier.' },
  /*i18n*/ { id: 'pay:backwards', message: 'The first date cannot be after the last.' },
  /*i18n*/ {
    id: 'pay:stale',
    message: 'The hours have changed since you looked. Nothing was paid.',
  },
  /*i18n*/ { id: 'pay:nothing_owed', message: 'Nothing is owed up to that date.' },
  /*i18n*/ { id: 'pay:not_latest', message: 'A later pay run stands. Undo that one first.' },
];
