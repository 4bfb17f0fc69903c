import { useSyncExternalStore } from "react";
import { useServices } from "../services/ServicesContext";
import type { CalendarDate } from "./calendarDate";
import { memoizeByInstance } from "./memoizeByInstance";
import { createTodayStore } from "./todayStore";

const getTodayStore = memoizeByInstance(createTodayStore);

/** The device's date. It changes at midnight, on foreground and with the time zone. */
export function useToday(): CalendarDate {
  const store = getTodayStore(useServices());
  return useSyncExternalStore(store.subscribe, store.getToday);
}
