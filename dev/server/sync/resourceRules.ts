import type { Row } from "@keepdear/api";
import { v5 as uuidv5 } from "uuid";
import { throwError, throwInvalidField } from "../errors";
import type { ServerState, StoredRow } from "../state";
import { getShareToken } from "./access";

/** Applies the rules that only some resources have to a row that `authorId` is writing. */
export function applyResourceRules(
  state: ServerState,
  authorId: string,
  { resource, row }: StoredRow,
): Row {
  requireUniqueShareToken(state, row);
  if ("isProfile" in row && row.isProfile !== (row.id === uuidv5("profile", row.ownerId))) {
    throwInvalidField("isProfile");
  }
  if (resource === "gift-ideas" || resource === "promises") {
    requireSharedPerson(state, authorId, row);
  }
  return "assigneeId" in row ? applyTaskRules(state, authorId, row) : row;
}

function requireUniqueShareToken(state: ServerState, row: Row): void {
  const token = getShareToken(row);
  if (!token) return;
  const isDuplicate =
    [...state.rows].some(([id, other]) => id !== row.id && getShareToken(other.row) === token) ||
    [...state.tombstones].some(([id, other]) => id !== row.id && other.shareToken === token);
  if (isDuplicate) throwError(409, "duplicate_share_token");
}

/** The partner's row cannot be moved under a private person of the author. */
function requireSharedPerson(state: ServerState, authorId: string, row: Row): void {
  if (row.ownerId === authorId || !("personId" in row)) return;
  const person = state.findRow("people", row.personId);
  const isMoved = Reflect.get(state.rows.get(row.id)?.row ?? {}, "personId") !== row.personId;
  if (isMoved && person?.ownerId === authorId && person.visibility === "private") {
    throwError(422, "private_parent", "personId");
  }
}

function applyTaskRules(state: ServerState, authorId: string, task: Row<"tasks">): Row<"tasks"> {
  const { assigneeId, goalId, stageId } = task;
  if (stageId && state.findRow("stages", stageId)?.goalId !== goalId) throwInvalidField("stageId");
  const visibility = state.findRow("goals", goalId)?.visibility ?? task.visibility;

  if (assigneeId && assigneeId !== authorId && assigneeId !== state.findPartnerId(authorId)) {
    const isFormerPartner = state.formerCouples.some(
      ({ userIds }) => userIds.includes(authorId) && userIds.includes(assigneeId),
    );
    return isFormerPartner
      ? { ...task, visibility, assigneeId: null }
      : throwInvalidField("assigneeId");
  }

  const isNewAssignment = state.findRow("tasks", task.id)?.assigneeId !== assigneeId;
  if (!assigneeId || assigneeId === task.ownerId || !isNewAssignment) {
    return { ...task, visibility };
  }
  if (goalId && visibility === "private") throwError(422, "private_parent", "assigneeId");
  return { ...task, visibility: "shared" };
}
