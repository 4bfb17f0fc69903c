import { useEffect, useEffectEvent, useSyncExternalStore } from "react";
import { useStore } from "zustand";
import { useServices } from "../services/ServicesContext";
import type { Account, SessionEndReason } from "./Account";
import type { Couple } from "./Profile";
import { useAccount, useSessionManager } from "./SessionContext";
import type { SessionState } from "./SessionManager";
import type { User } from "./storedSession";

export type Partner = NonNullable<Couple["partner"]>;

export function useSessionState(): SessionState {
  return useStore(useSessionManager().store);
}

/** The signed-in account once its user has a name, which is the last step of sign-in. */
export function useOnboardedAccount(): Account | null {
  const { account } = useSessionState();
  const hasName = useSyncExternalStore(account?.profile.store.subscribe ?? subscribeToNothing, () =>
    Boolean(account?.profile.store.getState().user.displayName),
  );
  return hasName ? account : null;
}

function subscribeToNothing(): () => void {
  return () => {};
}

export function useUser(): User {
  return useStore(useAccount().profile.store, ({ user }) => user);
}

/** The user's couple, also while it is only an invitation or has no plan. */
export function useCouple(): Couple | null {
  return useStore(useAccount().profile.store, ({ couple }) => couple);
}

/** False from sign-in until the server answers, while a null couple means "unknown". */
export function useIsCoupleLoaded(): boolean {
  return useStore(useAccount().profile.store, ({ isCoupleLoaded }) => isCoupleLoaded);
}

/** The partner, while the couple is active and has a plan. Null means solo features only. */
export function usePartner(): Partner | null {
  const couple = useCouple();
  return couple && couple.entitlement !== "none" ? couple.partner : null;
}

export function useIsOnline(): boolean {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}

/** Runs `cleanUp` when the session ends, before the signed-in screens unmount. */
export function useSessionEnd(cleanUp: (reason: SessionEndReason) => Promise<void> | void): void {
  const account = useAccount();
  const handleEnd = useEffectEvent(cleanUp);
  useEffect(() => account.subscribeToEnd((reason) => handleEnd(reason)), [account]);
}
