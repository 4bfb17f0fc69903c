import type { Row } from "@keepdear/api";
import { v5 as uuidv5 } from "uuid";
import type { SeedContext } from "../seedContext";
import type { Seeder } from "./Seeder";

const MINUTE_MS = 60_000;

const PREFERENCES = [
  { kind: "allergy", label: "Kiwi" },
  { kind: "like", label: "Flat whites" },
  { kind: "like", label: "Old maps" },
  { kind: "like", label: "Cold water swims" },
  { kind: "dislike", label: "Novelty socks" },
  { kind: "size", label: "Jumper", value: "M" },
  { kind: "size", label: "Shoes", value: "EU 41" },
] as const;

const CHAT = [
  { isOwn: true, ageMinutes: 900, body: "Found the flat: https://stay.example/alfama" },
  { isOwn: false, ageMinutes: 898, body: "That balcony! Book it" },
  { isOwn: false, ageMinutes: 20, body: "Did you book the table for your mum?" },
  { isOwn: true, ageMinutes: 18, body: "Not yet. The harbour place or the Italian?" },
  { isOwn: false, ageMinutes: 17, body: "Harbour. She loved it last year" },
  { isOwn: false, ageMinutes: 16, body: "I'll do the cake this time" },
];

export function seedProfile(seeder: Seeder, name: string, birthday: string): Row<"people"> {
  const profile = seeder.addRow(
    "people",
    { name, birthday, isProfile: true, relation: "other", closeness: 3 },
    uuidv5("profile", seeder.userId),
  );
  for (const preference of PREFERENCES) {
    seeder.addRow("preferences", { ...preference, personId: profile.id });
  }
  return profile;
}

/** The last two messages are unread. */
export function seedChat({ server, services, seeder }: SeedContext, partnerId: string): void {
  const nowMs = services.clock.getNow().getTime();
  server.seedMessages(
    CHAT.map(({ isOwn, ageMinutes, body }) => ({
      senderId: isOwn ? seeder.userId : partnerId,
      sentAt: new Date(nowMs - ageMinutes * MINUTE_MS).toISOString(),
      body,
    })),
  );
}

export function seedSharedRows(user: Seeder, partner: Seeder): void {
  const visibility = "shared";
  for (const [seeder, title, type, dayOffset] of [
    [user, "Our anniversary", "anniversary", 23],
    [partner, "Winter swim", "tradition", 14],
  ] as const) {
    const date = seeder.getDate(dayOffset);
    seeder.addRow("date-events", { title, type, date, repeatsYearly: true, visibility });
  }
  for (const [seeder, title, assigneeId, dayOffset] of [
    [partner, "Book the table", user.userId, 2],
    [user, "Compare flights", partner.userId, 5],
    [user, "Bake the cake", partner.userId, 8],
    [partner, "Renew the parking permit", null, 20],
  ] as const) {
    seeder.addRow("tasks", { title, assigneeId, dueDate: seeder.getDate(dayOffset), visibility });
  }
}
