import { randomUUID } from "node:crypto";
import { ACCESS_FIELDS, type ResourceName } from "@keepdear/api";
import type { AxiosResponse } from "axios";
import { type Account, getResponseBody } from "../../support/client";

export type Fields = Record<string, unknown>;
export type TestRow = Fields & { id: string; updatedAt: string };

/** The fields that a new row of each resource requires, apart from its parent. */
export const REQUIRED_FIELDS = {
  people: { name: "Ana", relation: "friend", closeness: 3 },
  preferences: { kind: "like", label: "Tea" },
  "preference-shares": {},
  "date-events": { title: "Wedding", type: "anniversary", date: "2020-02-29", repeatsYearly: true },
  "gift-ideas": { title: "Teapot", status: "idea" },
  promises: { title: "Scarf", dueDate: "2027-05-20", done: false },
  wishlists: { title: "Birthday" },
  "wish-items": { title: "Lamp", currency: "EUR", priority: 2, splittable: false, archived: false },
  goals: { title: "Lisbon" },
  stages: { title: "Plan", order: 0 },
  tasks: { title: "Book a table", done: false },
  "goal-ideas": { text: "Take the tram" },
  albums: { title: "Summer", date: "2026-07-12" },
  photos: { width: 40, height: 20 },
} satisfies Record<ResourceName, Fields>;

export const PARENTS: Partial<Record<ResourceName, { field: string; resource: ResourceName }>> = {
  preferences: { field: "personId", resource: "people" },
  "preference-shares": { field: "personId", resource: "people" },
  "wish-items": { field: "wishlistId", resource: "wishlists" },
  stages: { field: "goalId", resource: "goals" },
  "goal-ideas": { field: "goalId", resource: "goals" },
  photos: { field: "albumId", resource: "albums" },
};

/** Times in the past, so that the server clamps none of them. */
export const EARLIER = "2024-01-01T10:00:00.000Z";
export const CREATED = "2024-01-02T10:00:00.000Z";
export const LATER = "2024-01-03T10:00:00.000Z";

/** Creates a row at `CREATED`. A missing parent is created too, with the same `visibility`. */
export async function createRow(
  account: Account,
  resource: ResourceName,
  fields: Fields = {},
): Promise<TestRow> {
  const parent = PARENTS[resource];
  const parentFields =
    parent && !(parent.field in fields)
      ? {
          [parent.field]: (
            await createRow(account, parent.resource, { visibility: fields.visibility })
          ).id,
        }
      : {};
  return account.putRow(resource, {
    ...REQUIRED_FIELDS[resource],
    ...parentFields,
    updatedAt: CREATED,
    ...fields,
  });
}

/** Sends `row` with `changes`, at `LATER` by default. Like the app, it omits unchanged access fields. */
export function sendPut(
  account: Account,
  resource: ResourceName,
  row: Fields,
  changes: Fields = {},
): Promise<AxiosResponse> {
  const { id = randomUUID(), ...fields } = Object.fromEntries(
    Object.entries(row).filter(([field]) => !ACCESS_FIELDS.includes(field)),
  );
  return account.http.put(`/v1/${resource}/${id}`, { ...fields, updatedAt: LATER, ...changes });
}

export function sendDelete(
  account: Account,
  resource: ResourceName,
  id: string,
  updatedAt = LATER,
): Promise<AxiosResponse> {
  return account.http.delete(`/v1/${resource}/${id}`, { params: { updatedAt } });
}

export function pullChanges(account: Account, cursor?: string): Promise<AxiosResponse["data"]> {
  return getResponseBody(account.http.get("/v1/changes", { params: { cursor } }));
}

/** The row as the account's full snapshot holds it. */
export async function findPulledRow(account: Account, id: string): Promise<TestRow | undefined> {
  const { changes } = await pullChanges(account);
  return changes.find((change: TestRow) => change.id === id)?.row;
}

/** The status of a response, followed by its error code if it has one: "404 not_found". */
export async function getOutcome(request: Promise<AxiosResponse>): Promise<string> {
  const { status, data } = await request;
  return status < 400 ? String(status) : `${status} ${data.code}`;
}
