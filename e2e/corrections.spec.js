import { scan } from './support/axe.js';
import {
  draftRow,
  enterTime,
  expectFigures,
  figure,
  itemsOf,
  openDayOf,
  punchesOn,
  saveCorrection,
  sheet,
} from './support/days.js';
import {
  answer,
  button,
  expect,
  field,
  loseNextReply,
  loseReplies,
  openScreen,
  shown,
  signIn,
  test,
} from './support/fixtures.js';

const at = (time) => `2026-03-10T${time}:00Z`;
const punchesOf = (person) => punchesOn(person, '2026-03-10');
const segment = (page, name) => button(page.getByRole('list', { name: 'Timeline' }), name);

/** Mia worked 08:00 to 17:00, at Harbour until 11:00 and then at Mill. It is now 19:00. */
async function addWorkedDay(server, setTime) {
  await setTime(at('19:00'));
  const team = await server.addTeam();
  const [harbour, mill] = [await team.addSite('Harbour'), await team.addSite('Mill')];
  const mia = await team.addMember('Mia');
  await mia.punch(
    ['clock_in', '2026-03-10T08:00:42Z', { siteId: harbour.id }],
    ['site_switch', at('11:00'), { siteId: mill.id, vehicleId: (await team.addVehicle('Van')).id }],
    ['clock_out', at('17:00')],
  );
  return { owner: team.owner, mia };
}

async function pickSite(page, name) {
  await button(page, /^Site: /).click();
  await button(sheet(page, 'Choose a site'), new RegExp(`^${name}`)).click();
}

async function addPunch(page, type, time) {
  await button(page, 'Add a punch').click();
  await page.getByRole('radio', { name: type }).click();
  await enterTime(page, time);
}

test("several changes make one correction, which the member's phone picks up", async ({
  page,
  newPhone,
  server,
  setTime,
}) => {
  const { owner, mia } = await addWorkedDay(server, setTime);
  const phone = await newPhone();
  await signIn(phone, mia);
  await openScreen(phone, 'Today');
  await expectFigures(phone, 'Worked: 9h 00m');
  await expect(button(phone, 'Correct punches')).toBeHidden();

  await signIn(page, owner);
  await openDayOf(page, 'Mia');
  await button(page, 'Correct punches').click();
  await draftRow(page, /Clock-out/).click();
  await enterTime(page, '19:30');
  await expect(page.getByRole('alert')).toContainText('still to come');
  await enterTime(page, '1800');

  await addPunch(page, 'Break end', '12:45');
  await expect(page.getByRole('alert')).toContainText(
    'break end at Tue, Mar 10, 12:45 would be out of sequence',
  );
  await expect(button(page, 'Save 2 changes')).toBeDisabled();
  await addPunch(page, 'Break start', '12:00');
  await draftRow(page, /Site switch/).click();
  await button(page, 'Void this punch').click();
  await expectFigures(
    page,
    'Worked: from 9h 00m to 9h 15m',
    'Overtime: from 0m to 1h 00m',
    'Mill: from 6h 00m to 0m',
  );

  await button(page, 'Save 4 changes').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a reason.');
  await button(page, 'Back').click();
  await answer(page, 'Keep editing');
  await saveCorrection(page, 'From the paper sheet');
  await expectFigures(page, 'Worked: 9h 15m', 'Break: 45m');

  await expect(figure(phone, 'Worked: 9h 15m')).toBeVisible({ timeout: 45_000 });
  await expect(itemsOf(phone, 'Punches').last()).toContainText(/18:00.*Originally 17:00/);
  const history = itemsOf(phone, 'History of changes');
  await expect(history).toContainText([/From the paper sheet.*Olive/]);
  for (const line of [
    'Voided: Site switch at 11:00',
    'Added: Break start at 12:00',
    'Added: Break end at 12:45',
    'Corrected: Clock-out. Time: 17:00 → 18:00',
  ]) {
    await expect(history).toContainText(line);
  }
  await expectFigures(history, 'Worked: from 9h 00m to 9h 15m');
});

test('moving, splitting and relabelling shift minutes between sites and leave worked alone', async ({
  page,
  server,
  setTime,
}) => {
  const { owner, mia } = await addWorkedDay(server, setTime);
  await signIn(page, owner);
  await openDayOf(page, 'Mia');

  await segment(page, /^Mill/).click();
  await button(page, 'Move its start').click();
  await enterTime(page, '12:00');
  await expectFigures(
    page,
    'Worked: 9h 00m',
    'Harbour: from 3h 00m to 4h 00m',
    'Mill: from 6h 00m to 5h 00m',
  );
  await saveCorrection(page, 'Left later');

  await segment(page, /^Mill/).click();
  await button(page, 'Split between two sites').click();
  await pickSite(page, 'Harbour');
  await enterTime(page, '15:00');
  await saveCorrection(page, 'Went back');
  await expect(itemsOf(page, 'Timeline')).toHaveText([/Harbour/, /Mill.*Van/, /Harbour.*Van/]);
  await expectFigures(page, 'Worked: 9h 00m', 'Harbour: 6h 00m', 'Mill: 3h 00m');

  await segment(page, /^Harbour.*08:00/).click();
  await button(page, 'Change the site').click();
  await pickSite(page, 'Mill');
  await button(page, 'Done').click();
  await saveCorrection(page, 'Wrong site');
  await expectFigures(page, 'Worked: 9h 00m', 'Harbour: 2h 00m', 'Mill: 7h 00m');
  expect((await punchesOf(mia))[0]).toMatchObject({
    deviceTime: '2026-03-10T08:00:42.000Z',
    originalDeviceTime: null,
  });
});

