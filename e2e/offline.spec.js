import { expectFigures } from './support/days.js';
import {
  answer,
  button,
  enterCredentials,
  expect,
  loseNextReply,
  openScreen,
  shown,
  signIn,
  signOut,
  test,
  waitForOfflineCopy,
} from './support/fixtures.js';
import {
  at,
  daysOf,
  expectPending,
  expectStatus,
  pickSite,
  punch,
  punchesOf,
  setUpCrew,
  typesOf,
} from './support/punching.js';

const PUNCHES = (url) => url.pathname === '/punches';

test('Acceptance check 5: offline punching', async ({ page, server, setTime, newPhone }) => {
  const { team, mia } = await setUpCrew({ server, setTime });
  const admin = await newPhone();
  await signIn(admin, team.owner);
  await openScreen(admin, 'Team');
  await expect(button(admin, /^Mia.*Not started/)).toBeVisible();

  await signIn(page, mia);
  await page.context().setOffline(true);
  await punch(page, 'Clock in', 'Working');
  await expectPending(page, 1);
  await page.context().setOffline(false);

  await expectPending(page, 0);
  await expect(button(admin, /^Mia.*Working/)).toBeVisible();
});

test.describe('with the app saved for use offline', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a whole day is punched with no signal, through reloads', async ({
    page,
    server,
    setTime,
  }) => {
    const { mia, sites } = await setUpCrew({ server, setTime }, { siteNames: ['Depot', 'School'] });
    await setTime(at('07:00'));
    await signIn(page, mia);
    await waitForOfflineCopy(page);
    await page.context().setOffline(true);
    async function reopenAt(time, pending) {
      await expectPending(page, pending);
      await setTime(at(time));
      await page.reload();
      await expectPending(page, pending);
    }

    await pickSite(page, 'Site: No site', 'Depot');
    await reopenAt('07:30', 0);
    await punch(page, 'Clock in', 'Working');
    await reopenAt('11:00', 1);
    await pickSite(page, 'Switch site', 'School');
    await reopenAt('12:00', 2);
    await punch(page, 'Start break', 'On break');
    await reopenAt('13:00', 3);
    await punch(page, 'End break', 'Working');
    await reopenAt('18:00', 4);
    await expectFigures(page, 'Here: 6h 00m');
    await punch(page, 'Clock out', 'Done');
    await reopenAt('20:00', 5);
    await expectFigures(page, 'Today: 9h 30m');
    await expectFigures(page, 'Break: 1h 00m');
    await expectFigures(page, 'Depot: 3h 30m');
    await expectFigures(page, 'School: 6h 00m');
    expect(await punchesOf(mia)).toEqual([]);

    await page.context().setOffline(false);
    await expectPending(page, 0);
    expect(await daysOf(mia)).toMatchObject([
      {
        ...{ workedMin: 570, breakMin: 60, earlyMin: 30, overtimeMin: 60, flags: [] },
        sites: [
          { siteId: sites[0].id, onSiteMin: 210 },
          { siteId: sites[1].id, onSiteMin: 360 },
        ],
      },
    ]);
  });

  test('a cold start with no signal shows status, sites and the period', async ({
    page,
    context,
    server,
    setTime,
  }) => {
    const { mia, sites } = await setUpCrew({ server, setTime }, { siteNames: ['Depot', 'School'] });
    await mia.punch(['clock_in', at('06:00'), { siteId: sites[0].id }]);
    await signIn(page, mia);
    await waitForOfflineCopy(page);
    await context.setOffline(true);
    await punch(page, 'Start break', 'On break');
    await page.close();

    const reopened = await context.newPage();
    await reopened.goto('/');
    await expectStatus(reopened, 'On break');
    await expectPending(reopened, 1);
    await punch(reopened, 'End break', 'Working');
    await pickSite(reopened, 'Switch site', 'School');
    await openScreen(reopened, 'History');
    await expect(shown(reopened, 'Mar 1 – Mar 31')).toBeVisible();
    await expectFigures(reopened, 'Worked: 2h 00m');
  });
});

test('two tabs share one outbox', async ({ page, context, server, setTime }) => {
  const { mia } = await setUpCrew({ server, setTime });
  await signIn(page, mia);
  const other = await context.newPage();
  await other.goto('/');
  await expectStatus(other, 'Not started');
  await context.setOffline(true);

  await punch(page, 'Clock in', 'Working');
  await punch(other, 'Start break', 'On break');
  await punch(page, 'End break', 'Working');
  await expectPending(other, 3);
  await context.setOffline(false);

  await expectPending(page, 0);
  await expectPending(other, 0);
  expect(await typesOf(mia)).toEqual(['clock_in', 'break_start', 'break_end']);
});

