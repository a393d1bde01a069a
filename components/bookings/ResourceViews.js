import Ban from 'lucide-react-native/icons/ban';
import Info from 'lucide-react-native/icons/info';
import { useNow, useOfficeTime } from '../../hooks/useClock';
import { useResourceDay } from '../../hooks/useResourceDay';
import { useTranslation } from '../../hooks/useTranslation';
import { getDefaultRange } from '../../utils/bookings/defaultRange';
import { getLocalDate, parseRange } from '../../utils/time';
import { Button } from '../Button';
import { ResourceFaults } from '../faults/ResourceFaults';
import { Notice } from '../Notice';
import { ColleagueCard } from '../people/ColleagueCard';
import { AlternativeList } from './AlternativeList';
import { BookingForm } from './BookingForm';
import { DayTimeline } from './DayTimeline';
import { OwnBookingCard } from './OwnBookingCard';

/** The Map's `range`, or else the range that the member would book today. */
function useSearchedRange(resource, range) {
  const { timezone, today } = useOfficeTime();
  const now = useNow();
  return range ?? getDefaultRange({ type: resource.type, date: today, now, timezone });
}

/** The timeline of the day of `range` and the way from there to the form. */
function OtherTimes({ resource, range, overview, view }) {
  const { t } = useTranslation();
  const date = getLocalDate(range.start, useOfficeTime().timezone);
  const { busy } = useResourceDay(resource, date);
  if (!resource.bookable) return null;
  return (
    <>
      <DayTimeline
        range={range}
        isRangeShown={false}
        busy={busy}
        ownRanges={overview.ownBookings.map(parseRange)}
      />
      <Button
        variant="secondary"
        isCompact
        label={t('bookings.sheet.bookOtherTime')}
        onPress={() => view.showForm(date)}
      />
    </>
  );
}

function FormView({ resource, overview, view, flow }) {
  const { colleague } = overview;
  return (
    <>
      <BookingForm resource={resource} ownBookings={overview.ownBookings} view={view} flow={flow}>
        <ResourceFaults resource={resource} faults={overview.faults} />
      </BookingForm>
      {colleague && (
        <ColleagueCard
          membershipId={colleague.membershipId}
          interval={colleague}
          onBookNearby={() => view.showAlternatives(colleague)}
        />
      )}
    </>
  );
}

function BookingView({ resource, overview, view }) {
  const range = parseRange(view.booking);
  return (
    <>
      <OwnBookingCard booking={view.booking} />
      <ResourceFaults resource={resource} faults={overview.faults} />
      <OtherTimes resource={resource} range={range} overview={overview} view={view} />
    </>
  );
}

function ColleagueView({ resource, range, overview, view }) {
  const searchedRange = useSearchedRange(resource, range);
  return (
    <>
      <ColleagueCard
        membershipId={overview.colleague.membershipId}
        interval={overview.colleague}
        onBookNearby={() => view.showAlternatives(searchedRange)}
      />
      <ResourceFaults resource={resource} faults={overview.faults} />
      <OtherTimes resource={resource} range={searchedRange} overview={overview} view={view} />
    </>
  );
}

function AlternativesView({ resource, view, flow }) {
  const { t } = useTranslation();
  const { range } = view.request;
  const showForm = () => view.showFormNear(view.selection.range ?? range);
  return (
    <>
      <AlternativeList resource={resource} range={range} flow={flow} />
      <Button variant="secondary" isCompact label={t('bookings.otherTime')} onPress={showForm} />
    </>
  );
}

function OutOfServiceView({ resource, range, overview, view: { booking }, flow }) {
  const { t } = useTranslation();
  const searchedRange = useSearchedRange(resource, booking ? parseRange(booking) : range);
  const message = booking
    ? t('bookings.outOfService.holder')
    : t('bookings.outOfService.unbookable');
  return (
    <>
      <Notice tone={booking ? 'warning' : 'neutral'} icon={Ban} message={message} />
      <ResourceFaults resource={resource} faults={overview.faults} />
      {booking && <OwnBookingCard booking={booking} />}
      {resource.bookable && (
        <AlternativeList resource={resource} range={searchedRange} flow={flow} />
      )}
    </>
  );
}

function NotBookableView({ resource, overview }) {
  const { t } = useTranslation();
  return (
    <>
      <Notice tone="neutral" icon={Info} message={t('bookings.sheet.notBookable')} />
      <ResourceFaults resource={resource} faults={overview.faults} />
    </>
  );
}

/** The middle of the Resource sheet, by the name that `useSheetView` chooses. */
export const RESOURCE_VIEWS = {
  form: FormView,
  booking: BookingView,
  colleague: ColleagueView,
  alternatives: AlternativesView,
  outOfService: OutOfServiceView,
  notBookable: NotBookableView,
};
