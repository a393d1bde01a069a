import { PLAN_SIZE, choosePlan } from './support/admin';
import { openTab, pressButton } from './support/app';
import { expect, test } from './support/fixtures';
import { expectPinState, selectMapView, tapPlan } from './support/map';
import { createBooking } from './support/office';

/** Goes from the empty Map to an uploaded plan. */
async function uploadFirstPlan(page) {
  await pressButton(page, 'Add floor');
  await page.getByLabel('Building name').fill('Harbour House');
  await pressButton(page, 'Next');
  await choosePlan(page, 'Photos');
  await expect(page.getByAltText('Floor plan')).toBeVisible();
}

/** Goes from an uploaded plan to the editor. */
async function enterWidth(page, widthText) {
  await pressButton(page, 'Next');
  await page.getByLabel('Width in metres').click();
  await page.keyboard.type(widthText);
  await pressButton(page, 'Save and place desks');
  await expect(page.getByText('Tap the plan to place your first desk')).toBeVisible();
}

/** Counts every touch and key press from now on in `window.tapCount`. */
function startCountingTaps(page) {
  return page.evaluate(() => {
    window.tapCount = 0;
    for (const type of ['pointerdown', 'keydown']) {
      window.addEventListener(type, () => (window.tapCount += 1), { capture: true });
    }
  });
}

async function fetchFloors(admin) {
  return (await admin.get('/buildings')).flatMap((building) => building.floors);
}

test('acceptance check 2: a desk on a new floor is a green pin in 2D and 3D', async ({
  office,
  openApp,
}) => {
  const page = await openApp(office.admin);
  await uploadFirstPlan(page);
  await enterWidth(page, '26,0');

  await tapPlan(page, PLAN_SIZE, { x: 12, y: 13 });
  await pressButton(page, 'View on map');

  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
  await expectPinState(page, 'Desk 1.01', 'free');
  await selectMapView(page, '3D');
  await expectPinState(page, 'Desk 1.01', 'free');
});

test('acceptance check 11: an employee is denied the admin area and its writes', async ({
  office,
  openApp,
}) => {
  const employee = await office.addMember();

  const page = await openApp(employee, { path: '/admin' });

  await expect(page.getByRole('heading', { name: 'Access denied' })).toBeVisible();
  await expect(employee.post('/admin/buildings', { name: 'Annexe' })).rejects.toThrow('403');
  expect(await office.admin.get('/buildings')).toEqual([]);
  await pressButton(page, 'Back to the map');
  await openTab(page, 'More');
  await expect(page.getByRole('button', { name: 'Settings' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Admin' })).toBeHidden();
});

test('60 desks in rows of 6 take under 60 taps after the upload', async ({ office, openApp }) => {
  const page = await openApp(office.admin);
  await uploadFirstPlan(page);
  await startCountingTaps(page);

  await enterWidth(page, '26');
  await pressButton(page, 'Add a row');
  for (let rowIndex = 0; rowIndex < 10; rowIndex += 1) {
    const y = 4 + rowIndex * 3;
    await tapPlan(page, PLAN_SIZE, { x: 4, y });
    await tapPlan(page, PLAN_SIZE, { x: 14, y });
    await pressButton(page, 'Add 6 desks');
  }

  await expect(page.getByText('60 resources')).toBeVisible();
  const [floor] = await fetchFloors(office.admin);
  const desks = await office.admin.get(`/floors/${floor.id}/resources`);
  const expectedNames = Array.from(
    { length: 60 },
    (_, index) => `Desk 1.${String(index + 1).padStart(2, '0')}`,
  );
  expect(desks.map((desk) => desk.name).sort()).toEqual(expectedNames);
  const tapCount = await page.evaluate(() => window.tapCount);
  process.stdout.write(`Taps and key presses after the upload: ${tapCount}\n`);
  expect(tapCount).toBeLessThan(60);
});

test('a new plan and width are saved after a preview, and pins keep their position', async ({
  office,
  openApp,
}) => {
  const { floor, desk } = await office.addFurnishedFloor();
  const page = await openApp(office.admin, { path: '/admin' });
  await pressButton(page, 'Settings of Floor 4');
  await page.getByLabel('Width in metres').fill('52');
  await choosePlan(page, 'Files');

  await pressButton(page, 'Preview changes');
  await expectPinState(page, desk.name, 'neutral');
  expect(await fetchFloors(office.admin)).toMatchObject([{ widthM: 26 }]);
  await pressButton(page, 'Apply changes');

  await expect(page.getByRole('button', { name: 'Edit Floor 4' })).toContainText('52 × 76 m');
  const [newFloor] = await fetchFloors(office.admin);
  expect(newFloor.planImageUrl).not.toBe(floor.planImageUrl);
  expect(await office.admin.get(`/resources/${desk.id}`)).toMatchObject({
    x: expect.closeTo(desk.x * 2),
    y: expect.closeTo(desk.y * 2),
  });
});

test('a floor can be deleted only once it has no bookings', async ({ office, openApp }) => {
  const { desk } = await office.addFurnishedFloor();
  const booking = await createBooking(office.admin, desk, '09:00', '10:00');
  const page = await openApp(office.admin, { path: '/admin' });
  const dialog = page.getByRole('alertdialog');
  await pressButton(page, 'Settings of Floor 4');

  await pressButton(page, 'Delete floor');
  await expect(dialog).toContainText('Floor 4 has 1 running or future booking');
  await pressButton(dialog, 'OK');
  await office.admin.post(`/bookings/${booking.id}/release`);
  await pressButton(page, 'Delete floor');
  await expect(dialog).toContainText('No bookings are affected');
  await pressButton(dialog, 'Delete');

  await expect(page.getByRole('button', { name: 'Add floor to Harbour House' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Edit Floor 4' })).toBeHidden();
  expect(await fetchFloors(office.admin)).toEqual([]);
});

test('a building is added, renamed and deleted', async ({ office, openApp }) => {
  await office.addFloor();
  const page = await openApp(office.admin, { path: '/admin' });
  const nameInput = page.getByRole('textbox', { name: 'Name' });

  await pressButton(page, 'Add building');
  await nameInput.fill('Annexe');
  await pressButton(page, 'Save');
  await pressButton(page, 'Edit Annexe');
  await nameInput.fill('Dockside');
  await pressButton(page, 'Save');
  await pressButton(page, 'Edit Dockside');
  await pressButton(page, 'Delete building');
  await pressButton(page.getByRole('alertdialog'), 'Delete');

  await expect(page.getByText('Dockside deleted')).toBeVisible();
  expect(await office.admin.get('/buildings')).toMatchObject([{ name: 'Harbour House' }]);
});
