import { useMemo } from "react";
import { useServices } from "../services/ServicesContext";
import { type CalendarDate, getDateInTimeZone } from "./calendarDate";
import { getDateTimeFormat } from "./intlFormats";
import { useFormatters } from "./useFormatters";

type TimestampFormatters = {
  getLocalDate(timestamp: string): CalendarDate;
  /** "14:05" or "2:05 PM" */
  formatTime(timestamp: string): string;
};

/** Reads RFC 3339 timestamps in the device's time zone. */
export function useTimestampFormatters(): TimestampFormatters {
  const { locale } = useFormatters();
  const timeZone = useServices().clock.getTimeZone();
  return useMemo(() => {
    const timeFormat = getDateTimeFormat(locale, { hour: "numeric", minute: "2-digit", timeZone });
    return {
      getLocalDate: (timestamp) => getDateInTimeZone(new Date(timestamp), timeZone),
      formatTime: (timestamp) => timeFormat.format(new Date(timestamp)),
    };
  }, [locale, timeZone]);
}
