import { button, expect, openScreen, signIn, test } from './support/fixtures.js';
import { expectPending, punch, setUpCrew, typesOf } from './support/punching.js';

test('a tap is saved after the browser has closed the page’s database', async ({
  page,
  server,
  setTime,
}) => {
  const { mia } = await setUpCrew({ server, setTime });
  await page.addInitScript(() => {
    const { transaction } = IDBDatabase.prototype;
    window.connections = new Set();
    IDBDatabase.prototype.transaction = function (...args) {
      window.connections.add(this);
      return transaction.apply(this, args);
    };
  });
  await signIn(page, mia);
  await page.evaluate(() => window.connections.forEach((db) => db.close()));
  await punch(page, 'Clock in', 'Working');
  await expectPending(page, 0);
  expect(await typesOf(mia)).toEqual(['clock_in']);
});

test('a failed save speaks of space only when that is the cause', async ({
  page,
  server,
  setTime,
}) => {
  const { mia } = await setUpCrew({ server, setTime });
  await signIn(page, mia);
  async function tapFailingWith(name) {
    await page.evaluate((errorName) => {
      IDBObjectStore.prototype.put = () => {
        throw new DOMException('Failed', errorName);
      };
    }, name);
    await button(page, 'Clock in').click();
  }
  await tapFailingWith('QuotaExceededError');
  await expect(page.getByText(/Not saved.*free some space/)).toBeVisible();
  await tapFailingWith('UnknownError');
  await expect(
    page.getByText('Not saved. The phone could not store this. Try again.'),
  ).toBeVisible();
});

test('a new role shows at the next change of screen, and by itself', async ({
  page,
  server,
  setTime,
}) => {
  const { team, mia } = await setUpCrew({ server, setTime });
  const setRole = (role) => team.owner.post(`/members/${mia.memberId}`, { role });
  const teamTab = page.getByRole('tab', { name: 'Team' });
  await page.clock.install({ time: server.now() });
  await signIn(page, mia);
  await setRole('admin');
  await page.clock.fastForward(9000);
  await expect(teamTab).toBeVisible();

  await setRole('member');
  await openScreen(page, 'History');
  await expect(teamTab).toBeHidden({ timeout: 3000 });
});
