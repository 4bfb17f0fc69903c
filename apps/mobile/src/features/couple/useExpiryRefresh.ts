import { useEffect } from "react";
import { useServices } from "../../services/ServicesContext";
import { useCouple } from "../../session/hooks";
import { useAccount } from "../../session/SessionContext";

/** Also the polling interval while the device's clock is ahead of the server's. */
const MIN_DELAY_MS = 30_000;
/** `setTimeout` overflows above 24 days. */
const MAX_DELAY_MS = 24 * 60 * 60_000;

/** Reloads the couple and the rows when an invite or a plan expires, which sends no event. */
export function useExpiryRefresh(): void {
  const { clock } = useServices();
  const { profile, syncLoop } = useAccount();
  const couple = useCouple();
  const expiresAt =
    couple?.entitlement === "none" ? couple.invite?.inviteExpiresAt : couple?.entitlementExpiresAt;

  useEffect(() => {
    if (!expiresAt) return;
    const expiresAtMs = Date.parse(expiresAt);
    let timer: ReturnType<typeof setTimeout>;

    function scheduleRefresh(): void {
      const remainingMs = expiresAtMs - clock.getNow().getTime();
      const delayMs = Math.min(Math.max(remainingMs, MIN_DELAY_MS), MAX_DELAY_MS);
      timer = setTimeout(() => {
        void profile.refresh();
        void syncLoop.requestSync();
        scheduleRefresh();
      }, delayMs);
    }

    scheduleRefresh();
    return () => clearTimeout(timer);
  }, [clock, expiresAt, profile, syncLoop]);
}
