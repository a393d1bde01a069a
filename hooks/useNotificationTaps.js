import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/ServicesContext';
import { useMapStore } from '../stores/mapStore';
import { setTappedPayload, useNotificationTapStore } from '../stores/notificationTapStore';
import { showToast } from '../stores/overlayStore';
import { useAccount, useMembership } from './useAccount';
import { useApi } from './useApi';
import { useCentreOnResource } from './useCentreOnResource';
import { useErrorToast } from './useErrorToast';
import { useMarkPayloadRead } from './useNotifications';
import { useShowBooking } from './useShowBooking';
import { useSwitchOrganisation } from './useSwitchOrganisation';
import { useTranslation } from './useTranslation';
import { useUpcomingBookings } from './useUpcomingBookings';

/** A payload does not name its organisation, so each of `orgIds` is asked in turn. */
async function findInOrganisations(orgIds, fetchItem) {
  for (const orgId of orgIds) {
    try {
      return { orgId, item: await fetchItem({ 'X-Org-Id': orgId }) };
    } catch (error) {
      if (error.status !== 404) throw error;
    }
  }
  return null;
}

function fetchSubject(api, { faultId, resourceId }, headers) {
  return faultId
    ? api.get('/faults/{fault_id}', { params: { path: { fault_id: faultId } }, headers })
    : api.get('/resources/{resource_id}', {
        params: { path: { resource_id: resourceId } },
        headers,
      });
}

/** Clears the tapped `payload`. Returns false if it was cancelled or replaced by a later tap. */
function takePayload(payload) {
  const isCurrent = useNotificationTapStore.getState().payload === payload;
  if (isCurrent) setTappedPayload(null);
  return isCurrent;
}

/** Opens what a tapped notification is about: the booked resource's sheet, or the fault. */
export function useNotificationTaps() {
  const api = useApi();
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { pushGateway } = useServices();
  const { memberships } = useAccount();
  const { orgId } = useMembership();
  const bookingsQuery = useUpcomingBookings();
  const centreOnResource = useCentreOnResource();
  const showBooking = useShowBooking();
  const switchOrganisation = useSwitchOrganisation();
  const showError = useErrorToast();
  const markPayloadRead = useMarkPayloadRead();
  const tappedPayload = useNotificationTapStore((state) => state.payload);

  function showDeletionNotice() {
    const params = { notice: 'resourceDeleted' };
    navigation.navigate('Tabs', { screen: 'MyBookings', params }, { pop: true });
  }

  /** Shows a cached `booking` at once, then checks that its resource still exists. */
  async function openCachedBooking(booking) {
    setTappedPayload(null);
    showBooking(booking);
    try {
      await fetchSubject(api, booking);
    } catch (error) {
      if (error.status !== 404) return;
      const { selectedResourceId, selectResource } = useMapStore.getState();
      const isSheetOpen =
        selectedResourceId === booking.resourceId && navigation.getCurrentRoute().name === 'Map';
      if (isSheetOpen) {
        selectResource(null);
        showDeletionNotice();
      } else {
        showToast(t('bookings.resourceDeleted'), { tone: 'warning' });
      }
    }
  }

  /** `NotificationProgress` is shown for as long as `payload` stays in the store. */
  async function fetchAndOpenSubject(payload) {
    let subject;
    try {
      const orgIds = new Set([orgId, ...memberships.map((membership) => membership.orgId)]);
      subject = await findInOrganisations(orgIds, (headers) => fetchSubject(api, payload, headers));
    } catch (error) {
      if (takePayload(payload)) showError(error, () => setTappedPayload(payload));
      return;
    }
    if (!takePayload(payload)) return;

    if (!subject) {
      showDeletionNotice();
    } else if (subject.orgId !== orgId) {
      // The other organisation's screens mount this hook again and open the payload.
      if (await switchOrganisation(subject.orgId)) setTappedPayload(payload);
    } else if (payload.faultId) {
      navigation.navigate('FaultDetail', { faultId: payload.faultId });
    } else {
      centreOnResource(subject.item, { shouldOpenSheet: true });
    }
  }

  const openPayload = useEffectEvent((payload) => {
    markPayloadRead(payload);
    const booking = bookingsQuery.data?.find(({ id }) => id === payload.bookingId);
    if (booking) openCachedBooking(booking);
    else fetchAndOpenSubject(payload);
  });

  useEffect(() => pushGateway.onTap(setTappedPayload), [pushGateway]);

  useEffect(() => {
    if (tappedPayload && !bookingsQuery.isPending) openPayload(tappedPayload);
  }, [tappedPayload, bookingsQuery.isPending]);
}
