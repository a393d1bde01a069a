import { TEST_LOGINS } from '../../dev/testLogins';
import { pressButton, setOffline } from '../support/app';
import { expect, failRequests, stallRequests, test } from './scenes';

const MEMBERS_PATH = '/admin/members';
const PASTED_LIST = [
  'Priya Nair <priya.nair@example.com>;',
  'maximilian.schwarzenberger@example.com,',
  'kofi.example.com, priya.nair@example.com',
].join('\n');

test('member list and details', async ({ server, openApp, capture, t }) => {
  const page = await openApp(await server.signIn(TEST_LOGINS.admin), { path: MEMBERS_PATH });
  await expect(page.getByText('Aisha Bello')).toBeVisible();
  await capture(page, 'members-list');

  await page.getByRole('searchbox').fill('zzz');
  await expect(page.getByText(t('members.list.empty.title'))).toBeVisible();
  await capture(page, 'members-list-empty');

  await page.getByRole('searchbox').fill('freya');
  await pressButton(page, /Freya Walsh/);
  await expect(page.getByText(t('members.detail.pending'))).toBeVisible();
  await capture(page, 'members-member-invited');

  await pressButton(page, t('members.removal.remove.action'));
  await capture(page, 'members-member-remove');
});

test('member list while loading, failing and offline', async ({ office, openApp, capture, t }) => {
  const openList = (prepare) => openApp(office.admin, { path: MEMBERS_PATH, prepare });
  const loadingPage = await openList(stallRequests(/^\/admin\/members$/));
  await expect(loadingPage.getByText(t('members.list.title'))).toBeVisible();
  await capture(loadingPage, 'members-list-loading');

  const failedPage = await openList(failRequests(/^\/admin\/members$/));
  await expect(failedPage.getByText(t('common.loadFailed'))).toBeVisible();
  await capture(failedPage, 'members-list-error');

  const page = await openList();
  await expect(page.getByText('Ada Lind')).toBeVisible();
  await setOffline(page, true);
  await capture(page, 'members-list-offline');
});

test('last admin', async ({ office, openApp, capture, t }) => {
  const page = await openApp(office.admin, {
    path: `${MEMBERS_PATH}/${office.admin.membership.id}`,
  });
  await page.getByRole('radio', { name: t('people.roles.employee') }).click();
  await pressButton(page, t('common.save'));
  await capture(page, 'members-member-step-down');

  await pressButton(page, t('members.stepDown.confirm'));
  await expect(page.getByText(t('errors.last_admin')).first()).toBeVisible();
  await capture(page, 'members-member-last-admin');
});

test('invitations', async ({ office, openApp, capture, t }) => {
  const page = await openApp(office.admin, { path: '/admin/invite' });
  const field = page.getByLabel(t('members.invite.addresses'));
  await expect(field).toBeVisible();
  await capture(page, 'members-invite-empty');

  await field.fill(`${PASTED_LIST}\n${office.admin.email}`);
  await capture(page, 'members-invite-pasted');

  await pressButton(page, t('members.invite.send'));
  await expect(page.getByText(t('members.results.statuses.invalid'))).toBeVisible();
  await capture(page, 'members-invite-results');
});

test('invitations whose e-mails were not sent', async ({ office, openApp, capture, t }) => {
  const page = await openApp(office.admin, { path: '/admin/invite' });
  await page.route('**/admin/members/bulk', async (route) => {
    const response = await route.fetch();
    const body = (await response.text())
      .replace('"invited"', '"emailNotSent"')
      .replace('"invited"', '"recipientRefused"');
    await route.fulfill({ response, body });
  });
  await page
    .getByLabel(t('members.invite.addresses'))
    .fill('kofi@example.com, li@exmaple.com, bo@example.com');

  await pressButton(page, t('members.invite.send'));

  await expect(page.getByText(t('members.results.resend'))).toBeVisible();
  await capture(page, 'members-invite-not-sent');
});

test('organisation and timezone', async ({ office, openApp, capture, t }) => {
  const page = await openApp(office.admin, { path: '/admin/organisation' });
  await expect(page.getByText(t('members.organisation.bookingRules'))).toBeVisible();
  await capture(page, 'members-organisation');

  await pressButton(page, t('members.timezone.title'));
  await expect(page.getByText('Abidjan')).toBeVisible();
  await capture(page, 'members-timezone');

  await page.getByRole('searchbox').fill('Munich');
  await capture(page, 'members-timezone-empty');

  await page.getByRole('searchbox').fill('São');
  await page.getByRole('radio', { name: /Sao Paulo/ }).click();
  await page.getByRole('radio').last().click();
  await capture(page, 'members-organisation-changed');
});
