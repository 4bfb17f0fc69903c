import {
  addDays,
  addMonths,
  type CalendarDate,
  createDate,
  DAYS_PER_WEEK,
  getDateParts,
  getWeekday,
} from "../../lib/calendarDate";

export function getMonthStart(date: CalendarDate): CalendarDate {
  return createDate({ ...getDateParts(date), day: 1 });
}

export function getMonthEnd(monthStart: CalendarDate): CalendarDate {
  return addDays(addMonths(monthStart, 1), -1);
}

/** The whole weeks that cover a month, each starting on `firstWeekday` (0 is Sunday). */
export function listWeeks(monthStart: CalendarDate, firstWeekday: number): CalendarDate[][] {
  const leadingDayCount = (getWeekday(monthStart) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const dayCount = leadingDayCount + getDateParts(getMonthEnd(monthStart)).day;
  return Array.from({ length: Math.ceil(dayCount / DAYS_PER_WEEK) }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) =>
      addDays(monthStart, weekIndex * DAYS_PER_WEEK + dayIndex - leadingDayCount),
    ),
  );
}
