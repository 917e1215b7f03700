import { datesIn } from '#rules';

import { scan } from './support/axe.js';
import { download } from './support/exports.js';
import {
  answer,
  button,
  expect,
  loseNextReply,
  openScreen,
  shown,
  signIn,
  test,
} from './support/fixtures.js';
import { at, expectPending, punch } from './support/punching.js';

const PAYDAY = at('09:00', '2027-03-26');

/** A team that closes on the 25th, and `work(people, from, to)`, which sends 8 hours for each date. */
async function addCrew({ server, setTime }, names, settings) {
  await setTime(at('08:00', '2027-02-26'));
  const team = await server.addTeam({ closingDay: 25, ...settings });
  const crew = [];
  for (const name of names) crew.push(await team.addMember(name));

  async function work(people, from, to = from, [start, end] = ['08:00', '16:00']) {
    for (const date of datesIn({ from, to })) {
      await setTime(at(end, date));
      for (const person of people) {
        await person.punch(['clock_in', at(start, date)], ['clock_out', at(end, date)]);
      }
    }
  }
  return { team, crew, work };
}

async function openPayroll(page, setTime, owner, instant = PAYDAY) {
  await setTime(instant);
  await signIn(page, owner);
  await openScreen(page, 'Payroll');
}

const payButton = (page) => button(page, /^Pay \d/);
const question = (page) => page.getByRole('alertdialog');
const agree = (page) => answer(page, 'Pay and create the file');
const rowsOf = ({ bytes }) => bytes.toString().trim().split('\r\n').slice(1);

async function pay(page) {
  await payButton(page).click();
  return rowsOf(await download(page, () => agree(page)));
}

async function endLastShiftAt(owner, person, deviceTime, reason) {
  const date = deviceTime.slice(0, 10);
  const { punches } = await person.get(`/punches?from=${date}&to=${date}`);
  const changes = [{ op: 'edit', punchId: punches.at(-1).id, deviceTime }];
  await owner.post('/corrections', { memberId: person.memberId, reason, changes });
}

test('with a phone silent over payday, every minute is in exactly one file', async ({
  page,
  server,
  setTime,
  newPhone,
}) => {
  test.slow();
  const { team, crew, work } = await addCrew({ server, setTime }, ['Ana', 'Ivy']);
  const [ana, ivy] = crew;
  await team.owner.post(`/members/${ana.memberId}`, { payrollId: '007' });
  await work(crew, '2027-03-22', '2027-03-23');
  const phone = await newPhone();
  await signIn(phone, ivy);
  await phone.context().setOffline(true);
  await setTime(at('08:00', '2027-03-24'));
  await punch(phone, 'Clock in', 'Working');
  await setTime(at('16:00', '2027-03-24'));
  await punch(phone, 'Clock out', 'Done');
  await work([ana], '2027-03-24');
  await setTime(PAYDAY);
  await ana.get('/sync');

  await openPayroll(page, setTime, team.owner);
  await expect(shown(page, 'Feb 26 – Mar 25')).toBeVisible();
  await expect(button(page, 'Ivy, Wed, Mar 24, Unknown')).toBeVisible();
  await expect(button(page, 'Ana, Thu, Mar 25, No hours')).toBeVisible();
  await scan(page, 'Payroll');
  await payButton(page).click();
  await expect(question(page)).toContainText(/Pay 2 people up to Mar 25.*Total: 40h 00m/s);
  const march = await download(page, () => agree(page));
  expect(march.name).toBe('pay-run_2027-03-22_2027-03-25_run-1.csv');
  expect(rowsOf(march)).toEqual([
    '007,Ana,24.00,0.00,24.00,0.00,0.00',
    ',Ivy,16.00,0.00,16.00,0.00,0.00',
  ]);
  await expect(shown(page, 'Nothing is owed up to Mar 25')).toBeVisible();

  await phone.context().setOffline(false);
  await expectPending(phone, 0);
  await endLastShiftAt(team.owner, ana, at('15:00', '2027-03-24'), 'Left early');
  await work(crew, '2027-03-29');
  await setTime(at('09:00', '2027-04-26'));
  await page.reload();
  await expect(shown(page, 'Mar 26 – Apr 25')).toBeVisible();
  await expect(button(page, /^Ivy.*Mar 24, 2027.*\+8h 00m.*Punches arrived late/)).toBeVisible();
  await expect(button(page, /^Ana.*Mar 24, 2027.*−1h 00m.*Olive.*Left early/)).toBeVisible();
  expect(await pay(page)).toEqual([
    '007,Ana,7.00,0.00,7.00,0.00,-1.00',
    ',Ivy,16.00,0.00,16.00,0.00,8.00',
  ]);
});

