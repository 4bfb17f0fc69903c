import {
  addDays,
  addMonths,
  type CalendarDate,
  createDate,
  getDateParts,
  getWeekday,
} from "../../lib/calendarDate";
import type { Occurrence } from "./occurrences";

const DAYS_PER_WEEK = 7;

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

/** Groups `occurrences` by the result of `getGroupDate`, keeping their order. */
export function groupOccurrences(
  occurrences: readonly Occurrence[],
  getGroupDate: (date: CalendarDate) => CalendarDate = (date) => date,
): Map<CalendarDate, Occurrence[]> {
  const groups = new Map<CalendarDate, Occurrence[]>();
  for (const occurrence of occurrences) {
    const groupDate = getGroupDate(occurrence.date);
    const group = groups.get(groupDate) ?? [];
    group.push(occurrence);
    groups.set(groupDate, group);
  }
  return groups;
}
