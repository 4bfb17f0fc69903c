import type { RowChange, Schemas } from "@keepdear/api";
import type { ServerState } from "../state";
import { listReadableRows } from "./access";

/** Returns what changed for `userId` since the snapshot that `cursor` names, in one page. */
export function pullChanges(
  state: ServerState,
  userId: string,
  cursor?: string | null,
): Schemas["ChangePage"] {
  const rows = listReadableRows(state, userId);
  const entitledCoupleId = state.findPurchase(userId) && state.findCouple(userId)?.id;
  const accessState = [userId, state.findCouple(userId)?.id, entitledCoupleId].join();
  const snapshot = state.snapshots.get(cursor ?? "");
  const previousRows = [...(snapshot?.rows ?? [])];
  const hasLostAccess = previousRows.some(([id]) => !rows.has(id) && state.rows.has(id));
  const reset = snapshot?.accessState !== accessState || hasLostAccess;

  const changes: RowChange[] = [];
  for (const [id, stored] of rows) {
    const isChanged = JSON.stringify(stored) !== JSON.stringify(snapshot?.rows.get(id));
    if (reset || isChanged) changes.push({ id, ...stored });
  }
  for (const [id, { resource }] of reset ? [] : previousRows) {
    if (!rows.has(id)) changes.push({ resource, id, row: null });
  }

  const nextCursor = cursor && !reset && changes.length === 0 ? cursor : state.createToken();
  state.snapshots.set(nextCursor, { accessState, rows });
  // Each stored row has passed the schema of its resource.
  return { changes: changes as Schemas["Change"][], cursor: nextCursor, hasMore: false, reset };
}
