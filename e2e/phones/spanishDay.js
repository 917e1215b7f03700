import assert from 'node:assert/strict';

import { PASSWORD } from '../support/server.js';
import { speakerOf } from './catalogs.js';
import { SERVER_ADDRESS } from './rig/network.js';
import { widgetOf } from './rig/widgets.js';
import { DATE, sentPunches, summaryOf } from './steps.js';

const LOCALE = 'es-MX';
const say = speakerOf('es');
const done = say('Done', {}, 'status: clocked out for the day');

const written = (time, options) =>
  new Date(`${DATE}T${time}:00Z`).toLocaleString(LOCALE, { ...options, timeZone: 'UTC' });
const clock = (time) =>
  written(time, { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' }).replace(/\s/g, '\u00a0');
const beginning = (text) => new RegExp(`^${text.replace(/[^\p{L} ]/gu, '.')}`, 'u');

/** On a Mexican phone with a 12-hour clock, with no signal. */
export async function spanishDay({ phone, team, server, setClock }) {
  const mia = await team.addMember('Mia');
  Object.assign(phone.hardware, { locale: LOCALE, uses24HourClock: false });
  phone.launch();
  await phone.type(say('Invite or server address'), SERVER_ADDRESS);
  await phone.tap(say('Continue'));
  await phone.tap(say('Use this server'));
  await phone.type(say('E-mail'), mia.email);
  await phone.type(say('Password'), PASSWORD);
  await phone.tap(say('Sign in'));
  await phone.see(say('Not started'));
  await phone.see(written('08:00', { weekday: 'short', month: 'short', day: 'numeric' }));
  phone.setSignal(false);

  await phone.tap(say('Clock in'));
  await phone.see(say('Working'));
  await phone.see(say('In at {time}', { time: clock('08:00') }));
  await phone.tap(say('Menu'));
  await phone.tap(say('Account'));
  await phone.tap(beginning(say('Remind me to clock out')));
  const { scheduled } = phone.hardware;
  const reminder = await phone.waitFor('the reminder', () => scheduled.get('still-at-work'));
  assert.equal(reminder.content.title, say('Still at work?'));

  const widget = widgetOf(phone, server.now);
  await phone.waitFor('the widget', () => widget.texts().includes(say('Working')));
  phone.kill();
  setClock('12:00');
  await widget.tap(say('Start break'));
  assert.ok(widget.texts().includes(say('On break')));
  // The iOS widget writes its own times, with ordinary spaces.
  const since = say('In at {time}', { time: clock('08:00') }).normalize('NFKC');
  assert.ok(widget.texts().some((text) => text?.normalize('NFKC') === since));

  setClock('12:30');
  phone.launch();
  await phone.tap(say('End break'));
  await phone.see(say('Working'));

  setClock('18:00');
  phone.launch();
  await phone.tap(say('Forgot to tap?'));
  await phone.tap(say('I finished earlier'));
  await phone.type(say('Time'), '5:30 p. m.');
  await phone.tap(say('Save'));
  await phone.see(done);
  await phone.see(say('Out at {time}', { time: clock('17:30') }));
  await phone.see(say('{pending, plural, one {# pending} other {# pending}}', { pending: 4 }));

  phone.setSignal(true);
  assert.deepEqual(summaryOf(await sentPunches(4, mia, phone)), [
    '08:00 clock_in app',
    '12:00 break_start widget',
    '12:30 break_end app',
    '17:30 clock_out app',
  ]);
  await phone.see(say('All sent'));
}
