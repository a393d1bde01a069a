import { countDays, getLocalDate } from '../utils/time';
import { useNow, useOfficeTime } from './useClock';
import { useTranslation } from './useTranslation';

/** Returns `formatBookLabel(range)`, which states the time and whether booking also checks in. */
export function useBookLabel() {
  const { t } = useTranslation();
  const { timezone, today, formatTime, formatRange, formatDayRange } = useOfficeTime();
  const now = useNow();

  return function formatBookLabel(range) {
    if (range.start <= now) return t('bookings.bookNow', { time: formatTime(range.end) });
    const dayCount = countDays(today, getLocalDate(range.start, timezone));
    if (dayCount === 1) return t('bookings.bookTomorrow', { time: formatRange(range) });
    const time = dayCount === 0 ? formatRange(range) : formatDayRange(range);
    return t('bookings.bookRange', { time });
  };
}
