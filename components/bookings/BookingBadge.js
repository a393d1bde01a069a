import { useNow } from '../../hooks/useClock';
import { useTranslation } from '../../hooks/useTranslation';
import { canCheckIn } from '../../utils/bookings/bookingState';
import { MINUTE, parseInstant } from '../../utils/time';
import { Badge } from '../Badge';

const STATE_TONES = {
  booked: 'accent',
  checkedIn: 'success',
  completed: 'success',
  released: 'neutral',
  autoReleased: 'warning',
};

/** The state of `booking`, or the minutes that are left to check in. */
export function BookingBadge({ booking }) {
  const { t } = useTranslation();
  const now = useNow();
  if (canCheckIn(booking, now)) {
    const minutes = Math.ceil((parseInstant(booking.checkInWindowEnd) - now) / MINUTE);
    return <Badge tone="warning" label={t('bookings.checkIn.minutesLeft', { minutes })} />;
  }
  return <Badge tone={STATE_TONES[booking.state]} label={t(`bookings.state.${booking.state}`)} />;
}
