// What the system does around the app: it rings, caches, suspends, kills, shares and opens links.
import assert from 'node:assert/strict';

import { drawPhoto } from '../../server/test/support/photos.js';
import { SERVER_ADDRESS } from './rig/network.js';
import { DATE, inviteLink, sentPunches, signIn, THE_DAY } from './steps.js';

async function reminderThroughTurns({ phone, team, setClock }) {
  const mia = await team.addMember('Mia');
  const { scheduled, shown } = phone.hardware;
  await signIn(phone, mia);
  await phone.tap('Clock in');
  for (const label of ['Menu', 'Account', /^Remind/]) await phone.tap(label);
  await phone.waitFor('the reminder', () => scheduled.size === 1);
  await sentPunches(1, mia, phone);

  async function turnAt(time) {
    setClock(time);
    await phone.takeBackgroundTurn();
    return [scheduled.size, shown.size];
  }
  assert.deepEqual(await turnAt('17:45'), [1, 0]);
  // It was due at 18:00, but the system may ring late.
  assert.deepEqual(await turnAt('18:01'), [1, 0]);
  phone.ring();
  assert.deepEqual(await turnAt('18:16'), [0, 1]);
  await mia.punch(['clock_out', `${DATE}T18:10:00Z`]);
  assert.deepEqual(await turnAt('18:31'), [0, 0]);
}

async function locatedMember(team) {
  await team.owner.post('/settings', { locationEnabled: true });
  return team.addMember('Mia');
}

async function cachedFix({ phone, team, server }) {
  const mia = await locatedMember(team);
  const atHome = { latitude: 53.5, longitude: -2.8, accuracy: 5 };
  phone.hardware.cachedFix = { coords: atHome, timestamp: server.now() - 20 * 60_000 };
  phone.hardware.position = { latitude: 53.41, longitude: -2.99, accuracy: 20 };
  await signIn(phone, mia);
  await phone.tap('Clock in');
  const [{ lat, lng }] = await sentPunches(1, mia, phone);
  assert.deepEqual([lat, lng], [53.41, -2.99]);
}

async function tapAndPocket({ phone, team }) {
  const { hardware } = phone;
  const mia = await locatedMember(team);
  // Too rough a fix to end the wait for a better one.
  hardware.position = { latitude: 53.41, longitude: -2.99, accuracy: 90 };
  await signIn(phone, mia);
  let letThrough;
  hardware.slowLine = new Promise((resolve) => (letThrough = resolve));
  await phone.tap('Clock in');
  await phone.waitFor('a fix', () => hardware.fixesGiven > 0);
  await phone.pocket();
  letThrough();

  const [{ lat, lng, accuracyM }] = await sentPunches(1, mia, phone);
  assert.deepEqual([lat, lng, accuracyM], [53.41, -2.99, 90]);
  // iOS ends an app that keeps the time which it asked for.
  if (phone.platform === 'ios') await phone.waitFor('the suspension', phone.isSuspended);
  phone.takeOut();
  await phone.see('All sent');
}

async function photos({ phone, team }) {
  const { hardware } = phone;
  const mia = await team.addMember('Mia');
  const uploads = (count) =>
    phone.waitFor(`${count} photos on the server`, async () => {
      const { days } = await mia.get(`/days?${THE_DAY}`);
      return days[0]?.photos.length === count;
    });
  hardware.cameraSees = await drawPhoto();
  await signIn(phone, mia);
  await phone.tap('Today');
  await phone.tap('Add photo from camera');
  await uploads(1);

  if (phone.platform === 'android') {
    // Short of memory, Android ends the app behind the camera, and keeps the photo for it.
    await new Promise((resolve) => {
      hardware.behindCamera = () => resolve(phone.kill());
      phone.tap('Add photo from camera');
    });
    phone.launch();
    await uploads(2);
    await phone.tap('Today');
  }

  // With no signal they wait as files, through a kill. The picker allows only as many as fit.
  phone.setSignal(false);
  hardware.gallery = Array(6).fill(hardware.cameraSees);
  const room = phone.platform === 'android' ? 3 : 4;
  await phone.tap('Add photo from gallery');
  await phone.see(`${room} pending`);
  hardware.hasSignal = true;
  phone.launch();
  await uploads(5);
  const isWaiting = (uri) => /documents\/photos\/.+/.test(uri);
  await phone.waitFor('no photo to wait', () => ![...hardware.files.keys()].some(isWaiting));
}

async function sharingAndPrinting({ phone, team }) {
  const { shared, printed, files } = phone.hardware;
  const mia = await team.addMember('Mia');
  await mia.punch(['clock_in', `${DATE}T06:00:00Z`], ['clock_out', `${DATE}T07:00:00Z`]);
  await signIn(phone, team.owner);
  await phone.tap('Menu');
  await phone.tap('Export');
  for (const [format, extension, type, content] of [
    ['CSV', 'csv', /^text\/csv$/, /Mia/],
    ['Excel', 'xlsx', /spreadsheetml/, /^PK/],
    ['PDF', 'pdf', /^application\/pdf$/, /^%PDF/],
  ]) {
    await phone.tap(format);
    await phone.tap('Create file');
    const { uri, mimeType } = await phone.waitFor(`the ${format} file`, () => shared.shift());
    await phone.see(/^Exported/);
    assert.match(uri, new RegExp(`/attendance_2027-[\\d_-]+\\.${extension}$`));
    assert.match(mimeType, type);
    assert.match(String(files.get(uri)), content);
  }
  assert.equal([...files.keys()].filter((uri) => uri.includes('attendance_')).length, 1);
  const [{ html, width, height, textZoom }] = printed;
  assert.match(html, /Mia/);
  // A4 on its side. Android would otherwise print at the phone's font scale.
  assert.deepEqual([width, height, textZoom], [842, 595, 100]);
}

async function linksWhileOpen({ phone, team, server }) {
  const mia = await team.addMember('Mia');
  await signIn(phone, mia);
  phone.openLink(inviteLink((await team.owner.post('/invites')).code));
  await phone.see(/^You are already in Test Crew/);

  // The rig complains of any request to another address.
  const { code } = await (await server.addTeam({ name: 'Night Crew' })).owner.post('/invites');
  phone.openLink(inviteLink(code).replace(new URL(SERVER_ADDRESS).host, 'other.example'));
  await phone.see(/is for another server, other.example/);
  await phone.tap('Cancel');

  phone.openLink(inviteLink(code));
  await phone.see(/Night Crew/);
  phone.launch();
  await phone.see('Not started');
}

export const DEVICE_JOURNEYS = {
  'a reminder outlasts background turns, due or shown, until its punch comes': reminderThroughTurns,
  'a fix that the system had cached is not taken for the present one': cachedFix,
  'a punch leaves a pocketed phone over a slow line, with the fix that it has': tapAndPocket,
  'photos come from the camera and the gallery, through kills and a lost signal': photos,
  'each format reaches the share sheet under its name and type, and stays readable':
    sharingAndPrinting,
  'links reach the open app, which contacts no other server unasked': linksWhileOpen,
};
