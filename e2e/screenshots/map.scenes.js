import { TEST_LOGINS } from '../../dev/testLogins';
import { generateAvailability } from '../../dev/generatedFloor';
import { getBerlinTime } from '../../test/fixtures';
import { pressButton, setOffline } from '../support/app';
import { addLargeFloor } from '../support/largeFloor';
import {
  findDefectiveLabels,
  getCanvas,
  pinchPlan,
  selectFloor,
  selectMapView,
  tapPin,
} from '../support/map';
import { createBooking } from '../support/office';
import { expect, failRequests, stallRequests, test } from './scenes';

const DEMO_FLOORS = { 'floor-4': 'Floor 4', 'floor-3': 'Floor 3', ground: 'Ground floor' };

async function openMap(openApp, member, options) {
  const page = await openApp(member, { hasTouch: true, ...options });
  await getCanvas(page).getByTestId('pins-free').first().waitFor();
  return page;
}

async function captureZoomLevels({ page, capture, t }, name, zoomFactor) {
  for (const view of ['2D', '3D']) {
    await selectMapView(page, view);
    for (const level of [1, 2, 3]) {
      if (level > 1) await pinchPlan(page, zoomFactor);
      await capture(page, `map-${name}-${view.toLowerCase()}-zoom-${level}`);
      expect(await findDefectiveLabels(page)).toEqual([]);
    }
    await pressButton(page, t('map.fit'));
  }
}

/** Returns a `prepare` function that shows most of `resources` as booked. */
function fillAvailability(resources) {
  const availability = generateAvailability(resources, Date.parse(getBerlinTime('09:00')));
  return (page) =>
    page.route(/\/availability\?/, async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: { ...(await response.json()), ...availability } });
    });
}

for (const [name, floorName] of Object.entries(DEMO_FLOORS)) {
  test(`demo floor: ${floorName}`, async ({ server, openApp, capture, t }) => {
    const page = await openMap(openApp, await server.signIn(TEST_LOGINS.employee));
    await selectFloor(page, floorName);
    await captureZoomLevels({ page, capture, t }, name, 1.8);
  });
}

for (const deskCount of [500, 2000]) {
  test(`${deskCount} desks`, async ({ browser, office, openApp, capture, t }) => {
    const { resources } = await addLargeFloor(browser, office, deskCount);
    const page = await openMap(openApp, office.admin, { prepare: fillAvailability(resources) });
    await captureZoomLevels(
      { page, capture, t },
      `${deskCount}-desks`,
      deskCount === 500 ? 2.4 : 3.3,
    );
  });
}

test('a room of the demo office', async ({ server, openApp, capture }) => {
  const page = await openMap(openApp, await server.signIn(TEST_LOGINS.employee));
  await tapPin(page, 'Birch');
  await expect(page.getByRole('heading', { name: 'Birch' })).toBeVisible();
  await capture(page, 'map-view-room-selected');
});

test('controls', async ({ server, openApp, capture, t }) => {
  const page = await openMap(openApp, await server.signIn(TEST_LOGINS.employee));
  async function captureSheet(name) {
    await capture(page, `map-sheet-${name}`);
    await pressButton(page, t('common.close'));
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }

  await page.getByTestId('floor-title').click();
  await captureSheet('floors');
  await pressButton(page, t('map.search.title'));
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('4.1');
  await captureSheet('search');
  await pressButton(page, t('map.search.title'));
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('zzz');
  await captureSheet('search-empty');
  await pressButton(page, t('map.legend.title'));
  await captureSheet('legend');
  await page.getByTestId('time-bar').click();
  await page.getByRole('radio', { name: t('time.tomorrow') }).click();
  await captureSheet('time');
  await page.getByRole('checkbox', { name: t('map.filters.desk') }).click();
  await capture(page, 'map-view-filtered-tomorrow');
  await pressButton(page, t('map.showList'));
  await capture(page, 'map-view-list');
});

test('selection', async ({ office, openApp, capture, t }) => {
  const { floor, desk } = await office.addFurnishedFloor();
  await office.admin.patch(`/admin/floors/${floor.id}`, {
    name: 'Viertes Obergeschoss Nordflügel',
    matchAppColours: false,
  });
  await office.addResource(floor, { name: 'Desk 4.54', x: 23.6, y: 37.6 });
  await createBooking(office.admin, desk, '09:30', '17:00');
  const page = await openMap(openApp, office.admin);
  await capture(page, 'map-view-light-plan');
  await selectMapView(page, '3D');
  await pressButton(page, t('map.rotate'));
  await capture(page, 'map-view-rotated');
  await tapPin(page, 'Desk 4.54');
  await capture(page, 'map-view-lower-edge-selected');
});

test('no floors', async ({ office, openApp, capture, t }) => {
  const members = { admin: office.admin, employee: await office.addMember() };
  for (const [role, member] of Object.entries(members)) {
    const page = await openApp(member);
    await page.getByText(t('map.empty.title')).waitFor();
    await capture(page, `map-state-empty-${role}`);
  }
});

test('states', async ({ office, openApp, capture, t }) => {
  await office.addFurnishedFloor();
  const states = [
    ['loading', stallRequests(/\/resources$/), 'Floor 4'],
    ['error', failRequests(/\/resources$/), t('common.loadFailed')],
    ['availability-error', failRequests(/\/availability$/), t('map.availability.failed')],
    ['plan-error', failRequests(/^\/files/), t('map.plan.failed')],
  ];
  for (const [name, prepare, text] of states) {
    const page = await openApp(office.admin, { prepare });
    await page.getByText(text).waitFor();
    await capture(page, `map-state-${name}`);
    await page.close();
  }

  const page = await openMap(openApp, office.admin);
  await setOffline(page, true);
  await capture(page, 'map-state-offline');
});
