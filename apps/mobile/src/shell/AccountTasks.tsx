import { usePendingShare } from "../features/link-import/incomingShares";
import { useRefusalToasts } from "./useRefusalToasts";

/** Runs each feature's background work for as long as a user is signed in. */
export function AccountTasks(): null {
  useRefusalToasts();
  usePendingShare();
  return null;
}
