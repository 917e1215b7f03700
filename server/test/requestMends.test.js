import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { gainOf, outcomeOfRequest } from '#rules';

import { addCrew, at, punch, TODAY } from './support/log.js';
import { openReleasedData } from './support/release.js';
import { atOnce, ok, refused, startServer } from './support/server.js';

const server = await startServer();

const add = (type, time, day) => ({ op: 'add', id: randomUUID(), type, deviceTime: at(time, day) });
const shift = (from, to, day) => [add('clock_in', from, day), add('clock_out', to, day)];
const paidBy = ({ preview }) => preview.conflict ?? preview.days[0].after.workedMin;

async function addAsker() {
  const crew = await addCrew(server);
  const waiting = async () => (await ok(crew.admin.get('/requests?state=waiting'))).requests;
  return {
    ...crew,
    waiting,
    ask: (changes, body) =>
      ok(crew.member.post('/requests', { date: TODAY, reason: 'Forgot', changes, ...body })),
    answer: ({ id }, verb, body) => crew.admin.post(`/requests/${id}/${verb}`, body),
    wouldPay: async () => (await waiting()).map(paidBy),
    worked: async () => (await crew.days()).map(({ workedMin }) => workedMin),
  };
}

test('a shift asked for again takes the place of the first, which can no longer be answered', async () => {
  const { ask, answer, waiting, wouldPay, worked, entries } = await addAsker();
  const first = await ask(shift('08:00', '12:00'));
  const second = await ask(shift('08:00', '17:00'), { reason: 'All day' });
  assert.deepEqual([await wouldPay(), second.reason], [[540], 'Forgot · All day']);

  await refused(answer(first, 'approve'), 409, 'conflict');
  await refused(answer(first, 'decline', { reason: 'No' }), 409, 'conflict');
  assert.equal((await ok(answer(second, 'approve'))).gainedMin, 540);
  assert.deepEqual([await worked(), await waiting()], [[540], []]);
  assert.deepEqual(
    (await entries()).map(({ op }) => op),
    ['request_asked', 'request_changed', 'correction', 'request_approved'],
  );
});

test('mends from two phones at once, each sent twice, make one request that holds both', async () => {
  const { send, ask, wouldPay } = await addAsker();
  const clockIn = punch('clock_in', at('10:00'));
  await send(clockIn, punch('break_start', at('12:00')), punch('clock_out', at('16:30')));
  const mends = [
    [{ op: 'edit', punchId: clockIn.id, deviceTime: at('07:30') }],
    [{ op: 'add', type: 'break_end', deviceTime: at('12:30') }],
  ].map((changes) => [changes, { id: randomUUID() }]);
  await atOnce(4, (turn) => ask(...mends[turn % 2]));
  assert.deepEqual(await wouldPay(), [510]);
});

test('a mend that was made before its phone heard the answer is kept', async () => {
  for (const [verb, body, gain] of [
    ['approve', undefined, 300],
    ['decline', { reason: 'No' }, 540],
  ]) {
    for (const isEnteredAgain of [false, true]) {
      const { ask, answer, waiting, worked } = await addAsker();
      const morning = shift('08:00', '12:00');
      await ok(answer(await ask(morning), verb, body));
      await (isEnteredAgain
        ? ask(shift('08:00', '17:00'), { drops: morning.map(({ id }) => id) })
        : ask([{ ...morning[1], deviceTime: at('17:00') }]));
      const [request] = await waiting();
      assert.equal(gainOf(request.preview), gain);
      await ok(answer(request, 'approve'));
      assert.deepEqual(await worked(), [540]);
    }
  }
});

test('a switch asked for again, to a site that is typed again, is one switch', async () => {
  const { send, ask } = await addAsker();
  const later = punch('site_switch', at('14:00'));
  await send(punch('clock_in', at('08:00')), later, punch('clock_out', at('17:00')));
  const switchAt = (time, siteId = randomUUID()) =>
    ask([
      { ...add('site_switch', time), siteId, siteName: '14 Elm Road' },
      { op: 'edit', punchId: later.id, siteId },
    ]);
  await switchAt('10:00');
  const { changes } = await switchAt('11:00');
  assert.deepEqual(
    changes.map(({ deviceTime }) => deviceTime),
    [undefined, at('11:00')],
  );
});

test('withdrawing a request that another phone has added to says so', async () => {
  const { member, ask, wouldPay } = await addAsker();
  const withdraw = ({ id }) => member.post(`/requests/${id}/withdraw`);
  const [first, second] = [await ask(shift('08:00', '11:00')), await ask(shift('08:00', '12:00'))];
  await ask(shift('13:00', '17:00'));
  await ok(withdraw(first));
  await refused(withdraw(second), 409, 'conflict');
  assert.deepEqual(await wouldPay(), [480]);
});

test('mere words are answered by a change or by a reply, and the answer tells which', async () => {
  const { ask, answer, worked, entries } = await addAsker();
  for (const [verb, body] of [['approve'], ['decline', { reason: 'Which site?' }]]) {
    const answered = await ok(answer(await ask([]), verb, body));
    assert.equal(outcomeOfRequest(answered), 'replied');
    assert.equal((await entries()).at(-1).op, 'request_replied');
  }
  const request = await ask([], { reason: 'I worked 8 to 5' });
  await refused(
    answer(request, 'approve', { changes: shift('08:00', '23:00') }),
    400,
    'future_time',
  );
  const body = { changes: shift('08:00', '17:00') };
  const [made] = await atOnce(2, () => ok(answer(request, 'approve', body)));
  assert.deepEqual([outcomeOfRequest(made), made.gainedMin], ['approved', 540]);
  assert.deepEqual(await worked(), [540]);
});

test('a mend that would take its request past 20 changes is refused, and the request stays', async () => {
  const { member, ask, wouldPay } = await addAsker();
  const hours = Array.from({ length: 10 }, (_, hour) => `0${hour}`);
  await ask(hours.flatMap((hour) => shift(`${hour}:00`, `${hour}:30`)));
  const body = { date: TODAY, reason: 'More', changes: shift('12:00', '13:00') };
  await refused(member.post('/requests', body), 400, 'invalid_input');
  assert.deepEqual(await wouldPay(), [300]);
});

test("the second release's two requests about one day stay whole, until a mend joins them", async () => {
  const { owner, released, signedOut, withToken } = await openReleasedData('0.2.0');
  const waiting = async () =>
    (await ok(owner.get('/requests?state=waiting&date=2026-03-07'))).requests;
  assert.deepEqual((await waiting()).map(paidBy), [540, 240]);

  const { email } = (await ok(owner.get('/members'))).members.find((m) => m.displayName === 'Noor');
  const { token } = await ok(signedOut.post('/auth/login', { ...released.signIn, email }));
  const changes = [add('break_start', '12:00', 7), add('break_end', '12:30', 7)];
  await ok(withToken(token).post('/requests', { date: '2026-03-07', reason: 'Lunch', changes }));
  const [joined, ...others] = await waiting();
  assert.deepEqual(
    [paidBy(joined), joined.reason, others],
    [510, 'Forgot my phone · It was the whole day · Lunch', []],
  );
});
