import { useBookLabel } from '../../hooks/useBookLabel';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRangeSelection } from '../../hooks/useRangeSelection';
import { parseRange } from '../../utils/time';
import { Button } from '../Button';
import { DayStrip } from '../DayStrip';
import { SheetAction } from '../SheetAction';
import { DayNotice } from './DayNotice';
import { DayTimeline } from './DayTimeline';
import { RangeChips } from './RangeChips';
import { TimezoneNote } from './TimezoneNote';

/**
 * Day, timeline, times and the Book button. `children` go above the button. A range that overlaps
 * can still be sent: the server decides, and a refusal leads to alternatives.
 */
export function BookingForm({ resource, ownBookings, view, flow, children }) {
  const selection = useRangeSelection(resource, view.selection, view.setSelection);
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
        ownRanges={ownBookings.map(parseRange)}
        onPress={selection.selectFreeRange}
      />
      <RangeChips type={resource.type} selection={selection} />
      <TimezoneNote instant={range.start} />
      {children}
      {flow.pendingResourceId === null && (
        <DayNotice
          selection={selection}
          type={resource.type}
          ownBookings={ownBookings}
          onShowBooking={view.showBooking}
          onShowAlternatives={view.showAlternatives}
        />
      )}
      <SheetAction>
        <Button
          testID="book-button"
          label={formatBookLabel(range)}
          disabled={!isOnline}
          isLoading={isOnline && (isDefaultPending || flow.pendingResourceId !== null)}
          onPress={() => flow.bookResource(resource, range)}
        />
      </SheetAction>
    </>
  );
}
