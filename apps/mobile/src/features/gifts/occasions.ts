import type { Row } from "@keepdear/api";
import { addDays, type CalendarDate } from "../../lib/calendarDate";
import { listUpcomingOccurrences } from "../calendar/occurrences";

const DAYS_UNTIL_DUE_WITHOUT_DATE = 30;

/** What a promise is for, and by when. */
export type Occasion = Pick<Row<"promises">, "dateEventId" | "dueDate">;

/** The next of `events`, or a month from `today` when none is ahead. */
export function proposeOccasion(
  events: readonly Row<"date-events">[],
  today: CalendarDate,
): Occasion {
  const [next] = listUpcomingOccurrences(events, today);
  if (next) return { dateEventId: next.event.id, dueDate: next.date };
  return { dateEventId: null, dueDate: addDays(today, DAYS_UNTIL_DUE_WITHOUT_DATE) };
}
