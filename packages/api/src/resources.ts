import type { components } from "./schema.generated";

export type Schemas = components["schemas"];

type RowByResource = {
  people: Schemas["Person"];
  preferences: Schemas["Preference"];
  "preference-shares": Schemas["PreferenceShare"];
  "date-events": Schemas["DateEvent"];
  "gift-ideas": Schemas["GiftIdea"];
  promises: Schemas["GiftPromise"];
  wishlists: Schemas["Wishlist"];
  "wish-items": Schemas["WishItem"];
  goals: Schemas["Goal"];
  stages: Schemas["Stage"];
  tasks: Schemas["Task"];
  "goal-ideas": Schemas["GoalIdea"];
  albums: Schemas["Album"];
  photos: Schemas["Photo"];
};

export type ResourceName = keyof RowByResource;
export type Row<Resource extends ResourceName = ResourceName> = RowByResource[Resource];
export type RowMetadata = Pick<Row, "id" | "ownerId" | "createdAt" | "updatedAt">;
export type RowFields<Resource extends ResourceName> = Omit<Row<Resource>, keyof RowMetadata>;

/** The value of each field that a new row may omit. */
export const ROW_DEFAULTS = {
  people: { birthday: null, birthYearKnown: true, isProfile: false, visibility: "private" },
  preferences: { label: "", value: "" },
  "preference-shares": { revoked: false },
  "date-events": {
    personId: null,
    yearKnown: true,
    reminderDays: 14,
    budget: null,
    currency: null,
    visibility: "private",
  },
  "gift-ideas": {
    personId: null,
    note: "",
    url: null,
    price: null,
    currency: null,
    status: "idea",
    visibility: "private",
  },
  promises: {
    personId: null,
    done: false,
    givenOn: null,
    dateEventId: null,
    giftIdeaId: null,
    price: null,
    currency: null,
    bought: false,
    visibility: "private",
  },
  wishlists: { sharingEnabled: false },
  "wish-items": { note: "", url: null, price: null, splittable: false, archived: false },
  goals: { deadline: null, budget: null, spent: 0, currency: null, visibility: "private" },
  stages: {},
  tasks: {
    goalId: null,
    stageId: null,
    dateEventId: null,
    assigneeId: null,
    dueDate: null,
    done: false,
    visibility: "private",
  },
  "goal-ideas": {},
  albums: { caption: "", dateEventId: null, visibility: "private" },
  photos: { albumId: null, personId: null, wishItemId: null, giftIdeaId: null, uploaded: false },
} as const satisfies { [Resource in ResourceName]: Partial<RowFields<Resource>> };

export const RESOURCE_NAMES = Object.keys(ROW_DEFAULTS) as ResourceName[];

export type NewRowFields<Resource extends ResourceName> = Partial<RowFields<Resource>> &
  Omit<RowFields<Resource>, keyof (typeof ROW_DEFAULTS)[Resource]>;

/** Fields that grant or restrict access. A write that omits one keeps its stored value. */
export const ACCESS_FIELDS: readonly string[] = [
  "visibility",
  "sharingEnabled",
  "revoked",
  "assigneeId",
];

/**
 * What deleting the `target` row does to a row that references it:
 * - `erase`: the row follows its parent and is deleted with it.
 * - `erase_own`: it is deleted if both have the same owner; otherwise the reference is cleared.
 * - `clear`: the reference becomes null.
 */
type DeleteAction = "erase" | "erase_own" | "clear";

export type Reference = {
  [Resource in ResourceName]: {
    resource: Resource;
    field: keyof Row<Resource>;
    target: ResourceName;
    onDelete: DeleteAction;
  };
}[ResourceName];

export const REFERENCES: readonly Reference[] = [
  { resource: "preferences", field: "personId", target: "people", onDelete: "erase" },
  { resource: "preference-shares", field: "personId", target: "people", onDelete: "erase" },
  { resource: "date-events", field: "personId", target: "people", onDelete: "erase_own" },
  { resource: "gift-ideas", field: "personId", target: "people", onDelete: "erase_own" },
  { resource: "promises", field: "personId", target: "people", onDelete: "erase_own" },
  { resource: "promises", field: "dateEventId", target: "date-events", onDelete: "clear" },
  { resource: "promises", field: "giftIdeaId", target: "gift-ideas", onDelete: "clear" },
  { resource: "wish-items", field: "wishlistId", target: "wishlists", onDelete: "erase" },
  { resource: "stages", field: "goalId", target: "goals", onDelete: "erase" },
  { resource: "tasks", field: "goalId", target: "goals", onDelete: "erase" },
  { resource: "tasks", field: "stageId", target: "stages", onDelete: "clear" },
  { resource: "tasks", field: "dateEventId", target: "date-events", onDelete: "clear" },
  { resource: "goal-ideas", field: "goalId", target: "goals", onDelete: "erase" },
  { resource: "albums", field: "dateEventId", target: "date-events", onDelete: "clear" },
  { resource: "photos", field: "albumId", target: "albums", onDelete: "erase" },
  { resource: "photos", field: "personId", target: "people", onDelete: "erase" },
  { resource: "photos", field: "wishItemId", target: "wish-items", onDelete: "erase" },
  { resource: "photos", field: "giftIdeaId", target: "gift-ideas", onDelete: "erase" },
];

/** The new state of one row. `row` is null for a deletion. */
export type RowChange = { resource: ResourceName; id: string; row: Row | null };

/** Lists the deletion of `row` and the changes that it causes in other rows, in order. */
export function listDeletionChanges(
  resource: ResourceName,
  row: Row,
  listRows: (resource: ResourceName) => Iterable<Row>,
): RowChange[] {
  const changes = new Map<string, RowChange>();

  function eraseRow(parentResource: ResourceName, parent: Row): void {
    changes.set(parent.id, { resource: parentResource, id: parent.id, row: null });
    for (const reference of REFERENCES.filter(({ target }) => target === parentResource)) {
      for (const storedRow of listRows(reference.resource)) {
        if (Reflect.get(storedRow, reference.field) === parent.id) {
          applyDeleteAction(reference, storedRow, parent);
        }
      }
    }
  }

  function applyDeleteAction(reference: Reference, storedRow: Row, parent: Row): void {
    const earlierChange = changes.get(storedRow.id);
    const child = earlierChange ? earlierChange.row : storedRow;
    if (child === null) return;
    const isErased =
      reference.onDelete === "erase" ||
      (reference.onDelete === "erase_own" && child.ownerId === parent.ownerId);
    if (isErased) {
      eraseRow(reference.resource, child);
    } else {
      const row = { ...child, [reference.field]: null };
      changes.set(child.id, { resource: reference.resource, id: child.id, row });
    }
  }

  eraseRow(resource, row);
  return [...changes.values()];
}
