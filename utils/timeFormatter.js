import {
  HOUR,
  MINUTE,
  countDays,
  differsFromDeviceOffset,
  formatDate,
  getLocalDate,
  getLocalTime,
  parseInstant,
} from './time';
import { getTimezoneCity } from './timezones';

const RELATIVE_DAY_KEYS = { '-1': 'time.yesterday', 0: 'time.today', 1: 'time.tomorrow' };

/** Creates the functions that put times into words, in `timezone` and `language`, as of `today`. */
export function createTimeFormatter({ timezone, today, language, t }) {
  /** "09:00" */
  const formatTime = (instant) => getLocalTime(instant, timezone);

  /** "09:00 – 17:00" */
  const formatRange = ({ start, end }) => `${formatTime(start)} – ${formatTime(end)}`;

  /** "Today", "Tomorrow", "Yesterday" or "Wed 13 Jan" */
  function formatDay(date) {
    const relativeKey = RELATIVE_DAY_KEYS[countDays(today, date)];
    if (relativeKey) return t(relativeKey);
    const isThisYear = date.slice(0, 4) === today.slice(0, 4);
    return formatDate(date, t(isThisYear ? 'time.dayPattern' : 'time.dayYearPattern'), language);
  }

  /** "Tomorrow, 09:00" */
  const formatDayTime = (instant) =>
    `${formatDay(getLocalDate(instant, timezone))}, ${formatTime(instant)}`;

  /** "Tomorrow, 09:00 – 17:00" */
  const formatDayRange = (range) => `${formatDayTime(range.start)} – ${formatTime(range.end)}`;

  /** "45 min", "2 h" or "1 h 30 min" */
  function formatDuration(duration) {
    const minuteCount = Math.round(duration / MINUTE);
    const hours = Math.floor(minuteCount / 60);
    const minutes = minuteCount % 60;
    if (hours === 0) return t('time.minutes', { minutes });
    return minutes === 0 ? t('time.hours', { hours }) : t('time.hoursMinutes', { hours, minutes });
  }

  /** "Just now", "12 min ago", "3 h ago", or the day when it is not today */
  function formatAge(instant, now) {
    const age = now - parseInstant(instant);
    if (age < MINUTE) return t('time.justNow');
    const date = getLocalDate(instant, timezone);
    if (age >= HOUR && date !== today) return formatDay(date);
    const unit = age < HOUR ? MINUTE : HOUR;
    return t('time.ago', { duration: formatDuration(Math.floor(age / unit) * unit) });
  }

  /** "Berlin time" when the phone's clock shows another time at `instant`, otherwise null */
  function formatTimezoneNote(instant) {
    if (!differsFromDeviceOffset(instant, timezone)) return null;
    return t('time.timezoneNote', { city: getTimezoneCity(timezone) });
  }

  return {
    formatTime,
    formatRange,
    formatDay,
    formatDayTime,
    formatDayRange,
    formatDuration,
    formatAge,
    formatTimezoneNote,
  };
}
