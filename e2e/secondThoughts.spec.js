// "It was earlier" where the time could mean two shifts, or where one mend follows another.
import { saveSheet, sayEarlier, setUpOffline } from './support/earlier.js';
import { button, expect, field, shown, test } from './support/fixtures.js';
import { at, expectStatus } from './support/punching.js';

test.use({ serviceWorkers: 'allow' });

const ASK = 'Ask for this fix';
const NEXT_DAY = '2027-03-11';

async function switchEarlier(page, site, time) {
  await button(page, 'Forgot to tap?').click();
  await button(page, 'I switched site earlier').click();
  await field(page, 'Search sites').fill(site);
  await button(page.getByRole('dialog').last(), new RegExp(site)).first().click();
  await field(page, 'Time').fill(time);
}

test("a night worker's start is tonight's, not last night's", async ({ page, server, setTime }) => {
  const nights = { stdStart: '22:00', stdEnd: '06:00' };
  const { play, reconnect } = await setUpOffline({ page, server, setTime }, nights);
  await play(['22:00', 'Clock in', 'Working'], ['06:00', 'Clock out', 'Done', NEXT_DAY]);
  await setTime(at('23:00', NEXT_DAY));
  await sayEarlier(page, 'I started earlier', '9:45');
  await page.getByRole('radio', { name: /^21:45/ }).click();
  await saveSheet(page);
  await expectStatus(page, 'Working');
  expect(await reconnect()).toMatchObject([
    { workedMin: 480, flags: [] },
    { clockInAt: new Date(at('21:45', NEXT_DAY)).toISOString() },
  ]);
});

test('while Home asks about a long shift, its end is offered and not its start', async ({
  page,
  server,
  setTime,
}) => {
  const { play } = await setUpOffline({ page, server, setTime });
  await play(['18:00', 'Clock in', 'Working']);
  await setTime(at('09:00', NEXT_DAY));
  await page.reload();
  await button(page, 'Forgot to tap?').click();
  await expect(button(page.getByRole('dialog'), 'I finished earlier')).toBeVisible();
  await expect(button(page, 'I started earlier')).toBeHidden();
});

test('a retyped switch replaces the first, and takes a later change of work along', async ({
  page,
  server,
  setTime,
}) => {
  const { mia, sites, reconnect, approve } = await setUpOffline({ page, server, setTime });
  const siteId = sites[0].id;
  await setTime(at('17:00'));
  await mia.punch(
    ['clock_in', at('08:00'), { siteId, workType: 'Framing' }],
    ['site_switch', at('14:00'), { siteId, workType: 'Painting' }],
    ['clock_out', at('17:00')],
  );
  await reconnect();
  await expectStatus(page, 'Done');
  await switchEarlier(page, '14 Elm Road', '10:00');
  await saveSheet(page, ASK);
  await reconnect();
  await switchEarlier(page, '14 Elm Road', '11:00');
  await expect(page.getByText(/goes into your waiting request/)).toBeVisible();
  await saveSheet(page, ASK);
  await reconnect();
  const [{ sites: minutes }] = await approve();
  expect(minutes.map(({ onSiteMin }) => onSiteMin)).toEqual([180, 360]);
});

test('a request about the start does not hide a long break', async ({ page, server, setTime }) => {
  const { play } = await setUpOffline({ page, server, setTime });
  await play(['10:00', 'Clock in', 'Working']);
  await sayEarlier(page, 'I started earlier', '7:30');
  await saveSheet(page, ASK);
  await play(['12:00', 'Start break', 'On break'], ['17:00', 'Clock out', 'Done']);
  await expect(shown(page, 'Was your break 5h 00m long?')).toBeVisible();
});
