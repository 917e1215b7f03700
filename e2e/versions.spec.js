import { randomUUID } from 'node:crypto';

import { scan } from './support/axe.js';
import { figure, openDayOf, sheet } from './support/days.js';
import { button, expect, openScreen, shown, signIn, test } from './support/fixtures.js';
import { holdAsPhone, SMALL_PHONE } from './support/phone.js';
import { at, DATE, daysOf, setUpCrew } from './support/punching.js';
import { request, sendRequest } from './support/requests.js';

/** Lee punches Mia from 08:00 to 15:00 with a break, and Mia herself from 08:02 to 17:00. */
async function setUpTwoVersions({ server, setTime }) {
  const crew = await setUpCrew({ server, setTime }, { locationEnabled: true, siteNames: ['Quay'] });
  const { team, mia, sites } = crew;
  const lee = await team.addMember('Lee');
  await team.owner.post(`/members/${lee.memberId}`, { leadsCrew: true });
  await setTime(at('18:00'));
  const punches = [
    ['clock_in', '08:00', { siteId: sites[0].id, lat: 52, lng: 13 }],
    ['break_start', '12:00'],
    ['break_end', '12:30'],
    ['clock_out', '15:00'],
  ].map(([type, time, rest]) => ({
    id: randomUUID(),
    type,
    deviceTime: at(time),
    forMemberId: mia.memberId,
    ...rest,
  }));
  await lee.post('/punches', { punches });
  await mia.punch(['clock_in', at('08:02')], ['clock_out', at('17:00')]);
  return { ...crew, lee, punches };
}

test('the board and the day name the lead, and an admin keeps a version with one tap', async ({
  page,
  server,
  setTime,
}) => {
  const { team, mia } = await setUpTwoVersions({ server, setTime });
  await holdAsPhone(page);
  await signIn(page, team.owner);
  await openScreen(page, 'Team');
  await expect(button(page, /Mia.*Punched by Lee/)).toBeVisible();
  await openDayOf(page, 'Mia');
  await expect(figure(page, 'As Lee punched it')).toContainText('6h 30m');
  await expect(figure(page, 'As Mia punched it')).toContainText('8h 28m');
  await expect(shown(page, /Position of Lee's phone/)).toBeVisible();
  await scan(page, 'Two versions');
  await button(figure(page, 'As Mia punched it'), 'Keep this one').click();
  await expect(shown(page, /One of two versions was kept/)).toBeVisible();
  expect(await daysOf(mia)).toMatchObject([{ workedMin: 508, flags: [] }]);
});

test("a member sees their lead's request, and asks for their own version", async ({
  page,
  server,
  setTime,
}) => {
  const { mia, lee, punches } = await setUpTwoVersions({ server, setTime });
  const changes = [{ op: 'edit', punchId: punches[2].id, deviceTime: at('12:45') }];
  await lee.post('/requests', {
    forMemberId: mia.memberId,
    date: DATE,
    reason: 'Long lunch',
    changes,
  });
  await holdAsPhone(page, SMALL_PHONE);
  await signIn(page, mia);
  await button(page, /Mar 10: Two versions/).click();
  await expect(request(page, 'Long lunch')).toContainText('Asked by Lee');
  await expect(button(page, 'Withdraw')).toBeHidden();
  await button(figure(page, 'As you punched it'), 'Ask for this one').click();
  await expect(shown(page, 'To void').first()).toBeVisible();
  await expect(shown(page, 'Voided by an admin.')).toHaveCount(0);
  await sendRequest(page, 'I stayed on');
  await expect(request(page, 'I stayed on')).toContainText('8h 28m');
  await openScreen(page, 'Home');
  await expect(button(page, /I stayed on/)).toBeVisible();
  await expect(button(page, /Two versions/)).toBeHidden();
});

test("an admin makes a member a lead in the member's sheet", async ({ page, server, setTime }) => {
  const { team, mia } = await setUpCrew({ server, setTime });
  await signIn(page, team.owner);
  await openScreen(page, 'Members');
  await button(page, /Mia/).click();
  await page.getByRole('switch', { name: 'Leads a crew' }).click();
  await button(sheet(page, 'Mia'), 'Save').click();
  await expect.poll(async () => (await mia.get('/me')).member.leadsCrew).toBe(true);
});
