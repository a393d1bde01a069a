import LogOut from 'lucide-react-native/icons/log-out';
import { requestConfirmation, showToast } from '../stores/overlayStore';
import { useCheckIn, useExtendBooking, useReleaseBooking } from './useBookingMutations';
import { useOfficeTime } from './useClock';
import { useErrorToast } from './useErrorToast';
import { useIsOnline } from './useIsOnline';
import { useTranslation } from './useTranslation';

const CONFLICT_CODES = ['resource_conflict', 'desk_conflict'];

/** Returns the `Button` props `checkIn`, `extend` and `release` for the member's `booking`. */
export function useBookingActions(booking) {
  const { t } = useTranslation();
  const { formatTime, formatDayRange } = useOfficeTime();
  const showError = useErrorToast();
  const isOnline = useIsOnline();
  const checkInMutation = useCheckIn();
  const extendMutation = useExtendBooking();
  const releaseMutation = useReleaseBooking();
  const { name } = booking.resource;

  async function runAction(mutation, successKey) {
    try {
      const { end } = await mutation.mutateAsync({ booking });
      showToast(t(successKey, { name, time: formatTime(end) }));
    } catch (error) {
      if (error.code === 'already_checked_in') {
        showToast(t(successKey, { name }));
      } else if (CONFLICT_CODES.includes(error.code)) {
        showToast(t(`bookings.extend.refusal.${error.code}`, { name }), { tone: 'danger' });
      } else {
        showError(error, () => runAction(mutation, successKey));
      }
    }
  }

  async function confirmRelease() {
    const isConfirmed = await requestConfirmation({
      icon: LogOut,
      title: t('bookings.release.title', { name }),
      message: t('bookings.release.message', { time: formatDayRange(booking) }),
      confirmLabel: t('bookings.release.action'),
      cancelLabel: t('bookings.release.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) runAction(releaseMutation, 'bookings.release.done');
  }

  const getProps = (mutation, onPress) => ({
    onPress,
    isLoading: mutation.isPending,
    disabled: !isOnline,
  });
  return {
    checkIn: getProps(checkInMutation, () => runAction(checkInMutation, 'bookings.checkIn.done')),
    extend: getProps(extendMutation, () => runAction(extendMutation, 'bookings.extend.done')),
    release: getProps(releaseMutation, confirmRelease),
  };
}
