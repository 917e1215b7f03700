import { expect } from '@playwright/test';

import { button, shown } from './steps.js';

/** The day on which these tests punch, a Wednesday. */
export const DATE = '2027-03-10';

/** A UTC clock time as an instant. */
export const at = (time, date = DATE) => `${date}T${time}:00.000Z`;

export const expectStatus = (page, status) =>
  expect(page.getByRole('status').filter({ hasText: new RegExp(`^${status}$`) })).toBeVisible();

/** Taps a button of Home, and waits for the status that follows. */
export async function punch(page, name, status) {
  await button(page, name).click();
  await expectStatus(page, status);
}

/** Opens a site picker with the button `opener`, and taps a site's row. */
export async function pickSite(page, opener, name) {
  await button(page, opener).click();
  await button(page.getByRole('dialog'), new RegExp(`^${name}`)).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(shown(page, name).first()).toBeVisible();
}

export const expectPending = (page, count) =>
  expect(button(page, count === 0 ? 'All sent' : `${count} pending`)).toBeVisible();

const AROUND_DATE = 'from=2027-03-01&to=2027-03-31';

/** What the server holds for a person. */
export const punchesOf = async (person) => (await person.get(`/punches?${AROUND_DATE}`)).punches;

export const typesOf = async (person) => (await punchesOf(person)).map(({ type }) => type);

export const daysOf = async (person) => (await person.get(`/days?${AROUND_DATE}`)).days;

/** Test Crew at 08:00 on `DATE`, with the member Mia, and a site for each of `siteNames`. */
export async function setUpCrew({ server, setTime }, { siteNames = [], ...settings } = {}) {
  await setTime(at('08:00'));
  const team = await server.addTeam(settings);
  const sites = [];
  for (const name of siteNames) sites.push(await team.addSite(name));
  return { team, sites, mia: await team.addMember('Mia') };
}
