import { useNavigation } from '@react-navigation/native';
import { requestConfirmation, showToast } from '../stores/overlayStore';
import { formatLocation } from '../utils/bookings/labels';
import { joinDetails } from '../utils/resourceLabels';
import { useBookingFlow } from './useBookingFlow';
import { useBookLabel } from './useBookLabel';
import { useOfficeTime } from './useClock';
import { useTranslation } from './useTranslation';

/** The booking flow of a search result: a confirmation first, and My bookings afterwards. */
export function useConfirmedBooking() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { formatDayRange, formatTimezoneNote } = useOfficeTime();
  const formatBookLabel = useBookLabel();

  const flow = useBookingFlow({
    onBooked(booking) {
      showToast(t('bookings.isYours', { name: booking.resource.name }));
      const params = { scope: 'upcoming', bookingId: booking.id };
      navigation.navigate('Tabs', { screen: 'MyBookings', params }, { pop: true });
    },
  });

  async function confirmBooking({ resource, range, icon }) {
    const time = joinDetails(formatDayRange(range), formatTimezoneNote(range.start));
    const isConfirmed = await requestConfirmation({
      icon,
      title: t('bookings.search.confirmTitle', { name: resource.name }),
      message: `${time}\n${joinDetails(formatLocation(resource), resource.buildingName)}`,
      confirmLabel: formatBookLabel(range),
    });
    if (isConfirmed) flow.bookResource(resource, range);
  }

  return { flow, confirmBooking };
}
