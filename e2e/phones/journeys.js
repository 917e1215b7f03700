import assert from 'node:assert/strict';
import fs from 'node:fs';

import { drawPhoto } from '../../server/test/support/photos.js';
import { PASSWORD } from '../support/server.js';
import { MOBILE } from './project.js';
import { SERVER_ADDRESS } from './rig/network.js';
import { labelOf } from './rig/screen.js';
import { widgetOf } from './rig/widgets.js';

export const DATE = '2027-03-10';

const inviteLink = (code) =>
  `teamattendance://join/${code}?server=${encodeURIComponent(SERVER_ADDRESS)}`;

export async function chooseServer(phone) {
  phone.launch();
  await phone.type(/server address/, SERVER_ADDRESS);
  await phone.tap('Continue');
  await phone.tap('Use this server');
}

async function enterCredentials(phone, email, action) {
  await phone.type('E-mail', email);
  await phone.type('Password', PASSWORD);
  await phone.tap(action);
}

async function signIn(phone, person) {
  await chooseServer(phone);
  await enterCredentials(phone, person.email, 'Sign in');
  await phone.see('Not started');
}

const THE_DAY = `from=${DATE}&to=${DATE}`;

const punchesOf = async (person) => (await person.get(`/punches?${THE_DAY}`)).punches;

/** Resolves with the person's punches, once the server has that many. */
const sentPunches = (count, person, phone) =>
  phone.waitFor(`${count} punches on the server`, async () => {
    const punches = await punchesOf(person);
    return punches.length === count && punches;
  });

// To the ten minutes, since the clock runs on while a journey does.
const summaryOf = (punches) =>
  punches.map(({ deviceTime, type, source }) => `${deviceTime.slice(11, 15)}0 ${type} ${source}`);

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

async function tapAndPocket({ phone, team }) {
  await team.owner.post('/settings', { locationEnabled: true });
  const mia = await team.addMember('Mia');
  // Too rough a fix to end the wait for a better one.
  phone.hardware.position = { latitude: 53.41, longitude: -2.99, accuracy: 90 };
  await signIn(phone, mia);
  await phone.tap('Clock in');
  await phone.waitFor('a fix', () => phone.hardware.fixesGiven > 0);
  phone.pocket();
  const [{ lat, lng, accuracyM }] = await sentPunches(1, mia, phone);
  assert.deepEqual([lat, lng, accuracyM], [53.41, -2.99, 90]);
  phone.takeOut();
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

const workOneHour = (person) =>
  person.punch(['clock_in', `${DATE}T06:00:00Z`], ['clock_out', `${DATE}T07:00:00Z`]);

async function photoAndExport({ phone, team }) {
  const { hardware } = phone;
  await workOneHour(await team.addMember('Mia'));
  hardware.cameraSees = await drawPhoto();
  await signIn(phone, team.owner);
  await phone.tap('Today');
  await phone.tap('Add photo from camera');
  await phone.waitFor('the upload', async () => {
    const { days } = await team.owner.get(`/days?${THE_DAY}`);
    return days[0]?.photos.length === 1;
  });

  await phone.tap('Menu');
  await phone.tap('Export');
  for (const [index, format] of ['CSV', 'Excel', 'PDF'].entries()) {
    await phone.tap(format);
    await phone.tap('Create file');
    await phone.waitFor(`the ${format} file`, () => hardware.shared[index]);
  }
  const [csv, workbook, pdf] = hardware.shared;
  assert.match(String(csv.bytes), /Mia/);
  assert.match(String(workbook.bytes), /^PK/);
  assert.match(pdf.uri, /\.pdf$/);
  assert.match(hardware.printed[0].html, /Mia/);
  // Android would otherwise print at the phone's font scale.
  assert.equal(hardware.printed[0].textZoom, 100);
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
    const valueOf = (key) => new RegExp(`\\b${key}: '([^']+)'`).exec(row)?.[1];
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
  'a punch leaves a pocketed phone, with the fix that it has': tapAndPocket,
  'a widget tap with the app closed ends the reminder, and a background turn sends it':
    widgetAndBackgroundTurn,
  'a photo, and an export in each format': photoAndExport,
  'every screen opens': everyScreen,
};
