import type { ContactBirthday } from "../../services/contacts";
import {
  listImportCandidates,
  mergeContacts,
  type NamedBirthday,
  parseBirthday,
} from "./importCandidates";

const today = "2027-01-10";
const userId = "0b0f6a52-6f3b-4f0e-9d0a-3f6d1c2b7e11";
const MAY_20 = { year: 1992, month: 5, day: 20 };
const JUNE_1 = { year: 1960, month: 6, day: 1 };

function mergeCards(...cards: [string, ContactBirthday | null][]): NamedBirthday[] {
  const contacts = cards.map(([name, birthday], index) => ({ id: String(index), name, birthday }));
  return mergeContacts(contacts, { userId, today });
}

function createPerson(name: string, date: string | null): NamedBirthday {
  return { id: `stored-${name}`, name, birthday: date ? { date, yearKnown: true } : null };
}

describe("parseBirthday", () => {
  test("keeps a real year", () => {
    expect(parseBirthday(MAY_20, today)).toEqual({ date: "1992-05-20", yearKnown: true });
  });

  test.each([null, 1604, 1900, 0, 2030])("reads the year %p as unknown", (year) => {
    expect(parseBirthday({ ...MAY_20, year }, today)).toEqual({
      date: "2000-05-20",
      yearKnown: false,
    });
  });

  test("keeps 29 February of a common year without the year", () => {
    expect(parseBirthday({ year: 1991, month: 2, day: 29 }, today)?.date).toBe("2000-02-29");
  });

  test.each([
    [4, 31],
    [13, 1],
    [0, 0],
  ])("rejects month %i, day %i", (month, day) => {
    expect(parseBirthday({ year: 1990, month, day }, today)).toBeNull();
  });
});

describe("mergeContacts", () => {
  test("merges one person's cards into the most complete", () => {
    const contacts = mergeCards(
      ["MULLER, Anna", null],
      ["Anna Muller", { ...MAY_20, year: null }],
      ["Anna Müller", MAY_20],
    );

    expect(contacts).toMatchObject([{ name: "Anna Müller", birthday: { date: "1992-05-20" } }]);
  });

  test("keeps namesakes with different birthdays apart", () => {
    const contacts = mergeCards(["Anna Berg", MAY_20], ["Anna Berg", JUNE_1]);

    expect(new Set(contacts.map(({ id }) => id)).size).toBe(2);
  });

  test("shortens a name to the 200 characters that the server accepts", () => {
    expect(mergeCards(["a".repeat(300), null])[0]?.name).toHaveLength(200);
  });
});

describe("listImportCandidates", () => {
  test("preselects only the contacts with a birthday", () => {
    const candidates = listImportCandidates(mergeCards(["Anna", MAY_20], ["Ben", null]), []);

    expect(candidates.map(({ isPreselected }) => isPreselected)).toEqual([true, false]);
  });

  test("recognises a person who was added by hand", () => {
    const people = [createPerson("Berg Anna", "1992-05-20")];

    expect(listImportCandidates(mergeCards(["Anna Berg", MAY_20]), people)).toMatchObject([
      { id: "stored-Berg Anna", status: "stored" },
    ]);
  });

  test("recognises an imported person who was renamed", () => {
    const contacts = mergeCards(["Anna Berg", MAY_20]);
    const people = contacts.map((contact) => ({ ...contact, name: "Mum" }));

    expect(listImportCandidates(contacts, people)).toMatchObject([{ status: "stored" }]);
  });

  test("offers a birthday that a stored person lacks, from one namesake only", () => {
    const contacts = mergeCards(["Anna", MAY_20], ["Anna", JUNE_1]);

    const candidates = listImportCandidates(contacts, [createPerson("Anna", null)]);

    expect(candidates.map(({ status }) => status)).toEqual(["addsBirthday", "new"]);
  });

  test("offers a stored person's namesake with another birthday, but unselected", () => {
    const people = [createPerson("Anna", "1960-06-01")];

    expect(listImportCandidates(mergeCards(["Anna", MAY_20]), people)).toMatchObject([
      { status: "new", isPreselected: false },
    ]);
  });
});
