import { scan } from './support/axe.js';
import {
  button,
  enterCredentials,
  expect,
  openScreen,
  shown,
  signIn,
  test,
} from './support/fixtures.js';
import {
  at,
  daysOf,
  expectPending,
  punch,
  punchesOf,
  setUpCrew,
  typesOf,
} from './support/punching.js';
import { backUp } from './sync/backup.js';

const PUNCHES = (url) => url.pathname === '/punches';

test('an app behind its server says so, shows what is new plainly, and goes on punching', async ({
  page,
  server,
  setTime,
}) => {
  const { mia } = await setUpCrew({ server, setTime });
  await page.route(
    (url) => url.pathname === '/sync',
    async (route) => {
      const reply = await (await route.fetch()).json();
      const punches = reply.punches.map((each) => ({ ...each, receiptFlags: ['new'], weather: 1 }));
      const marks = punches.map(({ date }) => ({ flag: 'newer', date }));
      await route.fulfill({
        json: { ...reply, punches, marks, rulesVersion: reply.rulesVersion + 1 },
      });
    },
  );
  await signIn(page, mia);
  await expect(shown(page, 'Update the app')).toBeVisible();
  await punch(page, 'Clock in', 'Working');
  await expect.poll(() => typesOf(mia)).toEqual(['clock_in']);
  await scan(page, 'Home with an old app');
  await openScreen(page, 'Today');
  await expect(page.getByText('Needs a look').first()).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('someone whom a restore erased is offered their shift once they are back', async ({
  page,
  server,
  setTime,
}) => {
  const { team } = await setUpCrew({ server, setTime });
  const restore = await backUp(server);
  const email = 'noor@example.com';
  async function addNoor() {
    const noor = await server.addPerson(email);
    const { code } = await team.owner.post('/invites');
    await noor.post('/invites/join', { code, displayName: 'Noor' });
    return noor;
  }
  await signIn(page, await addNoor());
  await punch(page, 'Clock in', 'Working');
  await expectPending(page, 0);
  await setTime(at('16:00'));
  await page.route(PUNCHES, (route) => route.abort());
  await punch(page, 'Clock out', 'Done');

  await restore();
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.unroute(PUNCHES);
  const noor = await addNoor();
  await enterCredentials(page, noor, 'Sign in');
  await expect(shown(page, 'This phone has 2 entries that the server lost')).toBeVisible();
  await scan(page, 'Home with an offer');
  expect(await punchesOf(noor)).toEqual([]);
  await button(page, 'Review').click();
  await scan(page, 'The offer');
  await button(page, 'Send as mine').click();
  await expect(page.getByRole('dialog')).toContainText('Everything has been sent');
  expect(await daysOf(noor)).toMatchObject([{ workedMin: 480, flags: ['restored'] }]);
});