test("a Wi-Fi login page's 200 is no verdict", async ({ page, server, setTime }) => {
  const { mia } = await setUpCrew({ server, setTime });
  await signIn(page, mia);
  await page.route(PUNCHES, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Welcome to Hotel Wi-Fi</h1>' }),
  );
  await punch(page, 'Clock in', 'Working');

  await button(page, '1 pending').click();
  const list = page.getByRole('dialog');
  await expect(list).toContainText('This Wi-Fi may need a login');
  await expect(list).toContainText('Clock-inWed, Mar 10, 08:00');
  await page.unroute(PUNCHES);
  await button(list, 'Sync now').click();
  await expect(list).toContainText('Everything has been sent');
  expect(await typesOf(mia)).toEqual(['clock_in']);
});

test('a punch whose reply is lost counts once', async ({ page, server, setTime }) => {
  const { mia } = await setUpCrew({ server, setTime });
  await signIn(page, mia);
  await loseNextReply(page, '/punches');
  await punch(page, 'Clock in', 'Working');
  await expectPending(page, 0);
  expect(await punchesOf(mia)).toMatchObject([{ type: 'clock_in', syncState: 'synced' }]);
});

test('on a shared phone, an outbox waits for its owner', async ({ page, server, setTime }) => {
  const { team, mia } = await setUpCrew({ server, setTime });
  const noor = await team.addMember('Noor');
  await signIn(page, mia);
  await page.route(PUNCHES, (route) => route.abort());
  await punch(page, 'Clock in', 'Working');
  await signOut(page, 'Sign out anyway');
  await page.unroute(PUNCHES);

  await enterCredentials(page, noor, 'Sign in');
  await expectStatus(page, 'Not started');
  await expectPending(page, 0);
  await setTime(at('09:00'));
  await punch(page, 'Clock in', 'Working');
  await expectPending(page, 0);
  expect(await punchesOf(mia)).toEqual([]);
  await signOut(page);

  await enterCredentials(page, mia, 'Sign in');
  await expect(shown(page, 'In at 08:00')).toBeVisible();
  await expectPending(page, 0);
  expect(await daysOf(mia)).toMatchObject([{ clockInAt: expect.stringContaining('T08:00') }]);
  expect(await daysOf(noor)).toMatchObject([{ clockInAt: expect.stringContaining('T09:00') }]);
});

test('a damaged entry is set aside, blocks nothing and can be discarded', async ({
  page,
  server,
  setTime,
}) => {
  const { mia } = await setUpCrew({ server, setTime });
  await signIn(page, mia);
  const { user } = await mia.get('/me');
  await page.evaluate(
    (key) =>
      new Promise((resolve) => {
        indexedDB.open('team-attendance').onsuccess = ({ target }) => {
          const transaction = target.result.transaction('entries', 'readwrite');
          transaction.objectStore('entries').put('{"format":1,"ki', key);
          transaction.oncomplete = () => resolve();
        };
      }),
    `outbox/${user.id}/torn`,
  );
  await page.reload();
  await punch(page, 'Clock in', 'Working');
  await expect.poll(() => typesOf(mia)).toEqual(['clock_in']);

  await button(page, '1 set aside').click();
  const list = page.getByRole('dialog');
  await expect(list).toContainText('This entry is damaged');
  await button(list, 'Discard').click();
  await answer(page, 'Keep it');
  await button(list, 'Discard').click();
  await answer(page, 'Discard');
  await expect(list).toContainText('Everything has been sent');
});

test('a clock-in that another phone made first is explained', async ({ page, server, setTime }) => {
  const { mia } = await setUpCrew({ server, setTime });
  await signIn(page, mia);
  await page.context().setOffline(true);
  await mia.punch(['clock_in', at('07:45')]);
  await punch(page, 'Clock in', 'Working');
  await page.context().setOffline(false);

  await expect(shown(page, 'In at 07:45')).toBeVisible();
  await button(page, /Clock-in at 08:00\. Not counted/).click();
  const mend = page.getByRole('dialog', { name: 'Clock-in' });
  await expect(mend).toContainText('Clock-in at 07:45');
  await expect(button(mend, 'Void this punch')).toBeVisible();
});

test('signing out counts what the badge counts', async ({ page, server, setTime }) => {
  const { mia } = await setUpCrew({ server, setTime });
  await signIn(page, mia);
  await page.context().setOffline(true);
  await punch(page, 'Clock in', 'Working');
  await punch(page, 'Start break', 'On break');
  await expectPending(page, 2);
  await button(page, 'Menu').click();
  await button(page, 'Sign out').click();
  await expect(page.getByText(/2 pending.*You will need a connection/)).toBeVisible();
});
