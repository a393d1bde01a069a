import { useEffect } from 'react';
import { useStore } from 'zustand';
import { getLocalDate } from '../utils/time';
import { useOfficeTime } from './useClock';

function chooseView({ resource, overview, request, booking }) {
  if (resource.status === 'outOfService') return 'outOfService';
  if (booking) return 'booking';
  if (!resource.bookable) return 'notBookable';
  if (request?.view === 'alternatives') return 'alternatives';
  return overview.isColleaguePresent && !request ? 'colleague' : 'form';
}

/**
 * Which view the Resource sheet shows: the one that fits `overview`, until the member asks for
 * another. The result includes the state and the actions of `store`, a `createResourceSheetStore`.
 */
export function useSheetView(store, resource, overview) {
  const { timezone } = useOfficeTime();
  const state = useStore(store);
  const { request, resetSelection, showForm } = state;
  const booking = request
    ? overview.ownBookings.find(({ id }) => id === request.bookingId)
    : overview.viewedBooking;
  const name = chooseView({ resource, overview, request, booking });

  // The form that follows a release starts from the default again.
  useEffect(() => {
    if (name === 'booking') resetSelection();
  }, [name, resetSelection]);

  return {
    ...state,
    name,
    booking,
    showFormNear: (range) => showForm(getLocalDate(range.start, timezone), range),
  };
}
