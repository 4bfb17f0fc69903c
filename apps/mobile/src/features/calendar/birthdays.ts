// A person's birthday and its yearly event are one fact. Write people and date events through these
// functions, which keep the two rows in step. Each can run inside `batchWrites` or `holdWrites`.

import type { NewRowFields, Row, RowFields } from "@keepdear/api";
import { v5 as uuidv5 } from "uuid";
import { MAX_TITLE_LENGTH } from "../../forms/schemas";
import { i18n } from "../../i18n/i18n";
import type { CalendarDate } from "../../lib/calendarDate";
import { truncateText } from "../../lib/text";
import type { Account } from "../../session/Account";
import { listRowsBy } from "../../sync/selectors";
import type { Table } from "../../sync/tables";
import type { DateEvent } from "./occurrences";

const BIRTHDAY_FIELDS = ["personId", "type", "repeatsYearly", "date", "yearKnown"] as const;

type Person = Row<"people">;
type WritableAccount = Pick<Account, "userId" | "writer" | "replica">;
type BirthdayCandidate = Pick<DateEvent, "type" | "repeatsYearly"> & { personId?: string | null };

export type Birthday = { date: CalendarDate; yearKnown: boolean };

export function isBirthdayEvent<Event extends BirthdayCandidate>(
  event: Event,
): event is Event & { personId: string } {
  return event.type === "birthday" && event.repeatsYearly && Boolean(event.personId);
}

/** Each partner can have a birthday event of their own under one shared person. */
export function listBirthdayEvents(events: Table<"date-events">, personId: string): DateEvent[] {
  return listRowsBy(events, "personId", personId).filter(isBirthdayEvent);
}

/** The birthday to show: the event's date, or the person's own field if no event is readable. */
export function getBirthday(events: Table<"date-events">, person: Person): Birthday | null {
  const [event] = listBirthdayEvents(events, person.id);
  if (event) return { date: event.date, yearKnown: event.yearKnown };
  return person.birthday ? { date: person.birthday, yearKnown: person.birthYearKnown } : null;
}

export function getBirthdayTitle(name: string): string {
  return truncateText(i18n.t("calendar.birthdayTitle", { name }), MAX_TITLE_LENGTH);
}

export function createPerson(
  account: WritableAccount,
  fields: NewRowFields<"people">,
  id?: string,
): Person {
  const person = account.writer.createRow("people", fields, id);
  if (person.birthday) copyBirthdayToEvents(account, person);
  return person;
}

/** A `patch` with `birthday` creates, moves or deletes the event. A default title follows `name`. */
export function updatePerson(
  account: WritableAccount,
  personId: string,
  patch: Partial<RowFields<"people">>,
): void {
  const { writer, replica } = account;
  const person = replica.getTables().people.get(personId);
  if (!person) {
    writer.updateRow("people", personId, patch); // Refuses the edit and keeps its text.
    return;
  }
  const {
    name = person.name,
    birthday = person.birthday,
    birthYearKnown = person.birthYearKnown,
  } = patch;
  writer.batchWrites(() => {
    writer.updateRow("people", personId, patch);
    for (const event of listStoredBirthdayEvents(account, personId)) {
      if (event.title !== getBirthdayTitle(person.name)) continue;
      writer.updateRow("date-events", event.id, { title: getBirthdayTitle(name) });
    }
    if (patch.birthday !== undefined || patch.birthYearKnown !== undefined) {
      copyBirthdayToEvents(account, { ...person, name, birthday, birthYearKnown });
    }
  });
}

export function createDateEvent(
  account: WritableAccount,
  fields: NewRowFields<"date-events">,
): DateEvent {
  const id = isBirthdayEvent(fields) ? findBirthdayEventId(account, fields.personId) : undefined;
  const event = account.writer.createRow("date-events", fields, id);
  copyBirthdayToPerson(account, event);
  return event;
}

export function updateDateEvent(
  account: WritableAccount,
  eventId: string,
  patch: Partial<RowFields<"date-events">>,
): void {
  const event = account.replica.getTables()["date-events"].get(eventId);
  if (!event) {
    account.writer.updateRow("date-events", eventId, patch); // Refuses the edit and keeps its text.
    return;
  }
  const {
    personId = event.personId,
    type = event.type,
    repeatsYearly = event.repeatsYearly,
    date = event.date,
    yearKnown = event.yearKnown,
  } = patch;
  const updatedEvent = { ...event, personId, type, repeatsYearly, date, yearKnown };
  account.writer.batchWrites(() => {
    account.writer.updateRow("date-events", eventId, patch);
    // The person may hold a correction by the partner, who cannot read a private event.
    if (BIRTHDAY_FIELDS.every((field) => updatedEvent[field] === event[field])) return;
    if (!isBirthdayEvent(updatedEvent) || personId !== event.personId) {
      clearPersonsBirthday(account, event);
    }
    copyBirthdayToPerson(account, updatedEvent);
  });
}

export function deleteDateEvent(account: WritableAccount, event: DateEvent): void {
  account.writer.batchWrites(() => {
    account.writer.deleteRow("date-events", event.id);
    clearPersonsBirthday(account, event);
  });
}

function listStoredBirthdayEvents({ replica }: WritableAccount, personId: string): DateEvent[] {
  return listBirthdayEvents(replica.getTables()["date-events"], personId);
}

/**
 * The ID that every device of the user derives, so that two offline phones create one event.
 * Undefined if an event that was edited into another kind of date still has that ID.
 */
function findBirthdayEventId(account: WritableAccount, personId: string): string | undefined {
  const id = uuidv5(personId, account.userId);
  return account.replica.getTables()["date-events"].has(id) ? undefined : id;
}

function copyBirthdayToEvents(account: WritableAccount, person: Person): void {
  const { writer, userId } = account;
  const { id: personId, birthday: date, birthYearKnown: yearKnown } = person;
  const events = listStoredBirthdayEvents(account, personId);
  for (const event of events) {
    if (date) writer.updateRow("date-events", event.id, { date, yearKnown });
    else if (event.ownerId === userId) writer.deleteRow("date-events", event.id);
  }
  if (!date || events.length > 0 || person.isProfile) return;
  const title = getBirthdayTitle(person.name);
  writer.createRow(
    "date-events",
    { personId, title, type: "birthday", date, yearKnown, repeatsYearly: true },
    findBirthdayEventId(account, personId),
  );
}

function copyBirthdayToPerson(account: WritableAccount, event: DateEvent): void {
  if (!isBirthdayEvent(event)) return;
  const { personId, date, yearKnown } = event;
  account.writer.updateRow("people", personId, { birthday: date, birthYearKnown: yearKnown });
  for (const { id } of listStoredBirthdayEvents(account, personId)) {
    account.writer.updateRow("date-events", id, { date, yearKnown });
  }
}

/** The birthday stays if the person is the partner's, or if another event still records it. */
function clearPersonsBirthday(account: WritableAccount, event: DateEvent): void {
  if (!isBirthdayEvent(event)) return;
  const person = account.replica.getTables().people.get(event.personId);
  const hasOtherEvent = listStoredBirthdayEvents(account, event.personId).length > 1;
  if (person?.ownerId !== account.userId || hasOtherEvent) return;
  account.writer.updateRow("people", person.id, { birthday: null, birthYearKnown: true });
}
