import { useEffect, useRef } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector, ScrollView } from 'react-native-gesture-handler';
import { useServices } from '../../context/ServicesContext';
import { useNow, useOfficeTime } from '../../hooks/useClock';
import { useTranslation } from '../../hooks/useTranslation';
import { applyAlpha, colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';
import {
  VISIBLE_DURATION,
  getFraction,
  getTappedInstant,
  getTimelineExtent,
  getVisibleRange,
  listHourMarks,
} from '../../utils/bookings/timeline';
import { HOUR, hasOverlap } from '../../utils/time';
import { AppText } from '../AppText';
import { TimelineTrack, getSpan } from './TimelineTrack';

const TRACK_HEIGHT = 36;
const PAST_COLOR = applyAlpha(colors.background, 0.62);
const CONFLICT_COLOR = applyAlpha(colors.primary, 0.35);

function useTimelineLabel(busy) {
  const { t } = useTranslation();
  const { formatRange } = useOfficeTime();
  if (!busy) return t('bookings.timeline.unknown');
  if (busy.length === 0) return t('bookings.timeline.free');
  return t('bookings.timeline.busy', { times: busy.map(formatRange).join(', ') });
}

function HourLabels({ extent }) {
  const { timezone } = useOfficeTime();
  return (
    <View aria-hidden style={styles.labels}>
      {listHourMarks(extent, timezone).map(({ instant, label }) => (
        <View
          key={instant}
          style={[styles.label, getSpan({ start: instant, end: instant + HOUR }, extent)]}
        >
          <AppText variant="micro" color={colors.textSecondary} maxFontSizeMultiplier={1.2}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/**
 * The local day of `range`, scrolled so that `range` is in view. A tap calls `onPress(instant)`.
 * Screen readers get the busy times as text.
 */
export function DayTimeline({ range, isRangeShown = true, busy, ownRanges, onPress }) {
  const { haptics } = useServices();
  const { timezone } = useOfficeTime();
  const now = useNow();
  const label = useTimelineLabel(busy);
  const scrollRef = useRef(null);

  const extent = getTimelineExtent(range, timezone);
  const visibleWidth = useWindowDimensions().width - 2 * spacing.screen;
  const width = (visibleWidth * (extent.end - extent.start)) / VISIBLE_DURATION;
  const scrollX = width * getFraction(getVisibleRange(range, timezone).start, extent);
  const hasConflict = busy?.some((interval) => hasOverlap(interval, range));

  useEffect(() => {
    scrollRef.current.scrollTo({ x: scrollX, animated: false });
  }, [scrollX]);

  const tapGesture = Gesture.Tap()
    .enabled(Boolean(onPress))
    .maxDistance(10)
    .runOnJS(true)
    .onStart(({ x }) => {
      haptics.signalSelection();
      onPress(getTappedInstant(x / width, extent));
    });

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollRef.current.scrollTo({ x: scrollX, animated: false })}
      style={styles.scroller}
    >
      <GestureDetector gesture={tapGesture}>
        <View accessible role="img" aria-label={label} testID="day-timeline" style={{ width }}>
          <TimelineTrack extent={extent} busy={busy} ownRanges={ownRanges} height={TRACK_HEIGHT} />
          {now > extent.start && (
            <View style={[styles.past, getSpan({ start: extent.start, end: now }, extent)]} />
          )}
          {isRangeShown && (
            <View style={[styles.range, hasConflict && styles.conflict, getSpan(range, extent)]} />
          )}
          <HourLabels extent={extent} />
        </View>
      </GestureDetector>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: {
    flexGrow: 0,
    borderTopLeftRadius: radii.badge,
    borderTopRightRadius: radii.badge,
  },
  past: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    backgroundColor: PAST_COLOR,
    borderRightWidth: 2,
    borderColor: colors.text,
  },
  range: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    borderRadius: radii.badge,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.primary,
  },
  conflict: { backgroundColor: CONFLICT_COLOR, borderStyle: 'dashed' },
  labels: { height: 20, marginTop: 2 },
  label: {
    position: 'absolute',
    top: 3,
    paddingLeft: 3,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
});
