import Ban from 'lucide-react-native/icons/ban';
import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useClock';
import { useShowBooking } from '../../hooks/useShowBooking';
import { useTranslation } from '../../hooks/useTranslation';
import { colors, tones } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';
import { surfaces } from '../../styles/surfaces';
import { parseRange } from '../../utils/time';
import { Card } from '../Card';
import { PlanThumbnail } from '../map/PlanThumbnail';
import { Notice } from '../Notice';
import { Touchable } from '../Touchable';
import { BookingActions } from './BookingActions';
import { BookingRow } from './BookingRow';

const THUMBNAIL_HEIGHT = 112;

function ExpandedCard({ booking, buildingId }) {
  const { t } = useTranslation();
  const now = useNow();
  const showBooking = useShowBooking();
  const showOnMap = () => showBooking(booking);
  const { resource } = booking;
  const range = parseRange(booking);

  return (
    <View testID="booking-card" style={[surfaces.card, styles.expandedCard]}>
      <Touchable aria-label={t('bookings.showOnMap', { name: resource.name })} onPress={showOnMap}>
        <PlanThumbnail
          floorId={resource.floorId}
          resourceId={resource.id}
          range={range.start > now ? range : null}
          height={THUMBNAIL_HEIGHT}
        />
        <View style={[surfaces.control, styles.mapHint]}>
          <MapPin size={16} color={colors.textAccent} />
        </View>
      </Touchable>
      <View style={styles.body}>
        <BookingRow booking={booking} buildingId={buildingId} />
        {resource.status === 'outOfService' && (
          <Notice
            icon={Ban}
            message={t('bookings.outOfService.holder')}
            action={{ label: t('bookings.alternatives.action'), onPress: showOnMap }}
          />
        )}
        <BookingActions booking={booking} />
      </View>
    </View>
  );
}

/** An upcoming booking: a row that expands to its position on the plan and its actions. */
export function UpcomingBookingCard({ booking, buildingId, isExpanded, onExpand }) {
  const { t } = useTranslation();
  if (isExpanded) return <ExpandedCard booking={booking} buildingId={buildingId} />;
  return (
    <Card testID="booking-card" aria-expanded={false} onPress={onExpand}>
      <BookingRow booking={booking} buildingId={buildingId} tone="accent" />
      {booking.resource.status === 'outOfService' && (
        <Notice icon={Ban} message={t('resources.state.outOfService')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  expandedCard: { overflow: 'hidden', borderColor: tones.accent.border },
  mapHint: {
    position: 'absolute',
    top: spacing.control,
    right: spacing.control,
    padding: 7,
    borderRadius: radii.full,
  },
  body: { padding: 14, gap: spacing.card },
});
