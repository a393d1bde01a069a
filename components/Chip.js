import { ScrollView, StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors';
import { radii, spacing } from '../styles/spacing';
import { surfaces } from '../styles/surfaces';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/**
 * A pill. Without `onPress` it is plain information. With `isSelected`, pass the role `radio` for
 * one choice of several or `checkbox` for a toggle.
 */
export function Chip({ label, icon: Icon, isSelected, onPress, ...props }) {
  const pill = (
    <View style={[surfaces.control, styles.pill, isSelected && surfaces.selected]}>
      {Icon && <Icon size={15} color={colors.textAccent} />}
      <AppText variant="label" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
  if (!onPress) return <View style={styles.staticChip}>{pill}</View>;
  return (
    <Touchable aria-checked={isSelected} onPress={onPress} style={styles.target} {...props}>
      {pill}
    </Touchable>
  );
}

/** Lays out chips on wrapping lines, or on one line that scrolls to the screen's edges. */
export function ChipRow({ isScrollable = false, style, children }) {
  if (!isScrollable) return <View style={[styles.row, style]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, style]}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  staticChip: { paddingVertical: spacing.xs, maxWidth: '100%' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.card,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.control },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  scrollContent: { gap: spacing.control, paddingHorizontal: spacing.screen },
});
