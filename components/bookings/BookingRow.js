import { StyleSheet, View } from 'react-native';
import { useOfficeTime } from '../../hooks/useClock';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/spacing';
import { formatLocation } from '../../utils/bookings/labels';
import { joinDetails } from '../../utils/resourceLabels';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';
import { getResourceIcon } from '../resourceIcons';
import { BookingBadge } from './BookingBadge';

/** Name, state, time and location of `booking`. Without `tone` it has no icon. */
export function BookingRow({ booking, buildingId, tone }) {
  const { formatRange } = useOfficeTime();
  const { resource } = booking;
  return (
    <View style={styles.row}>
      {tone && <IconTile icon={getResourceIcon(resource)} tone={tone} />}
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant={tone ? 'subheading' : 'heading'} numberOfLines={2} style={styles.title}>
            {resource.name}
          </AppText>
          <BookingBadge booking={booking} />
        </View>
        <AppText variant="caption" color={colors.textSecondary}>
          {joinDetails(formatRange(booking), formatLocation(resource, buildingId))}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.card },
  texts: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.control,
  },
  title: { flexShrink: 1 },
});
