import Calendar from 'lucide-react-native/icons/calendar';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useOfficeTime } from '../hooks/useClock';
import { useTranslation } from '../hooks/useTranslation';
import { colors } from '../styles/colors';
import { radii } from '../styles/spacing';
import { surfaces } from '../styles/surfaces';
import { addDays, formatDate, getDayRange, getInstant, getLocalDate } from '../utils/time';
import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { useDateTimePicker } from './useDateTimePicker';

const NARROW_SCREEN_WIDTH = 360;

/** Returns the next `dayCount` bookable dates, the last one replaced by a later `selectedDate`. */
function listDates({ today, lastBookableDate, selectedDate, dayCount }) {
  const dates = Array.from({ length: dayCount }, (_, index) => addDays(today, index)).filter(
    (date) => date <= lastBookableDate,
  );
  return selectedDate > dates.at(-1) ? [...dates.slice(0, -1), selectedDate] : dates;
}

/** Chooses a date within the booking limit: the next days, then a calendar. */
export function DayStrip({ value, onChange }) {
  const { t, language } = useTranslation();
  const { timezone, today, lastBookableDate, formatDay } = useOfficeTime();
  const { openPicker, pickerSheet } = useDateTimePicker();
  const dayCount = useWindowDimensions().width < NARROW_SCREEN_WIDTH ? 4 : 5;

  function pickDate() {
    openPicker({
      title: t('time.chooseDate'),
      mode: 'date',
      value: getInstant(value, '12:00', timezone),
      minimum: getDayRange(today, timezone).start,
      maximum: getDayRange(lastBookableDate, timezone).end - 1,
      onChange: (instant) => onChange(getLocalDate(instant, timezone)),
    });
  }

  return (
    <View style={styles.row}>
      {listDates({ today, lastBookableDate, selectedDate: value, dayCount }).map((date) => (
        <Touchable
          key={date}
          role="radio"
          aria-label={formatDay(date)}
          aria-checked={date === value}
          onPress={() => onChange(date)}
          style={[surfaces.control, styles.day, date === value && surfaces.selected]}
        >
          <AppText
            variant="micro"
            color={date === value ? colors.textAccent : colors.textSecondary}
            maxFontSizeMultiplier={1.2}
          >
            {date === today
              ? t('time.today')
              : formatDate(date, t('time.weekdayPattern'), language)}
          </AppText>
          <AppText variant="subheading">{formatDate(date, 'D', language)}</AppText>
        </Touchable>
      ))}
      <Touchable
        aria-label={t('time.chooseDate')}
        onPress={pickDate}
        style={[surfaces.control, styles.day]}
      >
        <Calendar size={18} color={colors.textSecondary} />
      </Touchable>
      {pickerSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  day: {
    flex: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
});
