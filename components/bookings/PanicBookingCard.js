import CircleCheck from 'lucide-react-native/icons/circle-check';
import LogOut from 'lucide-react-native/icons/log-out';
import Timer from 'lucide-react-native/icons/timer';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBookingActions } from '../../hooks/useBookingActions';
import { useActiveBookings } from '../../hooks/useBookings';
import { useOfficeTime } from '../../hooks/useClock';
import { useTranslation } from '../../hooks/useTranslation';
import { colors, shadows, tones } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';
import { joinDetails } from '../../utils/resourceLabels';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';

/** On a narrower screen the two actions fit one line only without their icons. */
const MIN_WIDTH_FOR_ICONS = 360;

function BookedRoom({ booking, onClose }) {
  const { t } = useTranslation();
  const { formatTime, formatTimezoneNote } = useOfficeTime();
  const { extend, release } = useBookingActions(booking);
  const title = t('bookings.isYours', { name: booking.resource.name });
  const subtitle = joinDetails(
    booking.resource.floorName,
    t('bookings.panic.checkedInUntil', { time: formatTime(booking.end) }),
    formatTimezoneNote(booking.end),
  );
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  const buttonProps = { variant: 'secondary', isCompact: true, style: styles.action };
  useAnnouncement(joinDetails(title, subtitle));

  return (
    <Card testID="panic-booking" style={styles.card}>
      <ListRow
        leading={<IconTile icon={CircleCheck} tone="success" />}
        title={title}
        subtitle={subtitle}
        trailing={
          <IconButton
            icon={X}
            label={t('common.close')}
            color={colors.textSecondary}
            onPress={onClose}
            style={styles.closeButton}
          />
        }
      />
      <View style={styles.actions}>
        <Button
          {...buttonProps}
          icon={hasIcons && Timer}
          label={t('bookings.extend.longAction')}
          {...extend}
        />
        <Button
          {...buttonProps}
          icon={hasIcons && LogOut}
          label={t('bookings.release.action')}
          {...release}
        />
      </View>
    </Card>
  );
}

/** The result of the panic button, over the Map, until the booking ends. */
export function PanicBookingCard({ bookingId, onClose }) {
  const booking = useActiveBookings().bookings.find(({ id }) => id === bookingId);
  return booking ? <BookedRoom booking={booking} onClose={onClose} /> : null;
}

const styles = StyleSheet.create({
  card: {
    marginBottom: spacing.control,
    borderRadius: radii.sheet,
    borderColor: tones.accent.border,
    boxShadow: shadows.raised,
  },
  closeButton: { margin: -spacing.control, borderWidth: 0, backgroundColor: colors.transparent },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.control },
  action: { flexGrow: 1, paddingHorizontal: spacing.control },
});
