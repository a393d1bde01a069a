import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors';
import { radii, spacing } from '../styles/spacing';
import { surfaces } from '../styles/surfaces';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/**
 * One choice among `options`, each `{value, label}`. It takes all available width, also from its
 * siblings in a row, unless `isCompact` sizes it to its labels.
 */
export function SegmentedControl({ options, value, isCompact = false, onChange, style }) {
  // Segments are equally wide unless a label needs more than its share.
  const segmentWidth = !isCompact && { flexGrow: 1, minWidth: `${88 / options.length}%` };
  return (
    <View role="radiogroup" style={[surfaces.control, styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, segmentWidth]}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText
                variant="control"
                color={isSelected ? colors.text : colors.textSecondary}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', paddingHorizontal: 3, borderRadius: radii.full },
  segment: { flexShrink: 1, paddingVertical: 3 },
  thumb: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.card,
    borderRadius: radii.full,
  },
  selectedThumb: { backgroundColor: colors.primary },
  label: { fontSize: 14 },
});
