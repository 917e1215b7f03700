import { fields, toInstant } from '#rules';

import { preparedQuery } from '../../db/prepared.js';
import { inEnglish } from '../../words/index.js';
import { membershipToRead } from './days.js';

const OF_A_CORRECTION = ['edit', 'add', 'void'];

// More than one entry can have, so that every page has at least one.
const ROWS_PER_PAGE = 2500;

// A punch that was moved to another day shows in the history of both.
const selectChanges = preparedQuery((db, { memberId, date, before }) => {
  const where = (table) =>
    db
      .selectFrom('punchChanges as change')
      .innerJoin('punches', 'punches.id', 'change.punchId')
      .innerJoin('members', 'members.id', 'change.byMemberId')
      .select(['change.id', 'punchId', 'op', 'at', 'change.byMemberId', 'displayName as byName'])
      .select(['reason', 'type as punchType', 'before', 'after'])
      .select(['change.version as version', 'ordinal'])
      .where(`${table}.memberId`, '=', memberId)
      .where(`${table}.date`, '=', date)
      .where('change.version', '<', before);
  return where('change')
    .union(where('punches'))
    .orderBy('version', 'desc')
    .orderBy('ordinal', 'desc')
    .limit(ROWS_PER_PAGE + 1);
});

const selectEvents = preparedQuery((db, { memberId, date, before }) =>
  db
    .selectFrom('dayEvents as event')
    .leftJoin('members', 'members.id', 'event.byMemberId')
    .select(['event.version', 'op', 'at', 'byMemberId', 'displayName as byName'])
    .select(['reason', 'facts', 'before', 'after'])
    .where('memberId', '=', memberId)
    .where('date', '=', date)
    .where('event.version', '<', before)
    .orderBy('event.version', 'desc')
    .limit(ROWS_PER_PAGE + 1),
);

const parsed = ({ version, ordinal, ...row }) => ({
  ...row,
  at: toInstant(row.at),
  before: JSON.parse(row.before),
  after: JSON.parse(row.after),
});

const toEntry = (event) => ({
  id: String(event.version),
  ...parsed(event),
  facts: JSON.parse(event.facts),
  changes: [],
});

/** For a change that has no event on this day: the first release's, or one made on another day. */
function eventBehind({ version, op, at, byMemberId, byName, reason }) {
  const cause = OF_A_CORRECTION.includes(op) ? 'correction' : op === 'received' ? 'punches' : op;
  const nothing = { facts: '{}', before: 'null', after: 'null' };
  return { version, op: cause, at, byMemberId, byName, reason, ...nothing };
}

/** Nobody types a reason for a merge: its facts name the sites. Earlier releases stored the sentence. */
function withMergeWorded(entry) {
  if (entry.op !== 'merge' || !entry.facts.intoName) return entry;
  const reason = inEnglish({ reason: 'history:merged', values: entry.facts });
  return { ...entry, reason, changes: entry.changes.map((change) => ({ ...change, reason })) };
}

/** The newest whole entries' rows, oldest first, and whether any were left out. */
async function readPage(db, terms) {
  const lists = [await selectChanges(db, terms), await selectEvents(db, terms)];
  const leftOut = Math.max(...lists.map((rows) => rows[ROWS_PER_PAGE]?.version ?? -1));
  const [changes, events] = lists.map((rows) =>
    rows.filter(({ version }) => version > leftOut).reverse(),
  );
  return { changes, events, hasOlder: leftOut >= 0 };
}

/**
 * A day's history, oldest first: `entries`, each with its punches' `changes`.
 * If it `hasOlder` ones, ask again with the first entry's id as `before`.
 */
export async function readHistory(context, caller, typedDate, query) {
  const date = fields.date(typedDate);
  const { id: memberId } = await membershipToRead(context, caller, query);
  const before = Number(query.before ?? Number.MAX_SAFE_INTEGER);
  const { changes, events, hasOlder } = await readPage(context.db, { memberId, date, before });

  const entries = new Map(events.map((event) => [event.version, toEntry(event)]));
  for (const change of changes) {
    if (!entries.has(change.version)) entries.set(change.version, toEntry(eventBehind(change)));
    entries.get(change.version).changes.push(parsed(change));
  }
  return {
    entries: [...entries].sort(([a], [b]) => a - b).map(([, entry]) => withMergeWorded(entry)),
    hasOlder,
  };
}
