import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useBookLabel } from '../../hooks/useBookLabel';
import { useOfficeTime } from '../../hooks/useClock';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRangeSelection } from '../../hooks/useRangeSelection';
import { useTranslation } from '../../hooks/useTranslation';
import { getLocalDate, hasOverlap, parseRange } from '../../utils/time';
import { Button } from '../Button';
import { DayStrip } from '../DayStrip';
import { Notice } from '../Notice';
import { DayTimeline } from './DayTimeline';
import { OfflineNotice } from './OfflineNotice';
import { RangeChips } from './RangeChips';
import { TimezoneNote } from './TimezoneNote';

/** The one thing that matters most about the selected day, if any. */
function DayNotice({ selection, ownBookings, onShowBooking, onShowAlternatives }) {
  const { t } = useTranslation();
  const { timezone, formatRange } = useOfficeTime();
  const { date, range, busy, dayQuery } = selection;
  const isOnline = useIsOnline();
  if (!isOnline) return <OfflineNotice />;

  if (!busy && dayQuery.isError) {
    const action = { label: t('common.retry'), onPress: () => dayQuery.refetch() };
    return <Notice message={t('bookings.sheet.availabilityFailed')} action={action} />;
  }

  const overlap = busy?.find((interval) => hasOverlap(interval, range));
  const ownBooking = ownBookings.find((booking) =>
    overlap
      ? parseRange(booking).start === overlap.start
      : getLocalDate(booking.start, timezone) === date,
  );
  if (ownBooking) {
    const message = t('bookings.sheet.ownBooking', { time: formatRange(ownBooking) });
    const action = { label: t('bookings.sheet.manage'), onPress: () => onShowBooking(ownBooking) };
    return <Notice tone="accent" icon={CalendarCheck} message={message} action={action} />;
  }
  if (!overlap) return null;

  const message = t('bookings.sheet.overlap', { time: formatRange(overlap) });
  const action = {
    label: t('bookings.alternatives.action'),
    onPress: () => onShowAlternatives(range),
  };
  return <Notice tone="danger" message={message} action={action} />;
}

/**
 * Day, timeline, times and the Book button. `children` go above the button. A range that overlaps
 * can still be sent: the server decides, and a refusal leads to alternatives.
 */
export function BookingForm({
  resource,
  initialDate,
  initialRange,
  flow,
  children,
  ...noticeProps
}) {
  const selection = useRangeSelection(resource, { initialDate, initialRange });
  const formatBookLabel = useBookLabel();
  const isOnline = useIsOnline();
  const { date, range, busy, isDefaultPending } = selection;

  return (
    <>
      <DayStrip value={date} onChange={selection.selectDate} />
      <DayTimeline
        range={range}
        isRangeShown={!isDefaultPending}
        busy={busy}
        ownRanges={noticeProps.ownBookings.map(parseRange)}
        onPress={selection.selectFreeRange}
      />
      <RangeChips type={resource.type} selection={selection} />
      <TimezoneNote instant={range.start} />
      {children}
      {flow.pendingResourceId === null && <DayNotice selection={selection} {...noticeProps} />}
      <Button
        testID="book-button"
        label={formatBookLabel(range)}
        disabled={!isOnline}
        isLoading={isOnline && (isDefaultPending || flow.pendingResourceId !== null)}
        onPress={() => flow.bookResource(resource, range)}
      />
    </>
  );
}
