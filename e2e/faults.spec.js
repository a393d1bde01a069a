import { openTab, pressButton, setOffline } from './support/app';
import { chooseFile, PHOTO_PATH, reportFault } from './support/faults';
import { expect, test } from './support/fixtures';
import { expectFaultMarker, expectPinState, selectMapView, tapPin } from './support/map';

const DESCRIPTION = 'Tray 2 jams on every double-sided job.';

async function fillReportWithPhoto(page) {
  await tapPin(page, 'Printer 4A');
  await pressButton(page, 'Report fault');
  await page.getByLabel('Description').fill(DESCRIPTION);
  await chooseFile(page, PHOTO_PATH);
  await page.getByRole('button', { name: 'Remove photo' }).waitFor();
}

async function openFromMore(page, name) {
  await openTab(page, 'More');
  await pressButton(page, name);
}

const listFaults = async (member) => (await member.get('/faults')).items;

test('acceptance check 9: a fault with a photo is marked on the Map until it is resolved', async ({
  office,
  openApp,
}) => {
  await office.addFurnishedFloor();
  const reporter = await openApp(await office.addMember());
  const housekeeper = await openApp(
    await office.addMember({ role: 'housekeeper', displayName: 'Henrik Falk' }),
  );
  await selectMapView(housekeeper, '3D');

  await fillReportWithPhoto(reporter);
  await pressButton(reporter, 'Send report');
  await expectFaultMarker(reporter, 'Printer 4A');
  await expectFaultMarker(housekeeper, 'Printer 4A');

  await openFromMore(housekeeper, /^Faults/);
  await pressButton(housekeeper, new RegExp(DESCRIPTION));
  const photo = housekeeper.getByRole('button', { name: 'Show full-size photo' }).locator('img');
  // The sideways 2400 × 1800 px file arrives upright and shrunk.
  await expect(photo).toHaveJSProperty('naturalWidth', 1600);
  await expect(photo).toHaveJSProperty('naturalHeight', 1200);
  await pressButton(housekeeper, 'Resolved');
  await housekeeper.getByLabel('Note (optional)').fill('New roller fitted.');
  await pressButton(housekeeper, 'Mark as resolved');

  await expectFaultMarker(reporter, 'Printer 4A', false);
  await openFromMore(reporter, /^My reports/);
  await expect(reporter.getByRole('button', { name: new RegExp(DESCRIPTION) })).toContainText(
    /Resolved.*New roller fitted\./,
  );
});

test('a report queued offline survives a restart with its photo', async ({ office, openApp }) => {
  await office.addFurnishedFloor();
  const page = await openApp(await office.addMember());
  await expectPinState(page, 'Printer 4A', 'free');
  await setOffline(page, true);
  await fillReportWithPhoto(page);
  await pressButton(page, 'Send when online');
  await page.getByTestId('queued-report').waitFor();

  await page.reload();
  await expect(page.getByTestId('queued-report')).toContainText('Waiting to be sent');
  await setOffline(page, false);

  await expect(page.getByText('Your report on Printer 4A was sent.')).toBeVisible();
  expect(await listFaults(office.admin)).toMatchObject([
    { description: DESCRIPTION, photoUrl: expect.any(String) },
  ]);
});

test('a queued report whose first response is lost creates one fault', async ({
  server,
  office,
  openApp,
}) => {
  const { printer } = await office.addFurnishedFloor();
  const page = await openApp(await office.addMember(), { path: `/report/${printer.id}` });
  await page.getByLabel('Description').fill(DESCRIPTION);
  await setOffline(page, true);
  await pressButton(page, 'Send when online');
  await page.getByTestId('queued-report').waitFor();
  const statuses = [];
  await page.route(`${server.url}/faults`, async (route) => {
    const response = await route.fetch();
    statuses.push(response.status());
    await (statuses.length === 1 ? route.abort() : route.fulfill({ response }));
  });

  await setOffline(page, false);

  await expect(page.getByText('Your report on Printer 4A was sent.')).toBeVisible({
    timeout: 30_000,
  });
  expect(statuses).toEqual([201, 201]);
  expect(await listFaults(office.admin)).toHaveLength(1);
});

test('the resource of a report can be changed offline', async ({ office, openApp }) => {
  await office.addFurnishedFloor();
  const page = await openApp(await office.addMember());
  await tapPin(page, 'Printer 4A');
  await setOffline(page, true);
  await pressButton(page, 'Report fault');

  await pressButton(page, 'Printer 4A, choose something else');
  await page.getByRole('searchbox').fill(' BIR');
  await page.getByRole('radio', { name: 'Birch' }).click();

  await expect(page.getByRole('button', { name: 'Birch, choose something else' })).toBeVisible();
});

test('a housekeeper sets a resource out of service from its sheet', async ({ office, openApp }) => {
  await office.addFurnishedFloor();
  const page = await openApp(await office.addMember({ role: 'housekeeper' }));
  await tapPin(page, 'Printer 4A');

  await pressButton(page, 'Set out of service');
  await pressButton(page.getByRole('alertdialog'), 'Set out of service');

  await expectPinState(page, 'Printer 4A', 'outOfService');
  await expect(page.getByRole('button', { name: 'Back in service' })).toBeVisible();
});

test('closing the status sheet asks before dropping a typed note', async ({ office, openApp }) => {
  const { printer } = await office.addFurnishedFloor();
  await reportFault(office.admin, printer);
  const page = await openApp(office.admin, { path: '/faults' });
  await pressButton(page, 'In progress');
  await page.getByLabel('Note (optional)').fill('Part ordered.');

  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');

  await expect(page.getByLabel('Note (optional)')).toHaveValue('Part ordered.');
});
