import { useCallback, useEffect, useRef } from 'react';
import { useServices } from '../context/ServicesContext';
import { getServerTime, useClockStore } from '../stores/clockStore';
import { usePreferencesStore } from '../stores/preferencesStore';
import {
  createPushMessage,
  isObsolete,
  listMissedNotifications,
  listScheduledMessages,
} from '../utils/notificationMessages';
import { useAccount } from './useAccount';
import { useIsAppActive } from './useIsAppActive';
import { useIsOnline } from './useIsOnline';
import { useNotifications } from './useNotifications';
import { usePushPermission, useRegisterDevice } from './useNotificationSettings';
import { useTranslation } from './useTranslation';
import { useBookingsOfAllOrganisations } from './useUpcomingBookings';

function useIsPushAllowed() {
  const isEnabled = usePreferencesStore((state) => state.areNotificationsEnabled);
  return usePushPermission().data === 'granted' && isEnabled;
}

function useGetTimezone() {
  const { memberships } = useAccount();
  return useCallback(
    (orgId) => memberships.find((membership) => membership.orgId === orgId)?.organisation.timezone,
    [memberships],
  );
}

/** Asks for permission once there is something to notify of, and keeps the device token current. */
export function usePushRegistration() {
  const { data: permission, refetch: refetchPermission } = usePushPermission();
  const registerDevice = useRegisterDevice();
  const isEnabled = usePreferencesStore((state) => state.areNotificationsEnabled);
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  const bookings = useBookingsOfAllOrganisations();
  const notifications = useNotifications().data?.items;
  const shouldAsk = isEnabled && (bookings?.length > 0 || notifications?.length > 0);
  const shouldRegister = permission === 'undetermined' ? shouldAsk : permission !== undefined;

  // The member may have changed the permission in the phone's settings.
  useEffect(() => {
    if (isAppActive) refetchPermission();
  }, [isAppActive, refetchPermission]);

  useEffect(() => {
    if (shouldRegister && isOnline) registerDevice();
  }, [shouldRegister, permission, isOnline, registerDevice]);
}

/** Schedules reminders and check-in deadlines on the phone, so that they arrive with the app closed. */
export function useScheduledNotifications() {
  const { pushGateway } = useServices();
  const { t } = useTranslation();
  const getTimezone = useGetTimezone();
  const isAllowed = useIsPushAllowed();
  const isPermissionKnown = usePushPermission().isSuccess;
  const bookings = useBookingsOfAllOrganisations();
  const clockOffset = useClockStore((state) => state.offset);

  useEffect(() => {
    if (!isPermissionKnown || (isAllowed && !bookings)) return;
    const options = { t, getTimezone, now: getServerTime() };
    const messages = isAllowed ? listScheduledMessages(bookings, options) : [];
    pushGateway.replaceScheduled(
      messages.map((message) => ({ ...message, showAt: message.showAt - clockOffset })),
    );
  }, [pushGateway, t, getTimezone, isAllowed, isPermissionKnown, bookings, clockOffset]);
}

/** Returns a function that shows a notification from the server, if the member allows that. */
export function useShowNotification() {
  const { pushGateway } = useServices();
  const { t } = useTranslation();
  const getTimezone = useGetTimezone();
  const isAllowed = useIsPushAllowed();

  return useCallback(
    (notification) => {
      const timezone = getTimezone(notification.orgId);
      if (!isAllowed || !timezone || isObsolete(notification, getServerTime())) return;
      pushGateway.show(createPushMessage(notification, { t, timezone }));
    },
    [pushGateway, t, getTimezone, isAllowed],
  );
}

/** Shows the latest unread notifications that arrived while the app was closed. */
export function useMissedNotifications() {
  const showNotification = useShowNotification();
  const isAllowed = useIsPushAllowed();
  const notifications = useNotifications().data?.items;
  const lastHandledIdRef = useRef(null);

  // Each notification is handled once, so that reading one does not show an older one.
  useEffect(() => {
    if (!isAllowed || !notifications) return;
    const index = notifications.findIndex(({ id }) => id === lastHandledIdRef.current);
    const newNotifications = index === -1 ? notifications : notifications.slice(0, index);
    lastHandledIdRef.current = notifications[0]?.id;
    listMissedNotifications(newNotifications, getServerTime()).forEach(showNotification);
  }, [isAllowed, notifications, showNotification]);
}
