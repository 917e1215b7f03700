import { randomUUID } from 'node:crypto';

import { markDay, openWriter } from '../server/punchLog/index.js';
import { drawPhoto } from '../server/test/support/photos.js';
import { scan } from './support/axe.js';
import {
  enterTime,
  expectFigures,
  figure,
  itemsOf,
  openDayOf,
  saveCorrection,
  sheet,
} from './support/days.js';
import {
  answer,
  button,
  expect,
  field,
  loseNextReply,
  openScreen,
  shown,
  signIn,
  test,
} from './support/fixtures.js';
import { at, DATE, daysOf, punchesOf, setUpCrew } from './support/punching.js';

const YESTERDAY = '2027-03-09';
const shiftOn = (date, end) => [
  ['clock_in', at('08:00', date)],
  ['clock_out', at(end, date)],
];

test("a night shift's missing clock-out says what stays unpaid, and lands on the next morning", async ({
  page,
  server,
  setTime,
}) => {
  const { team, mia } = await setUpCrew({ server, setTime });
  await mia.punch(['clock_in', at('22:00', YESTERDAY)]);
  await setTime(at('15:00'));
  await signIn(page, team.owner);
  await openScreen(page, 'Needs review');
  await button(page, /^Mia/).click();
  await button(page, 'Accept').click();
  const warning = sheet(page, 'Mend it first?');
  await expect(warning).toContainText('Nothing after its last punch is paid.');
  await scan(page, 'Accepting unpaid time');
  await button(warning, 'Add the clock-out').click();
  await field(page, 'Time').fill('06:00');
  await expect(button(page, 'Date: Wed, Mar 10')).toBeVisible();
  await expect(shown(page, 'Shift of 8h 00m')).toBeVisible();
  await button(page, 'Done').click();
  await saveCorrection(page, 'Asked Mia');
  expect(await daysOf(mia)).toMatchObject([{ date: YESTERDAY, workedMin: 480, flags: [] }]);
});

test('accepting punches that were not counted offers to count them', async ({
  page,
  server,
  setTime,
}) => {
  const { team, mia } = await setUpCrew({ server, setTime });
  await team.owner.post(`/members/${mia.memberId}`, { active: false });
  await setTime(at('18:00'));
  await mia.punch(['clock_in', at('09:00')], ['clock_out', at('17:00')]);
  await signIn(page, team.owner);
  await openScreen(page, 'Needs review');
  await button(page, /^Mia/).click();
  await button(page, 'Accept').click();
  const warning = sheet(page, 'Mend it first?');
  await expect(warning).toContainText('8h 00m stays unpaid');
  await button(warning, 'Count it').click();
  await expectFigures(page, 'Worked: from 0m to 8h 00m');
  await saveCorrection(page, 'She did work');
  expect(await daysOf(mia)).toMatchObject([{ workedMin: 480 }]);
});

test("a second admin's draft shows the first's edit, and is saved only once that is seen", async ({
  page,
  server,
  setTime,
}) => {
  const { team, mia } = await setUpCrew({ server, setTime });
  const adam = await team.addMember('Adam', 'admin');
  await mia.punch(...shiftOn(YESTERDAY, '17:00'));
  await signIn(page, team.owner);
  await openScreen(page, 'Team');
  await openDayOf(page, 'Mia', 1);
  await button(page, 'Correct punches').click();
  await button(page, /^17:00/).click();
  await enterTime(page, '16:00');
  await field(page, 'Reason').fill('Left early');

  const edit = { op: 'edit', punchId: (await punchesOf(mia))[1].id };
  const changes = [{ ...edit, deviceTime: at('18:00', YESTERDAY) }];
  await adam.post('/corrections', { memberId: mia.memberId, reason: 'Stayed on', changes });
  await button(page, 'Save 1 change').click();
  await expect(page.getByRole('alert')).toContainText(
    /Changed since you opened this.*Time: 17:00 → 18:00/,
  );
  expect(await daysOf(mia)).toMatchObject([{ workedMin: 600 }]);
  await button(page, 'Keep mine').click();
  await expectFigures(page, 'Worked: from 10h 00m to 8h 00m');
  await saveCorrection(page, 'Left early');
  expect(await daysOf(mia)).toMatchObject([{ workedMin: 480 }]);
});

test("several days are accepted at once, namesakes are told apart, and one's own are left", async ({
  page,
  server,
  setTime,
}) => {
  const { team, mia } = await setUpCrew({ server, setTime });
  const [otherMia, adam] = [await team.addMember('Mia'), await team.addMember('Adam', 'admin')];
  for (const person of [mia, otherMia, adam])
    await person.punch(...shiftOn(YESTERDAY, '17:00'), ['clock_in', at('08:02', YESTERDAY)]);
  await signIn(page, adam);
  await openScreen(page, 'Needs review');
  await button(page, new RegExp(`^Mia \\(${otherMia.email}`)).click();
  await button(page, 'Correct punches').click();
  await expect(shown(page, `Mia (${otherMia.email})`)).toBeVisible();

  await openScreen(page, 'Needs review');
  await button(page, 'Select').click();
  await button(page, 'Select all small').click();
  await scan(page, 'Selecting days');
  await loseNextReply(page, '/review/accept-days');
  await button(page, 'Accept 2 days').click();
  await answer(page, 'Accept');
  await expect(shown(page, '2 days accepted')).toBeVisible();
  await button(page, /^Adam/).click();
  await expect(figure(page, 'Flags')).toContainText('an owner or another admin has to accept it');
  await expect(button(page, 'Accept')).toBeHidden();
});

