import { NavigationContainer } from '@react-navigation/native';
import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { NotificationProgress } from '../components/notifications/NotificationProgress';
import { OverlayHost } from '../components/OverlayHost';
import { useAccountQuery } from '../hooks/useAccount';
import { useConnectionMonitor } from '../hooks/useConnectionMonitor';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useNotificationTaps } from '../hooks/useNotificationTaps';
import { useOrphanedReports } from '../hooks/useOrphanedReports';
import {
  useMissedNotifications,
  usePushRegistration,
  useScheduledNotifications,
} from '../hooks/usePushDelivery';
import { usePersistedClient } from '../hooks/useQueryClients';
import { useReportSender } from '../hooks/useReportSender';
import { MemberNavigator } from './MemberNavigator';
import { navigationTheme } from './theme';

/** Work that runs as long as a member is signed in, whichever screen is open. */
function BackgroundTasks() {
  useAccountQuery();
  useConnectionMonitor();
  useLiveUpdates();
  usePushRegistration();
  useScheduledNotifications();
  useMissedNotifications();
  useNotificationTaps();
  useReportSender();
  useOrphanedReports();
  return null;
}

function MemberNavigation({ linking }) {
  if (useIsRestoring()) return null;
  return (
    <NavigationContainer theme={navigationTheme} linking={linking}>
      <OverlayHost>
        <MemberNavigator />
        <NotificationProgress />
      </OverlayHost>
      <BackgroundTasks />
    </NavigationContainer>
  );
}

/** The app of one membership, with a cache of its own. */
export function MemberRoot({ membershipId, linking }) {
  return (
    <PersistQueryClientProvider {...usePersistedClient(membershipId)}>
      <MemberNavigation linking={linking} />
    </PersistQueryClientProvider>
  );
}
