import { scan } from './support/axe.js';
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
  return { ...team, ...crew, mill, harbour };
}

test('the board counts, searches, groups by site and follows punches by itself', async ({
  page,
  server,
  setTime,
}) => {
  const { owner, Cy, Zoë, mill } = await addCrew(server, setTime);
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
  await expect(row(page, 'Ana')).toContainText(
    /Working.*Harbour.*In 07:55 · 4h 3\dm so far.*Last heard/,
  );
  await expect(row(page, 'Zoë')).toContainText('In 05:00 · Out 11:00 · 6h 00m');
  await expect(row(page, '(Ana|Ben|Cy|Olive|Zoë)')).toContainText([
    'Ana',
    'Ben',
    'Cy',
    'Olive',
    'Zoë',
  ]);

  await Cy.punch(['travel_start', at('12:20'), { siteId: mill.id }]);
  await expect(row(page, 'Cy')).toContainText(/Traveling.*To Mill/, { timeout: 25_000 });
  await Zoë.punch(['clock_in', at('12:25')]);
  await expect(row(page, '(Olive|Zoë)')).toContainText(['Zoë', 'Olive'], { timeout: 25_000 });
  await Zoë.punch(['clock_out', at('12:26')]);

  await field(page, 'Search people or sites').fill(' ZOE');
  await expect(row(page, 'Ana')).toBeHidden();
  await expect(row(page, 'Zoë')).toContainText('Done', { timeout: 25_000 });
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

test('a team of 12 fits on a laptop’s screen', async ({ page, server, setTime }) => {
  await page.setViewportSize({ width: 1366, height: 680 });
  await setTime(at('12:30'));
  const { owner, addMember, addSite } = await server.addTeam();
  const { id: siteId } = await addSite('Harbour Road, Phase 2');
  for (let number = 1; number < 12; number++) {
    await (await addMember(`Hand ${number}`)).punch(['clock_in', at('08:00'), { siteId }]);
  }
  await signIn(page, owner);
  await openScreen(page, 'Team');
  const rows = row(page, '(Hand|Olive)');
  await expect(rows).toHaveCount(12);
  for (const each of await rows.all()) await expect(each).toBeInViewport({ ratio: 1 });
  await scan(page, 'The board on a laptop');
});

test('time by person opens to each day, and a long surname keeps its total on a small phone', async ({
  page,
  server,
  setTime,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const { owner, addMember, mill, harbour } = await addCrew(server, setTime);
  const name = 'Wolfeschlegelsteinhausenbergerdorff';
  await (
    await addMember(name)
  ).punch(
    ['clock_in', at('08:00', 9), { siteId: mill.id }],
    ['site_switch', at('12:00', 9), { siteId: harbour.id }],
    ['clock_out', at('18:00', 9)],
  );
  await signIn(page, owner);
  await openScreen(page, 'Time by site');
  await expectFigures(page, 'Person-days: 4');
  await row(page, 'Mill').click();
  await expect(row(page, name)).toBeVisible();
  await scan(page, 'Time by site');

  await page.getByRole('radio', { name: 'By person' }).click();
  const person = button(page, `${name}: 10h 00m, 1 day, 1h 00m overtime`);
  await person.click();
  const [card, total] = [await person.boundingBox(), await shown(person, '10h 00m').boundingBox()];
  expect(total.x + total.width).toBeLessThan(card.x + card.width);
  await scan(page, 'Time by person');
  await row(page, 'Mon, Mar 9: 10h 00m').click();
  await expectFigures(page, 'Worked: 10h 00m');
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
