import { getLocalDate } from '../time';

/**
 * Returns the ID of the floor that the Map opens on: that of today's desk, else the last viewed,
 * else the home zone's, else the first. `bookings` are the member's upcoming ones, soonest first.
 */
export function chooseOpeningFloorId({
  floors,
  bookings,
  lastViewedFloorId,
  homeZone,
  today,
  timezone,
}) {
  const deskBooking = bookings.find(
    ({ resource, start }) => resource.type === 'desk' && getLocalDate(start, timezone) <= today,
  );
  const preferredIds = [deskBooking?.resource.floorId, lastViewedFloorId, homeZone?.floorId];
  return preferredIds.find((id) => floors.some((floor) => floor.id === id)) ?? floors[0].id;
}
