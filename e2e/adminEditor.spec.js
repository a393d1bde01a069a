import { createRectangle, matchPoint, openEditor, selectTool } from './support/admin';
import { pressButton, setOffline } from './support/app';
import { expect, test as baseTest } from './support/fixtures';
import { dragOnPlan, expectPinState, tapPin, tapPlan } from './support/map';
import { createBooking } from './support/office';

const FREE_POINT = { x: 20, y: 28 };

/** `editor` is the furnished Floor 4, open in the admin's editor. */
const test = baseTest.extend({
  editor: async ({ office, openApp }, use) => {
    const { floor, ...resources } = await office.addFurnishedFloor();
    const fetchResources = () => office.admin.get(`/floors/${floor.id}/resources`);
    await use({
      ...resources,
      floor,
      page: await openEditor(openApp, office.admin, floor),
      fetchResources,
      fetchResource: async (name) => (await fetchResources()).find((item) => item.name === name),
      fetchZones: async () => (await office.admin.get(`/floors/${floor.id}`)).zones,
    });
  },
});

test("a placed desk reaches a colleague's open Map", async ({ editor, office, openApp }) => {
  const { page, floor, desk } = editor;
  const colleaguePage = await openApp(await office.addMember());
  await expectPinState(colleaguePage, desk.name, 'free');

  await tapPlan(page, floor, FREE_POINT);

  await expect.poll(() => editor.fetchResource('Desk 4.13')).toMatchObject(matchPoint(FREE_POINT));
  await expectPinState(colleaguePage, 'Desk 4.13', 'free');
});

