import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { FakeError } from '../dev/server.fake';
import { createServer, renderApp } from '../test/renderApp';

const CODE = '012345';

function pressButton(name) {
  return screen.findByRole('button', { name }).then((button) => userEvent.press(button));
}

async function submitEmail(server = createServer()) {
  const { services } = await renderApp({ server, token: null });
  await pressButton('Sign in with e-mail');
  fireEvent.changeText(screen.getByLabelText('Work e-mail'), ' nora@example.com ');
  await pressButton('Send code');
  return services;
}

function createSignInServer(membershipFields) {
  const server = createServer(membershipFields);
  server.setRoute('POST /auth/code', null);
  server.setRoute('POST /auth/verify', ({ body }) => {
    if (body.code !== CODE) throw new FakeError(400, 'invalid_code');
    return { token: 'new-token' };
  });
  return server;
}

async function enterCode(text) {
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), text);
}

test('a complete code stores the token and opens the Map', async () => {
  const services = await submitEmail(createSignInServer());

  await enterCode('012 345 ');

  expect(await screen.findByText('No floors yet')).toBeOnTheScreen();
  expect(services.tokenStorage.saveToken).toHaveBeenCalledWith('new-token');
});

test('a malformed address is explained beside the field', async () => {
  const server = createServer();
  server.setRoute('POST /auth/code', () => {
    throw new FakeError(422, 'validation_failed', { fields: { email: 'invalid_email' } });
  });

  await submitEmail(server);

  expect(await screen.findByText('Enter one address, like name@company.com.')).toBeOnTheScreen();
});

test('an address that the mail server refuses is explained beside the field', async () => {
  const server = createServer();
  server.setRoute('POST /auth/code', () => {
    throw new FakeError(422, 'recipient_refused');
  });

  await submitEmail(server);

  expect(await screen.findByText(/can't be delivered to this address/)).toBeOnTheScreen();
});

test('Retry requests the code again after the server was unreachable', async () => {
  const server = createSignInServer();
  server.isReachable = false;
  await submitEmail(server);
  await screen.findByText(/can't be reached/);

  server.isReachable = true;
  await pressButton(/Retry/);

  await screen.findByText('Check your e-mail');
  expect(server.findRequests('POST /auth/code').map(({ body }) => body)).toEqual([
    { email: 'nora@example.com', language: 'en' },
  ]);
});

test('a wrong code shows an error until it is edited', async () => {
  await submitEmail(createSignInServer());
  await enterCode('999999');
  await screen.findByText('That code is wrong or has expired.');

  await enterCode('99999');

  expect(await screen.findByText(/spam folder/)).toBeOnTheScreen();
});

test('another code can be requested only after a delay', async () => {
  await submitEmail(createSignInServer());

  await pressButton('Send a new code');

  expect(await screen.findByRole('button', { name: /Send again in/ })).toBeDisabled();
});

test('Check again says so when there is still no invitation', async () => {
  const server = createServer();
  server.memberships = [];
  await renderApp({ server });
  await screen.findByRole('button', { name: 'Check again', busy: false });

  await pressButton('Check again');

  expect(await screen.findByText('No invite for this address yet.')).toBeOnTheScreen();
});

test('a skipped name question stays skipped after the next sign-in', async () => {
  const server = createSignInServer({ displayName: '' });
  await renderApp({ server });
  await pressButton('Not now');
  await screen.findByText('No floors yet');
  screen.unmount();

  await submitEmail(server);
  await enterCode(CODE);

  expect(await screen.findByText('No floors yet')).toBeOnTheScreen();
});
