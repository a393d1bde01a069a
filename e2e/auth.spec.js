import { openTab, pressButton, setOffline } from './support/app';
import { expect, test } from './support/fixtures';
import { createBooking, createOffice } from './support/office';
import { requestCode, signIn, signOut } from './support/signIn';

function getMapTab(page) {
  return page.getByRole('tab', { name: 'Map' });
}

test('a member signs in with a pasted code and stays signed in', async ({
  server,
  office,
  openApp,
  t,
}) => {
  const { email } = await office.addMember();
  const page = await openApp(null);

  const codeInput = await requestCode(page, t, ` ${email.toUpperCase()} `);
  const code = await server.readCode(email);
  await codeInput.fill(`${code.slice(0, 3)} ${code.slice(3)} `);

  await expect(getMapTab(page)).toBeVisible();
  await page.reload();
  await expect(getMapTab(page)).toBeVisible();
});

test('a wrong code shows an inline error, and a new code works', async ({
  server,
  office,
  openApp,
  t,
}) => {
  const { email } = office.admin;
  const page = await openApp(null);
  const codeInput = await requestCode(page, t, email);

  await codeInput.fill((await server.readCode(email)) === '000000' ? '111111' : '000000');
  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();
  await pressButton(page, 'Send a new code');
  await expect(codeInput).toHaveValue('');
  await codeInput.fill(await server.readCode(email));

  await expect(getMapTab(page)).toBeVisible();
});

test('an unreachable server offers Retry', async ({ server, office, openApp, t }) => {
  const page = await openApp(null);
  const codeInput = await requestCode(page, t, office.admin.email);

  await setOffline(page, true);
  await codeInput.fill(await server.readCode(office.admin.email));
  await expect(page.getByText("Floorspot can't be reached")).toBeVisible();
  await setOffline(page, false);
  await pressButton(page, 'Retry');

  await expect(getMapTab(page)).toBeVisible();
});

test('an uninvited user enters after the invitation and is asked for a name once', async ({
  server,
  office,
  openApp,
  t,
}) => {
  const email = `new.${office.admin.email}`;
  const page = await openApp(null);
  await signIn(page, { server, t }, email);
  await expect(page.getByText('Ask your office admin for an invite')).toBeVisible();

  await office.admin.post('/admin/members', { email, role: 'employee' });
  await pressButton(page, 'Check again');
  await page.getByLabel('Full name').fill('Ana Díaz');
  await pressButton(page, 'Continue');
  await expect(getMapTab(page)).toBeVisible();
  await page.reload();

  await openTab(page, 'More');
  await expect(page.getByText('Ana Díaz')).toBeVisible();
});

test("the next account sees none of the previous one's data", async ({
  server,
  office,
  openApp,
  t,
}) => {
  const { floor, desk } = await office.addFurnishedFloor();
  const member = await office.addMember();
  const booking = await createBooking(member, desk, '09:00', '17:00');
  const nextOffice = await createOffice(server, { name: 'Canal Works' });
  const page = await openApp(member, { path: '/bookings' });
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain(booking.id);

  await openTab(page, 'More');
  await signOut(page, t);
  await signIn(page, { server, t }, nextOffice.admin.email);
  await expect(page.getByText('No floors yet')).toBeVisible();
  await openTab(page, 'People');
  await expect(page.getByTestId('person-card')).toHaveCount(1);
  await openTab(page, 'My bookings');

  await expect(page.getByText(/Desk 4\.12|Nora Berg|Northwind/)).toHaveCount(0);
  const previousValues = [member.token, member.email, booking.id, floor.id, 'Northwind'];
  const storage = await readStorage();
  expect(previousValues.filter((value) => storage.includes(value))).toEqual([]);
});

test('signing out revokes the session', async ({ office, openApp, t }) => {
  const page = await openApp(office.admin, { path: '/settings' });

  await signOut(page, t);

  await expect(page.getByRole('button', { name: 'Sign in with e-mail' })).toBeVisible();
  await expect(office.admin.get('/me')).rejects.toThrow('401');
});
