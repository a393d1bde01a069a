import { useState } from 'react';
import { changeRangeStart, getDefaultRange } from '../utils/bookings/defaultRange';
import { getLocalDate } from '../utils/time';
import { clampRange, moveRangeEnd, moveRangeToDate } from '../utils/timeRanges';
import { useNow, useOfficeTime } from './useClock';
import { useResourceDay } from './useResourceDay';

/**
 * The range to book in a resource's sheet. It starts as `initialRange`, or else as the default for
 * the free time on `initialDate`. Once shown, it does not follow other members' bookings.
 */
export function useRangeSelection(resource, { initialDate, initialRange }) {
  const now = useNow();
  const { timezone, today } = useOfficeTime();
  const [selection, setSelection] = useState({
    date: initialDate ?? today,
    range: initialRange,
    isChosen: Boolean(initialRange),
  });

  const fixedRange = selection.range && clampRange(selection.range, now);
  const date = fixedRange ? getLocalDate(fixedRange.start, timezone) : selection.date;
  const options = { type: resource.type, date, now, timezone };

  // A range that crosses midnight depends on the next day's bookings too.
  const day = useResourceDay(resource, date);
  const { end } = fixedRange ?? getDefaultRange({ ...options, busy: day.busy });
  const lastDay = useResourceDay(resource, getLocalDate(end - 1, timezone));
  const busy = day.busy && [
    ...day.busy,
    ...(lastDay.busy ?? []).filter(({ start }) => getLocalDate(start, timezone) > date),
  ];

  const isLoading = day.query.isPending || lastDay.query.isPending;
  const range = fixedRange ?? getDefaultRange({ ...options, busy });
  if (!fixedRange && !isLoading) setSelection({ ...selection, range });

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
