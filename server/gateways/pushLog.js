import { toInstant } from '#rules';

import { lockRow, toRow } from '../db/rows.js';

// Events gather this long and share one commit, so that a punch never waits for its alert's.
const GATHER_MS = 250;
const KEPT_PER_ADMIN = 500;
const NAMED_IN_BACKLOG = 3;

const toAlert = (row) => ({
  punchId: row.punchId,
  memberId: row.memberId,
  memberName: row.memberName,
  type: row.type,
  deviceTime: toInstant(row.deviceTime),
  siteName: row.siteName,
  onTheWay: Boolean(row.onTheWay),
  // Only an alert that the first release stored has words, and it has no names.
  text: row.oldText,
});

/** A crew's tap has a row for each person, so that it can be undone for some of them. */
function toAlerts(rows) {
  const taps = new Map();
  for (const row of rows) {
    const tapId = row.tapId ?? row.punchId;
    taps.set(tapId, [row, ...(taps.get(tapId) ?? [])]);
  }
  return [...taps.values()].map((tap) => {
    const { byMemberId, byName } = tap[0];
    if (!byMemberId || tap.every(({ memberId }) => memberId === byMemberId)) return toAlert(tap[0]);
    const members = tap.map(({ punchId, memberId, memberName }) => ({
      punchId,
      memberId,
      memberName,
    }));
    return { ...toAlert(tap[0]), byMemberId, byName, members };
  });
}

const factsOf = ({ recipientIds, text, members, ...facts }) =>
  members?.map((member) => ({ ...facts, ...member, tapId: facts.punchId })) ?? facts;

const alertsOf = (db, recipientId) =>
  db.selectFrom('alerts').where('recipientId', '=', recipientId);

// An undone tap's alert keeps its row, since ordinals must never fall.
const isStillNews = ({ not, exists, selectFrom }) =>
  not(
    exists(
      selectFrom('punches')
        .select('id')
        .whereRef('punches.id', '=', 'alerts.punchId')
        .where('undoneAt', 'is not', null),
    ),
  );

async function highest(query, column) {
  const row = await query.select((eb) => eb.fn.max(column).as('value')).executeTakeFirst();
  return row.value ?? 0;
}

// The lock makes an admin's ordinals rise in the order of their commits, whichever process writes.
async function append(trx, recipientId, events) {
  await lockRow(trx, 'members', recipientId);
  const last = await highest(alertsOf(trx, recipientId), 'ordinal');
  const rows = events
    .flatMap(factsOf)
    .slice(-KEPT_PER_ADMIN)
    .map((facts, index) => ({
      ...toRow(facts),
      recipientId,
      ordinal: last + index + 1,
      deviceTime: Date.parse(facts.deviceTime),
    }));
  await trx
    .insertInto('alerts')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await trx
    .deleteFrom('alerts')
    .where('recipientId', '=', recipientId)
    .where('ordinal', '<=', last + rows.length - KEPT_PER_ADMIN)
    .execute();
}

/**
 * The local PushGateway. A PushGateway has `register(token, memberId)` and `notifyTeam(event)`,
 * where an event is an alert's facts with `recipientIds` and `text`. With no vendor to send through,
 * this one keeps a log of the facts for each admin, which their phones `collect` from.
 */
export function createPushLog(db) {
  let gathering = null;
  let writing = Promise.resolve();

  const write = (events) =>
    db.transaction().execute(async (trx) => {
      // In the order in which punches lock members.
      for (const id of [...new Set(events.flatMap((event) => event.recipientIds))].sort()) {
        const theirs = events.filter((event) => event.recipientIds.includes(id));
        await append(trx, id, theirs);
      }
    });

  /** Writes what has gathered. Never rejects: a failure goes to those who gave the events. */
  function flush() {
    if (gathering) {
      const { events, timer, resolve, reject } = gathering;
      gathering = null;
      clearTimeout(timer);
      writing = writing.then(() => write(events)).then(resolve, reject);
    }
    return writing;
  }

  function notifyTeam(event) {
    if (!gathering) {
      gathering = { events: [], timer: setTimeout(flush, GATHER_MS) };
      gathering.written = new Promise((resolve, reject) =>
        Object.assign(gathering, { resolve, reject }),
      );
    }
    gathering.events.push(event);
    return gathering.written;
  }

  const devicesOf = (memberId) => db.selectFrom('alertDevices').where('memberId', '=', memberId);

  /** A new phone starts after what the admin's other phones have had. */
  async function register(token, memberId) {
    const deliveredUpTo = await highest(devicesOf(memberId), 'deliveredUpTo');
    await db
      .insertInto('alertDevices')
      .values({ memberId, token, deliveredUpTo })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }

  async function rowsAfter(recipientId, ordinal) {
    await flush();
    return alertsOf(db, recipientId)
      .selectAll()
      .where('ordinal', '>', ordinal)
      .where(isStillNews)
      .orderBy('ordinal', 'desc')
      .execute();
  }

  /** Hands over, once only, the `count` and the `newest` of what a phone has not had. Null if unregistered. */
  async function collect(token, memberId) {
    const device = await devicesOf(memberId)
      .selectAll()
      .where('token', '=', token)
      .executeTakeFirst();
    if (!device) return null;
    const rows = await rowsAfter(memberId, device.deliveredUpTo);
    const isClaimed =
      rows.length > 0 &&
      (await db
        .updateTable('alertDevices')
        .set({ deliveredUpTo: rows[0].ordinal })
        .where((eb) => eb.and(device))
        .returning('token')
        .executeTakeFirst());
    const claimed = isClaimed ? toAlerts(rows) : [];
    return { count: claimed.length, newest: claimed.slice(0, NAMED_IN_BACKLOG) };
  }

  /** An admin's log, the latest to arrive first. */
  const list = async (memberId) => toAlerts(await rowsAfter(memberId, 0));

  return { register, notifyTeam, collect, list, flush };
}
