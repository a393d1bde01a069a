import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';
import { useOfficeTime } from '../../hooks/useClock';
import { useTranslation } from '../../hooks/useTranslation';
import { colors } from '../../styles/colors';
import { TOUCH_TARGET, spacing } from '../../styles/spacing';
import { formatCapacity, formatDistance, formatLocation } from '../../utils/bookings/labels';
import { getResourceStatus } from '../../utils/bookings/resourceStatus';
import { getVisibleRange } from '../../utils/bookings/timeline';
import { formatAttribute, joinDetails } from '../../utils/resourceLabels';
import { parseRange } from '../../utils/time';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { getResourceIcon } from '../resourceIcons';
import { BookButton } from './BookButton';
import { STATUS_TONES, StatusBadge } from './StatusBadge';
import { TimelineTrack } from './TimelineTrack';

/** The server's `isFree` decides, because `busy` covers only the day on which `range` starts. */
function getResultStatus({ resource, isFree }, busy, range) {
  const status = getResourceStatus(resource, busy, range);
  return status.state === 'free' && !isFree ? { state: 'booked' } : status;
}

/** The attributes that match the mood, in green, or else all attributes. */
function AttributeBadges({ attributes, matchedAttributes }) {
  const { t } = useTranslation();
  const hasMatch = matchedAttributes.length > 0;
  return (hasMatch ? matchedAttributes : attributes).map((attribute) => (
    <Badge
      key={attribute}
      label={formatAttribute(attribute, t)}
      tone={hasMatch ? 'success' : 'neutral'}
    />
  ));
}

/** One search result: where it is, why it matches, its day, Show on map and Book. */
export function SearchResultCard({ result, range, buildingId, isBestMatch, flow, onBook, onShow }) {
  const { t } = useTranslation();
  const { timezone } = useOfficeTime();
  const { resource, isFree, matchedAttributes, distanceM } = result;
  const busy = result.busy.map(parseRange);
  const status = getResultStatus(result, busy, range);
  const subtitle = joinDetails(
    formatCapacity(resource, t),
    formatLocation(resource, buildingId),
    formatDistance(distanceM, t),
  );
  const hasStatusBadge = resource.type === 'equipment' || resource.attributes.length === 0;

  return (
    <Card testID="search-result" style={styles.card}>
      <ListRow
        leading={<IconTile icon={getResourceIcon(resource)} tone={STATUS_TONES[status.state]} />}
        title={resource.name}
        subtitle={subtitle}
        trailing={isFree && <BookButton resource={resource} flow={flow} onPress={onBook} />}
      />
      <View style={styles.details}>
        <View style={styles.summary}>
          <View style={styles.badges}>
            {isBestMatch && <Badge label={t('bookings.search.bestMatch')} />}
            {hasStatusBadge && <StatusBadge status={status} />}
            <AttributeBadges
              attributes={resource.attributes}
              matchedAttributes={matchedAttributes}
            />
          </View>
          {['free', 'booked'].includes(status.state) && (
            <TimelineTrack extent={getVisibleRange(range, timezone)} busy={busy} height={6} />
          )}
        </View>
        <IconButton
          icon={MapPin}
          color={colors.textAccent}
          label={t('bookings.showOnMap', { name: resource.name })}
          onPress={onShow}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.control },
  details: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.card,
  },
  summary: { flex: 1, gap: spacing.control, paddingBottom: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
