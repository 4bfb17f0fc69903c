import { useLocalSearchParams } from "expo-router";
import { useVault } from "./VaultContext";
import type { VaultDocument } from "./vaultDocument";

/** The document that the route's `documentId` names, unless it has been deleted. */
export function useRouteDocument(): VaultDocument | undefined {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  return useVault().contents.documents.find(({ id }) => id === documentId);
}
