import type { CalendarDate } from "../../lib/calendarDate";
import { getDateTimeFormat } from "../../lib/intlFormats";

const REMINDER_TIME = "09:00:00";

/** The instant at which clocks in the IANA `timeZone` show 09:00 on `date`. */
export function getReminderInstant(date: CalendarDate, timeZone: string): Date {
  const wallClockMs = Date.parse(`${date}T${REMINDER_TIME}Z`);
  // The second lookup corrects for an offset change between the estimate and the result.
  const estimateMs = wallClockMs - getOffsetMs(wallClockMs, timeZone);
  return new Date(wallClockMs - getOffsetMs(estimateMs, timeZone));
}

function getOffsetMs(instantMs: number, timeZone: string): number {
  const parts = getDateTimeFormat("en-US", {
    timeZone,
    year: "numeric",
    month: "numeric",
    day: "numeric",
    hour: "numeric",
    minute: "numeric",
    hour12: false,
  }).formatToParts(instantMs);
  const getPart = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find((part) => part.type === type)?.value);
  // With `hour12: false`, some engines format midnight as hour 24.
  const hour = getPart("hour") % 24;
  return (
    Date.UTC(getPart("year"), getPart("month") - 1, getPart("day"), hour, getPart("minute")) -
    instantMs
  );
}
