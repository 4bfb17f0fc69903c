import { addMonths } from "@keepdear/mobile/src/lib/calendarDate";
import type { Seeder } from "./Seeder";
import type { SamplePeople, SamplePerson } from "./seedPeople";

/** Dates, plans, gift ideas and promises. */
export function seedOccasions(seeder: Seeder, { mum, dad, jo, nina, tomas }: SamplePeople): void {
  seedBirthdayHistory(seeder, mum);

  seeder.addRow("date-events", {
    title: "Our anniversary",
    type: "anniversary",
    date: addMonths(seeder.getDate(23), -12 * 6),
    repeatsYearly: true,
  });
  const holiday = seeder.addRow("date-events", {
    title: "Midsummer",
    type: "tradition",
    date: seeder.getDate(162),
    repeatsYearly: true,
    budget: 15000,
    currency: "EUR",
  });
  const holidayGift = { dateEventId: holiday.id, dueDate: holiday.date, currency: "EUR" };
  seeder.addRow("promises", {
    ...holidayGift,
    personId: dad.id,
    title: "Pruning shears",
    price: 3800,
    bought: true,
  });
  seeder.addRow("promises", {
    ...holidayGift,
    personId: jo.id,
    title: "Picnic blanket",
    price: 6500,
  });
  seeder.addRow("promises", {
    personId: nina.id,
    title: "Concert tickets",
    dueDate: seeder.getDate(-2),
  });

  seeder.addRow("gift-ideas", {
    personId: tomas.id,
    title: "Pasta machine",
    price: 5900,
    currency: "EUR",
  });
  seeder.addRow("gift-ideas", { title: "Letterpress notebooks", note: "From the Saturday market" });
}

function seedBirthdayHistory(seeder: Seeder, person: SamplePerson): void {
  const personId = person.id;
  const dateEventId = person.birthdayEventId;
  const lastYear = addMonths(seeder.getDate(9), -12);

  seeder.addRow("promises", {
    personId,
    dateEventId,
    title: "Silk scarf",
    dueDate: lastYear,
    givenOn: lastYear,
    done: true,
  });
  seeder.addRow("tasks", {
    dateEventId,
    title: "Baked a lemon cake",
    dueDate: lastYear,
    done: true,
  });
  seeder.addRow("tasks", {
    dateEventId,
    title: "Ask Dad about the guest list",
    dueDate: seeder.getDate(-1),
    done: true,
  });
  seeder.addRow("tasks", { dateEventId, title: "Book the table", dueDate: seeder.getDate(2) });

  seeder.addRow("gift-ideas", {
    personId,
    title: "Pottery class for two",
    price: 9000,
    currency: "EUR",
  });
  seeder.addRow("gift-ideas", { personId, title: "Changing robe", price: 7500, currency: "EUR" });
  seeder.addRow("gift-ideas", { personId, title: "Signed first edition" });
}
