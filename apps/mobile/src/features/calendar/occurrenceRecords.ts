import type { Row } from "@keepdear/api";
import { type CalendarDate, getDateInTimeZone } from "../../lib/calendarDate";
import { listRowsBy } from "../../sync/selectors";
import type { Tables } from "../../sync/tables";
import {
  type DateEvent,
  getCurrentOccurrence,
  getNearestOccurrence,
  getPreviousOccurrence,
  type Occurrence,
} from "./occurrences";

type RecordTables = Pick<Tables, "promises" | "albums" | "tasks">;

export type OccurrenceRecords = {
  promises: Row<"promises">[];
  albums: Row<"albums">[];
  plans: Row<"tasks">[];
};

/** The promises, albums and plans of an event whose own dates are nearest to `occurrence`. */
export function listOccurrenceRecords(
  tables: RecordTables,
  { event, date }: Occurrence,
  today: CalendarDate,
): OccurrenceRecords {
  const isNearest = (recordDate: CalendarDate): boolean =>
    getNearestOccurrence(event, recordDate) === date;
  return {
    promises: listRowsBy(tables.promises, "dateEventId", event.id).filter(({ givenOn, dueDate }) =>
      isNearest(givenOn ?? dueDate),
    ),
    albums: listRowsBy(tables.albums, "dateEventId", event.id).filter((album) =>
      isNearest(album.date),
    ),
    plans: listRowsBy(tables.tasks, "dateEventId", event.id).filter((plan) =>
      isNearest(getPlanDate(plan, event, today)),
    ),
  };
}

/** What was given, photographed and planned at the previous occurrence; null if there is none. */
export function getLastTime(
  tables: RecordTables,
  event: DateEvent,
  today: CalendarDate,
): (OccurrenceRecords & { date: CalendarDate }) | null {
  const date = getPreviousOccurrence(event, today);
  if (date === null) return null;
  const records = listOccurrenceRecords(tables, { event, date }, today);
  return { ...records, date, promises: records.promises.filter(({ givenOn }) => givenOn !== null) };
}

/** The ideas for the event's person that are not yet promised or given. */
export function listOpenIdeas(ideas: Tables["gift-ideas"], event: DateEvent): Row<"gift-ideas">[] {
  if (event.personId === null) return [];
  return listRowsBy(ideas, "personId", event.personId).filter(({ status }) => status === "idea");
}

/** An undated plan moves on to each coming occurrence until it is done. */
function getPlanDate(plan: Row<"tasks">, event: DateEvent, today: CalendarDate): CalendarDate {
  const lastOpenDate = plan.done ? getDateInTimeZone(new Date(plan.updatedAt), "UTC") : today;
  return plan.dueDate ?? getCurrentOccurrence(event, lastOpenDate);
}
