import { useServices } from "../services/ServicesContext";
import { useSessionEnd } from "../session/hooks";

/** The export, picker copies and decrypted vault files do not outlive the session. */
export function useTemporaryFileRemoval(): void {
  const { files } = useServices();
  useSessionEnd(() => files.clearTemporaryFiles());
}
