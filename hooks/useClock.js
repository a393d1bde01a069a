import { useEffect, useMemo } from 'react';
import { getServerTime, useClockStore } from '../stores/clockStore';
import { addDays, getLocalDate } from '../utils/time';
import { createTimeFormatter } from '../utils/timeFormatter';
import { useOrganisation } from './useAccount';
import { useTranslation } from './useTranslation';

const TICK_INTERVAL = 15_000;

/** Advances `useNow` on each quarter of the server's minute. Mounted once. */
export function useClockTicks() {
  const offset = useClockStore((state) => state.offset);
  useEffect(() => {
    let timer;
    function tick() {
      useClockStore.getState().updateNow();
      timer = setTimeout(tick, TICK_INTERVAL - (getServerTime() % TICK_INTERVAL));
    }
    tick();
    return () => clearTimeout(timer);
  }, [offset]);
}

/** The server's time, at most 15 s old. */
export function useNow() {
  return useClockStore((state) => state.now);
}

/** The organisation's `timezone`, `today` and `lastBookableDate`, with the time formatters. */
export function useOfficeTime() {
  const { timezone, maxBookingDays } = useOrganisation();
  const { t, language } = useTranslation();
  const today = useClockStore((state) => getLocalDate(state.now, timezone));
  return useMemo(
    () => ({
      timezone,
      today,
      lastBookableDate: addDays(today, maxBookingDays),
      ...createTimeFormatter({ timezone, today, language, t }),
    }),
    [timezone, today, maxBookingDays, language, t],
  );
}
