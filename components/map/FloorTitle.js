import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { colors } from '../../styles/colors';
import { joinDetails } from '../../utils/resourceLabels';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

const LONG_NAME_LENGTH = 11;

/** The Map's title, which opens the floor picker. `freeCount` is null while it is unknown. */
export function FloorTitle({ floor, freeCount, onPress }) {
  const { t } = useTranslation();
  const freeText = freeCount !== null && t('map.freeCount', { count: freeCount });
  return (
    <Touchable
      testID="floor-title"
      aria-label={joinDetails(floor.name, floor.buildingName, freeText, t('map.floors.change'))}
      onPress={onPress}
    >
      <View style={styles.row}>
        <AppText
          role="heading"
          variant={floor.name.length > LONG_NAME_LENGTH ? 'heading' : 'title'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.name}
        >
          {floor.name}
        </AppText>
        <ChevronDown size={20} color={colors.textAccent} style={styles.chevron} />
      </View>
      <View style={styles.row}>
        <AppText
          variant="caption"
          color={colors.textSecondary}
          numberOfLines={1}
          style={styles.name}
        >
          {floor.buildingName}
        </AppText>
        {freeText && (
          <AppText variant="caption" color={colors.textSecondary}>
            {'· '}
            <AppText variant="caption" color={freeCount > 0 ? colors.free : colors.booked}>
              {freeText}
            </AppText>
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  chevron: { flexShrink: 0 },
  name: { flexShrink: 1 },
});
