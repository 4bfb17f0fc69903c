import { REFERENCES, type Reference, type ResourceName, type Row } from "@keepdear/api";
import { throwNotFound } from "../errors";
import type { ServerState, StoredRow } from "../state";

/** A row, and the user who acts on it. */
export type RowAddress = { userId: string; resource: ResourceName; id: string };

export function getShareToken(fields: object): string | undefined {
  return Reflect.get(fields, "shareToken") ?? Reflect.get(fields, "token");
}

export function listReferences(resource: ResourceName): Reference[] {
  return REFERENCES.filter((reference) => reference.resource === resource);
}

export function getReferenceId(fields: object, { field }: Reference): string | null {
  return Reflect.get(fields, field) ?? null;
}

export function listParentReferences(resource: ResourceName): Reference[] {
  return listReferences(resource).filter(({ onDelete }) => onDelete === "erase");
}

/** The row that this one follows: it decides the owner and the visibility. */
export function findParent(
  state: ServerState,
  resource: ResourceName,
  fields: object,
): StoredRow | undefined {
  return listParentReferences(resource)
    .map((reference) => state.rows.get(getReferenceId(fields, reference) ?? ""))
    .find(Boolean);
}

export function isShared(state: ServerState, { resource, row }: StoredRow): boolean {
  if (resource === "preference-shares") return false;
  const parent = findParent(state, resource, row);
  return parent ? isShared(state, parent) : "visibility" in row && row.visibility === "shared";
}

export function canRead(state: ServerState, userId: string, stored: StoredRow): boolean {
  const { ownerId } = stored.row;
  return (
    ownerId === userId || (isEntitledPartner(state, userId, ownerId) && isShared(state, stored))
  );
}

function isEntitledPartner(state: ServerState, userId: string, ownerId: string): boolean {
  return ownerId === state.findPartnerId(userId) && state.findPurchase(userId) !== undefined;
}

/** Returns undefined for an unused or deleted `id`, and refuses one that the user may not read. */
export function findWritableRow(
  state: ServerState,
  { userId, resource, id }: RowAddress,
): Row | undefined {
  const stored = state.rows.get(id);
  if (stored && (stored.resource !== resource || !canRead(state, userId, stored))) throwNotFound();
  const tombstone = state.tombstones.get(id);
  if (tombstone && tombstone.ownerId !== userId) {
    if (!tombstone.wasShared || !isEntitledPartner(state, userId, tombstone.ownerId)) {
      throwNotFound();
    }
  }
  return stored?.row;
}

/** The references of `stored` whose target `userId` may not read. */
export function listHiddenReferences(
  state: ServerState,
  userId: string,
  stored: StoredRow,
): Reference[] {
  return listReferences(stored.resource).filter((reference) => {
    const target = state.rows.get(getReferenceId(stored.row, reference) ?? "");
    return target !== undefined && !canRead(state, userId, target);
  });
}

/** The row as `userId` receives it: hidden references are null. */
export function projectRow(state: ServerState, userId: string, stored: StoredRow): Row {
  const entries = listHiddenReferences(state, userId, stored).map(({ field }) => [field, null]);
  return { ...stored.row, ...Object.fromEntries(entries) };
}

export function listReadableRows(state: ServerState, userId: string): Map<string, StoredRow> {
  return new Map(
    [...state.rows]
      .filter(([, stored]) => canRead(state, userId, stored))
      .map(([id, stored]) => [id, { ...stored, row: projectRow(state, userId, stored) }]),
  );
}
