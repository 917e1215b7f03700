import { t } from '@lingui/core/macro';

export const reminderWords = () => ({
  title: t`Remind me to clock out`,
  offer: t`Want a reminder next time?`,
  detail: t`An hour past the end of your hours, and after a break of 2 hours.`,
  whileOpen: t`In a browser it comes only while this page is open.`,
  refused: t`Notifications are off for this app. Allow them in this device's settings.`,
});

/** The notification for each id of `remindersFor`. */
export const reminderTexts = () => ({
  'still-at-work': { title: t`Still at work?`, body: t`If you have finished, clock out.` },
  'long-break': { title: t`Still on a break?`, body: t`If you are back at work, end your break.` },
});
