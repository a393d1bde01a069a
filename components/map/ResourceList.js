import ListFilter from 'lucide-react-native/icons/list-filter';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/spacing';
import { countFreePins } from '../../utils/map/pinState';
import { joinDetails } from '../../utils/resourceLabels';
import { Avatar } from '../Avatar';
import { Badge } from '../Badge';
import { STATUS_TONES } from '../bookings/StatusBadge';
import { EmptyState } from '../EmptyState';
import { IconTile } from '../IconTile';
import { QueryList } from '../QueryList';
import { getResourceIcon } from '../resourceIcons';
import { RowCard } from '../RowCard';
import { SectionHeader } from '../SectionHeader';

/** Desks come last because there are so many of them. */
const TYPE_ORDER = ['room', 'equipment', 'desk'];

/** Returns each resource's index in natural order, in which "Desk 9" precedes "Desk 10". */
function rankByName(resources, language) {
  const { compare } = new Intl.Collator(language, { numeric: true });
  const sorted = [...resources].sort((first, second) => compare(first.name, second.name));
  return new Map(sorted.map(({ id }, index) => [id, index]));
}

function createRows(pins, ranks) {
  return TYPE_ORDER.flatMap((type) => {
    const typePins = pins
      .filter((pin) => pin.resource.type === type)
      .sort((first, second) => ranks.get(first.resource.id) - ranks.get(second.resource.id));
    if (typePins.length === 0) return [];
    const header = { key: type, type, freeCount: countFreePins(typePins) };
    return [header, ...typePins.map((pin) => ({ key: pin.resource.id, pin }))];
  });
}

/** Returns null for a bookable resource whose availability is unknown. */
function formatState({ resource, state, isOwn }, t) {
  if (isOwn && state !== 'outOfService') return t('map.you');
  if (state !== 'neutral') return t(`resources.state.${state}`);
  return resource.bookable ? null : t('resources.state.notBookable');
}

function PinRow({ pin, zoneName, onPress }) {
  const { t } = useTranslation();
  const { resource, colleague, hasFault } = pin;
  const tone = pin.isOwn ? 'accent' : (STATUS_TONES[pin.state] ?? 'neutral');
  const stateText = formatState(pin, t);
  const subtitle = joinDetails(
    colleague?.displayName,
    resource.type === 'room' && t('resources.capacity', { count: resource.capacity }),
    zoneName !== resource.name && zoneName,
  );
  const faultText = hasFault && t('map.legend.titles.fault');

  return (
    <RowCard
      aria-label={joinDetails(resource.name, stateText, faultText, subtitle)}
      leading={
        colleague ? (
          <Avatar name={colleague.displayName} size={40} />
        ) : (
          <IconTile icon={getResourceIcon(resource)} tone={tone} size={40} />
        )
      }
      title={resource.name}
      subtitle={subtitle}
      trailing={
        <View style={styles.status}>
          {hasFault && <TriangleAlert size={18} color={colors.fault} />}
          {stateText && <Badge label={stateText} tone={tone} />}
        </View>
      }
      hasChevron={false}
      onPress={() => onPress(resource.id)}
    />
  );
}

/** The Map's pins as a list, for screen readers and large text too. */
export function ResourceList({ query, pins, notice, topInset, bottomInset, onPinPress }) {
  const { t, language } = useTranslation();
  const { resources, zones } = query.data;
  const ranks = useMemo(() => rankByName(resources, language), [resources, language]);
  const rows = useMemo(() => createRows(pins, ranks), [pins, ranks]);
  const zoneNames = new Map(zones.map(({ id, name }) => [id, name]));

  function renderRow({ item: { pin, type, freeCount } }) {
    if (pin) {
      return (
        <PinRow pin={pin} zoneName={zoneNames.get(pin.resource.zoneId)} onPress={onPinPress} />
      );
    }
    return (
      <SectionHeader title={t(`map.filters.${type}`)}>
        {freeCount > 0 && <Badge label={t('map.freeCount', { count: freeCount })} tone="success" />}
      </SectionHeader>
    );
  }

  const hasResources = resources.length > 0;
  return (
    <View style={[styles.list, { paddingTop: topInset, paddingBottom: bottomInset }]}>
      <QueryList
        testID="resource-list"
        query={query}
        items={rows}
        renderItem={renderRow}
        header={hasResources ? notice : null}
        emptyState={
          <EmptyState
            icon={ListFilter}
            title={t('map.list.emptyTitle')}
            message={hasResources ? t('map.list.emptyMessage') : t('map.noResources')}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.control },
});
