import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useCentreOnResource } from '../../hooks/useCentreOnResource';
import { useNow, useOfficeTime } from '../../hooks/useClock';
import { useConfirmedBooking } from '../../hooks/useConfirmedBooking';
import { useSpaceSearch } from '../../hooks/useSpaceSearch';
import { useTranslation } from '../../hooks/useTranslation';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/spacing';
import { joinDetails } from '../../utils/resourceLabels';
import { QueryList } from '../QueryList';
import { getResourceIcon } from '../resourceIcons';
import { SectionHeader } from '../SectionHeader';
import { ConflictSheet } from './Conflict';
import { SearchEmptyState } from './SearchEmptyState';
import { SearchForm } from './SearchForm';
import { SearchResultCard } from './SearchResultCard';

function ResultCount({ query, criteria: { type, range } }) {
  const { t } = useTranslation();
  const { formatRange } = useOfficeTime();
  const { freeCount, totalCount } = query.data;
  const count = t(`bookings.search.freeCount.${type}`, { count: freeCount, totalCount });
  return (
    <SectionHeader title={joinDetails(count, formatRange(range))}>
      {query.isPlaceholderData && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.textAccent} />
      )}
    </SectionHeader>
  );
}

/**
 * The form for `criteria` below `children`, and the live results. Distances are measured from
 * `floor` for a member without a home zone.
 */
export function SpaceSearch({ criteria, floor, children }) {
  const now = useNow();
  const centreOnResource = useCentreOnResource();
  const { flow, confirmBooking } = useConfirmedBooking();
  const { range } = criteria;
  const query = useSpaceSearch({ ...criteria.filters, floorId: floor?.id }, range);

  const header = (
    <View style={styles.header}>
      {children}
      <SearchForm criteria={criteria} equipmentTypes={query.data?.equipmentTypes} />
      {query.data?.totalCount > 0 && <ResultCount query={query} criteria={criteria} />}
    </View>
  );

  function renderResult({ item: result, index }) {
    const { resource } = result;
    const isDefaultRange = range.start <= now && !criteria.startTime && !criteria.duration;
    const mapOptions = { shouldOpenSheet: true, range: isDefaultRange ? null : range };
    return (
      <SearchResultCard
        result={result}
        range={range}
        buildingId={floor?.buildingId}
        isBestMatch={index === 0 && result.matchedAttributes.length > 0}
        flow={flow}
        onBook={() => confirmBooking({ resource, range, icon: getResourceIcon(resource) })}
        onShow={() => centreOnResource(resource, mapOptions)}
      />
    );
  }

  return (
    <>
      <QueryList
        query={query}
        header={header}
        keyExtractor={(result) => result.resource.id}
        renderItem={renderResult}
        initialNumToRender={5}
        emptyState={
          <SearchEmptyState criteria={criteria} suggestedStart={query.data?.suggestedStart} />
        }
      />
      <ConflictSheet flow={flow} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.card },
});
