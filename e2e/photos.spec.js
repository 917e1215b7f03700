import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { drawPhoto, picture } from '../server/test/support/photos.js';
import {
  answer,
  button,
  expect,
  field,
  openScreen,
  shown,
  signIn,
  test,
  waitForOfflineCopy,
} from './support/fixtures.js';

const DATE = '2026-03-10';
const JPEG = await drawPhoto();

const tiles = (page) => button(page, /^Photo \d/);
const dayOf = async (person) => (await person.get(`/days?from=${DATE}&to=${DATE}`)).days[0];
const uploadAs = (person) =>
  person.post(`/photos?id=${randomUUID()}&date=${DATE}`, JPEG, { 'content-type': 'image/jpeg' });

async function attach(page, buffers, { from = 'gallery', mimeType = 'image/jpeg' } = {}) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, `Add photo from ${from}`).click();
  await (await chooser).setFiles(buffers.map((buffer) => ({ name: 'file', mimeType, buffer })));
}

async function openToday({ server, page, setTime }, prepare) {
  await setTime(`${DATE}T12:00:00Z`);
  const team = await server.addTeam();
  const mia = await team.addMember('Mia');
  await mia.punch(['clock_in', `${DATE}T08:00:00Z`]);
  await prepare?.(mia);
  await signIn(page, mia);
  await openScreen(page, 'Today');
  await expect(button(page, 'Add photo from gallery')).toBeVisible();
  return { team, mia };
}

test('Acceptance check 6: photo limit', async ({ server, page, setTime }) => {
  const { mia } = await openToday({ server, page, setTime });
  await attach(page, Array(4).fill(JPEG));
  await expect(tiles(page)).toHaveCount(4);
  await attach(page, [JPEG], { from: 'camera' });
  await expect.poll(async () => (await dayOf(mia)).photos.length).toBe(5);

  await button(page, 'Add photo from gallery').click();
  await expect(shown(page, 'Up to 5 photos')).toBeVisible();
  await expect(tiles(page)).toHaveCount(5);
  await expect(uploadAs(mia)).rejects.toThrow(/409.*Up to 5 photos/);

  await button(page, 'Photo 2').click();
  await button(page, 'Remove photo').click();
  await answer(page, 'Remove');
  await expect(tiles(page)).toHaveCount(4);
  await expect.poll(async () => (await dayOf(mia)).photos.length).toBe(4);
});

test('a photo is shrunk upright and untagged on the phone', async ({ server, page, setTime }) => {
  const { mia } = await openToday({ server, page, setTime });
  const turned = await picture(2400, 1200).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  await attach(page, [turned]);
  await expect.poll(async () => (await dayOf(mia)).photos.length).toBe(1);
  const stored = await mia.get(`/photos/${(await dayOf(mia)).photos[0].id}`);
  const { format, width, height, exif } = await sharp(stored).metadata();
  expect([format, width, height, exif]).toEqual(['jpeg', 800, 1600, undefined]);
});

test('a file that is no photo is refused, and the rest are kept', async ({
  server,
  page,
  setTime,
}) => {
  await openToday({ server, page, setTime });
  const refusal = shown(page, 'That file is not a photo that can be read.');
  await attach(page, [Buffer.from('Shopping list')], { mimeType: 'text/plain' });
  await expect(refusal).toBeVisible();
  await expect(refusal).toBeHidden();
  await attach(page, [Buffer.from('Shopping list'), JPEG]);
  await expect(refusal).toBeVisible();
  await expect(tiles(page)).toHaveCount(1);
});

test('a note that is too long or left unsaved is not lost', async ({ server, page, setTime }) => {
  await openToday({ server, page, setTime });
  await button(page, 'Add note').click();
  await field(page, 'Note').fill('x'.repeat(1001));
  await button(page, 'Save note').click();
  await expect(shown(page, 'Keep the note to 1,000 characters.')).toBeVisible();
  await button(page, 'Close').click();
  await answer(page, 'Keep editing');
  await expect(field(page, 'Note')).toHaveValue('x'.repeat(1001));
});

test('a note that is being typed at midnight is saved on its day', async ({
  server,
  page,
  setTime,
}) => {
  const finish = (mia) => mia.punch(['clock_out', `${DATE}T11:00:00Z`]);
  const { mia } = await openToday({ server, page, setTime }, finish);
  await button(page, 'Add note').click();
  await field(page, 'Note').fill('Gate left open');
  await setTime('2026-03-11T00:00:30Z');
  await page.clock.fastForward('01:00');
  await expect(page.getByText('Yesterday')).toBeAttached();
  await button(page, 'Save note').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(shown(page, 'Gate left open')).toBeVisible();
  await expect.poll(() => dayOf(mia)).toMatchObject({ note: 'Gate left open' });
  await openScreen(page, 'Today');
  await expect(shown(page, 'No note.')).toBeVisible();
});

test('a photo loads after the access token has expired', async ({ server, page, setTime }) => {
  let isExpired = false;
  await page.route('**/photos/*', (route) => {
    if (!isExpired) server.setTime(`${DATE}T13:00:00Z`);
    isExpired = true;
    return route.continue();
  });
  await openToday({ server, page, setTime }, uploadAs);
  await expect(tiles(page).locator('img')).toHaveJSProperty('naturalWidth', 64);
});

test.describe('with no signal', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a note and photos outlast a restart, and reach the admin', async ({
    server,
    page,
    context,
    setTime,
    newPhone,
  }) => {
    const { team, mia } = await openToday({ server, page, setTime });
    await waitForOfflineCopy(page);
    await context.setOffline(true);
    await button(page, 'Add note').click();
    await field(page, 'Note').fill('Poured the slab <b>基礎</b>');
    await button(page, 'Save note').click();
    await attach(page, Array(6).fill(JPEG));
    await expect(shown(page, 'Up to 5 photos')).toBeVisible();
    await button(page, 'Photo 5, pending').click();
    await button(page, 'Remove photo').click();
    await answer(page, 'Remove');
    await expect(tiles(page)).toHaveCount(4);

    await page.reload();
    await openScreen(page, 'Today');
    await expect(shown(page, 'Poured the slab <b>基礎</b>')).toBeVisible();
    await expect(button(page, 'Photo 4, pending').locator('img')).toHaveJSProperty(
      'naturalWidth',
      64,
    );
    expect(await dayOf(mia)).toMatchObject({ note: null, photos: [] });

    await context.setOffline(false);
    await expect(shown(page, 'Pending')).toHaveCount(0);
    await context.setOffline(true);
    await page.reload();
    await openScreen(page, 'Today');
    await expect(button(page, 'Photo 1').locator('img')).toHaveJSProperty('naturalWidth', 64);

    const office = await newPhone();
    await signIn(office, team.owner);
    await openScreen(office, 'Team');
    await button(office, /Mia/).click();
    await expect(shown(office, 'Poured the slab <b>基礎</b>')).toBeVisible();
    await expect(tiles(office)).toHaveCount(4);
    await button(office, 'Photo 1').click();
    await expect(office.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 64);
    await expect(button(office, /Remove photo|Edit note|Add photo/)).toHaveCount(0);
  });
});
