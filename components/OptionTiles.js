import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors';
import { radii, spacing } from '../styles/spacing';
import { surfaces } from '../styles/surfaces';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** One choice among tiles with an icon. Each of `options` is `{value, label, icon}`. */
export function OptionTiles({ options, value, onChange }) {
  // Tiles are equally wide unless a label needs more than its share.
  const tileWidth = { minWidth: `${84 / options.length}%` };
  return (
    <View role="radiogroup" style={styles.row}>
      {options.map(({ value: optionValue, label, icon: Icon }) => {
        const isSelected = optionValue === value;
        return (
          <Touchable
            key={optionValue}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(optionValue)}
            style={[surfaces.control, styles.tile, tileWidth, isSelected && surfaces.selected]}
          >
            <Icon size={20} color={isSelected ? colors.textAccent : colors.text} />
            <AppText variant="label">{label}</AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.control },
  tile: {
    flexGrow: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.control,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
  },
});
