import { useState } from 'react';

function chooseView({ resource, overview, request, booking }) {
  if (resource.status === 'outOfService') return 'outOfService';
  if (booking) return 'booking';
  if (!resource.bookable) return 'notBookable';
  if (request?.view === 'alternatives') return 'alternatives';
  return overview.isColleaguePresent && !request ? 'colleague' : 'form';
}

/**
 * Which view the Resource sheet shows: the one that fits `overview`, until the member asks for
 * another. `request` is the latest such request, `{view, bookingId?, date?, range?}`.
 */
export function useSheetView(resource, overview) {
  const [request, setRequest] = useState(null);
  const booking = request
    ? overview.ownBookings.find(({ id }) => id === request.bookingId)
    : overview.viewedBooking;

  return {
    name: chooseView({ resource, overview, request, booking }),
    request,
    booking,
    showBooking: ({ id }) => setRequest({ view: 'booking', bookingId: id }),
    showForm: (date) => setRequest({ view: 'form', date }),
    showAlternatives: (range) => setRequest({ view: 'alternatives', range }),
  };
}
