import { pressButton, setOffline } from '../support/app';
import { requestCode } from '../support/signIn';
import { expect, failRequests, stallRequests, test } from './scenes';

test('welcome and e-mail', async ({ openApp, capture, t }) => {
  const page = await openApp(null);
  await expect(page.getByText(t('auth.welcome.title'))).toBeVisible();
  await capture(page, 'auth-welcome');

  await pressButton(page, t('auth.welcome.action'));
  await capture(page, 'auth-email-empty');

  const input = page.getByLabel(t('auth.email.label'));
  await input.fill('nora@example');
  await pressButton(page, t('auth.email.action'));
  await expect(page.getByText(t('auth.email.invalid'))).toBeVisible();
  await capture(page, 'auth-email-invalid');

  await setOffline(page, true);
  await input.fill('nora@example.com');
  await pressButton(page, t('auth.email.action'));
  await capture(page, 'auth-email-unreachable');
});

test('an address that the mail server refuses', async ({ openApp, capture, t }) => {
  const prepare = failRequests(/^\/auth\/code$/, { status: 422, code: 'recipient_refused' });
  const page = await openApp(null, { prepare });
  await pressButton(page, t('auth.welcome.action'));
  await page.getByLabel(t('auth.email.label')).fill('nroa@example.com');

  await pressButton(page, t('auth.email.action'));

  await expect(page.getByText(t('errors.recipient_refused'))).toBeVisible();
  await capture(page, 'auth-email-refused');
});

test('code', async ({ office, openApp, capture, t }) => {
  const page = await openApp(null);
  const codeInput = await requestCode(page, t, office.admin.email);
  await codeInput.fill('482');
  await capture(page, 'auth-code-typing');

  await codeInput.fill('482916');
  await expect(page.getByText(t('errors.invalid_code'))).toBeVisible();
  await capture(page, 'auth-code-wrong');

  await pressButton(page, t('auth.code.resend'));
  await capture(page, 'auth-code-resent');
});

test('no membership', async ({ server, openApp, capture, t }) => {
  const page = await openApp(
    await server.signIn('maximiliane.hohenzollern@subsidiary.example.com'),
  );
  await expect(page.getByText(t('auth.invite.title'))).toBeVisible();
  await capture(page, 'auth-invite-required');
});

test('membership look-up', async ({ office, openApp, capture, t }) => {
  const loadingPage = await openApp(office.admin, { prepare: stallRequests(/^\/me$/) });
  await capture(loadingPage, 'auth-lookup-loading');

  const failedPage = await openApp(office.admin, { prepare: failRequests(/^\/me$/) });
  await expect(failedPage.getByText(t('common.loadFailed'))).toBeVisible();
  await capture(failedPage, 'auth-lookup-failed');
});

test('name question', async ({ office, openApp, capture, t }) => {
  const page = await openApp(await office.addMember({ displayName: '' }));
  await page.getByLabel(t('people.profile.labels.displayName')).fill('Nora Berg');
  await capture(page, 'auth-name');
});
