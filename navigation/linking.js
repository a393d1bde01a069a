import { Linking } from 'react-native';
import { STACK_ROUTES, TAB_ROUTES } from './routes';

export const LINK_PREFIXES = ['floorspot://'];

function mapPaths(routes) {
  const linkedRoutes = routes.filter((route) => route.path !== undefined);
  return Object.fromEntries(linkedRoutes.map((route) => [route.name, route.path]));
}

/** Deep links such as `floorspot://bookings`. The tabs always lie below the linked screen. */
export function createLinking() {
  let isLaunchUrlUsed = false;
  return {
    prefixes: LINK_PREFIXES,
    config: {
      initialRouteName: 'Tabs',
      screens: { Tabs: { screens: mapPaths(TAB_ROUTES) }, ...mapPaths(STACK_ROUTES) },
    },
    // The phone keeps reporting the launch URL, which must not reopen after an organisation switch.
    getInitialURL() {
      if (isLaunchUrlUsed) return null;
      isLaunchUrlUsed = true;
      return Linking.getInitialURL();
    },
  };
}
