import { type CalendarDate, getWallClockMs } from "../../lib/calendarDate";

const REMINDER_TIME = "09:00:00";

/** The instant at which clocks in the IANA `timeZone` show 09:00 on `date`. */
export function getReminderInstant(date: CalendarDate, timeZone: string): Date {
  const wallClockMs = Date.parse(`${date}T${REMINDER_TIME}Z`);
  // The second lookup corrects for an offset change between the estimate and the result.
  const estimateMs = wallClockMs - getOffsetMs(wallClockMs, timeZone);
  return new Date(wallClockMs - getOffsetMs(estimateMs, timeZone));
}

function getOffsetMs(instantMs: number, timeZone: string): number {
  return getWallClockMs(instantMs, timeZone) - instantMs;
}
