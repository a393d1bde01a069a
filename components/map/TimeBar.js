import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { StyleSheet, View } from 'react-native';
import { useNow, useOfficeTime } from '../../hooks/useClock';
import { useTranslation } from '../../hooks/useTranslation';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';
import { surfaces } from '../../styles/surfaces';
import { joinDetails } from '../../utils/resourceLabels';
import { getLocalDate } from '../../utils/time';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';

function useRangeText(range) {
  const { t } = useTranslation();
  const { timezone, formatDay, formatRange, formatTime, formatTimezoneNote } = useOfficeTime();
  const now = useNow();
  const timezoneNote = formatTimezoneNote(range?.start ?? now);
  if (!range) {
    const detail = timezoneNote && joinDetails(formatTime(now), timezoneNote);
    return { title: t('map.time.todayNow'), detail };
  }
  return {
    title: formatDay(getLocalDate(range.start, timezone)),
    detail: joinDetails(formatRange(range), timezoneNote),
  };
}

/** Shows the viewed time and switches between map and list. `children` follow its buttons. */
export function TimeBar({ range, isListShown, onTimePress, onListToggle, children }) {
  const { t } = useTranslation();
  const { title, detail } = useRangeText(range);
  return (
    <View style={[surfaces.card, styles.bar, range && styles.chosenBar]}>
      <Touchable
        testID="time-bar"
        aria-label={joinDetails(title, detail, t('map.time.change'))}
        onPress={onTimePress}
        style={styles.time}
      >
        <Clock size={18} color={colors.textAccent} />
        <View style={styles.texts}>
          <AppText variant="control" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
          {Boolean(detail) && (
            <AppText variant="caption" color={colors.textAccent} maxFontSizeMultiplier={1.3}>
              {detail}
            </AppText>
          )}
        </View>
        <ChevronUp size={18} color={colors.textSecondary} />
      </Touchable>
      <IconButton
        icon={isListShown ? MapIcon : List}
        label={isListShown ? t('map.showMap') : t('map.showList')}
        onPress={onListToggle}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 6, padding: 6, borderRadius: radii.full },
  chosenBar: { borderColor: colors.accent },
  time: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.control,
    paddingLeft: 10,
  },
  texts: { flex: 1 },
});
