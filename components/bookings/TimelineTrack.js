import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { applyAlpha, colors } from '../../styles/colors';
import { radii } from '../../styles/spacing';
import { getFraction } from '../../utils/bookings/timeline';

const FREE_COLOR = applyAlpha(colors.free, 0.18);
const BUSY_COLOR = applyAlpha(colors.booked, 0.4);
const OWN_COLOR = applyAlpha(colors.textAccent, 0.55);
const HATCH_PATH = 'M-2 2 2-2M0 8 8 0M6 10 10 6';

/** Returns the `left` and `width` of `range` within `extent`, as percentages. */
export function getSpan(range, extent) {
  const start = getFraction(range.start, extent);
  const end = getFraction(range.end, extent);
  return { left: `${start * 100}%`, width: `${(end - start) * 100}%` };
}

/**
 * A bar for `extent`: free time is green, `busy` intervals are hatched, and `ownRanges` have the
 * accent colour. Without `busy` the bar is neutral, because unknown time is not free time.
 */
export function TimelineTrack({ extent, busy, ownRanges = [], height }) {
  const hatchId = useId();
  const isOwn = (interval) => ownRanges.some(({ start }) => start === interval.start);

  function renderInterval(interval) {
    const { left, width } = getSpan(interval, extent);
    const fill = isOwn(interval) ? OWN_COLOR : `url(#${hatchId})`;
    return <Rect key={interval.start} x={left} width={width} height={height} fill={fill} />;
  }

  return (
    <View aria-hidden style={[styles.track, busy && styles.knownTrack, { height }]}>
      {busy?.length > 0 && (
        <Svg width="100%" height={height}>
          <Defs>
            <Pattern id={hatchId} width={8} height={8} patternUnits="userSpaceOnUse">
              <Rect width={8} height={8} fill={colors.background} />
              <Rect width={8} height={8} fill={BUSY_COLOR} />
              <Path d={HATCH_PATH} stroke={colors.booked} strokeOpacity={0.7} strokeWidth={2.5} />
            </Pattern>
          </Defs>
          {busy.map(renderInterval)}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radii.badge, backgroundColor: colors.control },
  knownTrack: { backgroundColor: FREE_COLOR },
});
