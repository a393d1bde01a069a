import { getLocalDate } from '../utils/time';
import { useNow, useOfficeTime } from './useClock';
import { useTranslation } from './useTranslation';

/** Returns `formatBookLabel(range)`, which states the time and whether booking also checks in. */
export function useBookLabel() {
  const { t } = useTranslation();
  const { timezone, today, formatTime, formatRange, formatDayRange } = useOfficeTime();
  const now = useNow();

  return function formatBookLabel(range) {
    if (range.start <= now) return t('bookings.bookNow', { time: formatTime(range.end) });
    const isToday = getLocalDate(range.start, timezone) === today;
    return t('bookings.bookRange', { time: isToday ? formatRange(range) : formatDayRange(range) });
  };
}
