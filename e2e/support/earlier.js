import { expect } from '@playwright/test';

import { at, expectPending, expectStatus, setUpCrew } from './punching.js';
import { button, field, openScreen, signIn, waitForOfflineCopy } from './steps.js';

/** Mia's phone with no signal, at 08:00 in a team with travel and the sites Depot and Harbour. */
export async function setUpOffline({ page, server, setTime }, settings) {
  const crew = await setUpCrew(
    { server, setTime },
    { siteNames: ['Depot', 'Harbour'], travelEnabled: true, ...settings },
  );
  const [start, end] = ['08:00', '09:00'].map((time) => at(time, '2027-03-03'));
  await crew.mia.punch(['clock_in', start, { siteId: crew.sites[0].id }], ['clock_out', end]);
  await signIn(page, crew.mia);
  await waitForOfflineCopy(page);
  await page.context().setOffline(true);

  /** Each tap is `[time, button, status that follows, date?]`. */
  async function play(...taps) {
    for (const [time, name, status, date] of taps) {
      await setTime(at(time, date));
      await button(page, name).click();
      await expectStatus(page, status);
    }
  }

  /** Sends everything, and resolves with the server's days from the 9th on. */
  async function reconnect() {
    await page.context().setOffline(false);
    await openScreen(page, 'Home');
    await expectPending(page, 0);
    return days();
  }

  const days = async () => (await crew.mia.get('/days?from=2027-03-09&to=2027-03-31')).days;

  async function approve() {
    const { requests } = await crew.team.owner.get('/requests?state=waiting');
    expect(requests).toHaveLength(1);
    await crew.team.owner.post(`/requests/${requests[0].id}/approve`);
    await page.reload();
    return days();
  }

  return { ...crew, play, reconnect, approve };
}

/** Home's link, what was earlier, and its time. Saving is left to the caller. */
export async function sayEarlier(page, says, time) {
  await button(page, 'Forgot to tap?').click();
  await button(page.getByRole('dialog'), says).click();
  await field(page, 'Time').fill(time);
}

export async function saveSheet(page, title = 'Save') {
  await button(page.getByRole('dialog'), title).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
