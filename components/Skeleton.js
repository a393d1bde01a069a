import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { useTranslation } from '../hooks/useTranslation';
import { colors } from '../styles/colors';
import { radii, spacing } from '../styles/spacing';
import { Card } from './Card';

/** Pulses its `SkeletonBlock`s. Reanimated keeps them still when the phone reduces motion. */
export function Skeleton({ style, children }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, style, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width, height, borderRadius = radii.badge, style }) {
  return <View style={[styles.block, { width, height, borderRadius }, style]} />;
}

export function SkeletonList({ rowCount = 5 }) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <SkeletonBlock width={46} height={46} borderRadius={radii.tile} />
          <View style={styles.lines}>
            <SkeletonBlock width="55%" height={14} />
            <SkeletonBlock width="80%" height={10} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.card },
  block: { backgroundColor: colors.border },
  row: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: 10 },
});
