import { StyleSheet, View } from 'react-native';
import { useOfficeTime } from '../../hooks/useClock';
import { useTranslation } from '../../hooks/useTranslation';
import { colors } from '../../styles/colors';
import { HOUR } from '../../utils/time';
import { AppText } from '../AppText';
import { Chip, ChipRow } from '../Chip';
import { TimeChip } from '../TimeChip';

const SHORT_DURATIONS = [HOUR / 2, HOUR];
const DURATIONS = { desk: [2 * HOUR, 4 * HOUR], room: SHORT_DURATIONS, equipment: SHORT_DURATIONS };

/** The start, the end and common durations of a `useRangeSelection`. */
export function RangeChips({ type, selection }) {
  const { t } = useTranslation();
  const { formatDuration } = useOfficeTime();
  const { start, end } = selection.range;

  return (
    <ChipRow style={styles.row}>
      <View style={styles.group}>
        <TimeChip title={t('bookings.startTime')} value={start} onChange={selection.selectStart} />
        <AppText aria-hidden color={colors.textSecondary}>
          –
        </AppText>
        <TimeChip
          title={t('bookings.endTime')}
          icon={null}
          value={end}
          onChange={selection.selectEnd}
        />
      </View>
      <View role="radiogroup" style={styles.group}>
        {DURATIONS[type].map((duration) => (
          <Chip
            key={duration}
            role="radio"
            label={formatDuration(duration)}
            isSelected={end - start === duration}
            onPress={() => selection.selectDuration(duration)}
          />
        ))}
      </View>
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', marginVertical: -4 },
  group: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
