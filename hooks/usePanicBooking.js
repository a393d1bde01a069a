import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { getServerTime } from '../stores/clockStore';
import { useMapStore } from '../stores/mapStore';
import { MINUTE, floorToStep, parseInstant } from '../utils/time';
import { useCreatePanicBooking } from './useBookingMutations';
import { useEndedCountRef } from './useBookings';
import { useCentreOnResource } from './useCentreOnResource';
import { useErrorToast } from './useErrorToast';

const REFUSAL_CODES = ['no_room_available', 'no_rooms'];

/** A tap this soon after a panic booking is a repeated tap, not a request for a second room. */
const REPEAT_INTERVAL = MINUTE;

function isRecentPanicBooking({ source, createdAt }) {
  return source === 'panic' && getServerTime() - parseInstant(createdAt) < REPEAT_INTERVAL;
}

/** `requestRoom()` books a room and shows it on the Map, or sets `refusal` to the `ApiError`. */
export function usePanicBooking() {
  const queryClient = useQueryClient();
  const mutation = useCreatePanicBooking();
  const endedCountRef = useEndedCountRef();
  const centreOnResource = useCentreOnResource();
  const showError = useErrorToast();
  const [refusal, setRefusal] = useState(null);

  function showRoom(booking) {
    centreOnResource(booking.resource, { panicBookingId: booking.id });
  }

  async function submitRequest(variables) {
    try {
      showRoom(await mutation.mutateAsync(variables));
    } catch (error) {
      if (REFUSAL_CODES.includes(error.code)) setRefusal(error);
      else showError(error, () => submitRequest(variables));
    }
  }

  function requestRoom() {
    const bookings = queryClient.getQueryData(['bookings', 'upcoming']);
    const recentBooking = bookings?.find(isRecentPanicBooking);
    if (recentBooking) return showRoom(recentBooking);

    const body = { floorId: useMapStore.getState().floorId };
    // With `step`, a tap long after an unanswered request gets a new idempotency key.
    const step = floorToStep(getServerTime());
    return submitRequest({ body, step, endedCount: endedCountRef.current });
  }

  return {
    requestRoom,
    isPending: mutation.isPending,
    refusal,
    dismissRefusal: () => setRefusal(null),
  };
}
