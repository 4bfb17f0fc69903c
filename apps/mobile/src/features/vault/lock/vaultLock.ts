import { createStore, type StoreApi } from "zustand/vanilla";
import type { DeviceSecurity } from "../../../services/biometrics";
import type { LifecycleState } from "../../../services/lifecycle";
import type { Services } from "../../../services/services";
import type { Unsubscribe } from "../../../services/subscription";

const INACTIVITY_TIMEOUT_MS = 2 * 60_000;

export type LockState = {
  status: "locked" | "authenticating" | "unlocked";
  /** Null until the device has been asked. */
  security: DeviceSecurity | null;
  hasFailed: boolean;
};

export type VaultLock = {
  store: StoreApi<LockState>;
  /** Prompts for biometrics and follows the app's lifecycle. The result stops that and locks. */
  start(): Unsubscribe;
  unlock(): Promise<void>;
  lock(): void;
  /** Restarts the inactivity timeout. */
  recordActivity(): void;
  /** Runs a system picker without mistaking it for the user leaving the app. */
  runSystemUi<Result>(operation: () => Promise<Result>): Promise<Result>;
};

type VaultLockOptions = {
  promptMessage: string;
  /** On Android, pickers and the passcode prompt are activities that send the app to `background`. */
  systemUiBackgroundsApp: boolean;
};

export function createVaultLock(
  { biometrics, clock, lifecycle }: Services,
  { promptMessage, systemUiBackgroundsApp }: VaultLockOptions,
): VaultLock {
  const store = createStore<LockState>(() => ({
    status: "locked",
    security: null,
    hasFailed: false,
  }));
  let inactivityTimer: ReturnType<typeof setTimeout> | undefined;
  let lastActivityTime = 0;
  let openSystemUiCount = 0;
  let shouldPromptOnForeground = false;
  let isStarted = false;

  const hasStatus = (status: LockState["status"]): boolean => store.getState().status === status;

  function lock(): void {
    clearTimeout(inactivityTimer);
    store.setState({ status: "locked", hasFailed: false });
  }

  function recordActivity(): void {
    if (!hasStatus("unlocked")) return;
    lastActivityTime = clock.getNow().getTime();
    clearTimeout(inactivityTimer);
    inactivityTimer = setTimeout(lock, INACTIVITY_TIMEOUT_MS);
  }

  /** Timers do not run in the background, so the time spent there is read from the clock. */
  function lockIfInactive(): void {
    const inactiveMs = clock.getNow().getTime() - lastActivityTime;
    if (hasStatus("unlocked") && inactiveMs >= INACTIVITY_TIMEOUT_MS) lock();
  }

  async function runSystemUi<Result>(operation: () => Promise<Result>): Promise<Result> {
    openSystemUiCount += 1;
    try {
      return await operation();
    } finally {
      openSystemUiCount -= 1;
      lockIfInactive();
      recordActivity();
    }
  }

  async function unlock(): Promise<void> {
    if (!hasStatus("locked")) return;
    store.setState({ status: "authenticating", hasFailed: false });
    const result = await runSystemUi(() => biometrics.authenticate(promptMessage)).catch(
      () => "failed",
    );
    // A lock during the prompt overrides its result.
    if (!hasStatus("authenticating")) return;
    store.setState({
      status: result === "authenticated" ? "unlocked" : "locked",
      hasFailed: result === "failed",
    });
    recordActivity();
  }

  /** Without biometrics there is no automatic prompt, so that the explanation is read first. */
  async function checkDevice(shouldPrompt: boolean): Promise<void> {
    const security = await biometrics.getDeviceSecurity();
    store.setState({ security });
    if (shouldPrompt && isStarted && security === "biometrics") await unlock();
  }

  function handleLifecycleChange(state: LifecycleState): void {
    if (state === "background" && !(systemUiBackgroundsApp && openSystemUiCount > 0)) {
      shouldPromptOnForeground = true;
      lock();
    }
    if (state === "active") {
      lockIfInactive();
      void checkDevice(shouldPromptOnForeground);
      shouldPromptOnForeground = false;
    }
  }

  function start(): Unsubscribe {
    isStarted = true;
    const unsubscribe = lifecycle.subscribe(handleLifecycleChange);
    void checkDevice(true);
    return () => {
      isStarted = false;
      unsubscribe();
      lock();
    };
  }

  return { store, start, unlock, lock, recordActivity, runSystemUi };
}
