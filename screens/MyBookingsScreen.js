import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import History from 'lucide-react-native/icons/history';
import Search from 'lucide-react-native/icons/search';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { BookingList } from '../components/bookings/BookingList';
import { OfflineNotice } from '../components/bookings/OfflineNotice';
import { PastBookingCard } from '../components/bookings/PastBookingCard';
import { UpcomingBookingCard } from '../components/bookings/UpcomingBookingCard';
import { EmptyState } from '../components/EmptyState';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { SegmentedControl } from '../components/SegmentedControl';
import { useActiveBookings, usePastBookings } from '../hooks/useBookings';
import { useNow, useOfficeTime } from '../hooks/useClock';
import { useCurrentFloor } from '../hooks/useCurrentFloor';
import { useTranslation } from '../hooks/useTranslation';
import { spacing } from '../styles/spacing';
import { canCheckIn } from '../utils/bookings/bookingState';
import { joinDetails } from '../utils/resourceLabels';

const EMPTY_ICONS = { upcoming: CalendarCheck, past: History };

function ListHeader({ scope, notice, onScopeChange }) {
  const { t } = useTranslation();
  const options = ['upcoming', 'past'].map((value) => ({
    value,
    label: t(`bookings.list.scope.${value}`),
  }));
  return (
    <View style={styles.header}>
      {notice === 'resourceDeleted' && <Notice message={t('bookings.resourceDeleted')} />}
      <SegmentedControl options={options} value={scope} onChange={onScopeChange} />
      {scope === 'upcoming' && <OfflineNotice />}
    </View>
  );
}

/**
 * Route parameters: `scope` (`upcoming` or `past`), `bookingId` (the expanded booking, by default
 * the next one) and `notice` (`resourceDeleted`, shown until the member leaves the screen).
 */
export function MyBookingsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { today, formatTimezoneNote } = useOfficeTime();
  const now = useNow();
  const buildingId = useCurrentFloor().floor?.buildingId;
  const { bookingId, notice } = route.params ?? {};
  const scope = route.params?.scope === 'past' ? 'past' : 'upcoming';
  const { query: upcomingQuery, bookings } = useActiveBookings();
  const pastQuery = usePastBookings({ enabled: scope === 'past' });

  useEffect(
    () => navigation.addListener('blur', () => navigation.setParams({ notice: undefined })),
    [navigation],
  );

  const expandedBooking = bookings.find(({ id }) => id === bookingId) ?? bookings[0];
  const listPropsByScope = {
    upcoming: {
      query: upcomingQuery,
      bookings,
      earliestDate: today,
      renderBooking: (booking) => (
        <UpcomingBookingCard
          booking={booking}
          buildingId={buildingId}
          isExpanded={booking === expandedBooking || canCheckIn(booking, now)}
          onExpand={() => navigation.setParams({ bookingId: booking.id })}
        />
      ),
    },
    past: {
      query: pastQuery,
      bookings: pastQuery.data?.items ?? [],
      renderBooking: (booking) => <PastBookingCard booking={booking} buildingId={buildingId} />,
    },
  };

  const changeScope = (newScope) => navigation.setParams({ scope: newScope });
  const findSpace = () => navigation.navigate('FindSpace');
  const countText = upcomingQuery.data && t('bookings.list.count', { count: bookings.length });

  return (
    <Screen
      title={t('bookings.list.title')}
      subtitle={joinDetails(countText, formatTimezoneNote(now))}
    >
      <BookingList
        {...listPropsByScope[scope]}
        header={<ListHeader scope={scope} notice={notice} onScopeChange={changeScope} />}
        emptyState={
          <EmptyState
            icon={EMPTY_ICONS[scope]}
            title={t(`bookings.list.emptyTitle.${scope}`)}
            message={t(`bookings.list.emptyMessage.${scope}`)}
            action={{ icon: Search, label: t('bookings.search.title'), onPress: findSpace }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.card },
});
