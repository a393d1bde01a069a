import { pressButton, setOffline } from '../support/app';
import { failRequests, stallRequests, test } from './scenes';

const HOME_ZONE_PATH = '/settings/home-zone';

test('settings', async ({ server, openApp, capture, t }) => {
  const page = await openApp(await server.signIn('employee@example.com'), { path: '/settings' });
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

test('notifications denied', async ({ server, openApp, capture }) => {
  const denyNotifications = () =>
    localStorage.setItem('floorspot.dev.pushOptions', '{"permission":"denied"}');
  const page = await openApp(await server.signIn('employee@example.com'), {
    path: '/settings',
    prepare: (newPage) => newPage.addInitScript(denyNotifications),
  });
  await capture(page, 'settings-main-denied');
});

test('home zone', async ({ server, openApp, capture }) => {
  const page = await openApp(await server.signIn('employee@example.com'), { path: HOME_ZONE_PATH });
  await capture(page, 'settings-home-zone-filled');
});

for (const [state, prepare] of [
  ['empty', undefined],
  ['loading', stallRequests(/^\/zones/)],
  ['failed', failRequests(/^\/zones/)],
]) {
  test(`home zone, ${state}`, async ({ office, openApp, capture }) => {
    const page = await openApp(office.admin, { path: HOME_ZONE_PATH, prepare });
    await capture(page, `settings-home-zone-${state}`);
  });
}
