// The reasons that only a phone gives. The app reads them from its catalog,
// as it does those of server/words.
export default [
  /*i18n*/ { id: 'network:offline', message: 'No connection. This needs a signal.' },
  /*i18n*/ { id: 'network:slow', message: 'The connection is too slow: no answer came in time.' },
  /*i18n*/ {
    id: 'network:foreign_reply',
    message: 'Something other than your server answered. This Wi-Fi may need a login.',
  },
  /*i18n*/ {
    id: 'network:plain_http',
    message:
      'The server’s address starts with http, and this app only reaches https. Use the address in a browser, or ask whoever runs the server to turn on https.',
  },
  /*i18n*/ {
    id: 'network:no_answer_to_write',
    message: 'No answer came, so this may have been saved. Try again with a signal to find out.',
  },
  /*i18n*/ {
    id: 'network:dropped_after_write',
    message: 'That was saved, but the connection then dropped. The app catches up once it is back.',
  },
  /*i18n*/ { id: 'network:not_done', message: 'That did not reach the server. Try again.' },
  /*i18n*/ {
    id: 'server:has_problem',
    message: 'The server has a problem. Try again in a moment.',
  },
  /*i18n*/ {
    id: 'server:problem_with_write',
    message: 'The server has a problem, and this may have been saved. Try again to find out.',
  },
  /*i18n*/ { id: 'server:lacks_file', message: 'The server does not have this file.' },
  /*i18n*/ {
    id: 'server:too_old_for_crews',
    message: 'The server needs an update before it can take a tap for a crew.',
  },
  /*i18n*/ { id: 'server:no_verdict', message: 'The server did not confirm this yet.' },
  /*i18n*/ { id: 'account:signed_out', message: 'Sign in again to go on.' },
  /*i18n*/ { id: 'account:sign_out_first', message: 'Sign out before you change the server.' },
  /*i18n*/ {
    id: 'outbox:unsent',
    message:
      'Not everything has been sent yet. Find a signal, and wait until Home says “All sent”.',
  },
  /*i18n*/ {
    id: 'outbox:no_space',
    message: 'Not saved. The phone is full: free some space and try again.',
  },
  /*i18n*/ {
    id: 'outbox:not_saved',
    message: 'Not saved. The phone could not store this. Try again.',
  },
  /*i18n*/ { id: 'outbox:damaged', message: 'This entry is damaged and cannot be read.' },
  /*i18n*/ { id: 'outbox:from_newer_app', message: 'Update the app to send this entry.' },
  /*i18n*/ { id: 'outbox:lost_in_restore', message: 'The server lost this when it was restored.' },
  /*i18n*/ { id: 'photo:gone', message: 'This photo can no longer be read.' },
  /*i18n*/ { id: 'photo:unreadable', message: 'That file is not a photo that can be read.' },
  /*i18n*/ {
    id: 'photo:no_camera',
    message: "Allow the camera in your phone's settings to take a photo.",
  },
  /*i18n*/ { id: 'crew:no_punch_made', message: 'You have made no punch for them.' },
  /*i18n*/ { id: 'crew:later_punch', message: 'They have a later punch.' },
  /*i18n*/ { id: 'punch:not_yours', message: 'You did not make that punch, so ask an admin.' },
  /*i18n*/ {
    id: 'punch:set_by_admin',
    message: 'An admin has set this, so only an admin can change it.',
  },
  /*i18n*/ {
    id: 'request:does_not_fit',
    message: 'That does not fit with what you have asked for on this day.',
  },
];
