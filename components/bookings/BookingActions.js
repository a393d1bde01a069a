import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import LogOut from 'lucide-react-native/icons/log-out';
import Timer from 'lucide-react-native/icons/timer';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useBookingActions } from '../../hooks/useBookingActions';
import { useCalendar } from '../../hooks/useCalendar';
import { useNow, useOfficeTime } from '../../hooks/useClock';
import { useTranslation } from '../../hooks/useTranslation';
import { spacing } from '../../styles/spacing';
import { canCheckIn } from '../../utils/bookings/bookingState';
import { Button } from '../Button';
import { Notice } from '../Notice';

/** On a narrower screen the three actions fit one line only without their icons. */
const MIN_WIDTH_FOR_ICONS = 390;

function CheckInPrompt({ booking, buttonProps }) {
  const { t } = useTranslation();
  const { formatTime } = useOfficeTime();
  const now = useNow();
  const start = formatTime(booking.checkInWindowStart);
  const end = formatTime(booking.checkInWindowEnd);

  if (!canCheckIn(booking, now)) {
    const message = t('bookings.checkIn.window', { start, end });
    return <Notice tone="neutral" icon={Clock} message={message} />;
  }
  const label = t('bookings.checkIn.action', { time: end });
  return <Button icon={CircleCheck} label={label} {...buttonProps} />;
}

/** Check in, Extend, Add to calendar and Release for one of the member's active bookings. */
export function BookingActions({ booking }) {
  const { t } = useTranslation();
  const { checkIn, extend, release } = useBookingActions(booking);
  const { isAvailable: hasCalendar, addToCalendar } = useCalendar();
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  const buttonProps = { variant: 'text', isCompact: true, style: styles.action };

  return (
    <View style={styles.actions}>
      {booking.state === 'booked' && <CheckInPrompt booking={booking} buttonProps={checkIn} />}
      <View style={styles.row}>
        <Button
          {...buttonProps}
          icon={hasIcons && Timer}
          label={t('bookings.extend.action')}
          aria-label={t('bookings.extend.longAction')}
          {...extend}
        />
        {hasCalendar && (
          <Button
            {...buttonProps}
            icon={hasIcons && CalendarPlus}
            label={t('bookings.calendar.action')}
            onPress={() => addToCalendar(booking)}
          />
        )}
        <Button
          {...buttonProps}
          icon={hasIcons && LogOut}
          label={t('bookings.release.action')}
          {...release}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: spacing.xs,
    marginHorizontal: -spacing.control,
    marginBottom: -spacing.control,
  },
  action: { paddingHorizontal: 0 },
});
