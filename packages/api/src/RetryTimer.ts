const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Schedules retries without limit, with exponential backoff and jitter. */
export class RetryTimer {
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  scheduleRetry(retry: () => void): void {
    const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** this.failureCount, MAX_DELAY_MS);
    this.failureCount += 1;
    this.cancelRetry();
    this.timer = setTimeout(retry, delayMs * (0.5 + Math.random() / 2));
  }

  cancelRetry(): void {
    clearTimeout(this.timer);
  }

  /** Cancels the scheduled retry and returns to the initial delay. */
  reset(): void {
    this.cancelRetry();
    this.failureCount = 0;
  }
}
