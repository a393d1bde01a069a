import { TEST_LOGINS } from '../../dev/testLogins';
import { pressButton, setOffline } from '../support/app';
import { chooseFile, PHOTO_PATH, reportFault } from '../support/faults';
import { tapPin } from '../support/map';
import { failRequests, stallRequests, test } from './scenes';

const DESCRIPTION = 'Tray 2 jams on every double-sided job.';
const LONG_NAME = 'Multifunktionsdrucker Großraumbüro Nordflügel 4A';

async function findPrinterFault(member) {
  const { items } = await member.get('/faults');
  return items.find((fault) => fault.resource.name === 'Printer 4A');
}

const pressFirstButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).first().click();

test('report form', async ({ server, openApp, capture, t }) => {
  const employee = await server.signIn(TEST_LOGINS.employee);
  const { resourceId } = await findPrinterFault(employee);
  const page = await openApp(employee, { path: `/report/${resourceId}` });
  const description = page.getByLabel(t('faults.report.description'));
  await page.getByText(t('faults.report.existing')).waitFor();
  await capture(page, 'faults-report-empty');

  await description.fill(DESCRIPTION);
  await page.evaluate(() => localStorage.setItem('floorspot.dev.camera', 'denied'));
  await pressButton(page, t('faults.photo.source.camera'));
  await page.getByText(t('faults.photo.openSettings')).scrollIntoViewIfNeeded();
  await capture(page, 'faults-report-camera-denied');

  await chooseFile(page, PHOTO_PATH, t('faults.photo.source.library'));
  await page.getByLabel(t('faults.photo.attached')).scrollIntoViewIfNeeded();
  await capture(page, 'faults-report-photo');

  await description.fill(DESCRIPTION.repeat(14));
  await capture(page, 'faults-report-too-long');

  await pressButton(page, 'Printer 4A');
  await page.getByRole('dialog').getByRole('radio').first().waitFor();
  await capture(page, 'faults-report-resource-picker');
});

test('queued report', async ({ office, openApp, capture, t }) => {
  const floor = await office.addFloor();
  const printer = await office.addResource(floor, {
    type: 'equipment',
    equipmentType: 'printer',
    name: LONG_NAME,
    x: 15,
    y: 18,
  });
  const page = await openApp(await office.addMember(), { path: `/report/${printer.id}` });
  await page.getByLabel(t('faults.report.description')).fill(DESCRIPTION);
  await setOffline(page, true);
  await capture(page, 'faults-report-offline');

  await pressButton(page, t('faults.report.sendLater'));
  await page.getByTestId('queued-report').waitFor();
  await capture(page, 'faults-mine-waiting');

  await office.admin.delete(`/admin/resources/${printer.id}`);
  await setOffline(page, false);
  await page.getByText(t('faults.refusal.not_found')).waitFor();
  await capture(page, 'faults-mine-refused');

  await pressButton(page, t('faults.queue.edit'));
  await page.getByLabel(t('faults.report.description')).waitFor();
  await capture(page, 'faults-report-refused');
});

test('queued report of a removed member', async ({ office, openApp, capture, t }) => {
  const { printer } = await office.addFurnishedFloor();
  const member = await office.addMember();
  const page = await openApp(member, { path: `/report/${printer.id}` });
  await page.getByLabel(t('faults.report.description')).fill(DESCRIPTION);
  await setOffline(page, true);
  await pressButton(page, t('faults.report.sendLater'));
  await page.getByTestId('queued-report').waitFor();

  await office.admin.delete(`/admin/members/${member.membership.id}`);
  await setOffline(page, false);

  await page.getByRole('alertdialog').waitFor();
  await capture(page, 'faults-report-orphaned');
});

test('resource sheet', async ({ office, openApp, capture, t }) => {
  const { printer } = await office.addFurnishedFloor();
  for (const description of ['', DESCRIPTION.repeat(5), 'Out of toner.']) {
    await reportFault(office.admin, printer, description);
  }
  const page = await openApp(office.admin);
  await tapPin(page, printer.name);
  await page.getByRole('button', { name: t('faults.service.remove') }).scrollIntoViewIfNeeded();
  await capture(page, 'faults-sheet-staff');
});

