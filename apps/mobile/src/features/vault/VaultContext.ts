import { createContext, use } from "react";
import type { VaultLock } from "./lock/vaultLock";
import type { VaultContents, VaultRepository } from "./storage/vaultRepository";

export type OpenVault = {
  repository: VaultRepository;
  contents: VaultContents;
  /** Call after each change through `repository`. */
  reloadContents(): Promise<void>;
};

export type VaultControls = {
  lock: VaultLock;
  /** While it is true, leaving the vault asks before discarding the draft. */
  setHasDraft(hasDraft: boolean): void;
};

export const VaultContext = createContext<(OpenVault & VaultControls) | null>(null);

export function useVault(): OpenVault & VaultControls {
  const vault = use(VaultContext);
  if (!vault) throw new Error("useVault requires a VaultLayout ancestor");
  return vault;
}
