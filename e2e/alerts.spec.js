import {
  button,
  expect,
  loseNextReply,
  openScreen,
  shown,
  signIn,
  test,
} from './support/fixtures.js';

const DATE = '2026-03-10';
const ONE_POLL = { timeout: 30_000 };

/** What the browser is asked to show, over reloads and tabs. Headless, it would refuse them all. */
async function watchNotifications(context) {
  const raised = [];
  await context.exposeFunction('onNotification', (notification) => raised.push(notification));
  await context.addInitScript(() => {
    window.Notification = class {
      static permission = 'granted';
      static requestPermission = async () => 'granted';
      constructor(title, { body }) {
        window.lastNotification = this;
        window.onNotification({ title, body });
      }
    };
  });
  return raised;
}

async function addCrew(server, setTime) {
  await setTime(`${DATE}T12:00:00Z`);
  const team = await server.addTeam();
  const site = await team.addSite('Site A');
  return { site, admin: await team.addMember('Adam', 'admin'), mia: await team.addMember('Mia') };
}

const nextPoll = (page) => page.waitForResponse('**/alerts/collect', ONE_POLL);

test('Acceptance check 12: team push', async ({ server, page, context, setTime, newPhone }) => {
  const { site, admin, mia } = await addCrew(server, setTime);
  await mia.punch(
    ['clock_in', '2026-03-09T08:00:00Z', { siteId: site.id }],
    ['clock_out', '2026-03-09T17:00:00Z'],
  );
  const raised = await watchNotifications(context);
  await signIn(page, admin);
  await openScreen(page, 'Notifications');
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).toBeChecked();

  const phone = await newPhone();
  await signIn(phone, mia);
  await button(phone, 'Clock in').click();
  const text = /^Mia clocked in at Site A, 12:0\d$/;
  await expect(page.getByRole('status').getByText(text)).toBeVisible(ONE_POLL);
  expect(raised).toEqual([{ title: 'Team Attendance', body: expect.stringMatching(text) }]);

  await page.reload();
  await nextPoll(page);
  await expect(page.getByText(text)).toHaveCount(1);
  expect(raised).toHaveLength(1);

  await button(phone, 'Menu').click();
  await expect(button(phone, 'Account')).toBeVisible();
  await expect(button(phone, 'Notifications')).toHaveCount(0);
});

test('a backlog comes as one notification that opens the board, and the log outlasts the switch', async ({
  server,
  page,
  context,
  setTime,
}) => {
  const { admin, mia } = await addCrew(server, setTime);
  await admin.post(`/members/${admin.memberId}`, { notifyTeamPunches: true });
  await mia.punch(
    ...[5, 6, 7, 8].map((hour) => [hour % 2 ? 'clock_in' : 'clock_out', `${DATE}T0${hour}:00:00Z`]),
  );
  const raised = await watchNotifications(context);
  await signIn(page, admin);
  const body = 'Mia clocked out, 08:00\nMia clocked in, 07:00\nMia clocked out, 06:00\nand 1 more';
  await expect.poll(() => raised).toEqual([{ title: 'Team Attendance', body }]);
  await expect(page.getByRole('status').getByText(body)).toBeVisible();
  await page.evaluate(() => window.lastNotification.onclick());
  await expect(page.getByRole('tab', { name: 'Team', selected: true })).toBeVisible();

  await openScreen(page, 'Notifications');
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).not.toBeChecked();
  await mia.punch(['clock_in', `${DATE}T09:00:00Z`]);
  await expect(shown(page, 'Mia clocked in, 05:00')).toBeVisible();
  expect((await admin.get('/alerts')).alerts).toHaveLength(4);
});

test('a notification tapped with the app closed opens the board', async ({
  server,
  page,
  setTime,
}) => {
  const { admin } = await addCrew(server, setTime);
  await signIn(page, admin);
  await page.goto('/?opens=Team');
  await expect(page.getByRole('tab', { name: 'Team', selected: true })).toBeVisible();
});

test('the switch shows what the server saved, though the reply was lost', async ({
  server,
  page,
  setTime,
}) => {
  const { admin } = await addCrew(server, setTime);
  await signIn(page, admin);
  await openScreen(page, 'Notifications');
  await loseNextReply(page, `/members/${admin.memberId}`);
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).toBeChecked();
  await expect(page.getByText(/not been saved|No connection/)).toHaveCount(0);
});
