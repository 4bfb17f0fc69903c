import type { Unsubscribe } from "./subscription";

export type NetworkService = {
  isOnline(): boolean;
  /** Calls `listener` on each change, not with the current value. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
};
