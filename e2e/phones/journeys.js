import assert from 'node:assert/strict';
import fs from 'node:fs';

import { crewDay } from './crewDay.js';
import { MOBILE } from './project.js';
import { labelOf } from './rig/screen.js';
import { widgetOf } from './rig/widgets.js';
import {
  DATE,
  enterCredentials,
  inviteLink,
  punchesOf,
  sentPunches,
  signIn,
  summaryOf,
} from './steps.js';

async function firstLaunch({ phone, team }) {
  const { code } = await team.owner.post('/invites');
  phone.launch(inviteLink(code));
  await phone.tap('Use this server');
  await phone.see(/Test Crew/);
  await enterCredentials(phone, 'mia@example.com', 'Sign up');
  await phone.type('Your name', 'Mia');
  await phone.tap(/^Join/);
  await phone.tap('Clock in');
  await phone.see('Working');
  await phone.waitFor('Mia on the board', async () => {
    const { members } = await team.owner.get('/team/status');
    return members.some(({ displayName, status }) => displayName === 'Mia' && status === 'working');
  });
}

async function offlineDay({ phone, team, setClock }) {
  const mia = await team.addMember('Mia');
  await signIn(phone, mia);
  phone.setSignal(false);
  for (const [time, button, status] of [
    ['08:00', 'Clock in', 'Working'],
    ['12:00', 'Start break', 'On break'],
    ['12:30', 'End break', 'Working'],
    ['17:00', 'Clock out', 'Done'],
  ]) {
    setClock(time);
    await phone.tap(button);
    await phone.see(status);
    phone.kill();
    phone.launch();
    await phone.see(status);
  }
  await phone.see('4 pending');
  assert.deepEqual(await punchesOf(mia), []);

  phone.setSignal(true);
  assert.deepEqual(summaryOf(await sentPunches(4, mia, phone)), [
    '08:00 clock_in app',
    '12:00 break_start app',
    '12:30 break_end app',
    '17:00 clock_out app',
  ]);
  await phone.see('All sent');
}

async function widgetAndBackgroundTurn({ phone, team, server, setClock }) {
  const mia = await team.addMember('Mia');
  const { scheduled } = phone.hardware;
  await signIn(phone, mia);
  await phone.tap('Clock in');
  await phone.tap('Menu');
  await phone.tap('Account');
  await phone.tap(/^Remind/);
  await phone.waitFor('the reminder', () => scheduled.size === 1);
  const widget = widgetOf(phone, server.now);
  await phone.waitFor('the widget', () => widget.texts().includes('Working'));
  await sentPunches(1, mia, phone);
  phone.kill();

  phone.hardware.hasSignal = false;
  setClock('17:00');
  await widget.tap('Clock out');
  assert.ok(widget.texts().includes('Done'));
  assert.equal(scheduled.size, 0);

  phone.hardware.hasSignal = true;
  setClock('19:00');
  await phone.takeBackgroundTurn();
  assert.deepEqual(summaryOf(await punchesOf(mia)), [
    '08:00 clock_in app',
    '17:00 clock_out widget',
  ]);
}

// The taps that lead to each screen that is neither a tab nor in the menu.
const WAYS_TO_OTHER_SCREENS = {
  Day: ['Team', /Mia/],
  Correction: ['Team', /Mia/, /^Correct/],
  MemberHistory: ['History', /Another member/, /Mia/],
  JoinTeam: ['Menu', 'Account', /^Join another team/],
};

function readScreenTable() {
  const table = fs.readFileSync(`${MOBILE}/src/navigation/screens.js`, 'utf8');
  const rows = table.split('\n').filter((line) => line.includes('Body:'));
  return rows.map((row) => {
    const valueOf = (key) => new RegExp(`\\b${key}: [^,]*?['\`]([^'\`]+)`).exec(row)?.[1];
    const [name, title] = [valueOf('name'), valueOf('tabTitle') ?? valueOf('title')];
    const way = row.includes(' tab: ') ? [title] : ['Menu', title];
    return { name, taps: WAYS_TO_OTHER_SCREENS[name] ?? way };
  });
}

async function everyScreen({ phone, team }) {
  const switches = { locationEnabled: true, scheduleEnabled: true, travelEnabled: true };
  await team.owner.post('/settings', switches);
  const site = await team.addSite('Depot', { lat: 53.41, lng: -2.99 });
  await team.addVehicle('Van');
  const mia = await team.addMember('Mia');
  const atDepot = { siteId: site.id, lat: 53.42, lng: -2.99, accuracyM: 10 };
  await mia.punch(['clock_in', `${DATE}T06:00:00Z`, atDepot]);
  await signIn(phone, team.owner);

  const has = (isIt) => phone.views().some(isIt);
  const screens = readScreenTable();
  assert.ok(screens.length > Object.keys(WAYS_TO_OTHER_SCREENS).length);
  for (const { name, taps } of screens) {
    phone.launch();
    for (const label of taps) await phone.tap(label);
    await phone.waitFor(`the ${name} screen`, () => {
      const isOpen = has(({ props }) => props.testID === `screen ${name}`);
      return isOpen && !has((view) => labelOf(view) === 'Loading');
    });
  }
}

export const JOURNEYS = {
  'a first launch from an invite link, through sign-up to a clock-in': firstLaunch,
  'an offline day with kills and relaunches, then the reconnect': offlineDay,
  'a crew’s day with no signal, through kills': crewDay,
  'a widget tap with the app closed ends the reminder, and a background turn sends it':
    widgetAndBackgroundTurn,
  'every screen opens': everyScreen,
};
