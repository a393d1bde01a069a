import { STACK_ROUTES, TAB_ROUTES } from './routes';

function mapPaths(routes) {
  const linkedRoutes = routes.filter((route) => route.path !== undefined);
  return Object.fromEntries(linkedRoutes.map((route) => [route.name, route.path]));
}

/** Deep links such as `floorspot://bookings`. The tabs always lie below the linked screen. */
export const linking = {
  prefixes: ['floorspot://'],
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: mapPaths(TAB_ROUTES) }, ...mapPaths(STACK_ROUTES) },
  },
};
