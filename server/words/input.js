// What people type, and what a call may hold.
export default [
  /*i18n*/ {
    id: 'text:missing',
    message: `{field, select,
      name {Enter a name.}
      teamName {Enter a team name.}
      siteName {Enter a site name.}
      vehicleName {Enter a vehicle name.}
      plannedWork {Enter a work type.}
      reason {Enter a reason.}
      other {Enter some text.}}`,
  },
  /*i18n*/ {
    id: 'text:too_long',
    message: `{field, select,
      name {Keep a name to {max} characters.}
      teamName {Keep a team name to {max} characters.}
      siteName {Keep a site name to {max} characters.}
      address {Keep the address to {max} characters.}
      vehicleName {Keep a vehicle name to {max} characters.}
      plate {Keep the plate to {max} characters.}
      workType {Keep the work type to {max} characters.}
      plannedWork {Keep a work type to {max} characters.}
      reason {Keep a reason to {max} characters.}
      payrollId {Keep the payroll ID to {max} characters.}
      other {Keep it to {max} characters.}}`,
  },
  /*i18n*/ { id: 'latitude:invalid', message: 'Latitude is a number from −{max} to {max}.' },
  /*i18n*/ { id: 'longitude:invalid', message: 'Longitude is a number from −{max} to {max}.' },
  /*i18n*/ { id: 'position:half', message: 'Give both latitude and longitude.' },
  /*i18n*/ { id: 'address:missing', message: 'Enter the address.' },
  /*i18n*/ { id: 'email:invalid', message: 'Enter an e-mail address such as name@example.com.' },
  /*i18n*/ { id: 'password:too_short', message: 'Use a password of at least {min} characters.' },
  /*i18n*/ {
    id: 'password:too_long',
    message: 'That password is too long. Use {max} plain letters at most.',
  },
  /*i18n*/ { id: 'time:invalid', message: 'Enter a time such as {time} or {laterTime}.' },
  /*i18n*/ { id: 'time:not_an_instant', message: 'Give a time such as 2026-03-10T08:00:00+01:00.' },
  /*i18n*/ { id: 'time:bad_field', message: '{field} is not a time.' },
  /*i18n*/ { id: 'date:invalid', message: 'Enter a date as YYYY-MM-DD.' },
  /*i18n*/ { id: 'range:backwards', message: 'The last date cannot be before the first.' },
  /*i18n*/ { id: 'range:too_long', message: 'Ask for {max} days at most.' },
  /*i18n*/ { id: 'zone:invalid', message: 'Choose a time zone such as Europe/Berlin.' },
  /*i18n*/ { id: 'note:too_long', message: 'Keep the note to {max, number} characters.' },
  /*i18n*/ {
    id: 'hours:bad_longest_shift',
    message: 'The longest normal shift is 4 to 30 whole hours.',
  },
  /*i18n*/ { id: 'hours:bad_weekly', message: 'Overtime begins after 1 to 80 hours a week.' },
  /*i18n*/ { id: 'hours:bad_paid_break', message: 'A paid break is 0 to 30 whole minutes.' },
  /*i18n*/ { id: 'hours:half', message: 'Give both a start and an end, or neither.' },
  /*i18n*/ { id: 'hours:empty', message: 'Standard hours cannot start and end at the same time.' },
  /*i18n*/ { id: 'hours:from_future', message: 'Hours apply from today or from an earlier date.' },
  /*i18n*/ {
    id: 'hours:too_many_changes',
    message: 'Hours have changed {max} times. Apply these from an earlier date.',
  },
  /*i18n*/ {
    id: 'period:bad_closing_day',
    message: 'The closing day is 1 to 28, or 0 for the end of the month.',
  },
  /*i18n*/ {
    id: 'period:invalid',
    message: 'The pay period is weekly, fortnightly, twice_monthly or monthly.',
  },
];
