import { openTab, pressButton } from './support/app';
import { expect, test } from './support/fixtures';
import { expectCentredOn, getCanvas, tapPin } from './support/map';
import { createBooking, createOffice } from './support/office';

/** Adds Ana Díaz, who shares her location and has Desk 4.12 on Floor 4 from `startTime`. */
async function addColleagueAtDesk(office, startTime = '08:00') {
  const { floor, desk } = await office.addFurnishedFloor();
  const colleague = await office.addMember({
    displayName: 'Ana Díaz',
    team: 'Design',
    phone: '+49 30 1234-567',
    shareLocation: true,
  });
  const booking = await createBooking(colleague, desk, startTime, '17:00');
  return { colleague, floor, booking };
}

function getPlanText(page, text) {
  return getCanvas(page).getByText(text, { exact: true });
}

test('acceptance check 8: Show on map centres on the colleague’s desk', async ({
  office,
  openApp,
}) => {
  await addColleagueAtDesk(office);
  const page = await openApp(await office.addMember());

  await openTab(page, 'People');
  await page.getByRole('searchbox').fill('diaz');
  await expect(page.getByTestId('person-card')).toHaveText([/Ana Díaz.*Design · Desk 4\.12/]);
  await pressButton(page, 'Show on map');

  await expectCentredOn(page, 'Desk 4.12');
  await expect(getCanvas(page)).toContainText('Ana Díaz');
});

test('Show on map changes floor for a booking that starts later', async ({ office, openApp }) => {
  const { floor } = await addColleagueAtDesk(office, '13:00');
  await office.addFloor({ buildingId: floor.buildingId, name: 'Floor 1', level: 1 });
  const page = await openApp(await office.addMember());
  await expect(page.getByText('Floor 1')).toBeVisible();

  await openTab(page, 'People');
  await expect(page.getByText('Desk 4.12 from 13:00')).toBeVisible();
  await pressButton(page, 'Show on map');

  await expectCentredOn(page, 'Desk 4.12');
  await expect(getCanvas(page)).toContainText('Ana Díaz');
});

test('turning sharing off removes the person from open screens', async ({ office, openApp }) => {
  const { colleague } = await addColleagueAtDesk(office);
  const peoplePage = await openApp(office.admin, { path: '/people' });
  const mapPage = await openApp(office.admin);
  const settingsPage = await openApp(colleague, { path: '/settings' });
  await expect(peoplePage.getByText('Desk 4.12')).toBeVisible();
  await expect(getPlanText(mapPage, 'AD')).toBeVisible();

  await settingsPage.getByRole('switch', { name: 'Share my location' }).click();

  await expect(peoplePage.getByText('Desk 4.12')).toBeHidden();
  await expect(getPlanText(mapPage, 'AD')).toBeHidden();
});

test('a released desk disappears from an open People list', async ({ office, openApp }) => {
  const { colleague, booking } = await addColleagueAtDesk(office, '13:00');
  const page = await openApp(office.admin, { path: '/people' });
  await expect(page.getByText('Desk 4.12')).toBeVisible();

  await colleague.post(`/bookings/${booking.id}/release`);

  await expect(page.getByText('Desk 4.12')).toBeHidden();
});

test('the sheet of a shared desk calls the colleague', async ({ office, openApp }) => {
  await addColleagueAtDesk(office);
  const page = await openApp(office.admin);

  await tapPin(page, 'Desk 4.12');
  await pressButton(page, 'Call Ana Díaz');

  const openedUrls = await page.evaluate(() => window.floorspot.device.openedUrls);
  expect(openedUrls).toEqual(['tel:+49301234567']);
});

test("Book a desk nearby offers a free desk beside the colleague's", async ({
  office,
  openApp,
}) => {
  await addColleagueAtDesk(office);
  const page = await openApp(office.admin);

  await tapPin(page, 'Desk 4.12');
  await pressButton(page, 'Book a desk nearby');

  await expect(page.getByRole('button', { name: 'Book Desk 4.11' })).toBeVisible();
});

test('switching organisation shows its people only', async ({ server, office, openApp }) => {
  const member = await office.addMember();
  const otherOffice = await createOffice(server, { name: 'Zephyr Labs' });
  await otherOffice.addMember({ email: member.email, displayName: 'Dr Berg' });
  const page = await openApp(member, { path: '/people' });
  await expect(page.getByTestId('person-card')).toHaveText([/Ada Lind/, /Nora Berg/]);

  await openTab(page, 'More');
  await pressButton(page, 'Switch organisation');
  await page.getByRole('radio', { name: 'Zephyr Labs' }).click();
  await openTab(page, 'People');

  await expect(page.getByTestId('person-card')).toHaveText([/Ada Lind/, /Dr Berg/]);
});
