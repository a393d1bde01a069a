import { getBerlinTime } from '../test/fixtures';
import { openTab, pressButton } from './support/app';
import { expect, test } from './support/fixtures';
import { createBooking, createOffice } from './support/office';
import {
  listScheduledNotifications,
  listShownNotifications,
  setPushOptions,
  tapNotification,
} from './support/push';

const REMINDER_TEXT = 'Desk 4.12 from 09:00 — tap to view';

/** Returns a member who has booked Desk 4.12 from 09:00, and the payload of its notifications. */
async function bookDesk(office, memberFields) {
  const { desk } = await office.addFurnishedFloor();
  const member = await office.addMember(memberFields);
  const booking = await createBooking(member, desk, '09:00', '17:00');
  return { member, desk, payload: { bookingId: booking.id, resourceId: desk.id } };
}

function expectShownText(page, body) {
  return expect
    .poll(() => listShownNotifications(page))
    .toContainEqual(expect.objectContaining({ body }));
}

async function expectSheetWithCheckIn(page) {
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByRole('heading', { name: 'Desk 4.12' })).toBeVisible();
  await expect(sheet.getByRole('button', { name: /^Check in/ })).toBeEnabled();
}

test('acceptance check 7: a reminder has no actions and opens the booked resource', async ({
  server,
  office,
  openApp,
}) => {
  await office.addFloor({ name: 'Floor 1', level: 1 });
  const { member, payload } = await bookDesk(office);
  const page = await openApp(member, { path: '/people' });
  await expect.poll(() => listScheduledNotifications(page)).toHaveLength(2);

  await server.setClock(getBerlinTime('08:50'));
  await expect
    .poll(() => listShownNotifications(page))
    .toEqual([{ id: expect.any(String), body: REMINDER_TEXT, payload }]);
  await tapNotification(page);

  await expectSheetWithCheckIn(page);
});

test("a phone in Tokyo words the reminder in the office's time", async ({ office, openApp }) => {
  const { member } = await bookDesk(office);
  const page = await openApp(member, { timezoneId: 'Asia/Tokyo' });

  await expect
    .poll(() => listScheduledNotifications(page))
    .toContainEqual(expect.objectContaining({ body: REMINDER_TEXT }));
});

test('a tap that starts the app opens the sheet in the right organisation', async ({
  server,
  office,
  openApp,
}) => {
  const member = await office.addMember();
  const otherOffice = await createOffice(server, { name: 'Zenith Labs' });
  const { desk } = await otherOffice.addFurnishedFloor();
  await otherOffice.admin.post('/admin/members', {
    email: member.email,
    role: 'employee',
    displayName: 'Nora Berg',
  });
  const otherMember = member.selectOrganisation(otherOffice.admin.membership.orgId);
  const booking = await createBooking(otherMember, desk, '09:00', '17:00');
  await server.setClock(getBerlinTime('08:50'));

  const launchPayload = { bookingId: booking.id, resourceId: desk.id };
  const page = await openApp(member, { prepare: setPushOptions({ launchPayload }) });

  await expectSheetWithCheckIn(page);
});

test('a tap for a deleted resource opens My bookings with a notice', async ({
  office,
  openApp,
}) => {
  const { member, desk } = await bookDesk(office);
  const page = await openApp(member);

  await office.admin.delete(`/admin/resources/${desk.id}`);
  await expectShownText(page, 'Desk 4.12 was removed, so your booking has ended');
  await tapNotification(page);

  await expect(page.getByRole('heading', { name: 'My bookings' })).toBeVisible();
  await expect(page.getByText('Resource no longer exists')).toBeVisible();
});

test('reading a notification clears the badge on More', async ({ server, office, openApp }) => {
  const { member } = await bookDesk(office);
  await server.setClock(getBerlinTime('08:50'));
  const page = await openApp(member);
  await expect(page.getByTestId('unread-badge')).toHaveText('1');

  await openTab(page, 'More');
  await pressButton(page, /^Notifications/);
  await pressButton(page, REMINDER_TEXT);

  await expectSheetWithCheckIn(page);
  await expect(page.getByTestId('unread-badge')).toHaveCount(0);
});
