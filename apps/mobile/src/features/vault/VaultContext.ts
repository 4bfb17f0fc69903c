import { createContext, use } from "react";
import type { VaultLock } from "./lock/vaultLock";
import type { VaultContents, VaultRepository } from "./storage/vaultRepository";

export type OpenVault = {
  repository: VaultRepository;
  contents: VaultContents;
  /** Call after each change through `repository`. */
  reloadContents(): Promise<void>;
};

export const VaultContext = createContext<(OpenVault & { lock: VaultLock }) | null>(null);

export function useVault(): OpenVault & { lock: VaultLock } {
  const vault = use(VaultContext);
  if (!vault) throw new Error("useVault requires a VaultLayout ancestor");
  return vault;
}
