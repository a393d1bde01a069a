import { TEST_LOGINS } from '../../dev/testLogins';
import { choosePlan, createRectangle, openEditor, selectTool } from '../support/admin';
import { pressButton, setOffline } from '../support/app';
import { tapPin, tapPlan } from '../support/map';
import { createBooking } from '../support/office';
import { expect, failRequests, stallRequests, test } from './scenes';

const PDF_FILE = { name: 'plan.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7') };

async function signInToDemoFloor(server) {
  const admin = await server.signIn(TEST_LOGINS.admin);
  const buildings = await admin.get('/buildings');
  const floors = buildings.flatMap((building) => building.floors);
  return { admin, floor: floors.find((floor) => floor.name === 'Floor 4') };
}

test('admin home', async ({ server, openApp, capture, t }) => {
  const { admin } = await signInToDemoFloor(server);
  const page = await openApp(admin, { path: '/admin' });
  await expect(page.getByText('Riverside Works')).toBeVisible();
  await capture(page, 'admin-home');
  await pressButton(page, t('admin.editor.title', { name: 'Harbour House' }));
  await capture(page, 'admin-home-building');
  await pressButton(page, t('admin.building.delete'));
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await capture(page, 'admin-home-building-in-use');
});

test('admin home without data', async ({ office, openApp, capture, t }) => {
  const openHome = (prepare) => openApp(office.admin, { path: '/admin', prepare });
  const loadingPage = await openHome(stallRequests(/^\/buildings/));
  await expect(loadingPage.getByText(t('admin.home.buildings'))).toBeVisible();
  await capture(loadingPage, 'admin-home-loading');
  const failedPage = await openHome(failRequests(/^\/buildings/));
  await expect(failedPage.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await capture(failedPage, 'admin-home-error');
  const page = await openHome();
  await expect(page.getByText(t('admin.home.emptyTitle'))).toBeVisible();
  await capture(page, 'admin-home-empty');
});

test('add floor', async ({ office, openApp, capture, t }) => {
  const page = await openApp(office.admin, { path: '/admin/add-floor' });
  await pressButton(page, t('admin.wizard.next'));
  await capture(page, 'admin-add-1-building-invalid');
  await page.getByLabel(t('admin.building.name')).fill('Harbour House');
  await pressButton(page, t('admin.wizard.next'));
  await capture(page, 'admin-add-2-plan');
  await choosePlan(page, t('admin.plan.source.files'), PDF_FILE);
  await capture(page, 'admin-add-3-plan-refused');

  await page.route('**/admin/plan-images', async (route) => {
    await capture(page, 'admin-add-4-plan-uploading');
    await route.continue();
  });
  await choosePlan(page, t('admin.plan.source.library'));
  await expect(page.getByAltText(t('admin.plan.label'))).toBeVisible();
  await capture(page, 'admin-add-5-plan-uploaded');

  await pressButton(page, t('admin.wizard.next'));
  await capture(page, 'admin-add-6-scale-empty');
  await page.getByLabel(t('admin.scale.width')).fill('26');
  await capture(page, 'admin-add-7-scale');
  await pressButton(page, t('admin.wizard.finish'));
  await expect(page.getByText(t('admin.editor.firstDeskHint'))).toBeVisible();
  await capture(page, 'admin-add-8-first-desk');
});

test('floor settings', async ({ server, openApp, capture, t }) => {
  const { admin, floor } = await signInToDemoFloor(server);
  const page = await openApp(admin, { path: `/admin/floors/${floor.id}/settings` });
  await expect(page.getByAltText(t('admin.plan.label'))).toBeVisible();
  await capture(page, 'admin-settings');
  await page.getByRole('switch').click();
  await page.getByRole('button', { name: t('admin.floor.delete') }).scrollIntoViewIfNeeded();
  await capture(page, 'admin-settings-original-colours');
  await page.getByRole('switch').click();
  await page.getByLabel(t('admin.scale.width')).fill('30,5');
  await pressButton(page, t('admin.review.open'));
  await expect(page.getByText(t('admin.review.message'))).toBeVisible();
  await capture(page, 'admin-settings-preview');
});

test('editor on a furnished floor', async ({ server, openApp, capture, t }) => {
  const { admin, floor } = await signInToDemoFloor(server);
  const page = await openEditor(openApp, admin, floor);
  await capture(page, 'admin-editor');
  await selectTool(page, t('admin.editor.zone'));
  await capture(page, 'admin-editor-zone-idle');
  await tapPlan(page, floor, { x: 6, y: 26 });
  await capture(page, 'admin-editor-zone');
  await pressButton(page, t('admin.zone.edit'));
  await capture(page, 'admin-editor-zone-form');
  await pressButton(page, t('common.close'));
  await selectTool(page, t('resources.type.room'));
  await tapPin(page, 'Birch');
  await capture(page, 'admin-editor-room');
  await pressButton(page, t('admin.editor.title', { name: 'Birch' }));
  await capture(page, 'admin-editor-room-form');
});

test('editor while drawing', async ({ office, openApp, capture, t }) => {
  const { floor, desk } = await office.addFurnishedFloor();
  await createBooking(await office.addMember(), desk, '10:00', '12:00');
  const page = await openEditor(openApp, office.admin, floor);
  await tapPin(page, desk.name);
  await pressButton(page, t('admin.editor.delete', { name: desk.name }));
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await capture(page, 'admin-editor-delete');
  await pressButton(page, t('common.cancel'));

  await pressButton(page, t('admin.row.add'));
  await tapPlan(page, floor, { x: 2.5, y: 24.5 });
  await tapPlan(page, floor, { x: 11, y: 24.5 });
  await capture(page, 'admin-editor-row');
  await setOffline(page, true);
  await pressButton(page, t('admin.row.save', { count: 6 }));
  await capture(page, 'admin-editor-offline');
  await setOffline(page, false);
  await pressButton(page, t('admin.row.close'));

  await selectTool(page, t('admin.editor.zone'));
  const [first, second, third, fourth] = createRectangle(3, 9, 14, 20);
  for (const corner of [first, second, fourth, third]) await tapPlan(page, floor, corner);
  await capture(page, 'admin-editor-zone-crossed');
  await selectTool(page, t('resources.type.equipment'));
  await pressButton(page, t('common.discard.confirm'));
  await tapPlan(page, floor, { x: 20, y: 20 });
  await capture(page, 'admin-editor-equipment-form');
});

test('editor without data', async ({ office, openApp, capture, t }) => {
  const floor = await office.addFloor();
  const path = `/admin/floors/${floor.id}`;
  const loadingPage = await openApp(office.admin, { path, prepare: stallRequests(/resources$/) });
  await expect(loadingPage.getByRole('heading', { name: t('admin.plan.label') })).toBeVisible();
  await capture(loadingPage, 'admin-editor-loading');
  const failedPage = await openApp(office.admin, { path, prepare: failRequests(/resources$/) });
  await expect(failedPage.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await capture(failedPage, 'admin-editor-error');
});
