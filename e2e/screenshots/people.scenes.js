import { TEST_LOGINS } from '../../dev/testLogins';
import { openTab, pressButton, setOffline } from '../support/app';
import { expectCentredOn, tapPin } from '../support/map';
import { createBooking, createOffice } from '../support/office';
import { expect, failRequests, stallRequests, test } from './scenes';

const LONG_PROFILE = {
  displayName: 'Maximiliane Schwarzenberg-Hohenzollern',
  team: 'Qualitätssicherung und Kundenzufriedenheit',
  phone: '+49 30 1234567',
};

function selectFilter(page, label) {
  return page.getByRole('radio', { name: label }).click();
}

test('people', async ({ server, openApp, capture, t }) => {
  const page = await openApp(await server.signIn(TEST_LOGINS.employee), { path: '/people' });
  await expect(page.getByTestId('person-card').first()).toBeVisible();
  await capture(page, 'people-list-filled');

  await selectFilter(page, t('people.filters.inToday'));
  await capture(page, 'people-list-in-today');

  await page.getByRole('searchbox').fill('Zaphod');
  await expect(page.getByText(t('people.empty.search.title'))).toBeVisible();
  await capture(page, 'people-list-no-match');

  await page.getByRole('searchbox').fill('');
  await expect(page.getByTestId('person-card').first()).toBeVisible();
  await setOffline(page, true);
  await capture(page, 'people-list-offline');
});

test('people, loading and failed', async ({ office, openApp, capture, t }) => {
  const path = '/people';
  const loadingPage = await openApp(office.admin, { path, prepare: stallRequests(/^\/people/) });
  await capture(loadingPage, 'people-list-loading');

  const failedPage = await openApp(office.admin, { path, prepare: failRequests(/^\/people/) });
  await expect(failedPage.getByText(t('common.loadFailed'))).toBeVisible();
  await capture(failedPage, 'people-list-failed');
});

test('people, empty filters', async ({ office, openApp, capture, t }) => {
  const page = await openApp(office.admin, { path: '/people' });
  await selectFilter(page, t('people.filters.inToday'));
  await expect(page.getByText(t('people.empty.inToday.title'))).toBeVisible();
  await capture(page, 'people-list-nobody-in');

  await selectFilter(page, t('people.filters.myTeam'));
  await expect(page.getByText(t('people.empty.myTeam.title'))).toBeVisible();
  await capture(page, 'people-list-no-team');
});

test('people, long names', async ({ office, openApp, capture, t }) => {
  const { desk } = await office.addFurnishedFloor();
  const colleague = await office.addMember({ ...LONG_PROFILE, shareLocation: true });
  await createBooking(colleague, desk, '13:00', '17:00');
  const page = await openApp(office.admin, { path: '/people' });
  const mapLabel = t('people.showOnMapLabel', { name: LONG_PROFILE.displayName });
  await page.getByRole('button', { name: mapLabel }).scrollIntoViewIfNeeded();
  await capture(page, 'people-list-long-names');

  await pressButton(page, mapLabel);
  await expectCentredOn(page, desk.name);
  await capture(page, 'people-map-colleague');

  await tapPin(page, desk.name);
  await expect(page.getByTestId('colleague-card')).toBeVisible();
  await capture(page, 'people-sheet-colleague');
});

test('more', async ({ server, openApp, capture, t }) => {
  for (const role of ['employee', 'admin']) {
    const page = await openApp(await server.signIn(`${role}@example.com`));
    await openTab(page, t('common.tabs.More'));
    await capture(page, `people-more-${role}`);
  }
});

test('organisation switcher', async ({ server, office, openApp, capture, t }) => {
  const member = await office.addMember(LONG_PROFILE);
  const otherOffice = await createOffice(server, { name: 'Canal Works Cooperative' });
  await otherOffice.addMember({ ...LONG_PROFILE, email: member.email, role: 'housekeeper' });
  const page = await openApp(member, { path: '/more' });
  await expect(page.getByText(LONG_PROFILE.displayName)).toBeVisible();
  await capture(page, 'people-more-long-names');

  await pressButton(page, t('people.more.switchOrganisation'));
  await capture(page, 'people-more-organisations');
});

test('profile', async ({ server, openApp, capture, t }) => {
  const page = await openApp(await server.signIn(TEST_LOGINS.employee), { path: '/profile' });
  await expect(page.getByText(TEST_LOGINS.employee)).toBeVisible();
  await capture(page, 'people-profile-filled');

  await page.getByLabel(t('people.profile.labels.phone')).fill('ask reception');
  await pressButton(page, t('common.save'));
  await expect(page.getByText(t('people.profile.errors.phone'))).toBeVisible();
  await capture(page, 'people-profile-invalid');
});
