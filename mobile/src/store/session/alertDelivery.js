import { plural, t } from '@lingui/core/macro';
import { isAdmin } from '@team-attendance/rules';

import { postAlertCollection, postAlertDevice } from '../../api/alertCalls';
import { newId } from '../../platform/ids';
import { showNotification } from '../../platform/notifications';
import { storage } from '../../platform/storage';
import { calendarOf } from '../../sync/ownLog';
import { describeAlert } from '../../words/alerts';

const TOKEN_KEY = 'alert-device-token';

export const wantsAlerts = (member) => isAdmin(member) && member.notifyTeamPunches;

/** With no push vendor to issue one, each installation makes up its own. */
const readToken = async () =>
  (await storage.get(TOKEN_KEY)) ?? storage.update(TOKEN_KEY, (token) => token ?? newId());

let registeredMemberId = null;

async function collect({ id, userId }) {
  const token = await readToken();
  try {
    if (registeredMemberId !== id) await postAlertDevice(token, userId);
    registeredMemberId = id;
    return await postAlertCollection(token, userId);
  } catch (error) {
    // A server restored from a backup may have forgotten this phone.
    if (error.code === 'not_found') registeredMemberId = null;
    throw error;
  }
}

function notificationOf({ count, newest }, calendar) {
  const lines = newest.map((alert) => describeAlert(alert, calendar, Date.now()));
  const moreCount = count - lines.length;
  if (moreCount > 0) lines.push(plural(moreCount, { one: 'and # more', other: 'and # more' }));
  return {
    title: t({ message: 'Team Attendance', comment: 'The name of the app' }),
    body: lines.join('\n'),
    opens: 'Team',
  };
}

/**
 * Raises the alerts that this phone has not had yet, as one notification. The server hands each
 * over once, so tabs and background work cannot repeat one. Resolves with `{text, wasSeen}` or null.
 */
export async function deliverAlerts({ member, org }) {
  if (!wantsAlerts(member)) return null;
  // With no signal the alerts wait on the server for the next try.
  const backlog = await collect(member).catch(() => null);
  if (!backlog?.count) return null;
  const notification = notificationOf(backlog, calendarOf(org));
  const wasSeen = await showNotification(notification).catch(() => false);
  return { text: notification.body, wasSeen };
}
