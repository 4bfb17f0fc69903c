import type { Services } from "../services/services";
import type { Unsubscribe } from "../services/subscription";
import { type CalendarDate, getDateInTimeZone } from "./calendarDate";

const MINUTE_MS = 60_000;

type TodayStore = {
  getToday(): CalendarDate;
  subscribe(listener: () => void): Unsubscribe;
};

/**
 * Tracks the device's date with one timer, which runs while there are listeners. It fires on each
 * minute, so midnight and a changed clock or time zone all take the same path.
 */
export function createTodayStore({
  clock,
  lifecycle,
}: Pick<Services, "clock" | "lifecycle">): TodayStore {
  const listeners = new Set<() => void>();
  const readToday = (): CalendarDate => getDateInTimeZone(clock.getNow(), clock.getTimeZone());
  let today = readToday();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribeFromLifecycle: Unsubscribe | undefined;

  function refreshToday(): void {
    clearTimeout(timer);
    timer = setTimeout(refreshToday, MINUTE_MS - (clock.getNow().getTime() % MINUTE_MS));
    const currentDate = readToday();
    if (currentDate === today) return;
    today = currentDate;
    for (const listener of listeners) listener();
  }

  return {
    getToday: () => today,
    subscribe(listener) {
      listeners.add(listener);
      if (listeners.size === 1) {
        unsubscribeFromLifecycle = lifecycle.subscribe(refreshToday);
        refreshToday();
      }
      return () => {
        listeners.delete(listener);
        if (listeners.size > 0) return;
        clearTimeout(timer);
        unsubscribeFromLifecycle?.();
      };
    },
  };
}
