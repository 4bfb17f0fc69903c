import type { LifecycleService, LifecycleState } from "@keepdear/mobile/src/services/lifecycle";
import { createEmitter } from "@keepdear/mobile/src/services/subscription";

export type FakeLifecycle = LifecycleService & { setState(state: LifecycleState): void };

export function createFakeLifecycle(): FakeLifecycle {
  const changes = createEmitter<LifecycleState>();
  let state: LifecycleState = "active";
  return {
    getState: () => state,
    subscribe: changes.subscribe,
    setState(value) {
      if (value === state) return;
      state = value;
      changes.emit(value);
    },
  };
}
