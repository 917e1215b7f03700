import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY, HOUR, MINUTE } from '#rules';

import { signUpLimits, spendAttempt } from '../services/common/rateLimits.js';
import { atOnce, ok, PASSWORD, refused, startServer, tally } from './support/server.js';

const server = await startServer();
const { clock, signedOut, withToken } = server;

const signUp = (email, password = PASSWORD, remoteAddress) =>
  signedOut.post('/auth/signup', { email, password }, { remoteAddress });
const signIn = (email, password = PASSWORD, remoteAddress) =>
  signedOut.post('/auth/login', { email, password }, { remoteAddress });
const refresh = ({ refreshToken }) => signedOut.post('/auth/refresh', { refreshToken });
const me = ({ token }) => withToken(token).get('/me');
const newSignIn = async () => ok(signIn((await server.addPerson()).email));

test('an e-mail address ignores case and outer spaces', async () => {
  const { userId } = await ok(signUp('  Ana@Example.COM '));
  assert.deepEqual(await ok(me(await ok(signIn('ANA@example.com')))), {
    user: { id: userId, email: 'ana@example.com' },
    member: null,
    org: null,
    canDiscardTeam: false,
    signInCodes: [],
    isLastOwner: false,
    obstacles: { leave: null, delete: null },
    erasedWithAccount: [],
    teamToReopen: null,
  });
  await refused(signUp('ana@example.com'), 409, 'email_taken');
  await refused(signUp('ana.example.com'), 400, 'invalid_input');
});

test('two sign-ups at once make one account', async () => {
  assert.deepEqual(tally(await atOnce(2, () => signUp('twice@example.com'))), { 200: 1, 409: 1 });
});

test('a password is 8 characters to 72 bytes, and all of it counts', async () => {
  await refused(signUp('short@example.com', 'seven77'), 400, 'invalid_input');
  await refused(signUp('long@example.com', 'é'.repeat(37)), 400, 'invalid_input');
  const longest = 'é'.repeat(36);
  await ok(signUp('long@example.com', longest));
  await ok(signIn('long@example.com', longest.normalize('NFD')));
  await refused(signIn('long@example.com', `${longest}x`), 401, 'wrong_credentials');
});

test('a wrong password and an unknown account get the same answer', async () => {
  const { email } = await server.addPerson();
  assert.deepEqual(
    await refused(signIn(email, 'wrong'), 401, 'wrong_credentials'),
    await refused(signIn('nobody@example.com'), 401, 'wrong_credentials'),
  );
});

test('the database holds no password or token', async () => {
  const { token, refreshToken } = await ok(signUp('secret@example.com'));
  const tables = ['users', 'accessTokens', 'refreshTokens'];
  const rows = await Promise.all(tables.map((t) => server.db.selectFrom(t).selectAll().execute()));
  for (const secret of [PASSWORD, token, refreshToken]) {
    assert.ok(!JSON.stringify(rows).includes(secret));
  }
});

test('an access token lasts 15 minutes, and the two kinds cannot be swapped', async () => {
  const tokens = await newSignIn();
  await refused(me({ token: tokens.refreshToken }), 401, 'unauthorized');
  await refused(refresh({ refreshToken: tokens.token }), 401, 'invalid_token');
  clock.advance(15 * MINUTE - 1);
  await ok(me(tokens));
  clock.advance(1);
  await refused(me(tokens), 401, 'unauthorized');
  await ok(me(await ok(refresh(tokens))));
});

test('a refresh token works until one issued from it is used, which ends its siblings', async () => {
  const parent = await newSignIn();
  const [lost, kept] = await atOnce(2, () => ok(refresh(parent)));
  await ok(me(lost));
  const next = await ok(refresh(kept));
  await refused(refresh(parent), 401, 'invalid_token');
  await refused(refresh(lost), 401, 'invalid_token');
  await ok(refresh(kept));
  await ok(refresh(next));
});

test('of two sibling tokens used at once, one lives', async () => {
  const parent = await newSignIn();
  const siblings = await atOnce(2, () => ok(refresh(parent)));
  assert.deepEqual(tally(await Promise.all(siblings.map(refresh))), { 200: 1, 401: 1 });
});

test('a refresh token lapses after 180 idle days', async () => {
  const tokens = await newSignIn();
  for (let use = 0; use < 2; use++) {
    clock.advance(180 * DAY - 1);
    await ok(refresh(tokens));
  }
  clock.advance(180 * DAY);
  await refused(refresh(tokens), 401, 'invalid_token');
});

