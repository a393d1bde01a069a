import DoorClosed from 'lucide-react-native/icons/door-closed';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useBookingFlow } from '../../hooks/useBookingFlow';
import { useBookLabel } from '../../hooks/useBookLabel';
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

function useRefusalMessage({ resource, nextAvailableAt, isOtherBuilding }) {
  const { t } = useTranslation();
  const { formatTime, formatDuration } = useOfficeTime();
  const delay = parseInstant(nextAvailableAt) - useNow();
  const { name, floorName, buildingName } = resource;
  const location = isOtherBuilding ? `${floorName}, ${buildingName}` : floorName;

  if (isOtherBuilding && delay < MINUTE) return t('bookings.panic.freeNow', { name, location });
  const time = formatTime(nextAvailableAt);
  const duration = formatDuration(Math.max(delay, MINUTE));
  return t('bookings.panic.nextFree', { name, location, time, duration });
}

function OfferButton({ resource, range, flow, onDone }) {
  const { t } = useTranslation();
  const { timezone, today, formatTime } = useOfficeTime();
  const formatBookLabel = useBookLabel();
  const isOnline = useIsOnline();
  const isLaterToday = range.start > useNow() && getLocalDate(range.start, timezone) === today;
  const values = { name: resource.name, time: formatTime(range.start) };

  async function bookOffer() {
    await flow.bookResource(resource, range);
    onDone();
  }

  return (
    <Button
      label={isLaterToday ? t('bookings.panic.bookAt', values) : formatBookLabel(range)}
      disabled={!isOnline}
      isLoading={flow.pendingResourceId !== null}
      onPress={bookOffer}
    />
  );
}

function NoRoomFreeDialog({ details, flow, onClose }) {
  const { t } = useTranslation();
  const message = useRefusalMessage(details);
  const { resource, offer, nextAvailableAt } = details;
  return (
    <Dialog
      icon={Hourglass}
      title={t('bookings.panic.noneFree')}
      message={message}
      onClose={onClose}
    >
      <TimezoneNote instant={nextAvailableAt} align="center" />
      <OfflineNotice />
      {offer && (
        <OfferButton resource={resource} range={parseRange(offer)} flow={flow} onDone={onClose} />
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