test('a split stays inside its segment, and starts from its site and work type', async ({
  page,
  server,
  setTime,
}) => {
  await setTime(at('19:00'));
  const { owner, addMember, addSite } = await server.addTeam();
  const [harbour, mill, quay] = [
    await addSite('Harbour'),
    await addSite('Mill'),
    await addSite('Quay'),
  ];
  const mia = await addMember('Mia');
  await mia.punch(
    ['clock_in', at('08:00'), { siteId: harbour.id, workType: 'Tiling' }],
    ['site_switch', '2026-03-10T12:00:30Z', { siteId: mill.id }],
    ['clock_out', at('17:00')],
  );
  await signIn(page, owner);
  await openDayOf(page, 'Mia');
  await segment(page, /^Harbour/).click();
  await button(page, 'Split between two sites').click();
  await expect(button(page, 'Site: Harbour')).toBeVisible();
  for (const outside of ['14:00', '12:00', '07:59']) {
    await enterTime(page, outside);
    await expect(page.getByRole('alert')).toHaveText(/Enter a time between .*08:00 and .*11:59/);
  }
  await scan(page, 'Splitting a segment');
  await pickSite(page, 'Quay');
  await enterTime(page, '10:30');
  await saveCorrection(page, 'Two jobs');
  await expectFigures(page, 'Harbour: 2h 30m', 'Quay: 1h 30m', 'Mill: 5h 00m');
  expect((await punchesOf(mia))[1]).toMatchObject({ siteId: quay.id, workType: 'Tiling' });
});

test('with no answer at all a correction may have been saved, and the app finds out by itself', async ({
  page,
  server,
  setTime,
}) => {
  const { owner, mia } = await addWorkedDay(server, setTime);
  await signIn(page, owner);
  await openDayOf(page, 'Mia');
  await button(page, 'Correct punches').click();
  await addPunch(page, 'Break start', '12:00');
  await addPunch(page, 'Break end', '12:30');
  await field(page, 'Reason').fill('Lunch');

  let isCutOff = false;
  await loseReplies(page, '/corrections');
  page.on('request', (request) => (isCutOff ||= request.url().endsWith('/corrections')));
  await page.route('**/punches?*', (route) => (isCutOff ? route.abort() : route.fallback()));
  await button(page, 'Save 2 changes').click();
  await expect(page.getByRole('alert')).toContainText('may have been saved');
  isCutOff = false;
  await expect(shown(page, 'Correction saved')).toBeVisible();
  await expectFigures(page, 'Worked: 8h 30m');
  expect(await punchesOf(mia)).toHaveLength(5);
});

test('after a lost reply the app finds out that the correction was saved', async ({
  page,
  server,
  setTime,
}) => {
  const { owner, mia } = await addWorkedDay(server, setTime);
  await signIn(page, owner);
  await openDayOf(page, 'Mia');
  await button(page, 'Correct punches').click();
  await addPunch(page, 'Break start', '12:00');
  await addPunch(page, 'Break end', '12:30');
  await loseNextReply(page, '/corrections');
  await saveCorrection(page, 'Lunch');
  await expect(shown(page, 'Correction saved')).toBeVisible();
  await expectFigures(page, 'Worked: 8h 30m');
  await expect(itemsOf(page, 'History of changes')).toHaveCount(1);
  expect(await punchesOf(mia)).toHaveLength(5);
});

test("a member's own clock-out, arriving while an admin adds one, is not overruled", async ({
  page,
  server,
  setTime,
}) => {
  await setTime(at('19:00'));
  const { owner, addMember } = await server.addTeam();
  const mia = await addMember('Mia');
  await mia.punch(['clock_in', at('08:00')]);
  await signIn(page, owner);
  await openDayOf(page, 'Mia');
  await button(page, 'Correct punches').click();
  await addPunch(page, 'Clock-out', '16:00');
  await field(page, 'Reason').fill('Forgot');
  await mia.punch(['clock_out', at('17:10')]);
  await button(page, 'Save 1 change').click();
  await expect(page.getByRole('alert')).toContainText('17:10 would be out of sequence');
  await expect(draftRow(page, /^17:10/)).toBeVisible();
  expect(await punchesOf(mia)).toHaveLength(2);
});

test('a punch from a phone whose clock was years ahead is moved to its real day', async ({
  page,
  server,
  setTime,
}) => {
  await setTime(at('19:00'));
  const { owner, addMember } = await server.addTeam();
  const mia = await addMember('Mia');
  await mia.punch(['clock_in', at('08:00')], ['clock_out', '2031-06-01T16:00:00Z']);
  await signIn(page, owner);
  await openScreen(page, 'Needs review');
  await button(page, /^Mia.*2031/).click();
  await button(page, 'Change the clock-out').click();
  await button(page, 'Use the day it was received, Mar 10').click();
  await enterTime(page, '16:00');
  await expectFigures(page, 'Worked: from 11h 00m to 8h 00m');
  await saveCorrection(page, 'Clock was wrong');
  expect((await punchesOf(mia)).map(({ rejectReason }) => rejectReason)).toEqual([null, null]);
});
