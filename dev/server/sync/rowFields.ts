import { ACCESS_FIELDS, type Reference, ROW_DEFAULTS, type Row } from "@keepdear/api";
import { parseInput, throwError } from "../errors";
import type { ServerState } from "../state";
import {
  findWritableRow,
  getReferenceId,
  getShareToken,
  listHiddenReferences,
  type RowAddress,
} from "./access";
import { ROW_SCHEMAS } from "./rowSchemas";

export type Fields = Record<string, unknown>;

const RESTRICTIVE_VALUES: Fields = { visibility: "private", sharingEnabled: false, revoked: true };

/** Validates `body`, and fills in the defaults and the fields that the server controls. */
export function parseFields(
  state: ServerState,
  { resource, id }: RowAddress,
  body: Fields,
): Fields {
  const stored: Fields = state.rows.get(id)?.row ?? {};
  const tombstone = state.tombstones.get(id);
  const token =
    getShareToken(stored) ?? tombstone?.shareToken ?? getShareToken(body) ?? state.createToken();
  const hasAmount = (body.price ?? body.budget ?? null) !== null || Boolean(body.spent);
  const accessEntries = Object.entries(stored).filter(([name]) => ACCESS_FIELDS.includes(name));
  return parseInput<Fields>(ROW_SCHEMAS[resource], {
    ...ROW_DEFAULTS[resource],
    ...Object.fromEntries(accessEntries),
    ...body,
    currency: body.currency ?? (hasAmount || resource === "wish-items" ? "USD" : null),
    shareToken: token,
    token,
    revoked: Boolean(body.revoked || stored.revoked || tombstone),
    uploaded: stored.uploaded ?? false,
  });
}

/** The fields of `body` that withdraw access to `row`. They apply even when the write is stale. */
export function pickRestrictions(row: Row, body: Fields): Fields {
  // A goal's task has no visibility of its own.
  if (body.goalId || Reflect.get(row, "goalId")) return {};
  return Object.fromEntries(
    Object.entries(RESTRICTIVE_VALUES).filter(
      ([name, value]) => name in row && body[name] === value,
    ),
  );
}

/** Checks `references`, keeps those that the author cannot see, and clears those to deleted rows. */
export function resolveReferences(
  state: ServerState,
  { userId, id }: RowAddress,
  fields: Fields,
  references: Reference[],
): Fields {
  const existing = state.rows.get(id);
  const hiddenReferences = existing ? listHiddenReferences(state, userId, existing) : [];
  const resolved: Fields = {};
  for (const reference of references) {
    const { field, target, onDelete } = reference;
    const targetId = getReferenceId(fields, reference);
    const storedId = getReferenceId(existing?.row ?? {}, reference);
    const isReplacedByOwner = targetId !== null && existing?.row.ownerId === userId;
    if (targetId === storedId || (hiddenReferences.includes(reference) && !isReplacedByOwner)) {
      resolved[field] = storedId;
    } else if (targetId && !findWritableRow(state, { userId, resource: target, id: targetId })) {
      if (!state.tombstones.has(targetId)) throwError(404, "not_found", field);
      if (onDelete === "erase") throwError(410, "row_deleted", field);
      resolved[field] = null;
    }
  }
  return resolved;
}
