import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/ServicesContext';
import { setTappedPayload, useNotificationTapStore } from '../stores/notificationTapStore';
import { useAccount, useMembership } from './useAccount';
import { useApi } from './useApi';
import { useCentreOnResource } from './useCentreOnResource';
import { useErrorToast } from './useErrorToast';
import { useSwitchOrganisation } from './useSession';
import { useShowBooking } from './useShowBooking';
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

/** Opens what a tapped notification is about: the booked resource's sheet, or the fault. */
export function useNotificationTaps() {
  const api = useApi();
  const navigation = useNavigation();
  const { pushGateway } = useServices();
  const { memberships } = useAccount();
  const { orgId } = useMembership();
  const bookingsQuery = useUpcomingBookings();
  const centreOnResource = useCentreOnResource();
  const showBooking = useShowBooking();
  const switchOrganisation = useSwitchOrganisation();
  const showError = useErrorToast();
  const tappedPayload = useNotificationTapStore((state) => state.payload);

  async function openPayload(payload) {
    const booking = bookingsQuery.data?.find(({ id }) => id === payload.bookingId);

    let subject;
    try {
      const orgIds = new Set([orgId, ...memberships.map((membership) => membership.orgId)]);
      subject = await findInOrganisations(orgIds, (headers) => fetchSubject(api, payload, headers));
    } catch (error) {
      if (booking) showBooking(booking);
      else showError(error, () => setTappedPayload(payload));
      return;
    }

    if (!subject) {
      const params = { notice: 'resourceDeleted' };
      navigation.navigate('Tabs', { screen: 'MyBookings', params }, { pop: true });
    } else if (subject.orgId !== orgId) {
      // The other organisation's screens mount this hook again and open the payload.
      switchOrganisation(subject.orgId);
      setTappedPayload(payload);
    } else if (payload.faultId) {
      navigation.navigate('FaultDetail', { faultId: payload.faultId });
    } else if (booking) {
      showBooking(booking);
    } else {
      centreOnResource(subject.item, { shouldOpenSheet: true });
    }
  }

  const handleTap = useEffectEvent(openPayload);

  useEffect(() => pushGateway.onTap(setTappedPayload), [pushGateway]);

  useEffect(() => {
    if (!tappedPayload || bookingsQuery.isPending) return;
    setTappedPayload(null);
    handleTap(tappedPayload);
  }, [tappedPayload, bookingsQuery.isPending]);
}
