import { useRefusalToasts } from "./useRefusalToasts";

/** Runs each feature's background work for as long as a user is signed in. */
export function AccountTasks(): null {
  useRefusalToasts();
  return null;
}
