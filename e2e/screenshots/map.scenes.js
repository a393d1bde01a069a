import { test } from './scenes';
import { selectMapView, getCanvas, tapPin } from '../support/map';

test('tmp', async ({ server, openApp, capture }) => {
  const page = await openApp(await server.signIn('employee@example.com'));
  await getCanvas(page).getByTestId('pins-free').first().waitFor();
  await capture(page, 'map-2d');
  await selectMapView(page, '3D');
  await capture(page, 'map-3d');
  await tapPin(page, 'Desk 4.12');
  await capture(page, 'map-3d-selected');
  await selectMapView(page, '2D');
  await capture(page, 'map-2d-selected');
});
