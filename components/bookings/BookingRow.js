import { useOfficeTime } from '../../hooks/useClock';
import { formatLocation } from '../../utils/bookings/labels';
import { joinDetails } from '../../utils/resourceLabels';
import { IconTile } from '../IconTile';
import { getResourceIcon } from '../resourceIcons';
import { BookingBadge } from './BookingBadge';
import { TitleRow } from './TitleRow';

/** Name, state, time and location of `booking`. Without `tone` it has no icon. */
export function BookingRow({ booking, buildingId, tone }) {
  const { formatRange } = useOfficeTime();
  const { resource } = booking;
  return (
    <TitleRow
      leading={tone && <IconTile icon={getResourceIcon(resource)} tone={tone} />}
      title={resource.name}
      titleProps={{ variant: tone ? 'subheading' : 'heading', numberOfLines: 2 }}
      subtitle={joinDetails(formatRange(booking), formatLocation(resource, buildingId))}
      badge={<BookingBadge booking={booking} />}
    />
  );
}
