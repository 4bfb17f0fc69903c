import { AppState } from "react-native";
import type { LifecycleService, LifecycleState } from "../lifecycle";

function toLifecycleState(state: string | null | undefined): LifecycleState {
  return state === "background" || state === "inactive" ? state : "active";
}

export const nativeLifecycle: LifecycleService = {
  getState: () => toLifecycleState(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (state) =>
      listener(toLifecycleState(state)),
    );
    return () => subscription.remove();
  },
};
