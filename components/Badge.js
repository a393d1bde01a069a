import { StyleSheet, View } from 'react-native';
import { tones } from '../styles/colors';
import { radii, spacing } from '../styles/spacing';
import { AppText } from './AppText';

/** A short status or count. `tone` is a key of `tones`. */
export function Badge({ label, tone = 'accent', style }) {
  const { color, fill, border } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill, borderColor: border }, style]}>
      <AppText variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.control,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
    borderWidth: 1,
  },
});
