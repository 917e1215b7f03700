import assert from 'node:assert/strict';

import { ok } from './server.js';

// An office's own books, which share no code with the server's. They read every day of everyone, and
// add up every line of every run, each time. An entry is `[memberId, date, worked, overtime, early]`.

const RUNNING = ['working', 'on_break', 'traveling'];

const figuresOf = (day) => [day.workedMin, day.overtimeMin, day.earlyMin];
const inOrder = (entries) => entries.toSorted((a, b) => (String(a) < String(b) ? -1 : 1));

/** By member and date, `entries` less `others`, where that is not nothing. */
function difference(entries, others) {
  const sums = new Map();
  const add = (sign) => (entry) => {
    const [memberId, date, ...figures] = entry.slice(0, 5);
    const [, , ...sum] = sums.get(memberId + date) ?? [memberId, date, 0, 0, 0];
    const added = sum.map((minutes, at) => minutes + sign * figures[at]);
    sums.set(memberId + date, [memberId, date, ...added]);
  };
  entries.forEach(add(1));
  others.forEach(add(-1));
  return inOrder([...sums.values()].filter((entry) => entry.slice(2).some(Boolean)));
}

export function createLedger(people) {
  const runs = [];
  let opening = null;

  async function readDays() {
    const days = [];
    for (const person of people) {
      days.push(...(await ok(person.get('/days?from=2026-01-01&to=2026-12-31'))).days);
    }
    return days;
  }
  const entriesOf = (days) => days.map((day) => [day.memberId, day.date, ...figuresOf(day)]);
  const paidSince = (start) => [...start.entries, ...runs.flatMap(({ lines }) => lines)];

  async function openingFor({ from, through }, days) {
    if (runs.length > 0) return opening;
    const period = await ok(people[0].get(`/periods?date=${through}`));
    from ??= [period.from, opening?.from].sort()[0];
    if (from === opening?.from) return opening;
    return { from, entries: entriesOf(days.filter(({ date }) => date < from)) };
  }

  const isOn = (memberId, date) => (day) => day[0] === memberId && day[1] === date;
  const wasCovered = (memberId, date) =>
    runs.some(
      (run) =>
        run.memberIds.includes(memberId) &&
        date <= run.through &&
        !run.running.some(isOn(memberId, date)),
    );

  return {
    /** The `lines` that a run should have now, each with whether it is an adjustment. */
    async owed({ from, through, memberIds = people.map((person) => person.memberId) }) {
      const days = await readDays();
      const start = await openingFor({ from, through }, days);
      const isDue = ([memberId, date]) => memberIds.includes(memberId) && date <= through;
      const running = days
        .filter(({ status }) => RUNNING.includes(status))
        .map(({ memberId, date }) => [memberId, date])
        .filter(isDue);
      const lines = difference(entriesOf(days), paidSince(start))
        .filter((entry) => isDue(entry) && !running.some(isOn(...entry)))
        .map((entry) => [...entry, entry[1] < start.from || wasCovered(...entry)]);
      return { start, through, memberIds, lines, running: inOrder(running) };
    },
    /** A run or a preview, in the form of `owed`. */
    read: ({ members, running }) => ({
      lines: inOrder(
        members.flatMap(({ memberId, lines }) =>
          lines.map((line) => [memberId, line.date, ...figuresOf(line), line.isAdjustment]),
        ),
      ),
      running: inOrder(running.map(({ memberId, date }) => [memberId, date])),
    }),
    enter(id, owed) {
      opening = owed.start;
      runs.push({ id, ...owed });
    },
    strikeLast: () => runs.pop()?.id,
    async assertPaidEqualsWorked() {
      const paid = runs.length > 0 ? paidSince(opening) : [];
      assert.deepEqual(difference(entriesOf(await readDays()), paid), []);
    },
  };
}
