import type { Clock } from "@keepdear/mobile/src/services/clock";

export type FakeClock = Clock & {
  /** Stops the clock at `now`. */
  setNow(now: Date | string): void;
  advance(durationMs: number): void;
  setTimeZone(timeZone: string): void;
};

/** Follows the system's time and zone for whichever of the two is not set. */
export function createFakeClock(initialNow?: Date | string, initialTimeZone?: string): FakeClock {
  let fixedNow: Date | string | number | undefined = initialNow;
  let fixedTimeZone = initialTimeZone;
  const getNow = (): Date => new Date(fixedNow ?? Date.now());
  return {
    getNow,
    getTimeZone: () => fixedTimeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
    setNow(now) {
      fixedNow = now;
    },
    advance(durationMs) {
      fixedNow = getNow().getTime() + durationMs;
    },
    setTimeZone(timeZone) {
      fixedTimeZone = timeZone;
    },
  };
}
