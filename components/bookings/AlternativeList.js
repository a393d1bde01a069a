import SearchX from 'lucide-react-native/icons/search-x';
import { useNow, useOfficeTime } from '../../hooks/useClock';
import { useAlternatives } from '../../hooks/useSpaceSearch';
import { useTranslation } from '../../hooks/useTranslation';
import { colors } from '../../styles/colors';
import { formatCapacity, formatDistance, formatLocation } from '../../utils/bookings/labels';
import { formatAttribute, joinDetails } from '../../utils/resourceLabels';
import { clampRange } from '../../utils/timeRanges';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';
import { Notice } from '../Notice';
import { getResourceIcon } from '../resourceIcons';
import { RowCard } from '../RowCard';
import { SectionHeader } from '../SectionHeader';
import { SkeletonList } from '../Skeleton';
import { BookButton } from './BookButton';

function AlternativeRow({ result: { resource, distanceM }, buildingId, range, flow }) {
  const { t } = useTranslation();
  const distance = formatDistance(distanceM, t);
  const subtitle = joinDetails(
    distance
      ? t('bookings.alternatives.distance', { distance })
      : formatLocation(resource, buildingId),
    formatCapacity(resource, t),
    resource.attributes.map((attribute) => formatAttribute(attribute, t)).join(', '),
  );
  const bookResource = () => flow.bookResource(resource, range);
  return (
    <RowCard
      leading={<IconTile icon={getResourceIcon(resource)} tone="success" />}
      title={resource.name}
      subtitle={subtitle}
      trailing={<BookButton resource={resource} flow={flow} onPress={bookResource} />}
    />
  );
}

/** Up to three free resources near `resource`, each booked for `range` with one tap. */
export function AlternativeList({ resource, range: requestedRange, flow }) {
  const { t, formatError } = useTranslation();
  const { formatDayRange, formatTimezoneNote } = useOfficeTime();
  const now = useNow();
  const range = clampRange(requestedRange, now);
  const { data: results, error, refetch } = useAlternatives(resource.id, range);
  const time = joinDetails(formatDayRange(range), formatTimezoneNote(range.start));

  return (
    <>
      <SectionHeader title={t('bookings.alternatives.title', { time })} />
      {!results && !error && <SkeletonList rowCount={3} />}
      {!results && error && (
        <Notice
          message={formatError(error)}
          action={{ label: t('common.retry'), onPress: () => refetch() }}
        />
      )}
      {results?.length === 0 && (
        <Notice tone="neutral" icon={SearchX} message={t('bookings.alternatives.empty')} />
      )}
      {results?.map((result) => (
        <AlternativeRow
          key={result.resource.id}
          result={result}
          buildingId={resource.buildingId}
          range={range}
          flow={flow}
        />
      ))}
      {results?.length > 0 && range.start <= now && (
        <AppText variant="caption" color={colors.textSecondary} align="center">
          {t('bookings.alternatives.checkInHint')}
        </AppText>
      )}
    </>
  );
}
