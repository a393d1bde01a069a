import DoorClosed from 'lucide-react-native/icons/door-closed';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useBookingFlow } from '../../hooks/useBookingFlow';
import { useNow, useOfficeTime } from '../../hooks/useClock';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useShowBooking } from '../../hooks/useShowBooking';
import { useTranslation } from '../../hooks/useTranslation';
import { MINUTE, getLocalDate, parseInstant, parseRange } from '../../utils/time';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { ConflictSheet } from './Conflict';
import { OfflineNotice } from './OfflineNotice';
import { TimezoneNote } from './TimezoneNote';

function useRefusalTexts({ resource, nextAvailableAt, offer, isOtherBuilding }) {
  const { t } = useTranslation();
  const { timezone, today, formatTime, formatDayTime, formatDuration } = useOfficeTime();
  const now = useNow();
  const formatStart = (instant) =>
    getLocalDate(instant, timezone) === today ? formatTime(instant) : formatDayTime(instant);

  const { name, floorName, buildingName } = resource;
  const location = isOtherBuilding ? `${floorName}, ${buildingName}` : floorName;
  const delay = parseInstant(nextAvailableAt) - now;
  const message =
    delay < MINUTE
      ? t('bookings.panic.freeNow', { name, location })
      : t('bookings.panic.nextFree', {
          name,
          location,
          time: formatStart(nextAvailableAt),
          duration: formatDuration(delay),
        });
  if (!offer) return { message };

  const offerLabel =
    parseInstant(offer.start) <= now
      ? t('bookings.panic.bookNow', { name })
      : t('bookings.panic.bookAt', { name, time: formatStart(offer.start) });
  return { message, offerLabel };
}

function NoRoomFreeDialog({ details, flow, onClose }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { message, offerLabel } = useRefusalTexts(details);

  async function bookOffer() {
    await flow.bookResource(details.resource, parseRange(details.offer));
    onClose();
  }

  return (
    <Dialog
      icon={Hourglass}
      title={t('bookings.panic.noneFree')}
      message={message}
      onClose={onClose}
    >
      <TimezoneNote instant={details.nextAvailableAt} align="center" />
      <OfflineNotice />
      {offerLabel && (
        <Button
          label={offerLabel}
          disabled={!isOnline}
          isLoading={flow.pendingResourceId !== null}
          onPress={bookOffer}
        />
      )}
      <Button variant="text" label={t('bookings.notNow')} onPress={onClose} />
    </Dialog>
  );
}

/** The dialog for the `refusal` of a `usePanicBooking`, and the booking flow of its offer. */
export function PanicRefusal({ refusal, onClose }) {
  const { t, formatError } = useTranslation();
  const flow = useBookingFlow({ onBooked: useShowBooking() });
  return (
    <>
      {refusal?.code === 'no_room_available' && (
        <NoRoomFreeDialog details={refusal.details} flow={flow} onClose={onClose} />
      )}
      {refusal?.code === 'no_rooms' && (
        <Dialog
          icon={DoorClosed}
          title={t('bookings.panic.noRooms')}
          message={formatError(refusal)}
          onClose={onClose}
        >
          <Button variant="text" label={t('common.close')} onPress={onClose} />
        </Dialog>
      )}
      <ConflictSheet flow={flow} />
    </>
  );
}
