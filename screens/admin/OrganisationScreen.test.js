import { fireEvent, screen } from '@testing-library/react-native';
import { FakeError } from '../../dev/server.fake';
import { createServer, renderApp } from '../../test/renderApp';

const UPDATE_ROUTE = 'PATCH /admin/organisation';

let server;

beforeEach(async () => {
  server = createServer({ role: 'admin' });
  server.setRoute('GET /admin/timezones', [
    { name: 'Asia/Tokyo', country: 'Japan', utcOffsetMinutes: 540 },
  ]);
  server.setRoute(UPDATE_ROUTE, {});
  await renderApp({ server, path: 'admin/organisation' });
});

const pressControl = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

test('an edit survives choosing a timezone and is saved with it', async () => {
  await pressControl('button', 'Increase Minutes after start');
  await pressControl('button', /Time zone/);
  await pressControl('radio', /Tokyo/);

  await pressControl('button', 'Save');

  await screen.findByText('Changes saved');
  const [request] = server.findRequests(UPDATE_ROUTE);
  expect(request.body).toEqual({ autoReleaseMinutes: 20, timezone: 'Asia/Tokyo' });
});

test('the advance limit previews the last bookable day', async () => {
  await pressControl('radio', '7');

  expect(screen.getByText('Last bookable day: Mon 18 Jan')).toBeOnTheScreen();
});

test('a blank name gets its message beside the field', async () => {
  server.setRoute(UPDATE_ROUTE, () => {
    throw new FakeError(422, 'validation_failed', { fields: { name: 'required' } });
  });

  fireEvent.changeText(await screen.findByLabelText('Name'), ' ');
  await pressControl('button', 'Save');

  expect(await screen.findByText("Enter your organisation's name.")).toBeOnTheScreen();
});

test('leaving with changes asks first', async () => {
  await pressControl('radio', '90');

  await pressControl('button', 'Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
