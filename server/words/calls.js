// What any call can meet.
export default [
  /*i18n*/ {
    id: 'call:not_found',
    message: `{thing, select,
      member {That member was not found.}
      team {That team was not found.}
      site {That site was not found.}
      vehicle {That vehicle was not found.}
      punch {That punch was not found.}
      request {That request was not found.}
      photo {That photo was not found.}
      invite {That invite was not found.}
      device {That device was not found.}
      payRun {That pay run was not found.}
      scheduleItem {That schedule item was not found.}
      export {That export was not found.}
      file {That file was not found.}
      other {That was not found.}}`,
  },
  /*i18n*/ { id: 'call:not_allowed', message: 'Not allowed' },
  /*i18n*/ { id: 'call:id_taken', message: 'That id is already in use.' },
  /*i18n*/ { id: 'call:not_signed_in', message: 'Sign in to continue.' },
  /*i18n*/ { id: 'call:just_deleted', message: 'That has just been deleted.' },
  /*i18n*/ { id: 'call:too_large', message: 'That is too large to send.' },
  /*i18n*/ { id: 'call:invalid', message: 'The request is not valid: {detail}' },
  /*i18n*/ { id: 'call:no_route', message: 'There is nothing at this address.' },
  /*i18n*/ { id: 'call:nul', message: 'Text cannot hold a NUL character.' },
  /*i18n*/ { id: 'call:too_deep', message: 'The request is nested too deeply.' },
  /*i18n*/ {
    id: 'call:too_many_tries',
    message:
      '{minutes, plural, one {Too many tries. Try again in # minute.} other {Too many tries. Try again in # minutes.}}',
  },
  /*i18n*/ {
    id: 'server:failed',
    message: 'The server could not do that just now. Try again in a moment.',
  },
  /*i18n*/ { id: 'server:busy', message: 'The server is busy. Try again in a moment.' },
  /*i18n*/ {
    id: 'server:disk_full',
    message: "The server's disk is nearly full, so it takes only punches. Tell whoever runs it.",
  },
];
