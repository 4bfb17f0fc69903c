import { listDeletionChanges, type Row } from "@keepdear/api";
import { z } from "zod";
import { parseInput, throwError, throwNotFound } from "../errors";
import { idSchema, timestampSchema } from "../fieldSchemas";
import type { ServerState, StoredRow } from "../state";
import {
  findParent,
  findWritableRow,
  listParentReferences,
  listReferences,
  projectRow,
  type RowAddress,
} from "./access";
import { applyResourceRules } from "./resourceRules";
import { type Fields, parseFields, pickRestrictions, resolveReferences } from "./rowFields";
import { storeChanges } from "./storeChanges";

const bodySchema = z.looseObject({
  updatedAt: timestampSchema,
  createdAt: timestampSchema.nullish(),
});

/** Applies the write unless the stored row is newer, and returns the stored row. */
export function putRow(state: ServerState, address: RowAddress, input: unknown): Row {
  const { userId, resource, id } = address;
  parseInput(idSchema, id);
  const body = parseInput(bodySchema, input);
  const updatedAt = clampTimestamp(state, body.updatedAt);
  // An offline device can still hold a write that was meant for a former partner.
  const hasUnlinkedSince = state.formerCouples.some(
    ({ userIds, unlinkedAt }) => userIds.includes(userId) && unlinkedAt > updatedAt,
  );
  if (hasUnlinkedSince && body.visibility === "shared") delete body.visibility;
  const fields = parseFields(state, address, body);
  const existing = findWritableRow(state, address);
  const tombstone = state.tombstones.get(id);
  if (tombstone && (tombstone.ownerId !== userId || updatedAt < tombstone.updatedAt)) {
    throwError(410, "row_deleted");
  }

  const createdAt = existing?.createdAt ?? clampTimestamp(state, body.createdAt ?? updatedAt);
  const row =
    existing && updatedAt < existing.updatedAt
      ? { ...existing, ...pickRestrictions(existing, body) }
      : buildRow(state, address, { ...fields, createdAt, updatedAt });
  if (existing && existing.ownerId !== userId && getVisibility(existing) !== getVisibility(row)) {
    throwError(403, "owner_only");
  }
  storeChanges(state, [{ resource, id, row }]);
  return projectRow(state, userId, state.rows.get(id) ?? throwNotFound());
}

/** Deletes the row unless it was written after `timestamp`. */
export function deleteRow(state: ServerState, address: RowAddress, timestamp: unknown): void {
  const { userId, resource, id } = address;
  const updatedAt = clampTimestamp(state, parseInput(timestampSchema, timestamp));
  const row = findWritableRow(state, address);
  const current = row ?? state.tombstones.get(id);
  if (current && current.ownerId !== userId) throwError(403, "owner_only");
  if (current && updatedAt < current.updatedAt) return;
  if (row) {
    storeChanges(
      state,
      listDeletionChanges(resource, row, (name) => state.listRows(name)),
      updatedAt,
    );
  } else {
    state.tombstones.set(id, {
      ownerId: userId,
      wasShared: false,
      ...state.tombstones.get(id),
      updatedAt,
    });
  }
}

function buildRow(state: ServerState, address: RowAddress, fields: Fields): Row {
  const { userId, resource, id } = address;
  resolveReferences(state, address, fields, listParentReferences(resource));
  const existingOwnerId = (state.rows.get(id)?.row ?? state.tombstones.get(id))?.ownerId;
  const ownerId = findParent(state, resource, fields)?.row.ownerId ?? existingOwnerId ?? userId;
  const requiredOwnerId = resource === "preference-shares" ? userId : existingOwnerId;
  if (requiredOwnerId && ownerId !== requiredOwnerId) throwError(403, "owner_only");
  const content = {
    ...fields,
    ...resolveReferences(state, address, fields, listReferences(resource)),
  };
  // `fields` has passed the resource's schema and holds the timestamps.
  const stored = { resource, row: { ...content, id, ownerId } } as StoredRow;
  return applyResourceRules(state, userId, stored);
}

function getVisibility(row: Row): string | undefined {
  return "visibility" in row ? row.visibility : undefined;
}

function clampTimestamp(state: ServerState, timestamp: string): string {
  const now = state.getTimestamp();
  return timestamp > now ? now : timestamp;
}
