import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOfficeTime } from '../../hooks/useClock';
import { useTranslation } from '../../hooks/useTranslation';
import { tones } from '../../styles/colors';
import { joinDetails } from '../../utils/resourceLabels';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { BookingActions } from './BookingActions';
import { OfflineNotice } from './OfflineNotice';

/** The member's own booking in the Resource sheet, which is also the view after booking. */
export function OwnBookingCard({ booking }) {
  const { t } = useTranslation();
  const { formatDayRange, formatTimezoneNote } = useOfficeTime();
  const title = t('bookings.isYours', { name: booking.resource.name });
  useAnnouncement(title);

  return (
    <Card testID="own-booking" style={styles.card}>
      <ListRow
        leading={<IconTile icon={CircleCheck} tone="success" size={40} />}
        title={title}
        subtitle={joinDetails(formatDayRange(booking), formatTimezoneNote(booking.start))}
      />
      <OfflineNotice />
      <BookingActions booking={booking} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: tones.accent.border },
});
