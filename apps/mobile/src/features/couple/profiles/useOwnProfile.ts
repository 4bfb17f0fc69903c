import type { Row } from "@keepdear/api";
import { v5 as uuidv5 } from "uuid";
import { useUser } from "../../../session/hooks";
import { useRow } from "../../../sync/hooks";

/** Derived from `userId`, so that two offline phones create one row. */
export function getProfileId(userId: string): string {
  return uuidv5("profile", userId);
}

export function useOwnProfile(): Row<"people"> | undefined {
  return useRow("people", getProfileId(useUser().id));
}
