import type { Row } from "@keepdear/api";
import {
  addDays,
  type CalendarDate,
  compareDates,
  countDaysBetween,
  getDateParts,
  setYear,
} from "../../lib/calendarDate";
import { compareText } from "../../lib/text";

export const MAX_REMINDER_DAYS = 90;

export type DateEvent = Row<"date-events">;

/** The fields of a date event that decide when it occurs. */
export type Recurrence = Pick<DateEvent, "date" | "yearKnown" | "repeatsYearly">;

/** One day on which `event` takes place. */
export type Occurrence = { event: DateEvent; date: CalendarDate };

/** The first occurrence on or after `today`, or null for a past date that does not repeat. */
export function getNextOccurrence(event: Recurrence, today: CalendarDate): CalendarDate | null {
  if (!event.repeatsYearly) return event.date >= today ? event.date : null;
  if (event.yearKnown && event.date >= today) return event.date;
  const { year } = getDateParts(today);
  const thisYearsDate = setYear(event.date, year);
  return thisYearsDate >= today ? thisYearsDate : setYear(event.date, year + 1);
}

/**
 * The occurrence before the next one, or null if `event` does not repeat. It may precede
 * `event.date`, because a tradition is usually entered with its coming date.
 */
export function getPreviousOccurrence(event: Recurrence, today: CalendarDate): CalendarDate | null {
  const nextDate = getNextOccurrence(event, today);
  if (!event.repeatsYearly || nextDate === null) return null;
  return setYear(event.date, getDateParts(nextDate).year - 1);
}

/** The occurrence that a gift, album or plan dated `date` belongs to. A tie goes to the later. */
export function getNearestOccurrence(event: Recurrence, date: CalendarDate): CalendarDate {
  if (!event.repeatsYearly) return event.date;
  const { year } = getDateParts(date);
  const getDistance = (candidate: CalendarDate): number =>
    Math.abs(countDaysBetween(date, candidate));
  return [year - 1, year, year + 1]
    .map((candidateYear) => setYear(event.date, candidateYear))
    .reduce((nearest, candidate) =>
      getDistance(candidate) <= getDistance(nearest) ? candidate : nearest,
    );
}

/** Calendar days until the next occurrence: 0 all day on the date itself. */
export function getCountdown(event: Recurrence, today: CalendarDate): number | null {
  const nextDate = getNextOccurrence(event, today);
  return nextDate === null ? null : countDaysBetween(today, nextDate);
}

/** The years completed on `occurrenceDate`, or null if the year is unknown or none has passed. */
export function getAge(event: Recurrence, occurrenceDate: CalendarDate): number | null {
  const age = getDateParts(occurrenceDate).year - getDateParts(event.date).year;
  return event.yearKnown && age > 0 ? age : null;
}

/** The next occurrence of each of `events` that has one, soonest first. */
export function listUpcomingOccurrences(
  events: readonly DateEvent[],
  today: CalendarDate,
): Occurrence[] {
  return events
    .flatMap((event) => {
      const date = getNextOccurrence(event, today);
      return date === null ? [] : [{ event, date }];
    })
    .sort(compareOccurrences);
}

/** The occurrences of `events` from `start` to `end` inclusive, soonest first. */
export function listOccurrencesBetween(
  events: readonly DateEvent[],
  start: CalendarDate,
  end: CalendarDate,
): Occurrence[] {
  const occurrences: Occurrence[] = [];
  for (const event of events) {
    let date = getNextOccurrence(event, start);
    while (date !== null && date <= end) {
      occurrences.push({ event, date });
      date = getNextOccurrence(event, addDays(date, 1));
    }
  }
  return occurrences.sort(compareOccurrences);
}

/** The occurrence that stands for `event` today: the next one, or else the one that has passed. */
export function getCurrentOccurrence(event: Recurrence, today: CalendarDate): CalendarDate {
  return getNextOccurrence(event, today) ?? event.date;
}

/** The soonest occurrence among the events of the person `personId`. */
export function findPersonsNextOccurrence(
  events: readonly DateEvent[],
  personId: string,
  today: CalendarDate,
): Occurrence | undefined {
  const personsEvents = events.filter((event) => event.personId === personId);
  return listUpcomingOccurrences(personsEvents, today)[0];
}

function compareOccurrences(first: Occurrence, second: Occurrence): number {
  return (
    compareDates(first.date, second.date) || compareText(first.event.title, second.event.title)
  );
}
