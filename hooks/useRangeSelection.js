import { useEffect } from 'react';
import {
  changeRangeStart,
  getDefaultRange,
  getNextFreeRange,
} from '../utils/bookings/defaultRange';
import { getLocalDate } from '../utils/time';
import { clampRange, moveRangeEnd, moveRangeToDate } from '../utils/timeRanges';
import { useNow, useOfficeTime } from './useClock';
import { useResourceDay } from './useResourceDay';

/**
 * The range to book in a resource's sheet, from the `RangeSelection` in `storedSelection`. Once
 * shown, it does not follow other members' bookings. A range that has ended is discarded.
 */
export function useRangeSelection(resource, storedSelection, setSelection) {
  const now = useNow();
  const { timezone, today } = useOfficeTime();
  const hasEnded = storedSelection.range?.end <= now;
  const selection = hasEnded ? { date: today, range: null, isChosen: false } : storedSelection;

  const fixedRange = selection.range && clampRange(selection.range, now);
  const defaultDate = selection.date > today ? selection.date : today;
  const date = fixedRange ? getLocalDate(fixedRange.start, timezone) : defaultDate;
  const options = { type: resource.type, date, now, timezone };
  const suggestRange = (intervals) =>
    selection.preferredRange
      ? getNextFreeRange(selection.preferredRange, { ...options, busy: intervals })
      : getDefaultRange({ ...options, busy: intervals });

  // A range that crosses midnight depends on the next day's bookings too.
  const day = useResourceDay(resource, date);
  const { end } = fixedRange ?? suggestRange(day.busy);
  const lastDay = useResourceDay(resource, getLocalDate(end - 1, timezone));
  const busy = day.busy && [
    ...day.busy,
    ...(lastDay.busy ?? []).filter(({ start }) => getLocalDate(start, timezone) > date),
  ];

  const isLoading = day.query.isPending || lastDay.query.isPending;
  const range = fixedRange ?? suggestRange(busy);
  useEffect(() => {
    if (!fixedRange && !isLoading) setSelection({ ...selection, range });
  });

  const selectRange = (newRange) => setSelection({ date, range: newRange, isChosen: true });

  function selectDate(newDate) {
    const newRange = selection.isChosen ? moveRangeToDate(range, newDate, timezone, now) : null;
    setSelection({ date: newDate, range: newRange, isChosen: Boolean(newRange) });
  }

  /** Selects the first free range from `earliestStart`. */
  function selectFreeRange(earliestStart) {
    const duration = resource.type === 'desk' ? undefined : range.end - range.start;
    selectRange(getDefaultRange({ ...options, busy, earliestStart, duration }));
  }

  return {
    date,
    range,
    busy,
    dayQuery: day.query,
    isDefaultPending: !fixedRange && isLoading,
    selectDate,
    selectFreeRange,
    selectStart: (start) =>
      selectRange(changeRangeStart({ type: resource.type, range, start, now })),
    selectEnd: (instant) => selectRange(moveRangeEnd(range, instant, timezone, now)),
    selectDuration: (duration) => selectRange({ start: range.start, end: range.start + duration }),
  };
}
