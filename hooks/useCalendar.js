import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { showToast } from '../stores/overlayStore';
import { parseRange } from '../utils/time';
import { useOfficeTime } from './useClock';
import { useTranslation } from './useTranslation';

/** Returns `addToCalendar(booking)`, and `isAvailable`, which is false while access is denied. */
export function useCalendar() {
  const { calendar } = useServices();
  const { t } = useTranslation();
  const { timezone } = useOfficeTime();
  // Always stale, so that a change in the system settings shows on returning to the app.
  const accessQuery = useQuery({
    queryKey: ['isCalendarDenied'],
    queryFn: calendar.isAccessDenied,
    staleTime: 0,
  });

  async function addToCalendar({ resource, ...booking }) {
    const location = `${resource.floorName}, ${resource.buildingName}`;
    try {
      const event = { title: resource.name, location, timezone, ...parseRange(booking) };
      const outcome = await calendar.addEvent(event);
      if (outcome === 'saved') showToast(t('bookings.calendar.saved'));
      if (outcome === 'denied') showToast(t('bookings.calendar.denied'), { tone: 'warning' });
    } catch {
      showToast(t('bookings.calendar.failed'), { tone: 'danger' });
    }
    accessQuery.refetch();
  }

  return { isAvailable: accessQuery.data !== true, addToCalendar };
}
