import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useEffect, useRef, useState } from 'react';
import { getServerTime } from '../stores/clockStore';
import { requestConfirmation, showToast } from '../stores/overlayStore';
import { serializeRequestRange } from '../utils/bookings/requestRange';
import { parseRange } from '../utils/time';
import { clampRange } from '../utils/timeRanges';
import { useCreateBooking, useSwitchDesk } from './useBookingMutations';
import { useEndedCountRef } from './useBookings';
import { useOfficeTime } from './useClock';
import { useErrorToast } from './useErrorToast';
import { useTranslation } from './useTranslation';

function useIsMountedRef() {
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  return isMountedRef;
}

/**
 * The booking flow of every entry point. `bookResource(resource, range)` ends in `onBooked(booking)`,
 * in the question "Switch desk?", in an error toast, or in `conflict`: the `{resource, range}` that
 * someone else has just taken. An answer that arrives after the caller has closed is a toast.
 */
export function useBookingFlow({ onBooked }) {
  const { t } = useTranslation();
  const { formatDayRange } = useOfficeTime();
  const showError = useErrorToast();
  const createMutation = useCreateBooking();
  const switchMutation = useSwitchDesk();
  const isMountedRef = useIsMountedRef();
  const endedCountRef = useEndedCountRef();
  const [pendingResourceId, setPendingResourceId] = useState(null);
  const [conflict, setConflict] = useState(null);

  async function submitRequest(request) {
    setPendingResourceId(request.resource.id);
    try {
      const booking = await request.mutation.mutateAsync(request.variables);
      setConflict(null);
      if (isMountedRef.current) onBooked(booking);
      else showToast(t('bookings.isYours', { name: booking.resource.name }));
    } catch (error) {
      handleRefusal(error, request);
    } finally {
      setPendingResourceId(null);
    }
  }

  function handleRefusal(error, request) {
    const { resource, range } = request;
    if (error.code === 'desk_conflict') {
      offerSwitch(error.details.booking, resource);
    } else if (error.code !== 'resource_conflict') {
      showError(error, () => submitRequest(request));
    } else if (error.details.isOwnBooking) {
      showToast(t('bookings.conflict.ownBooking', { name: resource.name }), { tone: 'warning' });
    } else if (isMountedRef.current) {
      setConflict({ resource, range });
    } else {
      showError(error);
    }
  }

  async function offerSwitch(booking, desk) {
    const range = clampRange(parseRange(booking), getServerTime());
    const values = { oldName: booking.resource.name, newName: desk.name };
    const isConfirmed = await requestConfirmation({
      icon: ArrowLeftRight,
      title: t('bookings.switch.title', values),
      message: t('bookings.switch.message', { ...values, time: formatDayRange(range) }),
      confirmLabel: t('bookings.switch.confirm'),
      cancelLabel: t('bookings.switch.cancel', values),
    });
    if (!isConfirmed) return;
    const variables = { booking, body: { resourceId: desk.id } };
    submitRequest({ mutation: switchMutation, variables, resource: desk, range });
  }

  function bookResource(resource, range) {
    const body = { resourceId: resource.id, ...serializeRequestRange(range, getServerTime()) };
    const variables = { body, endedCount: endedCountRef.current };
    return submitRequest({ mutation: createMutation, variables, resource, range });
  }

  return { bookResource, pendingResourceId, conflict, dismissConflict: () => setConflict(null) };
}
