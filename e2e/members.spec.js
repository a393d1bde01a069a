import { pressButton } from './support/app';
import { expect, test } from './support/fixtures';

test('a pasted list invites each new address and reports the others', async ({
  server,
  office,
  openApp,
}) => {
  const page = await openApp(office.admin, { path: '/admin/members' });
  await pressButton(page, 'Invite people');
  await page
    .getByLabel('E-mail addresses')
    .fill(
      `"Díaz, Lucía" <Pasted@Example.com>; bo.example.com\npasted@example.com, ${office.admin.email}`,
    );
  await page.getByRole('radio', { name: 'Housekeeper' }).click();

  await pressButton(page, 'Send invitations');

  for (const status of ['Invitation sent', 'Not an e-mail', 'Already a member', 'more than once']) {
    await expect(page.getByText(status)).toBeVisible();
  }
  await pressButton(page, 'Done');
  await expect(page.getByRole('button', { name: /Díaz, Lucía/ })).toContainText('Housekeeper');
  expect(await server.get('/dev/mail?to=pasted@example.com')).toHaveLength(1);
});

test('a promoted member gets admin access without signing in again', async ({
  office,
  openApp,
}) => {
  const member = await office.addMember();
  const memberPage = await openApp(member, { path: '/admin/members' });
  await expect(memberPage.getByText('Access denied')).toBeVisible();
  const adminPage = await openApp(office.admin, { path: '/admin/members' });

  await pressButton(adminPage, /Nora Berg/);
  await adminPage.getByRole('radio', { name: 'Office admin' }).click();
  await pressButton(adminPage, 'Save');

  await expect(memberPage.getByRole('button', { name: 'Invite people' })).toBeVisible();
});

test('a removed member leaves the list and loses access', async ({ office, openApp }) => {
  const member = await office.addMember();
  const page = await openApp(office.admin, { path: '/admin/members' });
  await pressButton(page, /Nora Berg/);

  await pressButton(page, 'Remove member');
  await pressButton(page, /^Remove$/);

  await expect(page.getByText('1 person')).toBeVisible();
  expect((await member.get('/me')).memberships).toEqual([]);
});

test('an admin who steps down returns to the tabs', async ({ office, openApp }) => {
  await office.addMember({ role: 'admin' });
  const page = await openApp(office.admin, { path: '/admin/members' });
  await pressButton(page, /Ada Lind/);

  await page.getByRole('radio', { name: 'Employee' }).click();
  await pressButton(page, 'Save');
  await pressButton(page, 'Give up role');

  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
  expect((await office.admin.get('/me')).memberships[0].role).toBe('employee');
});

test('an admin changes the timezone and the advance limit', async ({ office, openApp }) => {
  const page = await openApp(office.admin, { path: '/admin/organisation' });

  await page.getByRole('radio', { name: '90' }).click();
  await pressButton(page, /Time zone/);
  await page.getByRole('searchbox').fill('japan');
  await page.getByRole('radio', { name: /Tokyo/ }).click();
  await pressButton(page, 'Save');

  await expect(page.getByText('Changes saved')).toBeVisible();
  const [{ organisation }] = (await office.admin.get('/me')).memberships;
  expect(organisation).toMatchObject({ timezone: 'Asia/Tokyo', maxBookingDays: 90 });
});
