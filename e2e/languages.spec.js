import {
  button,
  enterCredentials,
  expect,
  field,
  openScreen,
  shown,
  signIn,
  test,
  waitForOfflineCopy,
} from './support/fixtures.js';
import { punch, setUpCrew } from './support/punching.js';

const choose = (page, language) => page.getByRole('radio', { name: language }).click();

test.describe('on a Mexican phone', () => {
  test.use({ locale: 'es-MX' });

  test('an invite opens in Spanish, fetches no English, and words a refusal', async ({
    page,
    server,
  }) => {
    const { owner } = await server.addTeam();
    const catalogs = [];
    page.on('request', (request) => catalogs.push(/\/(e[ns])-\w+\.js$/.exec(request.url())?.[1]));
    await page.goto(`/join/${(await owner.post('/invites')).code}`);
    await expect(page.getByText(/Test Crew/)).not.toContainText('invited');
    await expect(page.locator('html')).toHaveAttribute('lang', 'es');
    expect(new Set(catalogs.filter(Boolean))).toEqual(new Set(['es']));

    await field(page, 'Correo').fill(owner.email);
    await field(page, 'Contraseña').fill('not the password');
    await field(page, 'Contraseña').press('Enter');
    await expect(page.getByRole('alert')).toContainText(/correo/);
  });
});

test.describe('with the app saved for use offline', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the language changes with no signal, keeps what was typed, and outlives signing out', async ({
    page,
    context,
    server,
    setTime,
  }) => {
    const { mia } = await setUpCrew({ server, setTime });
    await page.goto('/');
    await waitForOfflineCopy(page);
    await context.setOffline(true);
    await field(page, 'E-mail').fill(mia.email);
    await choose(page, 'Español');
    await expect(field(page, 'Correo')).toHaveValue(mia.email);
    await choose(page, 'English');
    await context.setOffline(false);
    await enterCredentials(page, mia, 'Sign in');

    await openScreen(page, 'Account');
    await context.setOffline(true);
    await choose(page, 'Español');
    await expect(button(page, 'Eliminar cuenta')).toBeVisible();
    await page.goBack();
    await expect(page.getByRole('tab', { name: 'Inicio', selected: true })).toBeVisible();
    await expect(button(page, 'Clock in')).toBeHidden();
    await button(page, 'Menú').click();
    await button(page, 'Cerrar sesión').click();
    await button(page.getByRole('alertdialog'), 'Cerrar sesión').click();
    await expect(field(page, 'Correo')).toBeVisible();
    await page.reload();
    await expect(field(page, 'Correo')).toBeVisible();
  });
});

for (const [locale, time, date] of [
  ['en-US', /5:30\sPM/, 'Wed, Mar 10'],
  ['en-GB', /17:30/, 'Wed 10 Mar'],
]) {
  test.describe(`on a phone set to ${locale}`, () => {
    test.use({ locale, timezoneId: 'America/Los_Angeles' });

    test('times and dates read as the phone writes them, on the team’s zone', async ({
      page,
      server,
      setTime,
    }) => {
      const { mia } = await setUpCrew({ server, setTime });
      await setTime('2027-03-10T17:30:00Z');
      await signIn(page, mia);
      await punch(page, 'Clock in', 'Working');
      await openScreen(page, 'Today');
      await expect(shown(page, date)).toBeVisible();
      await expect(page.getByTestId('screen Today')).toContainText(time);
    });
  });
}
