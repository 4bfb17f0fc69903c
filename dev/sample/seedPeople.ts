import type { NewRowFields, Row } from "@keepdear/api";
import { addMonths } from "@keepdear/mobile/src/lib/calendarDate";
import { v5 as uuidv5 } from "uuid";
import type { Seeder } from "./Seeder";

export type SamplePerson = Row<"people"> & { birthdayEventId: string };

export type SamplePeople = Record<"mum" | "tomas" | "nina" | "dad" | "jo", SamplePerson>;

/** An avatar's colour derives from its ID. These IDs spread the sample over all the colours. */
const IDS_BY_NAME: Record<string, string> = {
  Mum: "b27f1e5d-1f27-5a6f-953b-8c803b452642",
  Jo: "9382cb0e-8c0e-5396-878d-800c78f626ec",
  Dad: "27c7c534-c0b2-561a-af88-745c00772b62",
  Tomas: "583550fd-ce5e-5abc-b458-f622abbb0d1b",
  Nina: "a18c4362-bede-53d6-a614-57bee84d7fae",
  Gran: "b168975c-5a85-5779-ad1e-1dd1e2c2d3d5",
  Ravi: "61faf115-1c65-545e-8957-fdf56bd115c7",
  Elif: "bcdf5da4-19f2-55e4-bbec-8753a9fd4f0a",
};

export function seedPeople(seeder: Seeder): SamplePeople {
  const addPersonRow = (fields: NewRowFields<"people">): Row<"people"> =>
    seeder.addRow("people", fields, IDS_BY_NAME[fields.name]);

  function addPerson(
    fields: NewRowFields<"people">,
    { daysAhead, age }: { daysAhead: number; age: number },
  ): SamplePerson {
    const birthday = addMonths(seeder.getDate(daysAhead), -12 * age);
    const person = addPersonRow({ ...fields, birthday });
    const event = seeder.addRow(
      "date-events",
      {
        personId: person.id,
        title: `${person.name}'s birthday`,
        type: "birthday",
        date: birthday,
        repeatsYearly: true,
      },
      uuidv5(person.id, seeder.userId),
    );
    return { ...person, birthdayEventId: event.id };
  }

  const people = {
    mum: addPerson({ name: "Mum", relation: "parent", closeness: 5 }, { daysAhead: 9, age: 60 }),
    jo: addPerson({ name: "Jo", relation: "partner", closeness: 5 }, { daysAhead: 151, age: 33 }),
    dad: addPerson({ name: "Dad", relation: "parent", closeness: 4 }, { daysAhead: 96, age: 63 }),
    tomas: addPerson(
      { name: "Tomas", relation: "friend", closeness: 3 },
      { daysAhead: 35, age: 35 },
    ),
    nina: addPerson(
      { name: "Nina", relation: "friend", closeness: 4 },
      { daysAhead: 212, age: 31 },
    ),
  };
  addPersonRow({ name: "Gran", relation: "other", closeness: 3 });
  addPersonRow({ name: "Ravi", relation: "colleague", closeness: 2 });
  addPersonRow({ name: "Elif", relation: "colleague", closeness: 1 });
  seedPreferences(seeder, people.mum.id);
  return people;
}

function seedPreferences(seeder: Seeder, personId: string): void {
  const likes = ["Peonies", "Crime novels", "Dark chocolate", "Sea swimming", "Earl Grey"];
  const preferences: Omit<NewRowFields<"preferences">, "personId">[] = [
    { kind: "allergy", label: "Hazelnuts" },
    ...likes.map((label) => ({ kind: "like" as const, label })),
    { kind: "dislike", label: "Scented candles" },
    { kind: "dislike", label: "Surprise parties" },
    { kind: "size", label: "Shoes", value: "EU 39" },
    { kind: "size", label: "Ring", value: "54" },
    { kind: "link", label: "Blue stoneware jug", value: "https://pottery.example/jug" },
  ];
  for (const preference of preferences) seeder.addRow("preferences", { ...preference, personId });
}
