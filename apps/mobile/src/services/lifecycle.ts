import type { Unsubscribe } from "./subscription";

export type LifecycleState = "active" | "inactive" | "background";

export type LifecycleService = {
  getState(): LifecycleState;
  /** Calls `listener` on each change, not with the current value. */
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
};
