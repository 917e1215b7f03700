// Sites, vehicles and the schedule.
export default [
  /*i18n*/ {
    id: 'site:not_provisional',
    message: 'Only a site that a punch has named is provisional.',
  },
  /*i18n*/ {
    id: 'site:too_many',
    message: 'A team can have {max, number} sites, archived ones included.',
  },
  /*i18n*/ {
    id: 'site:too_many_named',
    message: 'No more new sites can be named for now. Ask an admin to add it.',
  },
  /*i18n*/ { id: 'site:merged', message: 'That site has been merged into another.' },
  /*i18n*/ {
    id: 'site:already_merged',
    message: 'That site has already been merged into {siteName}.',
  },
  /*i18n*/ { id: 'history:merged', message: 'Merged "{siteName}" into "{intoName}"' },
  /*i18n*/ { id: 'site:merge_into_itself', message: 'Choose another site to merge it into.' },
  /*i18n*/ {
    id: 'vehicle:too_many',
    message: 'A team can have {max, number} vehicles, archived ones included.',
  },
  /*i18n*/ { id: 'schedule:bad_shift', message: 'Enter whole days from −{max} to {max}.' },
  /*i18n*/ { id: 'schedule:bad_color', message: 'A colour is written like #0F766E.' },
  /*i18n*/ { id: 'schedule:bad_status', message: 'A status is one of {statuses}.' },
  /*i18n*/ { id: 'schedule:bad_order', message: 'That sort order is too large.' },
  /*i18n*/ {
    id: 'schedule:backwards',
    message: 'The end date must be on or after the start date.',
  },
  /*i18n*/ { id: 'schedule:off_calendar', message: 'That would move {workType} off the calendar.' },
  /*i18n*/ {
    id: 'schedule:site_full',
    message: 'A site can have {max, number} schedule items. Delete some that are over.',
  },
  /*i18n*/ {
    id: 'schedule:team_full',
    message: 'A team can have {max, number} schedule items. Delete some that are over.',
  },
];