test("an admin's shift for themself waits for a second person", async ({
  page,
  newPhone,
  server,
  setTime,
}) => {
  const { team } = await setUpCrew({ server, setTime });
  await signIn(page, await team.addMember('Adam', 'admin'));
  await openScreen(page, 'Today');
  await button(page, 'Previous day').click();
  await button(page, 'Add a shift').click();
  await field(page, 'Start').fill('0:00');
  await field(page, 'End').fill('23:59');
  await expect(shown(page, 'Which do you mean?')).toBeHidden();
  await button(page, 'Save the shift').click();
  await expect(figure(page, 'Flags')).toContainText(/Long shift.*Own correction/s);
  await expect(button(page, 'Accept')).toBeHidden();

  const office = await newPhone();
  await signIn(office, team.owner);
  await openScreen(office, 'Needs review');
  await button(office, /^Adam.*23h 59m.*Own correction/).click();
  await button(office, 'Accept').click();
  await answer(office, 'Accept');
  await expect(figure(office, 'Flags')).toBeHidden();
});

test('a late relabelling is flagged, and the history shows it with a changed note and a removed photo', async ({
  page,
  server,
  setTime,
}) => {
  const { team, mia, sites } = await setUpCrew({ server, setTime }, { siteNames: ['Mill'] });
  await mia.punch(...shiftOn(YESTERDAY, '14:00'));
  await mia.post(`/days/${YESTERDAY}/note`, { note: 'Pipe burst' });
  const photoId = randomUUID();
  await mia.post(`/photos?id=${photoId}&date=${YESTERDAY}`, await drawPhoto(), {
    'content-type': 'image/jpeg',
  });
  const [clockIn] = await punchesOf(mia);
  await setTime(at('09:00', '2027-03-20'));
  await mia.post(`/punches/${clockIn.id}/details`, { siteId: sites[0].id });
  await mia.post(`/days/${YESTERDAY}/note`, { note: '' });
  await mia.post(`/photos/${photoId}/remove`);

  await signIn(page, team.owner);
  await openScreen(page, 'Needs review');
  await button(page, /^Mia.*Sent late/).click();
  const history = itemsOf(page, 'History of changes');
  await expect(history).toContainText([
    /Photo removed.*Mia/,
    /Note changed.*Was “Pipe burst”\sNow none/,
    /Relabelled.*Site: No site → Mill/,
  ]);
  await expectFigures(history, 'Mill: from 0m to 6h 00m');
});

test('a flag from a newer server is shown plainly on every screen', async ({
  page,
  server,
  setTime,
}) => {
  const { team } = await setUpCrew({ server, setTime });
  await team.owner.punch(['clock_in', at('06:00')], ['clock_out', at('07:00')]);
  const flag = 'from_a_later_release';
  await server.db.transaction().execute(async (trx) => {
    const writer = await openWriter(trx, team.owner.memberId, server.now());
    await markDay(writer, DATE, flag, {});
  });
  // This server's board lists only the flags that it knows.
  await page.route('**/team/status', async (route) => {
    const board = await (await route.fetch()).json();
    board.members.find(({ displayName }) => displayName === 'Olive').flags.push(flag);
    await route.fulfill({ json: board });
  });
  await signIn(page, team.owner);
  for (const screen of ['Today', 'History', 'Team', 'Needs review']) {
    await openScreen(page, screen);
    await expect(shown(page, 'Needs a look'), screen).toBeVisible();
  }
  await button(page, /^Olive/).click();
  await expect(figure(page, 'Flags')).toContainText('Update the app to see why.');
  await openScreen(page, 'Export');
  await page.getByRole('radio', { name: 'Site attendance sheet' }).click();
  await expect(page.getByText(/Needs a look/).filter({ visible: true })).toBeVisible();
});

test("after a night shift, Today shows today, and leads to the night's hours", async ({
  page,
  server,
  setTime,
}) => {
  const { mia } = await setUpCrew({ server, setTime });
  await mia.punch(['clock_in', at('22:00', YESTERDAY)], ['clock_out', at('06:00')]);
  await signIn(page, mia);
  await openScreen(page, 'Today');
  await expect(shown(page, 'No punches on this day')).toBeVisible();
  await button(page, 'Show').click();
  await expect(shown(page, 'Yesterday')).toBeVisible();
  await expectFigures(page, 'Worked: 8h 00m');
});
