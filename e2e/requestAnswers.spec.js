import { scan } from './support/axe.js';
import { draftRow, enterTime, expectFigures, sheet } from './support/days.js';
import { button, expect, field, openScreen, shown, signIn, test } from './support/fixtures.js';
import { at, daysOf, punchesOf, setUpCrew } from './support/punching.js';
import { request, reviewOn, sendMessage } from './support/requests.js';

const YESTERDAY = '2027-03-09';
const SHIFT_REASON = 'This shift was not punched';

test.slow();

async function openYesterday(page, person) {
  await signIn(page, person);
  await openScreen(page, 'Today');
  await button(page, 'Previous day').click();
}

async function enterShift(page, start, end, saveTitle) {
  await field(page, 'Start').fill(start);
  await field(page, 'End').fill(end);
  await button(sheet(page, 'Add a shift'), saveTitle).click();
}

test('mere words get a reply or a change, and both sides read what became of the hours', async ({
  page,
  newPhone,
  server,
  setTime,
}) => {
  const { team, mia } = await setUpCrew({ server, setTime });
  await openYesterday(page, mia);
  await sendMessage(page, 'I worked');
  const office = await reviewOn(newPhone, team.owner);
  await expect(request(office, 'I worked')).toContainText('The hours stay unchanged');
  await expect(button(office, 'Approve')).toBeHidden();
  await button(office, 'Reply').click();
  await field(office, 'Reply').fill('From when to when?');
  await button(office, 'Send reply').click();
  await expect(shown(office, 'Reply sent. The hours are unchanged.')).toBeVisible();
  await page.reload();
  await expect(request(page, 'I worked')).toContainText(/From when to when.*hours unchanged/s);

  await sendMessage(page, '8 to 5');
  await office.reload();
  await button(office, 'Make the change').click();
  await expect(field(sheet(office, 'Add a shift'), 'Reason')).toHaveValue('8 to 5');
  await enterShift(office, '8:00', '17:00', 'Save the shift');
  await expect(shown(office, 'Nothing to review')).toBeVisible();
  await page.reload();
  await expect(request(page, '8 to 5')).toContainText('It added 9h 00m.');
  await expect(request(page, 'I worked')).toBeHidden();
});

test("a day's one request is changed with no signal, and shows what it would pay", async ({
  page,
  server,
  setTime,
}) => {
  const { team, mia } = await setUpCrew({ server, setTime });
  await openYesterday(page, mia);
  await button(page, 'Add a shift').click();
  await enterShift(page, '8:00', '12:00', 'Send request');
  await expect(request(page, SHIFT_REASON)).toContainText('Waiting');

  await page.context().setOffline(true);
  await button(page, 'Add a shift').click();
  await enterShift(page, '8:00', '17:00', 'Send request');
  await expectFigures(request(page, SHIFT_REASON), 'Worked: from 0m to 9h 00m');
  await button(page, 'Change it').click();
  await draftRow(page, /Clock-in/).click();
  await enterTime(page, '7:30');
  await scan(page, 'Changing a request');
  await button(page, 'Send request').click();
  await expectFigures(request(page, SHIFT_REASON), 'Worked: from 0m to 9h 30m');

  await page.context().setOffline(false);
  await expect(request(page, SHIFT_REASON)).toContainText('Waiting', { timeout: 45_000 });
  const { requests } = await team.owner.get('/requests?state=waiting');
  expect(requests).toHaveLength(1);
  await team.owner.post(`/requests/${requests[0].id}/approve`);
  expect(await daysOf(mia)).toMatchObject([{ workedMin: 570 }]);
});

test('a request that no longer fits, and one that the server refused, say so on their day', async ({
  page,
  server,
  setTime,
}) => {
  const { team, mia } = await setUpCrew({ server, setTime });
  await mia.punch(['clock_in', at('08:00', YESTERDAY)], ['clock_out', at('16:00', YESTERDAY)]);
  const punchId = (await punchesOf(mia))[1].id;
  const changes = [{ op: 'edit', punchId, deviceTime: at('17:00', YESTERDAY) }];
  const { id } = await mia.post('/requests', { date: YESTERDAY, reason: 'Stayed on', changes });
  await team.owner.post('/corrections', {
    ...{ memberId: mia.memberId, reason: 'Wrong' },
    changes: [{ op: 'void', punchId }],
  });
  await openYesterday(page, mia);
  await expect(request(page, 'Stayed on')).toContainText(/no longer fits.*voided/s);

  await mia.post(`/requests/${id}/withdraw`);
  for (let count = 1; count < 20; count++) {
    const other = await mia.post('/requests', { date: YESTERDAY, reason: 'Again' });
    await mia.post(`/requests/${other.id}/withdraw`);
  }
  await page.reload();
  await expect(request(page, 'Stayed on')).toBeHidden();
  await button(page, 'Ask for a fix').click();
  await button(page, 'Write a message instead').click();
  await field(page, 'Message').fill('Once more');
  await button(page, 'Send message').click();
  await expect(request(page, 'Once more')).toContainText(/refused.*20 requests at most/s);
  await scan(page, 'A refused request');

  await button(page, 'Ask again').click();
  await expect(field(page, 'Message')).toHaveValue('Once more');
  await button(page, 'Send message').click();
  await expect(request(page, 'Once more')).toContainText(/refused.*20 requests at most/s);
  await button(page, 'Remove').click();
  await expect(request(page, 'Once more')).toBeHidden();
});
