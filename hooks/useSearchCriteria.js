import { useState } from 'react';
import { getSearchRange } from '../utils/bookings/defaultRange';
import { floorToStep, getLocalDate, getLocalTime } from '../utils/time';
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

  const { type, date, startTime, duration, minCapacity, mood, equipmentType } = inputs;
  const range = getSearchRange({ type, date, startTime, duration, now, timezone });
  const filtersByType = {
    desk: { mood },
    room: { mood, minCapacity },
    equipment: { equipmentType, includeBusy: true },
  };

  function selectStart(start) {
    const validStart = Math.max(start, floorToStep(now));
    updateInputs({
      date: getLocalDate(validStart, timezone),
      startTime: getLocalTime(validStart, timezone),
    });
  }

  function selectDuration(newDuration) {
    // The duration counts from the start that is shown, which is later than a passed `startTime`.
    if (startTime) selectStart(range.start);
    updateInputs({ duration: newDuration });
  }

  return {
    ...inputs,
    date: date > today ? date : today,
    range,
    filters: { type, ...filtersByType[type] },
    updateInputs,
    selectStart,
    selectDuration,
  };
}
