import { expect } from '@playwright/test';

import { button, field, openScreen } from './steps.js';

export const figure = (scope, name) => scope.getByRole('group', { name, exact: true });

/** Expects figures such as "Worked: 9h 30m" on the screen in view. */
export async function expectFigures(scope, ...names) {
  for (const name of names) await expect(figure(scope, name)).toBeVisible();
}

export const itemsOf = (page, name) =>
  page.getByRole('list', { name, exact: true }).getByRole('listitem');

export const sheet = (page, name) => page.getByRole('dialog', { name, exact: true });

export const draftRow = (page, name) =>
  button(page.getByRole('list', { name: 'Punches to correct' }), name);

export const punchesOn = async (person, date) =>
  (await person.get(`/punches?from=${date}&to=${date}`)).punches;

/** As an admin, opens a member's day from the Team board, `daysBack` before the one they are in. */
export async function openDayOf(page, name, daysBack = 0) {
  await openScreen(page, 'Team');
  await button(page, new RegExp(`^${name}`)).click();
  for (let step = 0; step < daysBack; step++) await button(page, 'Previous day').click();
}

/** Types a time into the open punch sheet, and presses Done. */
export async function enterTime(page, time) {
  await field(page, 'Time').fill(time);
  await button(page, 'Done').click();
}

export async function saveCorrection(page, reason) {
  await field(page, 'Reason').fill(reason);
  await button(page, /^Save \d+ change/).click();
  await expect(button(page, 'Previous day')).toBeVisible();
}
