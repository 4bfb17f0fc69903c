import { createShareToken } from "../../lib/shareToken";
import { useServices } from "../../services/ServicesContext";
import { useIsSyncBlocked, useReplica, useRowsBy, useWriter } from "../../sync/hooks";

type PreferenceLink = {
  /** Null while the preferences are not shared. */
  url: string | null;
  /** The link was created, but the server cannot be told yet. */
  isCreationPending: boolean;
  /** A live link was revoked, but the server cannot be told yet. */
  isRevocationPending: boolean;
  createLink(): Promise<void>;
  revokeLink(): void;
};

export function usePreferenceLink(personId: string): PreferenceLink {
  const { config, random } = useServices();
  const writer = useWriter();
  const isSyncBlocked = useIsSyncBlocked();
  const unsentWrites = useReplica((state) => state.unsentWrites);
  const shares = useRowsBy("preference-shares", "personId", personId);
  // Two offline phones can each create a link, so several may be active.
  const activeShares = shares.filter(({ revoked }) => !revoked);
  const [activeShare] = activeShares;

  const blockedRows = isSyncBlocked ? unsentWrites.map(({ row }) => row) : [];
  const hasBlockedWrite = (id: string): boolean => blockedRows.some((row) => row.id === id);
  const hasBlockedCreation = (id: string): boolean =>
    blockedRows.some((row) => row.id === id && row.updatedAt === row.createdAt);

  return {
    url: activeShare ? `${config.linkBaseUrl}/p/${activeShare.token}` : null,
    isCreationPending: activeShare !== undefined && hasBlockedCreation(activeShare.id),
    isRevocationPending: shares.some(
      ({ id, revoked }) => revoked && hasBlockedWrite(id) && !hasBlockedCreation(id),
    ),
    async createLink() {
      writer.createRow("preference-shares", { personId, token: await createShareToken(random) });
    },
    revokeLink() {
      writer.batchWrites(() => {
        for (const { id } of activeShares) {
          writer.updateRow("preference-shares", id, { revoked: true });
        }
      });
    },
  };
}
