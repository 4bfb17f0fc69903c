import type { NewRowFields, Row } from "@keepdear/api";
import type { CalendarDate } from "../../lib/calendarDate";
import type { RowWriter } from "../../sync/RowWriter";

/** Creates a promise, and moves the idea that it came from along with it. */
export function createPromise(writer: RowWriter, fields: NewRowFields<"promises">): void {
  writer.batchWrites(() => {
    const promise = writer.createRow("promises", fields);
    setIdeaStatus(writer, promise, promise.done ? "given" : "promised");
  });
}

/** A promise starts private even if its idea is shared, since the gift may be for the partner. */
export function getPromiseFields(
  idea: Row<"gift-ideas">,
): Omit<NewRowFields<"promises">, "dueDate"> {
  const { id, personId, title, price, currency } = idea;
  return { giftIdeaId: id, personId, title, price, currency };
}

/** Marks `promise` as given on `givenOn`, or opens it again when `givenOn` is null. */
export function setPromiseGiven(
  writer: RowWriter,
  promise: Row<"promises">,
  givenOn: CalendarDate | null,
): void {
  writer.batchWrites(() => {
    writer.updateRow("promises", promise.id, { done: givenOn !== null, givenOn });
    setIdeaStatus(writer, promise, givenOn === null ? "promised" : "given");
  });
}

/** The idea of an open promise becomes available again. That of a given one stays given. */
export function deletePromise(writer: RowWriter, promise: Row<"promises">): void {
  writer.batchWrites(() => {
    writer.deleteRow("promises", promise.id);
    if (!promise.done) setIdeaStatus(writer, promise, "idea");
  });
}

function setIdeaStatus(
  writer: RowWriter,
  { giftIdeaId }: Row<"promises">,
  status: Row<"gift-ideas">["status"],
): void {
  if (giftIdeaId) writer.updateRow("gift-ideas", giftIdeaId, { status });
}
