import { useState } from 'react';
import { getDefaultRange } from '../utils/bookings/defaultRange';
import { getInstant, getLocalDate, getLocalTime } from '../utils/time';
import { useNow, useOfficeTime } from './useClock';

/**
 * The inputs of a search. `date`, `startTime` and `duration` follow their defaults until chosen.
 * `filters` holds the query parameters that apply to the chosen type.
 */
export function useSearchCriteria(initialType) {
  const now = useNow();
  const { timezone, today } = useOfficeTime();
  const [inputs, setInputs] = useState({ type: initialType, minCapacity: 1 });
  const updateInputs = (changes) => setInputs((previous) => ({ ...previous, ...changes }));

  const { type, startTime, duration, minCapacity, mood, equipmentType } = inputs;
  const date = inputs.date > today ? inputs.date : today;
  const earliestStart = startTime && getInstant(date, startTime, timezone);
  const filtersByType = {
    desk: { mood },
    room: { mood, minCapacity },
    equipment: { equipmentType, includeBusy: true },
  };

  return {
    ...inputs,
    date,
    range: getDefaultRange({ type, date, now, timezone, earliestStart, duration }),
    filters: { type, ...filtersByType[type] },
    updateInputs,
    selectStart: (start) =>
      updateInputs({
        date: getLocalDate(start, timezone),
        startTime: getLocalTime(start, timezone),
      }),
  };
}
