/** The addresses that the dev server seeds for each role of the demo office. */
export const TEST_LOGINS = {
  employee: 'employee@example.com',
  housekeeper: 'housekeeper@example.com',
  admin: 'admin@example.com',
};
