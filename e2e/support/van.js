import { expect } from '@playwright/test';

import { sheet } from './days.js';
import { saveSheet } from './earlier.js';
import { expectInView, holdAsPhone, SMALL_PHONE } from './phone.js';
import { at, setUpCrew } from './punching.js';
import { button, shown, signIn, waitForOfflineCopy } from './steps.js';

/** The lead Lena on a small phone with no signal. Mia has a phone of her own; Ben and Cem have none. */
export async function setUpVan({ page, server, setTime }, before = () => {}) {
  const settings = { siteNames: ['Depot', 'Harbour'], travelEnabled: true };
  const { team, sites, mia } = await setUpCrew({ server, setTime }, settings);
  const lena = await team.addMember('Lena');
  await team.owner.post(`/members/${lena.memberId}`, { leadsCrew: true });
  const ids = { Lena: lena.memberId, Mia: mia.memberId };
  for (const displayName of ['Ben', 'Cem']) {
    ids[displayName] = (await team.owner.post('/members', { displayName })).id;
  }
  await before({ mia });
  await holdAsPhone(page, SMALL_PHONE);
  await signIn(page, lena);
  await waitForOfflineCopy(page);
  await button(page, /^With you/).click();
  await expect(page.getByRole('checkbox', { name: /Cem/ })).toBeVisible();
  await saveSheet(page, 'Done');
  await page.context().setOffline(true);

  /** A button of Home, which must be in view. */
  async function tap(name, time, day = 10) {
    if (time) await setTime(at(time, `2027-03-${day}`));
    await expectInView(button(page, name));
    await button(page, name).click();
  }

  async function tick(...names) {
    for (const name of names) {
      const box = page.getByRole('checkbox', { name: new RegExp(name) });
      const wasChecked = await box.isChecked();
      await box.click();
      await expect(box).toBeChecked({ checked: !wasChecked });
    }
  }

  async function part(name, way) {
    await button(sheet(page, 'Who is with you?'), new RegExp(name)).click();
    await button(sheet(page, name), new RegExp(`^${way}`)).click();
  }

  /** Sends everything, and gives each person's days as the server has them. */
  async function reconnect() {
    await page.context().setOffline(false);
    await button(page, /^\d+ pending|^All sent/).click();
    await button(page, 'Sync now').click();
    await expect(shown(page, 'Everything has been sent')).toBeVisible();
    await saveSheet(page, 'Close');
    return daysByName();
  }

  async function daysByName() {
    const daysOf = async ([name, id]) => [
      name,
      (await team.owner.get(`/days?memberId=${id}&from=2027-03-10&to=2027-03-31`)).days,
    ];
    return Object.fromEntries(await Promise.all(Object.entries(ids).map(daysOf)));
  }

  return { team, sites, ids, mia, tap, tick, part, reconnect, daysByName };
}

export const minutesOf = (days) =>
  Object.fromEntries(
    Object.entries(days).map(([name, own]) => [name, own.map(({ workedMin }) => workedMin)]),
  );
