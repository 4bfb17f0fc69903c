import { useEffect, useState } from "react";
import { useServices } from "../../services/ServicesContext";

const SECOND_MS = 1000;

/**
 * Counts down from `durationSeconds`, starting on mount and on each `restart`. It reads the clock,
 * because timers stop while the user is in their mail app.
 */
export function useCooldown(durationSeconds: number): {
  remainingSeconds: number;
  restart(): void;
} {
  const { clock } = useServices();
  const [startMs, setStartMs] = useState(() => clock.getNow().getTime());
  const [nowMs, setNowMs] = useState(startMs);
  const elapsedSeconds = Math.max(0, Math.floor((nowMs - startMs) / SECOND_MS));
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNowMs(clock.getNow().getTime()), SECOND_MS);
    return () => clearInterval(timer);
  }, [clock, isRunning]);

  return { remainingSeconds, restart: () => setStartMs(clock.getNow().getTime()) };
}