test('my reports', async ({ server, openApp, capture }) => {
  const page = await openApp(await server.signIn(TEST_LOGINS.employee), { path: '/reports' });
  await page.getByText(DESCRIPTION).waitFor();
  await capture(page, 'faults-mine-filled');

  await pressButton(page, /Projector.*flickers/);
  await page.getByTestId('fault-history').waitFor();
  await capture(page, 'faults-detail-resolved');
});

test('fault list', async ({ server, openApp, capture, t }) => {
  const page = await openApp(await server.signIn(TEST_LOGINS.housekeeper), { path: '/faults' });
  await page.getByText(DESCRIPTION).waitFor();
  await capture(page, 'faults-list-filled');

  await pressFirstButton(page, t('faults.status.rejected'));
  await capture(page, 'faults-change-empty');

  await pressButton(page, t('faults.change.confirm.rejected'));
  await capture(page, 'faults-change-reason-required');

  await pressButton(page, t('common.close'));
  await page.getByRole('radio', { name: t('faults.list.resolved.label') }).click();
  await page.getByText('Lamp replaced').waitFor();
  await setOffline(page, true);
  await capture(page, 'faults-list-resolved-offline');
});

test('fault detail', async ({ server, openApp, capture, t }) => {
  const housekeeper = await server.signIn(TEST_LOGINS.housekeeper);
  const fault = await findPrinterFault(housekeeper);
  const page = await openApp(housekeeper, { path: `/faults/${fault.id}` });
  await page.getByLabel(t('faults.photo.open')).waitFor();
  await capture(page, 'faults-detail-open');

  await pressButton(page, t('faults.service.remove'));
  await capture(page, 'faults-service-confirmation');

  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('faults.photo.open'));
  await capture(page, 'faults-photo');
});

test('concurrent change', async ({ office, openApp, capture, t }) => {
  const { printer } = await office.addFurnishedFloor();
  const fault = await reportFault(office.admin, printer, DESCRIPTION);
  await office.admin.patch(`/resources/${printer.id}/status`, { status: 'outOfService' });
  const page = await openApp(await office.addMember({ role: 'housekeeper' }), { path: '/faults' });
  await pressFirstButton(page, t('faults.status.resolved'));
  await office.admin.patch(`/faults/${fault.id}`, { status: 'inProgress', note: 'Part ordered.' });
  await pressButton(page, t('faults.change.confirm.resolved'));
  await page.getByText('Part ordered.').waitFor();
  await capture(page, 'faults-change-conflict');

  await pressButton(page, t('faults.change.confirm.resolved'));
  await page.getByRole('alertdialog').waitFor();
  await capture(page, 'faults-service-offer');
});

const LISTS = {
  list: { path: '/faults', emptyKey: 'faults.list.unresolved.emptyTitle' },
  mine: { path: '/reports', emptyKey: 'faults.mine.emptyTitle' },
};

for (const [name, { path, emptyKey }] of Object.entries(LISTS)) {
  test(`${name} without content`, async ({ office, openApp, capture, t }) => {
    const emptyPage = await openApp(office.admin, { path });
    await emptyPage.getByText(t(emptyKey)).waitFor();
    await capture(emptyPage, `faults-${name}-empty`);

    const loadingPage = await openApp(office.admin, { path, prepare: stallRequests(/^\/faults/) });
    await loadingPage.getByRole('button', { name: t('common.back') }).waitFor();
    await capture(loadingPage, `faults-${name}-loading`);

    const failedPage = await openApp(office.admin, { path, prepare: failRequests(/^\/faults/) });
    await failedPage.getByText(t('common.loadFailed')).waitFor();
    await capture(failedPage, `faults-${name}-failed`);
  });
}
