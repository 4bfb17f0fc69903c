import dayjs, { type Dayjs } from "dayjs";
import utc from "dayjs/plugin/utc";
import { getDateTimeFormat } from "./intlFormats";

dayjs.extend(utc);

/** A day as `YYYY-MM-DD`, in no time zone. Two of them compare correctly as strings. */
export type CalendarDate = string;

export type DateParts = {
  year: number;
  /** From 1 (January) to 12. */
  month: number;
  day: number;
};

/** The stored year of a date whose year is unknown. It is a leap year, so 29 February fits. */
export const UNKNOWN_YEAR = 2000;

export const DAYS_PER_WEEK = 7;

const DATE_PATTERN = "YYYY-MM-DD";

/** UTC has no offset changes, so every day in it is 24 hours long. */
function parseDate(date: CalendarDate): Dayjs {
  return dayjs.utc(`${date}T00:00:00Z`);
}

export function isCalendarDate(text: string): boolean {
  return parseDate(text).format(DATE_PATTERN) === text;
}

/** Earlier first. On Hermes, `localeCompare` would make a platform call for each pair. */
export function compareDates(first: CalendarDate, second: CalendarDate): number {
  return Number(first > second) - Number(first < second);
}

/** Earlier first, and those without a date last. */
export function compareDueDates(first: CalendarDate | null, second: CalendarDate | null): number {
  if (first === null || second === null) return Number(first === null) - Number(second === null);
  return compareDates(first, second);
}

export function getDateParts(date: CalendarDate): DateParts {
  const parsedDate = parseDate(date);
  return { year: parsedDate.year(), month: parsedDate.month() + 1, day: parsedDate.date() };
}

/** Builds a date from parts. A day past the month's end becomes its last day. */
export function createDate({ year, month, day }: DateParts): CalendarDate {
  const monthStart = dayjs
    .utc(0)
    .year(year)
    .month(month - 1);
  return monthStart.date(Math.min(day, monthStart.daysInMonth())).format(DATE_PATTERN);
}

/** Moves `date` to `year`. 29 February becomes 28 February in a common year. */
export function setYear(date: CalendarDate, year: number): CalendarDate {
  // This runs for every yearly date on each edit, so only 29 February is parsed.
  const monthDay = date.slice(-"-MM-DD".length);
  if (monthDay === "-02-29") return createDate({ year, month: 2, day: 29 });
  return String(year).padStart(4, "0") + monthDay;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return parseDate(date).add(dayCount, "day").format(DATE_PATTERN);
}

/** Adds whole months. A day past the resulting month's end becomes its last day. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return parseDate(date).add(monthCount, "month").format(DATE_PATTERN);
}

/** The number of days from `start` to `end`; negative when `end` is earlier. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return parseDate(end).diff(parseDate(start), "day");
}

/** The day of the week, from 0 (Sunday) to 6. */
export function getWeekday(date: CalendarDate): number {
  return parseDate(date).day();
}

/** The date and time in the IANA `timeZone` at `instant`, to the minute, as a UTC timestamp. */
export function getWallClockMs(instant: Date | number, timeZone: string): number {
  const text = getDateTimeFormat("en-US", {
    timeZone,
    year: "numeric",
    month: "numeric",
    day: "numeric",
    hour: "numeric",
    minute: "numeric",
  }).format(instant);
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = text.split(/\D+/).map(Number);
  // iOS lets the user's 24-hour setting override the hour cycle, so the text decides.
  const hourOfDay = /[AP]M/.test(text) ? (hour % 12) + (text.includes("PM") ? 12 : 0) : hour;
  return Date.UTC(year, month - 1, day, hourOfDay, minute);
}

/** The date that a wall calendar in the IANA `timeZone` shows at `instant`. */
export function getDateInTimeZone(instant: Date, timeZone: string): CalendarDate {
  return dayjs.utc(getWallClockMs(instant, timeZone)).format(DATE_PATTERN);
}

const DATE_STYLES = {
  /** 19 January */
  dayMonth: { day: "numeric", month: "long" },
  /** 19 January 2027 */
  dayMonthYear: { day: "numeric", month: "long", year: "numeric" },
  /** Tuesday 19 January */
  weekdayDayMonth: { weekday: "long", day: "numeric", month: "long" },
  /** Tuesday 19 January 2027 */
  full: { weekday: "long", day: "numeric", month: "long", year: "numeric" },
  /** January 2027 */
  monthYear: { month: "long", year: "numeric" },
  /** January */
  month: { month: "long" },
  /** Tuesday */
  weekday: { weekday: "long" },
  /** T */
  weekdayInitial: { weekday: "narrow" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export function formatCalendarDate(date: CalendarDate, style: DateStyle, locale: string): string {
  return getDateTimeFormat(locale, {
    ...DATE_STYLES[style],
    calendar: "gregory",
    timeZone: "UTC",
  }).format(parseDate(date).toDate());
}
