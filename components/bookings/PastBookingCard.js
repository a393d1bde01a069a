import Repeat from 'lucide-react-native/icons/repeat';
import { StyleSheet } from 'react-native';
import { useCentreOnResource } from '../../hooks/useCentreOnResource';
import { useNow, useOfficeTime } from '../../hooks/useClock';
import { useTranslation } from '../../hooks/useTranslation';
import { spacing } from '../../styles/spacing';
import { getRepeatRange } from '../../utils/bookings/defaultRange';
import { Button } from '../Button';
import { Card } from '../Card';
import { BookingRow } from './BookingRow';

/** An ended booking. Book again opens its resource's sheet at the next same time of day. */
export function PastBookingCard({ booking, buildingId }) {
  const { t } = useTranslation();
  const { timezone } = useOfficeTime();
  const now = useNow();
  const centreOnResource = useCentreOnResource();
  const { resource } = booking;

  function bookAgain() {
    const range = getRepeatRange(booking, now, timezone);
    centreOnResource(resource, { shouldOpenSheet: true, range });
  }

  return (
    <Card testID="booking-card">
      <BookingRow booking={booking} buildingId={buildingId} tone="neutral" />
      {resource.bookable && !resource.isDeleted && (
        <Button
          variant="text"
          isCompact
          icon={Repeat}
          label={t('bookings.list.bookAgain')}
          onPress={bookAgain}
          style={styles.action}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { alignSelf: 'flex-end', marginVertical: -spacing.card },
});
