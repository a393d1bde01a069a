import { StyleSheet, View } from 'react-native';
import { useOfficeTime } from '../../hooks/useClock';
import { spacing } from '../../styles/spacing';
import { createDayRows } from '../../utils/bookings/bookingState';
import { QueryList } from '../QueryList';
import { SectionHeader } from '../SectionHeader';

/** `bookings` under a heading for each local day. Takes `QueryList`'s props. */
export function BookingList({ bookings, earliestDate, renderBooking, ...props }) {
  const { timezone, formatDay } = useOfficeTime();

  function renderRow({ item: { booking, date } }) {
    return (
      <View style={styles.row}>
        {date && <SectionHeader title={formatDay(date)} />}
        {renderBooking(booking)}
      </View>
    );
  }

  const rows = createDayRows(bookings, timezone, earliestDate);
  return <QueryList items={rows} renderItem={renderRow} {...props} />;
}

const styles = StyleSheet.create({
  row: { gap: spacing.card },
});
