import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { drawPhoto } from '../server/test/support/photos.js';
import { scan } from './support/axe.js';
import {
  button,
  enterCredentials,
  expect,
  field,
  openScreen,
  shown,
  signIn,
  test,
} from './support/fixtures.js';
import { at, DATE, expectStatus, punch } from './support/punching.js';

test.use({ viewport: { width: 320, height: 568 } });

// The table imports React Native, which Node cannot load, so its names are read from its text.
const TABLE = readFileSync(new URL('../mobile/src/navigation/screens.js', import.meta.url), 'utf8');
const SCREEN_NAMES = new Set([...TABLE.matchAll(/\bname: '(\w+)'/g)].map(([, name]) => name));

const MEMBER = 'Maximiliana Wolkenstein-Rodríguez';
const SITES = ['Harbour Road Logistics Centre, Phase 2', '第2工区 현장', 'Участок «Юг»'];
const PLACE = { lat: 53.408, lng: -2.996 };

/** A team with every switch on, long names, and something to show on each screen. */
async function addBusyTeam({ server, setTime }) {
  await setTime(at('15:30'));
  const team = await server.addTeam({
    name: 'Northern Scaffolding & Groundworks Ltd',
    closingDay: 25,
    ...{ scheduleEnabled: true, locationEnabled: true, travelEnabled: true },
  });
  const { owner } = team;
  const admin = await team.addMember('محمد الأحمد', 'admin');
  await admin.post(`/members/${admin.memberId}`, { notifyTeamPunches: true });
  const main = await team.addSite(SITES[0], { address: 'Unit 7, 114 Harbour Road', ...PLACE });
  const second = await team.addSite(SITES[1], { lat: 53.404, lng: -3.002 });
  await team.addSite(SITES[2]);
  const van = await team.addVehicle('Long-wheelbase van', { plate: 'VAN 12' });
  for (const [workType, startDate, endDate, status] of [
    ['Groundwork and drainage', '2027-03-03', '2027-03-08', 'delayed'],
    ['Roofing', '2027-03-09', '2027-03-19', 'planned'],
  ]) {
    await owner.post('/schedule-items', { siteId: main.id, workType, startDate, endDate, status });
  }
  const member = await team.addMember(MEMBER);
  const labels = { siteId: main.id, vehicleId: van.id, workType: 'Groundwork and drainage' };
  await member.punch(
    ['clock_in', at('07:30', '2027-03-08'), labels],
    ['clock_in', at('07:30', '2027-03-09'), labels],
    ['clock_out', at('18:10', '2027-03-09')],
    ['clock_in', at('03:50'), { ...labels, lat: 53.409, lng: -2.995, accuracyM: 12 }],
    ['break_start', at('09:00')],
    ['break_end', at('10:15')],
    ['travel_start', at('11:00'), { siteId: second.id }],
    ['arrive', at('11:25')],
    ['site_switch', at('14:00'), labels],
  );
  await member.post(`/days/${DATE}/note`, { note: 'Trench dug to the gate. Pipes come tomorrow.' });
  await member.post(`/photos?id=${randomUUID()}&date=${DATE}`, await drawPhoto(), {
    'content-type': 'image/jpeg',
  });
  return { owner, admin, member };
}

const topSheet = (page) => page.getByRole('dialog').last();

/** Opens a sheet with the button `opener`, scans it, runs `inside` and closes it. */
async function scanSheet(page, opener, inside) {
  await button(page, opener).first().click();
  await expect(button(topSheet(page), 'Close')).toBeVisible();
  await scan(page, `The sheet of ${opener}`);
  await inside?.();
  await button(topSheet(page), 'Close').click();
}

const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

async function openMembersDay(page) {
  await openScreen(page, 'Team');
  await button(page, new RegExp(`^${MEMBER}`)).click();
}

/**
 * For each row of the navigation table: who opens it (`as`, else the owner), how (`open`, a title
 * or steps), and what `more` it has to show.
 */
