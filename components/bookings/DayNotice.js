import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clock from 'lucide-react-native/icons/clock';
import { useNow, useOfficeTime } from '../../hooks/useClock';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTranslation } from '../../hooks/useTranslation';
import { getDefaultRange } from '../../utils/bookings/defaultRange';
import { getLocalDate, hasOverlap, parseInstant } from '../../utils/time';
import { getCurrentRange } from '../../utils/timeRanges';
import { Notice } from '../Notice';
import { OfflineNotice } from './OfflineNotice';

/** The most important fact about the day of a `useRangeSelection`, if any, with the next step. */
export function DayNotice({ type, selection, ownBookings, onShowBooking, onShowAlternatives }) {
  const { t } = useTranslation();
  const { timezone, formatRange } = useOfficeTime();
  const now = useNow();
  const isOnline = useIsOnline();
  const { date, range, busy, dayQuery } = selection;
  if (!isOnline) return <OfflineNotice />;

  if (!busy) {
    const action = { label: t('common.retry'), onPress: () => dayQuery.refetch() };
    return (
      dayQuery.isError && (
        <Notice message={t('bookings.sheet.availabilityFailed')} action={action} />
      )
    );
  }

  const overlap = busy.find((interval) => hasOverlap(interval, range));
  const ownBooking = ownBookings.find(({ start }) =>
    overlap ? parseInstant(start) === overlap.start : getLocalDate(start, timezone) === date,
  );
  if (ownBooking) {
    const message = t('bookings.sheet.ownBooking', { time: formatRange(ownBooking) });
    const action = { label: t('bookings.sheet.manage'), onPress: () => onShowBooking(ownBooking) };
    return <Notice tone="accent" icon={CalendarCheck} message={message} action={action} />;
  }

  const label = t('bookings.alternatives.action');
  if (overlap) {
    const message = t('bookings.sheet.overlap', { time: formatRange(overlap) });
    const action = { label, onPress: () => onShowAlternatives(range) };
    return <Notice tone="danger" message={message} action={action} />;
  }

  const isBusyNow = busy.some((interval) => hasOverlap(interval, getCurrentRange(now)));
  if (!isBusyNow || date !== getLocalDate(now, timezone)) return null;
  const onPress = () => onShowAlternatives(getDefaultRange({ type, date, now, timezone }));
  const message = t('bookings.sheet.needSooner');
  return <Notice tone="neutral" icon={Clock} message={message} action={{ label, onPress }} />;
}
