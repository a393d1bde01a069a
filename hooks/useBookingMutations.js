import { useQueryClient } from '@tanstack/react-query';
import { applyBookingEvent } from '../utils/availabilityEvents';
import { isHolding, mergeBooking } from '../utils/bookings/bookingState';
import { useApi } from './useApi';
import { useApiMutation } from './useApiMutation';

const INVALIDATED_KEYS = ['bookings', 'availability', 'spaceSearch', 'freeCounts'];

/** Shows the changed `booking` in lists and on the plan without waiting for the refetch. */
function cacheBooking(queryClient, booking) {
  const { resourceId, start, end, resource } = booking;
  const event = { resourceId, start, end, isBusy: isHolding(booking) };
  queryClient.setQueryData(
    ['bookings', 'upcoming'],
    (bookings) => bookings && mergeBooking(bookings, booking),
  );
  queryClient.setQueriesData(
    { queryKey: ['availability', resource.floorId] },
    (availability) => availability && applyBookingEvent(availability, event),
  );
}

/**
 * A POST to `path` that returns a booking. Its variables are `{booking?, body?}`, and equal
 * variables share an idempotency key until the server answers.
 */
function useBookingMutation(path) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useApiMutation({
    invalidatedKeys: INVALIDATED_KEYS,
    async sendRequest({ booking, body }, idempotencyKey) {
      const params = {
        path: { booking_id: booking?.id },
        header: { 'Idempotency-Key': idempotencyKey },
      };
      const newBooking = await api.post(path, { params, body });
      const isReplaced = booking && booking.id !== newBooking.id;
      if (isReplaced) cacheBooking(queryClient, { ...booking, state: 'released' });
      cacheBooking(queryClient, newBooking);
      return newBooking;
    },
  });
}

export const useCreateBooking = () => useBookingMutation('/bookings');
export const useCreatePanicBooking = () => useBookingMutation('/bookings/panic');
export const useCheckIn = () => useBookingMutation('/bookings/{booking_id}/checkin');
export const useExtendBooking = () => useBookingMutation('/bookings/{booking_id}/extend');
export const useReleaseBooking = () => useBookingMutation('/bookings/{booking_id}/release');
export const useSwitchDesk = () => useBookingMutation('/bookings/{booking_id}/switch');
