import type { DeviceContact } from "@keepdear/mobile/src/services/contacts";
import { seedSampleAccount } from "../sample/seedSampleAccount";
import type { Seed, SeedContext } from "../seedContext";

const GIVEN_NAMES =
  "Ada Bruno Chloé Dev Elif Farid Greta Hugo Inès Jonas Kaito Lena Mateo Noor Oskar".split(" ");
const FAMILY_NAMES = "Berg Costa Diallo Evans Fischer Haddad Ito Kowalski Moreau Novak".split(" ");
/** Most people in an address book are not close. */
const CLOSENESS_CYCLE = [5, 3, 1, 4, 2, 3, 2, 4, 1, 3, 2, 1, 2, 1, 3, 1];

function getName(index: number): string {
  const givenName = GIVEN_NAMES[index % GIVEN_NAMES.length] ?? "";
  const familyName = FAMILY_NAMES[Math.floor(index / GIVEN_NAMES.length) - 1];
  return familyName ? `${givenName} ${familyName}` : givenName;
}

function seedCrowd({ seeder }: SeedContext, personCount: number): void {
  for (let index = 0; index < personCount; index += 1) {
    const closeness = CLOSENESS_CYCLE[index % CLOSENESS_CYCLE.length] ?? 1;
    seeder.addRow("people", { name: getName(index), relation: "friend", closeness });
  }
}

const CONTACTS: DeviceContact[] = [
  { name: "Amara Okafor", birthday: { year: 1991, month: 3, day: 4 } },
  { name: "Ben Whitlock", birthday: { year: 1604, month: 7, day: 22 } },
  { name: "Gran", birthday: { year: 1941, month: 11, day: 2 } },
  { name: "Cleo Marchetti", birthday: null },
  { name: "Dentist", birthday: null },
  { name: "Maximiliane von Hohenberg-Castellanos", birthday: null },
  { name: "Mum", birthday: null },
].map((contact) => ({ ...contact, id: contact.name }));

export const scenarios: Record<string, Seed> = {
  "people-1": (context) => seedCrowd(context, 1),
  "people-12": (context) => seedCrowd(context, 12),
  "people-150": (context) => seedCrowd(context, 150),
  "people-long"({ seeder }) {
    const name = "Great-aunt Maximiliane von Hohenberg-Castellanos";
    const { id: personId } = seeder.addRow("people", { name, relation: "other", closeness: 4 });
    seeder.addRow("date-events", {
      personId,
      title: "The yearly walk around the lake with all the cousins",
      type: "tradition",
      date: seeder.getDate(123),
      repeatsYearly: true,
    });
    const label = "Second-hand bookshops that have a cat and serve proper coffee";
    seeder.addRow("preferences", { personId, kind: "like", label });
    seeder.addRow("preferences", {
      personId,
      kind: "size",
      label: "Winter walking boots",
      value: "EU 41, or 42 with thick socks",
    });
  },
  "contacts-300"({ services }) {
    const contacts = Array.from({ length: 300 }, (_, index) => ({
      id: String(index),
      name: getName(index),
      birthday: { year: 1990, month: (index % 12) + 1, day: (index % 28) + 1 },
    }));
    services.contacts.setContacts(contacts);
  },
  async contacts(context) {
    await seedSampleAccount(context);
    context.services.contacts.setContacts(CONTACTS);
  },
};