const VISITS = {
  Home: {
    as: 'member',
    open: 'Home',
    async more(page) {
      for (const opener of ['Switch site', /^Vehicle:/, /^Work type:/, 'All sent']) {
        await scanSheet(page, opener);
      }
      await scanSheet(page, 'Forgot to tap?', async () => {
        await button(page, /^I finished earlier/).click();
        await scan(page, 'An earlier finish');
      });
      await page.context().setOffline(true);
      await punch(page, 'Start break', 'On break');
      await scan(page, 'Home with no signal');
      await scanSheet(page, '1 pending');
      await button(page, 'Menu').click();
      await scan(page, 'The drawer');
      await button(page, 'Sign out').click();
      await scan(page, 'The dialog');
    },
  },
  History: {
    as: 'member',
    open: 'History',
    async more(page) {
      await choose(page, 'Month');
      await scan(page, 'The month view');
    },
  },
  Today: {
    as: 'member',
    open: 'Today',
    async more(page) {
      for (const opener of [/^Travel to/, 'Edit note', 'Photo 1']) await scanSheet(page, opener);
    },
  },
  Team: {
    open: 'Team',
    async more(page) {
      await choose(page, 'By site');
      await scan(page, 'The board by site');
    },
  },
  Day: { open: openMembersDay, more: (page) => scanSheet(page, /^Harbour Road/) },
  MemberHistory: {
    async open(page) {
      await openMembersDay(page);
      await button(page, 'Their history').click();
    },
    more: (page) => scanSheet(page, "Another member's history"),
  },
  Correction: {
    async open(page) {
      await openMembersDay(page);
      await button(page, 'Correct punches').click();
    },
    async more(page) {
      await scanSheet(page, 'Add a punch', () => scanSheet(page, /^Date:/));
      await scanSheet(page, 'Add a shift');
      await button(page, /^14:00/).click();
      await field(page, 'Time').fill('13:00');
      await button(page, 'Done').click();
      await expect(field(page, 'Reason')).toBeVisible();
      await scan(page, 'A correction before saving');
    },
  },
  PunchMap: { open: 'Punch map' },
  Review: { open: 'Needs review' },
  SiteTime: {
    open: 'Time by site',
    async more(page) {
      await button(page, /^Harbour Road/).click();
      await button(page, new RegExp(`^${MEMBER}`)).click();
      await choose(page, 'Any dates');
      await scan(page, 'Time by site, opened to days');
    },
  },
  Payroll: { open: 'Payroll' },
  Export: { open: 'Export', more: (page) => scanSheet(page, /^Members:/) },
  Schedule: {
    open: 'Schedule',
    async more(page) {
      await scanSheet(page, /^Groundwork/);
      await choose(page, 'All sites');
      await button(page, 'Select').click();
      await page.getByRole('checkbox', { name: /^Groundwork/ }).click();
      await scan(page, 'All sites, with an item selected');
      await scanSheet(page, 'Shift by N days');
    },
  },
  Invites: { open: 'Invites', more: (page) => scanSheet(page, /1 joined/) },
  Sites: { open: 'Sites', more: (page) => scanSheet(page, /^Harbour Road/) },
  Vehicles: { open: 'Vehicles', more: (page) => scanSheet(page, 'Add vehicle') },
  Members: {
    open: 'Members',
    more: (page) => scanSheet(page, new RegExp(`^${MEMBER}`), () => scanSheet(page, /^Hours:/)),
  },
  TeamSettings: {
    open: 'Team settings',
    async more(page) {
      await field(page, 'End time').fill('5:00');
      for (const opener of [/^Closing day:/, /^Time zone:/]) await scanSheet(page, opener);
    },
  },
  Notifications: { as: 'admin', open: 'Notifications' },
  Account: { as: 'member', open: 'Account' },
  JoinTeam: { as: 'newOwner', open: (page) => button(page, 'I meant to join a team').click() },
};

test('every screen of the navigation table is scanned', () => {
  expect(new Set(Object.keys(VISITS))).toEqual(SCREEN_NAMES);
});

for (const [name, { as = 'owner', open, more }] of Object.entries(VISITS)) {
  test(`${name} is accessible at 320 px`, async ({ page, server, setTime }) => {
    const people = await addBusyTeam({ server, setTime });
    await signIn(page, as === 'newOwner' ? (await server.addTeam()).owner : people[as]);
    await (typeof open === 'string' ? openScreen(page, open) : open(page));
    await expect(page.getByTestId(`screen ${name}`)).toBeVisible();
    await scan(page, name);
    await more?.(page);
  });
}

test('signing in and Join or Create are accessible at 320 px', async ({ page, server }) => {
  await page.goto('/');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert').first()).toBeVisible();
  await scan(page, 'Sign in');
  await enterCredentials(page, await server.addPerson(), 'Sign in');
  await expect(shown(page, 'Join your crew')).toBeVisible();
  await scan(page, 'Join');
  await choose(page, 'Create a team');
  await scan(page, 'Create');
  await field(page, 'Team name').fill('Test Crew');
  await field(page, 'Your name').fill('Olive');
  await button(page, 'Create team').click();
  await expectStatus(page, 'Not started');
  await expect(shown(page, 'Set up your team')).toBeVisible();
  await scan(page, "A new owner's Home");
});
