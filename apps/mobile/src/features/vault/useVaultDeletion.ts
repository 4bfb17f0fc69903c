import { useServices } from "../../services/ServicesContext";
import { useSessionEnd } from "../../session/hooks";
import { useAccount } from "../../session/SessionContext";
import { deleteVault } from "./storage/vaultRepository";

/** Deletes the vault with the account. Signing out keeps it. */
export function useVaultDeletion(): void {
  const services = useServices();
  const { userId } = useAccount();
  useSessionEnd(async (reason) => {
    if (reason === "account_deleted") await deleteVault(services, userId);
  });
}
