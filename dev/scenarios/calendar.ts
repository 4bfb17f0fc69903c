import { addMonths } from "@keepdear/mobile/src/lib/calendarDate";
import { linkPartner } from "../sample/linkPartner";
import { seedPhotos } from "../sample/seedPhotos";
import { seedSampleAccount } from "../sample/seedSampleAccount";
import type { Seed, SeedContext } from "../seedContext";

const LONG_NAME = "Great-aunt Wilhelmina Featherstonehaugh-Papadopoulos";

/** The sample account in a couple, with a fuller month that includes the partner's dates. */
async function seedBusyMonth(context: SeedContext): Promise<void> {
  const { seeder } = context;
  const partnerSeeder = linkPartner(context);
  seedSampleAccount(context);
  await seedPhotos(context);
  const shared = { visibility: "shared" } as const;
  const yearly = { type: "tradition", repeatsYearly: true } as const;
  const once = { type: "other", repeatsYearly: false } as const;
  seeder.addRow("date-events", { ...yearly, title: "Winter swim", date: seeder.getDate(14) });
  seeder.addRow("date-events", { ...once, title: "Housewarming", date: seeder.getDate(-6) });
  for (const title of ["Jo's exhibition opens", "Dinner with the Okafors"]) {
    partnerSeeder.addRow("date-events", { ...once, ...shared, title, date: seeder.getDate(20) });
  }
  partnerSeeder.addRow("tasks", {
    ...shared,
    title: "Collect the frames",
    assigneeId: seeder.userId,
  });
}

function seedLongNames({ seeder }: SeedContext): void {
  const person = seeder.addRow("people", { name: LONG_NAME, relation: "other", closeness: 3 });
  const event = seeder.addRow("date-events", {
    personId: person.id,
    title: `${LONG_NAME}'s birthday`,
    type: "birthday",
    date: addMonths(seeder.getDate(123), -12 * 101),
    repeatsYearly: true,
    budget: 120_000,
    currency: "EUR",
  });
  const gift = { personId: person.id, dateEventId: event.id, currency: "EUR" };
  const lastYear = addMonths(seeder.getDate(123), -12);
  seeder.addRow("promises", {
    ...gift,
    title: "A hand-bound album of every postcard she sent from Thessaloniki",
    dueDate: lastYear,
    givenOn: lastYear,
    done: true,
  });
  seeder.addRow("promises", {
    ...gift,
    title: "Two nights at the lighthouse hotel, with the ferry and dinner",
    dueDate: seeder.getDate(123),
    price: 148_050,
  });
  seeder.addRow("date-events", {
    title: "The evening we got lost in Lisbon and found the best sardines of our lives",
    type: "anniversary",
    date: addMonths(seeder.getDate(300), -12 * 12),
    repeatsYearly: true,
  });
}

export const scenarios: Record<string, Seed> = {
  "calendar-busy": seedBusyMonth,
  "calendar-long-names": seedLongNames,
  "calendar-today": (context) => {
    seedSampleAccount(context);
    context.services.clock.advance(9 * 24 * 60 * 60 * 1000);
  },
  "calendar-notifications-off": (context) => {
    seedSampleAccount(context);
    context.services.push.setPermission("denied");
  },
  "home-without-dates": ({ seeder }) => {
    seeder.addRow("tasks", { title: "Post the parcel", dueDate: seeder.getDate(1) });
  },
};
