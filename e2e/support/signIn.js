import { pressButton } from './app';

/** Goes from the welcome screen to the code screen. `t` is the fixture of that name. */
export async function requestCode(page, t, email) {
  await pressButton(page, t('auth.welcome.action'));
  await page.getByLabel(t('auth.email.label')).fill(email);
  await pressButton(page, t('auth.email.action'));
  const codeInput = page.getByLabel(t('auth.code.label'));
  await codeInput.waitFor();
  return codeInput;
}

/** Signs in on the screens, with the code from the server's outbox. */
export async function signIn(page, { server, t }, email) {
  const codeInput = await requestCode(page, t, email);
  await codeInput.fill(await server.readCode(email));
}

/** Signs out from the More tab or from Settings, whichever is open. */
export async function signOut(page, t) {
  await pressButton(page, t('common.signOut.action'));
  await pressButton(page.getByRole('alertdialog'), t('common.signOut.action'));
}
