/** Steps that tests of several screens share. */

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export function pressButton(scope, name) {
  return scope.getByRole('button', { name }).click();
}

/** Fills the open date (`YYYY-MM-DD`) or time (`HH:mm`) picker and confirms it. */
export async function fillPicker(page, value, doneLabel = 'Done') {
  const picker = page.getByTestId('date-time-picker');
  await picker.fill(value);
  await pressButton(page.getByRole('dialog').filter({ has: picker }), doneLabel);
}

/** Cuts the phone off from the server, also across `page.reload()`, which acts as a cold start. */
export function setOffline(page, isOffline) {
  return page.evaluate((value) => window.floorspot.network.setOffline(value), isOffline);
}
