import type { Row } from "@keepdear/api";
import { type CalendarDate, compareDates } from "../../lib/calendarDate";

export const PROMISE_FILTERS = ["open", "overdue", "done"] as const;

export type PromiseFilter = (typeof PROMISE_FILTERS)[number];

/** Open promises come soonest first, and done ones latest first. Overdue ones are also open. */
export function filterPromises(
  promises: readonly Row<"promises">[],
  filter: PromiseFilter,
  today: CalendarDate,
): Row<"promises">[] {
  const getDate = (promise: Row<"promises">): CalendarDate => promise.givenOn ?? promise.dueDate;
  const matches = promises
    .filter(({ done, dueDate }) =>
      filter === "done" ? done : !done && (filter === "open" || dueDate < today),
    )
    .sort((first, second) => compareDates(getDate(first), getDate(second)));
  return filter === "done" ? matches.reverse() : matches;
}
