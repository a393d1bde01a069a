import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useClock';
import { useFloorPins } from '../../hooks/useFloorPins';
import { useMapStore } from '../../stores/mapStore';
import { colors } from '../../styles/colors';
import { spacing, TOUCH_TARGET } from '../../styles/spacing';
import { countFreePins, MAP_FILTERS } from '../../utils/map/pinState';
import { PanicBookingCard } from '../bookings/PanicBookingCard';
import { PanicShortcut } from '../bookings/PanicShortcut';
import { ResourceSheet } from '../bookings/ResourceSheet';
import { Screen } from '../Screen';
import { SegmentedControl } from '../SegmentedControl';
import { FILTER_BAR_HEIGHT, FilterBar } from './FilterBar';
import { FloorContent } from './FloorContent';
import { FloorPickerSheet } from './FloorPickerSheet';
import { FloorTitle } from './FloorTitle';
import { LegendSheet } from './LegendSheet';
import { ResourceSearchSheet } from './ResourceSearchSheet';
import { TimeBar } from './TimeBar';
import { TimeRangeSheet } from './TimeRangeSheet';
import { useMapSelection } from './useMapSelection';

const VIEW_OPTIONS = [
  { value: '2D', label: '2D' },
  { value: '3D', label: '3D' },
];
const ESTIMATED_FOOTER_HEIGHT = TOUCH_TARGET + 22;

/** The chosen range, or null for "now". A range that is over gives way to "now". */
function useViewedRange() {
  const now = useNow();
  const range = useMapStore((state) => state.range);
  return range?.end > now ? range : null;
}

/** The Map of one floor with its controls and sheets. */
export function FloorMap({ floor }) {
  const { selectFloor, setRange, focusResource } = useMapStore.getState();
  const range = useViewedRange();
  const [view, setView] = useState('2D');
  const [filters, setFilters] = useState(MAP_FILTERS);
  const [prefersList, setPrefersList] = useState(false);
  const [openSheet, setOpenSheet] = useState(null);
  const [footerHeight, setFooterHeight] = useState(ESTIMATED_FOOTER_HEIGHT);
  const [sheetHeight, setSheetHeight] = useState(0);
  const tabBarHeight = useBottomTabBarHeight();

  const { layoutQuery, availabilityQuery, pins } = useFloorPins(floor.id, range);
  const selection = useMapSelection(pins, filters);
  const { selectedResourceId, focus, clearSelection } = selection;
  const freeCount = layoutQuery.data && availabilityQuery.data ? countFreePins(pins) : null;

  // "Show on map" needs the plan; a request that opens the sheet works over the list too.
  const isListShown = prefersList && !(focus && !selectedResourceId);
  const isPlanUnderSheet = !isListShown && sheetHeight > 0;
  const insets = {
    topInset: isPlanUnderSheet ? 0 : FILTER_BAR_HEIGHT,
    bottomInset: Math.max(footerHeight, isPlanUnderSheet ? sheetHeight - tabBarHeight : 0),
  };

  function showSheet(name) {
    if (selectedResourceId) clearSelection();
    setOpenSheet(name);
  }

  function toggleList() {
    clearSelection();
    setPrefersList(!isListShown);
  }

  const getSheetProps = (name) => ({
    isOpen: openSheet === name,
    onClose: () => setOpenSheet(null),
  });

  return (
    <Screen
      header={
        <FloorTitle floor={floor} freeCount={freeCount} onPress={() => showSheet('floors')} />
      }
      trailing={
        !isListShown && (
          <SegmentedControl isCompact options={VIEW_OPTIONS} value={view} onChange={setView} />
        )
      }
    >
      <View style={styles.body}>
        <FloorContent
          layoutQuery={layoutQuery}
          availabilityQuery={availabilityQuery}
          selection={selection}
          isListShown={isListShown}
          is3d={view === '3D'}
          hasCameraButtons={!isPlanUnderSheet}
          insets={insets}
        />
        {!isPlanUnderSheet && (
          <FilterBar
            filters={filters}
            onChange={setFilters}
            onSearchPress={() => showSheet('search')}
            onLegendPress={() => showSheet('legend')}
          />
        )}
        <View
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={styles.footer}
        >
          {focus?.panicBookingId && (
            <PanicBookingCard bookingId={focus.panicBookingId} onClose={clearSelection} />
          )}
          <TimeBar
            range={range}
            isListShown={isListShown}
            onTimePress={() => showSheet('time')}
            onListToggle={toggleList}
          >
            <PanicShortcut />
          </TimeBar>
        </View>
      </View>
      <ResourceSheet
        floorId={floor.id}
        resourceId={selectedResourceId}
        range={range}
        onClose={clearSelection}
        onHeightChange={setSheetHeight}
      />
      <FloorPickerSheet
        {...getSheetProps('floors')}
        floorId={floor.id}
        range={range}
        onSelect={selectFloor}
      />
      <TimeRangeSheet
        {...getSheetProps('time')}
        range={range}
        freeCount={freeCount}
        onChange={setRange}
      />
      <ResourceSearchSheet
        {...getSheetProps('search')}
        onSelect={(resource) => focusResource(resource, { shouldOpenSheet: true, range })}
      />
      <LegendSheet {...getSheetProps('legend')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, backgroundColor: colors.mapBackground },
  footer: {
    position: 'absolute',
    left: spacing.card,
    right: spacing.card,
    bottom: 0,
    paddingBottom: spacing.control,
  },
});
