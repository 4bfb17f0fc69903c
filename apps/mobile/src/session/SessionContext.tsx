import { createContext, use } from "react";
import type { Account } from "./Account";
import type { SessionManager } from "./SessionManager";

export const SessionContext = createContext<SessionManager | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useSessionManager(): SessionManager {
  const manager = use(SessionContext);
  if (!manager) throw new Error("useSessionManager requires a SessionContext value");
  return manager;
}

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error("useAccount requires a route under (signed-in)");
  return account;
}
