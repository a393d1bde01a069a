import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeError } from '../../dev/server.fake';
import { ImagePickerError } from '../../services/imageConversion';
import { createFloor } from '../../test/fixtures';
import { pressButton } from '../../test/pressButton';
import { createServer, renderApp } from '../../test/renderApp';

const FLOOR = createFloor();
const BUILDING = { id: 'building-1', name: 'Harbour House', floors: [FLOOR] };
const IMAGE = { uri: 'file:///plan.png', mimeType: 'image/png' };
const PLAN = { url: '/files/new', darkUrl: '/files/new-dark', widthPx: 1000, heightPx: 500 };
const UPLOAD_RESPONSE = { status: 201, body: JSON.stringify(PLAN) };

const typeText = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const getBodies = (server, route) => server.findRequests(route).map((request) => request.body);

async function openAdmin(path, buildings = [BUILDING]) {
  const server = createServer({ role: 'admin' });
  server.setRoute('GET /buildings', buildings);
  server.setRoute('GET /floors/{id}', FLOOR);
  server.setRoute('GET /floors/{id}/resources', []);
  server.setRoute('POST /admin/buildings', { id: 'building-2' });
  server.setRoute('POST /admin/floors', FLOOR);
  server.setRoute('PATCH /admin/floors/{id}', FLOOR);
  const pickImage = jest.fn(async () => IMAGE);
  const uploadFile = jest.fn(async () => UPLOAD_RESPONSE);
  const services = { imagePicker: { pickImage }, files: { uploadFile } };
  await renderApp({ server, path, services });
  return { server, pickImage, uploadFile };
}

async function openPlanStep() {
  const context = await openAdmin('admin/add-floor');
  await pressButton('Next');
  await screen.findByText('Add the floor plan');
  return context;
}

/** Adds a building and a floor through the wizard while `route` answers with 503. */
async function failFirstSave(route) {
  const { server } = await openAdmin('admin/add-floor', []);
  server.setRoute(route, () => {
    throw new FakeError(503, 'service_unavailable');
  });
  await typeText('Building name', 'Dockside');
  await pressButton('Next');
  await pressButton('Photos');
  await screen.findByText('Match app colours');
  await pressButton('Next');
  await typeText('Width in metres', '26,5');
  await pressButton('Save and place desks');
  await screen.findByText(/briefly unavailable/);
  return server;
}

describe('buildings', () => {
  test('a failed rename keeps the typed name', async () => {
    const { server } = await openAdmin('admin');
    server.setRoute('PATCH /admin/buildings/{id}', () => {
      throw new FakeError(503, 'service_unavailable');
    });

    await pressButton('Edit Harbour House');
    await typeText('Name', 'Dockside');
    await pressButton('Save');

    expect(await screen.findByText(/briefly unavailable/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Dockside')).toBeOnTheScreen();
  });

  test('a booking that races the deletion is reported with its count', async () => {
    const { server } = await openAdmin('admin');
    server.setRoute('GET /admin/buildings/{id}/deletion-impact', { bookingCount: 0 });
    server.setRoute('DELETE /admin/buildings/{id}', () => {
      throw new FakeError(409, 'has_active_bookings', { bookingCount: 1 });
    });

    await pressButton('Edit Harbour House');
    await pressButton('Delete building');
    await pressButton('Delete');

    expect(await screen.findByText(/has 1 running or future booking/)).toBeOnTheScreen();
  });
});

describe('plan upload', () => {
  test('shows the progress', async () => {
    const { uploadFile } = await openPlanStep();
    uploadFile.mockReturnValue(new Promise(() => {}));
    await pressButton('Photos');
    await screen.findByText('Uploading 0%');

    const [, , { onProgress }] = uploadFile.mock.lastCall;
    act(() => onProgress({ bytesSent: 2, totalBytes: 5 }));

    expect(screen.getByRole('progressbar', { name: 'Uploading 40%' })).toBeOnTheScreen();
  });

  test('is retried without picking the image again', async () => {
    const { pickImage, uploadFile } = await openPlanStep();
    uploadFile.mockResolvedValueOnce({ status: 503, body: '{"code": "service_unavailable"}' });
    await pressButton('Files');

    await pressButton(/Retry/);

    expect(await screen.findByText('Match app colours')).toBeOnTheScreen();
    expect(pickImage).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['unsupported_image', /For a PDF or SVG, export it as PNG/],
    ['permission_denied', /Open phone settings/],
  ])('says what to do after %s', async (code, expectedText) => {
    const { pickImage } = await openPlanStep();
    pickImage.mockRejectedValue(new ImagePickerError(code, 'The picker failed'));

    await pressButton('Camera');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('floors', () => {
  test.each(['POST /admin/buildings', 'POST /admin/floors'])(
    'saving again after %s failed repeats its idempotency key',
    async (route) => {
      const server = await failFirstSave(route);

      await pressButton('Save and place desks');

      await waitFor(() => expect(server.findRequests(route)).toHaveLength(2));
      const keys = server.findIdempotencyKeys(route);
      expect(keys).toEqual([expect.any(String), keys[0]]);
    },
  );

  test('saving again after a failure creates the building only once', async () => {
    const server = await failFirstSave('POST /admin/floors');
    server.setRoute('POST /admin/floors', FLOOR);

    await pressButton('Save and place desks');

    await screen.findByText(/place your first desk/);
    expect(getBodies(server, 'POST /admin/buildings')).toEqual([{ name: 'Dockside' }]);
    expect(getBodies(server, 'POST /admin/floors')[1]).toMatchObject({
      buildingId: 'building-2',
      widthM: 26.5,
    });
  });

  test('an invalid width gets a message and stays in its field', async () => {
    await openAdmin('admin/floors/floor-4/settings');

    await typeText('Width in metres', '2000');
    await pressButton('Preview changes');

    expect(await screen.findByText(/between 1 and 1000 metres/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('2000')).toBeOnTheScreen();
  });

  test('the settings send only the changed field', async () => {
    const { server } = await openAdmin('admin/floors/floor-4/settings');

    fireEvent.press(await screen.findByRole('switch'));
    await pressButton('Save');

    await waitFor(() =>
      expect(getBodies(server, 'PATCH /admin/floors/floor-4')).toEqual([
        { matchAppColours: false },
      ]),
    );
  });
});
