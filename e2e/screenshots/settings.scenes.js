import { TEST_LOGINS } from '../../dev/testLogins';
import { pressButton, setOffline } from '../support/app';
import { expect, failRequests, stallRequests, test } from './scenes';

const HOME_ZONE_PATH = '/settings/home-zone';

test('settings', async ({ server, openApp, capture, t }) => {
  const page = await openApp(await server.signIn(TEST_LOGINS.employee), { path: '/settings' });
  await expect(page.getByText(t('settings.privacy'), { exact: true })).toBeVisible();
  await capture(page, 'settings-main-filled');

  await pressButton(page, t('common.signOut.action'));
  await capture(page, 'settings-main-sign-out');
  await pressButton(page, t('common.cancel'));

  await setOffline(page, true);
  await capture(page, 'settings-main-offline');
  await setOffline(page, false);

  await pressButton(page, t('settings.language.title'));
  await capture(page, 'settings-language');
});

test('notifications denied', async ({ server, openApp, capture, t }) => {
  const denyNotifications = () =>
    localStorage.setItem('floorspot.dev.pushOptions', '{"permission":"denied"}');
  const page = await openApp(await server.signIn(TEST_LOGINS.employee), {
    path: '/settings',
    prepare: (newPage) => newPage.addInitScript(denyNotifications),
  });
  await expect(page.getByText(t('settings.notifications.denied'))).toBeVisible();
  await capture(page, 'settings-main-denied');
});

test('home zone', async ({ server, openApp, capture }) => {
  const page = await openApp(await server.signIn(TEST_LOGINS.employee), { path: HOME_ZONE_PATH });
  await expect(page.getByRole('radiogroup').first()).toBeVisible();
  await capture(page, 'settings-home-zone-filled');
});

for (const [state, textKey, prepare] of [
  ['empty', 'settings.homeZone.empty.title'],
  ['loading', 'settings.homeZone.title', stallRequests(/^\/zones/)],
  ['failed', 'common.loadFailed', failRequests(/^\/zones/)],
]) {
  test(`home zone, ${state}`, async ({ office, openApp, capture, t }) => {
    const page = await openApp(office.admin, { path: HOME_ZONE_PATH, prepare });
    await expect(page.getByRole('heading', { name: t(textKey) })).toBeVisible();
    await capture(page, `settings-home-zone-${state}`);
  });
}
