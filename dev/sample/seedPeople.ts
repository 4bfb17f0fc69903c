import type { NewRowFields, Row } from "@keepdear/api";
import { addMonths } from "@keepdear/mobile/src/lib/calendarDate";
import { v5 as uuidv5 } from "uuid";
import type { Seeder } from "./Seeder";

export type SamplePerson = Row<"people"> & { birthdayEventId: string };

export type SamplePeople = Record<"mum" | "tomas" | "nina" | "dad" | "jo", SamplePerson>;

export function seedPeople(seeder: Seeder): SamplePeople {
  function addPerson(
    fields: NewRowFields<"people">,
    { daysAhead, age }: { daysAhead: number; age: number },
  ): SamplePerson {
    const birthday = addMonths(seeder.getDate(daysAhead), -12 * age);
    const person = seeder.addRow("people", { ...fields, birthday });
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
  seeder.addRow("people", { name: "Gran", relation: "other", closeness: 3 });
  seeder.addRow("people", { name: "Ravi", relation: "colleague", closeness: 2 });
  seeder.addRow("people", { name: "Elif", relation: "colleague", closeness: 1 });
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
