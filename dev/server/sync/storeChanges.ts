import type { Row, RowChange } from "@keepdear/api";
import { throwNotFound } from "../errors";
import { updateReservationStatus } from "../guest/splits";
import type { ServerState, StoredRow } from "../state";
import { canRead, findParent, getShareToken, isShared } from "./access";

/** Stores `changes`, and notifies the users and guests who could or can read the rows. */
export function storeChanges(
  state: ServerState,
  changes: RowChange[],
  deletedAt = state.getTimestamp(),
): void {
  const listChangedRows = (): StoredRow[] => changes.flatMap(({ id }) => state.rows.get(id) ?? []);
  const previousRows = listChangedRows();
  const previousAudience = getAudience(state, previousRows);

  const deletedRows = previousRows.filter(({ row }) =>
    changes.some((change) => change.id === row.id && !change.row),
  );
  for (const stored of deletedRows) {
    const { id, ownerId } = stored.row;
    const shareToken = getShareToken(stored.row);
    state.tombstones.set(id, {
      ownerId,
      shareToken,
      updatedAt: deletedAt,
      wasShared: isShared(state, stored),
    });
  }
  for (const { resource, id, row } of changes) {
    if (row) {
      state.rows.set(id, { resource, row });
      state.tombstones.delete(id);
    } else {
      state.rows.delete(id);
      state.photoContents.delete(id);
    }
  }
  restrictVisibility(state);
  for (const { id } of changes) updateReservationStatus(state, id);

  const audience = getAudience(state, listChangedRows());
  state.sendToUsers([...previousAudience.userIds, ...audience.userIds], { type: "sync:changed" });
  for (const wishlistId of new Set([...previousAudience.wishlistIds, ...audience.wishlistIds])) {
    state.notifyGuests(wishlistId);
  }
}

export function storePhotoContent(state: ServerState, id: string, bytes: Uint8Array): void {
  const photo = state.findRow("photos", id) ?? throwNotFound();
  state.photoContents.set(id, bytes);
  storeChanges(state, [{ resource: "photos", id, row: { ...photo, uploaded: true } }]);
}

/** Unshares every row that may not be shared, and ends its assignment to the partner. */
export function restrictVisibility(state: ServerState): void {
  for (const stored of state.rows.values()) {
    const { row } = stored;
    if (!("visibility" in row)) continue;
    const goal = "goalId" in row ? state.findRow("goals", row.goalId) : undefined;
    const visibility = canShare(state, stored) ? (goal ?? row).visibility : "private";
    const isUnassigned =
      "assigneeId" in row && visibility === "private" && row.assigneeId !== row.ownerId;
    const restrictedRow = { ...row, visibility, ...(isUnassigned && { assigneeId: null }) };
    state.rows.set(row.id, { ...stored, row: restrictedRow });
  }
}

function canShare(state: ServerState, { resource, row }: StoredRow): boolean {
  if (!state.findCouple(row.ownerId) || ("isProfile" in row && row.isProfile)) return false;
  const isGift = resource === "gift-ideas" || resource === "promises";
  const person = isGift && "personId" in row ? state.findRow("people", row.personId) : undefined;
  return !(person?.ownerId === row.ownerId && person.visibility === "private");
}

function getAudience(
  state: ServerState,
  rows: StoredRow[],
): { userIds: string[]; wishlistIds: string[] } {
  return {
    userIds: [...state.users.keys()].filter((userId) =>
      rows.some((stored) => canRead(state, userId, stored)),
    ),
    wishlistIds: rows
      .map((stored) => findRootRow(state, stored))
      .flatMap((root) => ("sharingEnabled" in root && root.sharingEnabled ? root.id : [])),
  };
}

function findRootRow(state: ServerState, { resource, row }: StoredRow): Row {
  const parent = findParent(state, resource, row);
  return parent ? findRootRow(state, parent) : row;
}