test('signing out ends that phone’s tokens and no other’s', async () => {
  const { email } = await server.addPerson();
  const [phone, tablet] = await atOnce(2, () => ok(signIn(email)));
  const renewed = await ok(refresh(phone));
  const signOut = () => signedOut.post('/auth/logout', { refreshToken: renewed.refreshToken });
  assert.deepEqual(tally([await signOut(), await signOut()]), { 204: 2 });
  for (const ended of [phone, renewed]) {
    await refused(me(ended), 401, 'unauthorized');
    await refused(refresh(ended), 401, 'invalid_token');
  }
  await ok(me(await ok(refresh(tablet))));
});

test('a new password ends the other sign-ins at once', async () => {
  const { email } = await server.addPerson();
  const [phone, stolen] = await atOnce(2, () => ok(signIn(email)));
  const change = (currentPassword, newPassword) =>
    withToken(phone.token).post('/me/password', { currentPassword, newPassword });
  await refused(change('not the one', 'brand new words'), 400, 'wrong_password');
  await refused(change(PASSWORD, 'short'), 400, 'invalid_input');
  await ok(me(stolen));

  await ok(me(await ok(change(PASSWORD, 'brand new words'))));
  await refused(me(stolen), 401, 'unauthorized');
  await refused(refresh(stolen), 401, 'invalid_token');
  await ok(refresh(phone));
  await refused(signIn(email), 401, 'wrong_credentials');
  await ok(signIn(email, 'brand new words'));
});

test('ten wrong passwords, even at once, shut out that address and not the owner', async () => {
  const { email } = await server.addPerson();
  const guesses = await atOnce(25, (index) => signIn(email, `guess ${index}`, '192.0.2.1'));
  assert.deepEqual(tally(guesses), { 401: 10, 429: 15 });

  clock.advance(5 * MINUTE);
  const { status, headers, body } = await signIn(email, PASSWORD, '192.0.2.1');
  assert.deepEqual([status, headers['retry-after'], body.retryAfter], [429, '600', 600]);
  assert.equal(body.message, 'Too many tries. Try again in 10 minutes.');
  await ok(signIn(email, PASSWORD, '192.0.2.2'));
  clock.advance(10 * MINUTE);
  await ok(signIn(email, PASSWORD, '192.0.2.1'));
});

test('right passwords use up no tries', async () => {
  const { email } = await server.addPerson();
  assert.deepEqual(tally(await atOnce(25, () => signIn(email))), { 200: 25 });
});

test('one address, or one IPv6 network, gets 200 wrong passwords an hour', async () => {
  const people = await atOnce(21, () => server.addPerson());
  const guesses = await atOnce(210, (index) =>
    signIn(people[index % 21].email, 'wrong', `2001:db8::${index + 1}`),
  );
  assert.deepEqual(tally(guesses), { 401: 200, 429: 10 });
  await ok(signIn(people[0].email, PASSWORD, '2001:db8:0:1::1'));
});

test('a signed-in phone cannot guess the current password without limit', async () => {
  const person = await server.addPerson();
  const guess = () =>
    person.post('/me/password', { currentPassword: 'wrong', newPassword: PASSWORD });
  assert.deepEqual(tally(await atOnce(11, guess)), { 400: 10, 429: 1 });
});

test('one address gets 600 sign-ups an hour', async () => {
  await atOnce(599, () => spendAttempt(server, signUpLimits('192.0.2.9')));
  await ok(signUp('last@example.com', PASSWORD, '192.0.2.9'));
  await refused(signUp('late@example.com', PASSWORD, '192.0.2.9'), 429, 'too_many_tries');
  clock.advance(HOUR);
  await ok(signUp('late@example.com', PASSWORD, '192.0.2.9'));
});

test('a mistyped address of the first release still signs in, and can be mended', async () => {
  const person = await server.addPerson('mia@example..com');
  await ok(signIn('mia@example..com'));
  await refused(signUp('sam@example..com'), 400, 'invalid_input');
  const mend = (email, password = PASSWORD) => person.post('/me/email', { email, password });
  await refused(mend('x,y@example.com'), 400, 'invalid_input');
  await refused(mend('mia@example.com', 'not the one'), 400, 'wrong_password');
  await refused(mend((await server.addPerson()).email), 409, 'email_taken');

  const mended = await ok(mend(' Mia@Example.com'));
  assert.equal(mended.user.email, 'mia@example.com');
  assert.deepEqual(await ok(mend('mia@example.com')), mended);
  await ok(signIn('mia@example.com'));
  await refused(signIn('mia@example..com'), 401, 'wrong_credentials');
});
