import { v5 as uuidv5 } from "uuid";
import { MAX_TITLE_LENGTH } from "../../forms/schemas";
import { type CalendarDate, isCalendarDate, UNKNOWN_YEAR } from "../../lib/calendarDate";
import { groupBy } from "../../lib/groupBy";
import { compareText, foldText, truncateText } from "../../lib/text";
import type { ContactBirthday, DeviceContact } from "../../services/contacts";
import type { Birthday } from "../calendar/birthdays";

/** Earlier years are placeholders, such as Apple's 1604. */
export const MIN_BIRTH_YEAR = 1901;

/** A contact or a stored person, reduced to what an import compares. */
export type NamedBirthday = { id: string; name: string; birthday: Birthday | null };

export type ImportCandidate = NamedBirthday & {
  /** `id` is that of a stored person, unless `status` is `new`. */
  status: "new" | "addsBirthday" | "stored";
  isPreselected: boolean;
};

/** Drops a year that cannot be the year of birth. Null if the day does not exist. */
export function parseBirthday(
  { year, month, day }: ContactBirthday,
  today: CalendarDate,
): Birthday | null {
  const monthDay = [month, day].map((part) => String(part).padStart(2, "0")).join("-");
  const date = `${year}-${monthDay}`;
  if (year !== null && year >= MIN_BIRTH_YEAR && isCalendarDate(date) && date <= today) {
    return { date, yearKnown: true };
  }
  const yearlessDate = `${UNKNOWN_YEAR}-${monthDay}`;
  return isCalendarDate(yearlessDate) ? { date: yearlessDate, yearKnown: false } : null;
}

/**
 * Merges the cards that an address book holds for one person, and sorts the result by name.
 * Each ID derives from the name and birthday, so a person is recognised after being renamed.
 */
export function mergeContacts(
  contacts: readonly DeviceContact[],
  { userId, today }: { userId: string; today: CalendarDate },
): NamedBirthday[] {
  const cards = contacts
    .map(({ name, birthday }) => ({
      name: truncateText(name.replaceAll("\0", "").trim(), MAX_TITLE_LENGTH),
      birthday: birthday && parseBirthday(birthday, today),
    }))
    .filter(({ name }) => name !== "")
    .sort((first, second) => rankBirthday(second.birthday) - rankBirthday(first.birthday));

  const mergedContacts: NamedBirthday[] = [];
  for (const [nameKey, namesakes] of groupBy(cards, getNameKey)) {
    const monthDays = new Set<string>();
    for (const card of namesakes) {
      const monthDay = getMonthDay(card.birthday);
      if (monthDays.has(monthDay) || (!card.birthday && monthDays.size > 0)) continue;
      monthDays.add(monthDay);
      // `uuidv5` throws on a lone surrogate, which `JSON.stringify` escapes.
      mergedContacts.push({ ...card, id: uuidv5(JSON.stringify([nameKey, monthDay]), userId) });
    }
  }
  return mergedContacts.sort((first, second) => compareText(first.name, second.name));
}

/** Pairs each of `contacts` with at most one of `people`. Different birthdays tell namesakes apart. */
export function listImportCandidates(
  contacts: readonly NamedBirthday[],
  people: readonly NamedBirthday[],
): ImportCandidate[] {
  const peopleById = new Map(people.map((person) => [person.id, person]));
  const peopleByName = groupBy(people, getNameKey);
  const matchedIds = new Set(contacts.map(({ id }) => id));

  return contacts.map((contact) => {
    const namesakes = peopleByName.get(getNameKey(contact)) ?? [];
    const unmatchedNamesakes = namesakes.filter(({ id }) => !matchedIds.has(id));
    const person = peopleById.get(contact.id) ?? findByBirthday(unmatchedNamesakes, contact);
    const hasBirthday = contact.birthday !== null;
    if (!person) {
      return { ...contact, status: "new", isPreselected: hasBirthday && namesakes.length === 0 };
    }
    matchedIds.add(person.id);
    return hasBirthday && person.birthday === null
      ? { ...contact, id: person.id, status: "addsBirthday", isPreselected: true }
      : { ...contact, ...person, status: "stored", isPreselected: false };
  });
}

function findByBirthday(
  namesakes: readonly NamedBirthday[],
  contact: NamedBirthday,
): NamedBirthday | undefined {
  return (
    namesakes.find(({ birthday }) => getMonthDay(birthday) === getMonthDay(contact.birthday)) ??
    namesakes.find(({ birthday }) => birthday === null || contact.birthday === null)
  );
}

/** Equal for "Anna Müller" and "MULLER, Anna". */
function getNameKey({ name }: { name: string }): string {
  const words = foldText(name).split(/[\s,.]+/);
  return words.filter(Boolean).sort().join(" ");
}

function getMonthDay(birthday: Birthday | null): string {
  return birthday?.date.slice("YYYY-".length) ?? "";
}

/** A more complete birthday ranks higher. */
function rankBirthday(birthday: Birthday | null): number {
  if (!birthday) return 0;
  return birthday.yearKnown ? 2 : 1;
}
