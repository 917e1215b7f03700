import { expectFigures, itemsOf } from './support/days.js';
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

const at = (time, day = 10) => `2026-03-${String(day).padStart(2, '0')}T${time}:00Z`;
const row = (page, name) => button(page, new RegExp(`^${name}`));

async function addCrew(server, setTime) {
  await setTime(at('12:30'));
  const team = await server.addTeam({ travelEnabled: true });
  const harbour = await team.addSite('Harbour');
  const mill = await team.addSite('Mill');
  const crew = {};
  for (const name of ['Ana', 'Ben', 'Cy', 'Zoë']) crew[name] = await team.addMember(name);
  await crew.Ana.punch(['clock_in', at('07:55'), { siteId: harbour.id }]);
  await crew.Ben.punch(
    ['clock_in', at('08:10'), { siteId: harbour.id }],
    ['break_start', at('12:00')],
  );
  await crew.Zoë.punch(['clock_in', at('05:00'), { siteId: mill.id }], ['clock_out', at('11:00')]);
  return { ...team, ...crew, mill };
}

test('the board counts, searches, groups by site and follows punches by itself', async ({
  page,
  server,
  setTime,
}) => {
  const { owner, Cy, mill } = await addCrew(server, setTime);
  await signIn(page, owner);
  await openScreen(page, 'Team');
  await expectFigures(
    page,
    'On the clock: 2 of 5',
    'Working: 1',
    'On break: 1',
    'Done: 1',
    'Not started: 2',
  );
  await expect(row(page, 'Ana')).toContainText(/Working.*Harbour.*In 07:55 · Last heard/);

  await Cy.punch(['travel_start', at('12:20'), { siteId: mill.id }]);
  await expect(row(page, 'Cy')).toContainText(/Traveling.*To Mill/, { timeout: 25_000 });

  await field(page, 'Search people or sites').fill(' ZOE');
  await expect(row(page, 'Ana')).toBeHidden();
  await expect(row(page, 'Zoë')).toContainText('Done');
  await button(page, 'Clear').click();

  await page.getByRole('radio', { name: 'By site' }).click();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Harbour',
    'Mill',
    'Off the clock',
  ]);
  await row(page, 'Ben').click();
  await expect(itemsOf(page, 'Timeline')).toHaveText([/Harbour.*08:10 – now.*Break 12:00 – now/]);
});

test('with no signal the board keeps what it knew, and says how old that is', async ({
  page,
  server,
  setTime,
}) => {
  const { owner } = await addCrew(server, setTime);
  await signIn(page, owner);
  await openScreen(page, 'Team');
  await expect(row(page, 'Ana')).toContainText('Working');
  await page.context().setOffline(true);
  await setTime(at('12:51'));
  await expect(page.getByText(/Last updated 2\d min ago/)).toBeVisible({ timeout: 25_000 });
  await expect(shown(page, 'Live')).toBeHidden();
  await expect(row(page, 'Ana')).toContainText('Working');
  await page.context().setOffline(false);
  await expect(shown(page, 'Live')).toBeVisible({ timeout: 25_000 });
});

test('a board of 500 draws only the rows near the screen, and finds any of them', async ({
  page,
  server,
}) => {
  const { owner, addMember } = await server.addTeam();
  for (let number = 1; number < 500; number++)
    await addMember(`Hand ${String(number).padStart(3, '0')}`);
  await signIn(page, owner);
  await openScreen(page, 'Team');
  await expectFigures(page, 'On the clock: 0 of 500');
  expect(await row(page, 'Hand').count()).toBeLessThan(250);
  await field(page, 'Search people or sites').fill('499');
  await expect(row(page, 'Hand')).toHaveText([/Hand 499/]);
});

test('an admin reviews flagged days, fixing one and accepting another', async ({
  page,
  server,
  setTime,
}) => {
  await setTime(at('09:00'));
  const { owner, addMember } = await server.addTeam();
  const [ana, ben] = [await addMember('Ana'), await addMember('Ben')];
  await ana.punch(['clock_in', at('08:00', 9)]);
  await ben.punch(['clock_in', at('08:00')], ['clock_in', at('08:20')]);
  await signIn(page, owner);
  await openScreen(page, 'Team');
  await expect(row(page, 'Ana')).toContainText(
    'Overdue: no clock-out for the shift of Mon, Mar 9, 08:00',
  );
  await expect(row(page, 'Needs review')).toContainText('2 days');
  await row(page, 'Needs review').click();

  await button(page, /^Ben.*Rejected punch/).click();
  await expect(itemsOf(page, 'Punches').last()).toContainText(/08:20.*Not counted/);
  await button(page, 'Accept').click();
  await answer(page, 'Accept');
  await expect(itemsOf(page, 'History of changes')).toHaveText([
    /Flag accepted.*Rejected punch.*Olive/,
  ]);
  await expect(page.getByRole('group', { name: 'Flags' })).toBeHidden();
  await button(page, 'Back').click();

  await expect(row(page, 'Ben')).toBeHidden();
  await button(page, /^Ana.*Missing clock-out/).click();
  await button(page, 'Add the clock-out').click();
  await field(page, 'Time').fill('4:30 pm');
  await button(page, 'Done').click();
  await expectFigures(page, 'Worked: from 0m to 8h 30m');
  await field(page, 'Reason').fill('Forgot');
  await button(page, 'Save 1 change').click();
  await expectFigures(page, 'Worked: 8h 30m');
  await button(page, 'Back').click();
  await expect(shown(page, 'Nothing to review')).toBeVisible();
});
