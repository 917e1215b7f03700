// Taps, corrections and requests.
export default [
  /*i18n*/ {
    id: 'tap:deactivated',
    message: 'You are no longer active in this team, so you cannot start a shift.',
  },
  /*i18n*/ { id: 'tap:no_travel', message: 'Your team does not record travel.' },
  /*i18n*/ { id: 'tap:no_open_shift', message: 'There is no open shift.' },
  /*i18n*/ { id: 'tap:future', message: 'That time is still to come.' },
  /*i18n*/ {
    id: 'tap:before_last_punch',
    message: 'That is before your last punch of this shift.',
  },
  /*i18n*/ { id: 'tap:shift_too_long', message: 'A shift can last 48 hours at most.' },
  /*i18n*/ { id: 'tap:break_not_over', message: 'That break would not have ended yet.' },
  /*i18n*/ {
    id: 'tap:status_changed',
    message: 'Your status has changed. Check it and tap again.',
  },
  /*i18n*/ {
    id: 'tap:too_late_to_undo',
    message: 'It is too late to undo that tap. Ask for a fix.',
  },
  /*i18n*/ { id: 'tap:crew_too_large', message: 'One tap can go for {max} other people at most.' },
  /*i18n*/ { id: 'earlier:was_clocked_in', message: 'You were already clocked in at that time.' },
  /*i18n*/ { id: 'earlier:not_working', message: 'You were not working at a site at that time.' },
  /*i18n*/ { id: 'earlier:not_on_break', message: 'You were not on a break at that time.' },
  /*i18n*/ { id: 'earlier:not_traveling', message: 'You were not traveling at that time.' },
  /*i18n*/ { id: 'earlier:not_clocked_in', message: 'You were not clocked in at that time.' },
  /*i18n*/ { id: 'earlier:shift_closed', message: 'That shift has been closed meanwhile.' },
  /*i18n*/ { id: 'earlier:after_next_shift', message: 'That is after your next shift began.' },
  /*i18n*/ {
    id: 'earlier:break_past_punch',
    message: 'That break would run past your next punch.',
  },
  /*i18n*/ { id: 'earlier:before_others', message: 'That is before other punches of this shift.' },
  /*i18n*/ { id: 'punch:bad_id', message: 'This punch has no valid id.' },
  /*i18n*/ { id: 'punch:bad_type', message: 'This punch is of an unknown type.' },
  /*i18n*/ { id: 'punch:bad_time', message: 'This punch has no valid time.' },
  /*i18n*/ { id: 'punch:bad_person', message: 'This punch names nobody valid.' },
  /*i18n*/ { id: 'punch:date_full', message: 'A day can hold {max} punches at most.' },
  /*i18n*/ {
    id: 'punch:too_many_to_read',
    message: 'Those dates hold over {max, number} punches, too many to read at once.',
  },
  /*i18n*/ {
    id: 'punch:has_no_labels',
    message: 'Only a punch that begins a segment has a site, vehicle and work type.',
  },
  /*i18n*/ {
    id: 'punch:label_held',
    message: `{label, select,
      siteId {An admin has set this site. Ask them to change it.}
      vehicleId {An admin has set this vehicle. Ask them to change it.}
      other {An admin has set this work type. Ask them to change it.}}`,
  },
  /*i18n*/ { id: 'correction:already_voided', message: 'That punch has already been voided.' },
  /*i18n*/ { id: 'correction:already_added', message: 'That punch has already been added.' },
  /*i18n*/ {
    id: 'correction:out_of_sequence',
    message: `{type, select,
      clock_in {The clock in at {dateTime} would be out of sequence.}
      clock_out {The clock out at {dateTime} would be out of sequence.}
      break_start {The break start at {dateTime} would be out of sequence.}
      break_end {The break end at {dateTime} would be out of sequence.}
      travel_start {The travel start at {dateTime} would be out of sequence.}
      arrive {The arrive at {dateTime} would be out of sequence.}
      site_switch {The site switch at {dateTime} would be out of sequence.}
      other {The punch at {dateTime} would be out of sequence.}}`,
  },
  /*i18n*/ {
    id: 'correction:inside_break',
    message: `{type, select,
      clock_in {The clock in at {dateTime} would be inside the break from {time}.}
      clock_out {The clock out at {dateTime} would be inside the break from {time}.}
      break_start {The break start at {dateTime} would be inside the break from {time}.}
      break_end {The break end at {dateTime} would be inside the break from {time}.}
      travel_start {The travel start at {dateTime} would be inside the break from {time}.}
      arrive {The arrive at {dateTime} would be inside the break from {time}.}
      site_switch {The site switch at {dateTime} would be inside the break from {time}.}
      other {The punch at {dateTime} would be inside the break from {time}.}}`,
  },
  /*i18n*/ {
    id: 'correction:incomplete',
    message:
      '{op, select, edit {To edit a punch, give its {field}.} void {To void a punch, give its {field}.} other {To add a punch, give its {field}.}}',
  },
  /*i18n*/ {
    id: 'correction:too_wide',
    message:
      'These changes lie too far apart. Make them one day at a time. To move a punch, void it and add a new one.',
  },
  /*i18n*/ {
    id: 'correction:stale',
    message: 'This day has changed since you looked. Check it and try again.',
  },
  /*i18n*/ { id: 'correction:version_gone', message: 'This day no longer has that version.' },
  /*i18n*/ { id: 'request:too_many_changes', message: 'A request holds up to {max} changes.' },
  /*i18n*/ { id: 'request:future', message: 'That day is still to come.' },
  /*i18n*/ {
    id: 'request:too_many_waiting',
    message: '{max} of your requests are waiting already.',
  },
  /*i18n*/ { id: 'request:too_many_on_date', message: 'A day takes {max} requests at most.' },
  /*i18n*/ {
    id: 'request:replaced',
    message: 'That request has been changed since. Look at it again.',
  },
  /*i18n*/ {
    id: 'request:answered',
    message:
      '{state, select, approved {That request has already been approved.} declined {That request has already been declined.} other {That request has already been withdrawn.}}',
  },
];
