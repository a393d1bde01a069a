import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../styles/spacing';
import { Skeleton, SkeletonBlock } from '../Skeleton';

/** The relative heights and widths of the blocks, which suggest rooms and open areas. */
const ROWS = [
  { height: 2, widths: [3, 2, 2] },
  { height: 4, widths: [4, 3] },
  { height: 3, widths: [3, 4] },
  { height: 2, widths: [2, 2, 3] },
];

export function MapSkeleton({ topInset = 0, bottomInset = 0 }) {
  return (
    <Skeleton style={[styles.plan, { marginTop: topInset, marginBottom: bottomInset }]}>
      {ROWS.map(({ height, widths }, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { flex: height }]}>
          {widths.map((width, index) => (
            <SkeletonBlock key={index} borderRadius={radii.tile} style={{ flex: width }} />
          ))}
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  plan: { flex: 1, padding: spacing.screen },
  row: { flexDirection: 'row', gap: spacing.card },
});
