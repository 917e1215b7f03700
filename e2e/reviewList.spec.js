import { scan } from './support/axe.js';
import { expectFigures, figure, openDayOf, sheet } from './support/days.js';
import {
  answer,
  button,
  expect,
  field,
  openScreen,
  shown,
  signIn,
  test,
} from './support/fixtures.js';
import { at, DATE, punchesOf, setUpCrew } from './support/punching.js';

const YESTERDAY = '2027-03-09';

/** A shift until 17:00 whose clock-in was tapped at 08:00, and entered for `start`. */
const enteredShift = (start, date) => [
  ['clock_in', at(start, date), { tappedAt: at('08:00', date) }],
  ['clock_out', at('17:00', date)],
];

test('rows say what is at stake, the largest first, and only small ones are taken together', async ({
  page,
  server,
  setTime,
}) => {
  const { team, mia } = await setUpCrew({ server, setTime });
  const [noor, sam] = [await team.addMember('Noor'), await team.addMember('Sam')];
  await setTime(at('19:00'));
  await mia.punch(...enteredShift('07:50', YESTERDAY), ...enteredShift('07:40', DATE));
  await noor.punch(...enteredShift('07:15', DATE));
  await noor.punch(['clock_in', at('06:00', YESTERDAY)], ['clock_out', at('22:00', YESTERDAY)]);
  await sam.punch(
    ['clock_in', at('08:00')],
    ['clock_out', at('08:12')],
    ['clock_out', at('17:00')],
  );
  await sam.punch(...['08:00', '08:02'].map((time) => ['clock_in', at(time, YESTERDAY)]), [
    'clock_out',
    at('17:00', YESTERDAY),
  ]);
  await signIn(page, team.owner);
  await openScreen(page, 'Needs review');
  await expect(button(page, /^(Mia|Noor|Sam)/)).toHaveText([
    /Noor.*Long shift.*16h 00m in doubt.*06:00 → 22:00/,
    /Sam.*8h 48m unpaid.*08:12 → 17:00/,
    /Noor.*\+45m.*08:00 → 07:15/,
    /Sam.*2m in doubt/,
  ]);
  await expect(figure(page, 'Small entered times')).toContainText('+30m in all');
  await scan(page, 'Needs review with stakes');

  await button(page, /^Sam.*8h 48m/).click();
  await button(page, 'Accept').click();
  await expect(sheet(page, 'Mend it first?')).toContainText('8h 48m stays unpaid.');
  await button(sheet(page, 'Mend it first?'), 'Void the first clock-out').click();
  await expectFigures(page, 'Worked: from 12m to 9h 00m');
  await button(page, 'Back').click();
  await answer(page, 'Discard');
  await button(page, 'Previous day').click();
  await button(page, 'Accept').click();
  await expect(page.getByRole('alertdialog')).not.toContainText('unpaid');
  await answer(page, 'Cancel');

  await openScreen(page, 'Needs review');
  await button(page, 'Select').click();
  await button(page, 'Select all small').click();
  await expect(button(page, 'Accept 3 days')).toBeVisible();
  await button(page, /^Noor.*Long shift/).click();
  await button(page, 'Accept 4 days').click();
  await expect(page.getByRole('alertdialog')).toContainText(
    /\+30m.*Noor, Mar 9 · Long shift · 16h 00m/s,
  );
  await answer(page, 'Cancel');
  await button(page, 'Cancel').click();

  await button(page, 'Accept them').click();
  await answer(page, 'Accept');
  await expect(shown(page, '2 days accepted')).toBeVisible();
  expect((await team.owner.get('/review')).count).toBe(4);
});

test('two quick taps on Approve answer one request', async ({ page, server, setTime }) => {
  const { team, mia } = await setUpCrew({ server, setTime });
  for (const person of [mia, await team.addMember('Noor'), await team.addMember('Sam')]) {
    await person.punch(['clock_in', at('08:00', YESTERDAY)], ['clock_out', at('16:00', YESTERDAY)]);
    const punchId = (await punchesOf(person))[1].id;
    const changes = [{ op: 'edit', punchId, deviceTime: at('17:00', YESTERDAY) }];
    await person.post('/requests', { date: YESTERDAY, reason: 'Stayed on', changes });
  }
  await signIn(page, team.owner);
  await openScreen(page, 'Needs review');
  const approve = button(page, 'Approve');
  await approve.first().click({ trial: true });
  // The second tap comes as the next row slides into the place, however slow the machine.
  const hits = await approve.first().evaluate((first) => {
    const { x, y } = first.getBoundingClientRect();
    const isHit = () => Boolean(document.elementFromPoint(x + 20, y + 20).closest('button'));
    const before = isHit();
    first.click();
    return new Promise((resolve) => {
      new MutationObserver(() => {
        if (!first.isConnected) resolve([before, isHit()]);
      }).observe(document.body, { childList: true, subtree: true });
    });
  });
  expect(hits).toEqual([true, false]);
  await approve.first().click();
  await expect(approve).toHaveCount(1);
});

test("a member is not shown the office's flags, and a mend has its reason", async ({
  page,
  server,
  setTime,
}) => {
  const { mia } = await setUpCrew({ server, setTime });
  await setTime(at('23:00'));
  await mia.punch(enteredShift('07:00', DATE)[0], ['clock_out', at('22:00')]);
  await signIn(page, mia);
  await openScreen(page, 'History');
  await expect(shown(page, 'Long shift')).toBeVisible();
  await expect(shown(page, 'Time entered')).toBeHidden();
  await openScreen(page, 'Today');
  await expect(figure(page, 'Flags')).not.toContainText('Time entered');
  await button(page, 'Change the clock-out').click();
  await field(page, 'Time').fill('17:00');
  await button(page, 'Done').click();
  await expect(field(page, 'Reason')).toHaveValue('The clock-out was punched late');
  await expect(shown(page, 'Time entered')).toBeHidden();
});

test('a split inside a break names the break as it is typed', async ({ page, server, setTime }) => {
  const { team, mia } = await setUpCrew({ server, setTime });
  await setTime(at('19:00'));
  const times = { clock_in: '08:00', break_start: '12:00', break_end: '12:30', clock_out: '17:00' };
  await mia.punch(...Object.entries(times).map(([type, time]) => [type, at(time)]));
  await signIn(page, team.owner);
  await openDayOf(page, 'Mia');
  await button(page.getByRole('list', { name: 'Timeline' }), /08:00/).click();
  await button(page, 'Split between two sites').click();
  await field(page, 'Time').fill('12:10');
  await expect(page.getByRole('alert')).toContainText('inside the break from 12:00');
  await field(page, 'Time').fill('12:40');
  await expect(page.getByRole('alert')).toBeHidden();
});
