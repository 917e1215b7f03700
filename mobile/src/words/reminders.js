export const REMINDER_WORDS = {
  title: 'Remind me to clock out',
  offer: 'Want a reminder next time?',
  detail: 'An hour past the end of your hours, and after a break of 2 hours.',
  whileOpen: 'In a browser it comes only while this page is open.',
  refused: "Notifications are off for this app. Allow them in this device's settings.",
};

/** The notification for each id of `remindersFor`. */
export const REMINDER_TEXTS = {
  'still-at-work': { title: 'Still at work?', body: 'If you have finished, clock out.' },
  'long-break': { title: 'Still on a break?', body: 'If you are back at work, end your break.' },
};