test('a change while the question is open, a lost reply and an undo each pay nothing twice', async ({
  page,
  server,
  setTime,
}) => {
  const { team, crew, work } = await addCrew({ server, setTime }, ['Ana']);
  const [ana] = crew;
  await work(crew, '2027-03-24');
  await openPayroll(page, setTime, team.owner);
  await payButton(page).click();
  await endLastShiftAt(team.owner, ana, at('17:00', '2027-03-24'), 'Stayed on');
  await agree(page);
  await expect(page.getByRole('alert')).toContainText('The hours have changed');
  await expect(button(page, 'Pay 1 person · 9h 00m')).toBeVisible();

  await loseNextReply(page, '/pay-runs');
  expect(await pay(page)).toEqual([',Ana,9.00,0.00,9.00,0.00,0.00']);
  expect((await team.owner.get('/pay-runs')).payRuns).toHaveLength(1);

  await endLastShiftAt(team.owner, ana, at('12:00', '2027-03-24'), 'Half a day');
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('Ana comes to −5h 00m');

  await button(page, /^Run 1, up to Mar 25.*Olive/).click();
  const { name } = await download(page, () => button(page, 'Excel file').click());
  expect(name).toMatch(/run-1\.xlsx$/);
  await scan(page, 'An earlier pay run');
  await button(page, 'Undo this run').click();
  await answer(page, 'Undo the run');
  await expect(button(page, /^Run 1.*Undone/)).toBeVisible();
  expect(await pay(page)).toEqual([',Ana,4.00,0.00,4.00,0.00,0.00']);
});

test('a leaver is paid early, and a running shift waits', async ({ page, server, setTime }) => {
  const { team, crew, work } = await addCrew({ server, setTime }, ['Ana', 'Leo']);
  await work(crew, '2027-02-26');
  await work(crew, '2027-03-01');
  await setTime(at('09:00', '2027-03-02'));
  await crew[0].punch(['clock_in', at('08:00', '2027-03-02')]);
  await openPayroll(page, setTime, team.owner, at('09:00', '2027-03-02'));
  await button(page, /^Pay from/).click();
  await button(page, 'Next month').click();
  await button(page, /Monday, March 1,/).click();
  await button(page, 'Members: Everyone').click();
  await page.getByRole('checkbox', { name: 'Leo' }).click();
  await button(page, 'Done').click();
  await button(page, 'Pay 1 person · 8h 00m').click();
  await expect(question(page)).toContainText('Hours before Mar 1, 2027 count as already paid.');
  await download(page, () => agree(page));

  await page.reload();
  await expect(button(page, 'Leo, Mon, Mar 1, Paid')).toBeVisible();
  await button(page, 'Ana, Tue, Mar 2, Still running').click();
  await expect(button(page, /^Correct/)).toBeVisible();
  await button(page, 'Back').click();
  expect(await pay(page)).toEqual([',Ana,8.00,0.00,8.00,0.00,0.00']);
});

test('an evening cleaner on the team’s hours is one row, which leads to her own', async ({
  page,
  server,
  setTime,
}) => {
  const { team, crew, work } = await addCrew({ server, setTime }, ['Ana', 'Eve']);
  await work([crew[0]], '2027-03-15', '2027-03-21', ['08:00', '11:00']);
  await work([crew[0]], '2027-03-22');
  await work([crew[1]], '2027-03-22', '2027-03-24', ['18:00', '22:00']);
  await openPayroll(page, setTime, team.owner);
  await expect(button(page, /^Ana.*Mar 22 · A shift of 8h 00m/)).toBeVisible();
  await button(page, 'Next week').click();
  await expect(button(page, 'Ana, Mon, Mar 22, 8h 00m, Check')).toBeVisible();

  await button(page, /^Eve.*early or overtime on 3 days/).click();
  await page.getByRole('radio', { name: 'None' }).click();
  await button(page, 'Save hours').click();
  await expect(page.getByRole('group', { name: 'Overtime: 0m' })).toBeVisible();
  await expect(button(page, /^Eve.*early or overtime/)).toBeHidden();
});

test('with no signal nothing is offered for paying', async ({ page, context, server, setTime }) => {
  const { team, crew, work } = await addCrew({ server, setTime }, ['Ana']);
  await work(crew, '2027-03-24');
  await setTime(PAYDAY);
  await signIn(page, team.owner);
  await context.setOffline(true);
  await openScreen(page, 'Payroll');
  await expect(shown(page, 'No signal')).toBeVisible();
  await context.setOffline(false);
  await expect(payButton(page)).toBeEnabled();
});

test('a month of twelve people fits a laptop', async ({ page, server, setTime }) => {
  const names = 'Ana Ben Cy Dan Eve Flo Gus Hal Ivy Jo Kit'.split(' ');
  const { team, crew, work } = await addCrew({ server, setTime }, names, { closingDay: 0 });
  await work([team.owner, ...crew], '2027-03-31');
  await page.setViewportSize({ width: 1366, height: 768 });
  await openPayroll(page, setTime, team.owner, at('09:00', '2027-04-01'));
  await expect(button(page, /^Ana, Mon, Mar 1,/)).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Olive, Wed, Mar 31, 8h 00m')).toBeInViewport({ ratio: 1 });
  await scan(page, 'Payroll on a laptop');
});