test('undo takes back a move, then the placement', async ({ editor }) => {
  const { page, floor } = editor;
  const fetchDesk = () => editor.fetchResource('Desk 4.13');
  const target = { x: 6, y: 24 };
  await tapPlan(page, floor, FREE_POINT);
  await dragOnPlan(page, floor, FREE_POINT, target);
  await expect.poll(fetchDesk).toMatchObject(matchPoint(target));

  await pressButton(page, 'Undo');
  await expect.poll(fetchDesk).toMatchObject(matchPoint(FREE_POINT));
  await pressButton(page, 'Undo');

  await expect.poll(fetchDesk).toBeUndefined();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('undoing a desk that has been booked asks first', async ({ editor, office }) => {
  const { page, floor } = editor;
  await tapPlan(page, floor, FREE_POINT);
  await expect(page.getByText('5 resources')).toBeVisible();
  await expect.poll(() => editor.fetchResource('Desk 4.13')).toBeDefined();
  await createBooking(office.admin, await editor.fetchResource('Desk 4.13'), '09:00', '10:00');

  await pressButton(page, 'Undo');

  await expect(page.getByRole('alertdialog')).toContainText('1 running or future booking will end');
});

test('a tap outside the plan is refused', async ({ editor }) => {
  await tapPlan(editor.page, editor.floor, { x: 13, y: -0.8 });

  await expect(editor.page.getByText("That's outside the plan")).toBeVisible();
  expect(await editor.fetchResources()).toHaveLength(4);
});

test('equipment is placed with its details', async ({ editor }) => {
  const { page, floor } = editor;
  const form = page.getByRole('dialog');
  await selectTool(page, 'Equipment');
  await tapPlan(page, floor, FREE_POINT);

  await form.getByRole('radio', { name: 'Projector' }).click();
  await form.getByRole('checkbox', { name: 'Video' }).click();
  await form.getByRole('switch').click();
  await pressButton(form, 'Another feature');
  await form.getByRole('textbox', { name: 'Another feature' }).fill('4K');
  await pressButton(form, 'Save');

  await expect
    .poll(() => editor.fetchResource('Projector 4.01'))
    .toMatchObject({ equipmentType: 'projector', attributes: ['video', '4K'], bookable: false });
});

test('a refused type change keeps the form, even when it is dismissed', async ({
  editor,
  office,
}) => {
  const { page, desk } = editor;
  const form = page.getByRole('dialog');
  await createBooking(office.admin, desk, '09:00', '10:00');
  await tapPin(page, desk.name);
  await pressButton(page, 'Edit Desk 4.12');
  await form.getByRole('radio', { name: 'Room' }).click();
  await form.getByLabel('Name').fill('Nook');

  await pressButton(form, 'Save');
  await expect(form).toContainText("The type can't change while it has 1 running");
  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');

  await expect(form.getByLabel('Name')).toHaveValue('Nook');
});

test('deleting a desk says how many bookings end', async ({ editor, office }) => {
  const { page, desk } = editor;
  const dialog = page.getByRole('alertdialog');
  await createBooking(office.admin, desk, '09:00', '10:00');
  await createBooking(office.admin, desk, '13:00', '14:00');
  await tapPin(page, desk.name);

  await pressButton(page, 'Delete Desk 4.12');
  await expect(dialog).toContainText('2 running or future bookings will end');
  await pressButton(dialog, 'Delete');

  await expect.poll(() => editor.fetchResource(desk.name)).toBeUndefined();
});

test('a self-crossing zone is refused until its corner is undone', async ({ editor }) => {
  const { page, floor } = editor;
  const [first, second, third, fourth] = createRectangle(3, 9, 14, 20);
  await selectTool(page, 'Zone');

  for (const corner of [first, second, fourth, third]) await tapPlan(page, floor, corner);

  await expect(page.getByText('The outline crosses itself')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save zone' })).toBeDisabled();
  await pressButton(page, 'Undo');
  await expect(page.getByRole('button', { name: 'Save zone' })).toBeEnabled();
});

test('a zone is drawn, reshaped later and deleted', async ({ editor }) => {
  const { page, floor, fetchZones } = editor;
  const corners = createRectangle(3, 9, 14, 20);
  const centre = { x: 6, y: 16 };
  const movedCorner = { x: 18, y: 24 };
  await selectTool(page, 'Zone');

  for (const corner of corners) await tapPlan(page, floor, corner);
  await pressButton(page, 'Save zone');
  await page.getByRole('textbox', { name: 'Name' }).fill('Quiet zone');
  await pressButton(page.getByRole('dialog'), 'Save');
  await expect(page.getByRole('button', { name: 'New zone' })).toBeVisible();
  expect(await fetchZones()).toMatchObject([
    { name: 'Quiet zone', polygon: corners.map(matchPoint) },
  ]);

  await tapPlan(page, floor, centre);
  await dragOnPlan(page, floor, corners[2], movedCorner);
  await pressButton(page, 'Save Quiet zone');
  await expect(page.getByRole('button', { name: 'New zone' })).toBeVisible();
  expect((await fetchZones())[0].polygon[2]).toEqual(matchPoint(movedCorner));

  await tapPlan(page, floor, centre);
  await pressButton(page, 'Edit zone');
  await pressButton(page, 'Delete zone');
  await pressButton(page.getByRole('alertdialog'), 'Delete');
  await expect.poll(fetchZones).toEqual([]);
});

test('desks placed offline are kept, and saved when the connection returns', async ({ editor }) => {
  const { page, floor } = editor;
  await setOffline(page, true);
  await tapPlan(page, floor, FREE_POINT);
  await tapPlan(page, floor, { x: 6, y: 24 });
  await expect(page.getByText("2 changes aren't saved yet")).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');

  await setOffline(page, false);

  await expect.poll(editor.fetchResources).toHaveLength(6);
  await expect(page.getByText("aren't saved yet")).toBeHidden();
});

test('a desk whose response was lost is saved once after Retry', async ({ editor }) => {
  const { page, floor } = editor;
  async function replaceResponse(route) {
    const json = { code: 'service_unavailable', message: 'The response was lost' };
    await route.fulfill({ response: await route.fetch(), status: 503, json });
  }
  await page.route('**/admin/resources/batch', replaceResponse, { times: 1 });
  await tapPlan(page, floor, FREE_POINT);

  await pressButton(page, "1 change isn't saved yet. Retry");

  await expect(page.getByText("isn't saved yet")).toBeHidden();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeEnabled();
  expect(await editor.fetchResources()).toHaveLength(5);
});
