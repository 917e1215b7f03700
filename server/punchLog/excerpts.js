import { LruMap } from 'toad-cache';

import { readPunches } from '../queries/punches.js';
import { readDayRows } from './dayRows.js';

// An excerpt is the `punches` and day `rows` of one member's dates `from` to `to`.

const MAX_KEPT = 5000;
const MAX_KEPT_PUNCHES = 16;

/** Keeps each member's latest excerpt, so that their next punch need not read it again. */
export function createExcerptCache() {
  const kept = new LruMap(MAX_KEPT);
  return {
    /** Only once it is committed: a version that was rolled back can be used again. */
    keep({ memberId, lastExcerpt }) {
      if (!lastExcerpt || lastExcerpt.punches.length > MAX_KEPT_PUNCHES) return;
      kept.set(memberId, lastExcerpt);
    },
    /** The writer may alter it, so it is gone if the transaction fails. */
    lend(writer) {
      writer.lastExcerpt = kept.get(writer.memberId);
      kept.delete(writer.memberId);
    },
  };
}

/** Any change to a member's punches or days raises their version, in whichever process it is made. */
export async function readExcerpt(writer, { from, to }) {
  const { trx, memberId, memberRow, lastExcerpt: last } = writer;
  if (last?.version === memberRow.version && last.from <= from && to <= last.to) {
    const isInside = ({ date }) => from <= date && date <= to;
    const rows = [...last.rows].filter(([, row]) => isInside(row));
    return { from, to, punches: last.punches.filter(isInside), rows: new Map(rows) };
  }
  const punches = await readPunches(trx, memberId, { from, to });
  return { from, to, punches, rows: await readDayRows(writer, { from, to }) };
}
