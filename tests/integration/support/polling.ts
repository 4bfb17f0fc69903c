import { setTimeout as sleep } from "node:timers/promises";

/** Longer than the app's maximum retry delay. */
const TIMEOUT_MS = 45_000;
const POLL_INTERVAL_MS = 20;

/** Repeats `assertCondition` until it passes, and rethrows its last failure after the timeout. */
export async function waitUntil(assertCondition: () => unknown): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (true) {
    try {
      await assertCondition();
      return;
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(POLL_INTERVAL_MS);
    }
  }
}
