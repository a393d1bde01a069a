import { StyleSheet, View } from 'react-native';
import { colors, tones } from '../../styles/colors';
import { radii } from '../../styles/spacing';
import { AppText } from '../AppText';

/** A floor's level, as on a lift button. */
export function LevelTile({ level, isSelected }) {
  return (
    <View aria-hidden style={[styles.tile, isSelected && styles.selectedTile]}>
      <AppText
        variant="subheading"
        color={isSelected ? colors.text : colors.textAccent}
        allowFontScaling={false}
      >
        {level}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: tones.accent.fill,
  },
  selectedTile: { backgroundColor: colors.primary },
});
