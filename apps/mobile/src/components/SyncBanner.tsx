import { Banner } from "@keepdear/design-system";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useAccount } from "../session/SessionContext";
import { useReplica, useSyncFailure } from "../sync/hooks";

/** Appears only when the screen alone would mislead: edits are not saved, or rows are missing. */
export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { storage, syncLoop } = useAccount();
  const isStorageFailing = useStore(storage.status, ({ isFailing }) => isFailing);
  const failure = useSyncFailure();
  const { hasSnapshot, unsentCount } = useReplica((state) => ({
    hasSnapshot: state.hasSnapshot,
    unsentCount: state.unsentWrites.length,
  }));

  if (isStorageFailing) {
    const action = { label: t("common.retry"), onPress: () => storage.flush() };
    return <Banner isFullWidth kind="error" message={t("sync.storageFull")} action={action} />;
  }
  if (failure && !hasSnapshot) {
    const action = { label: t("common.retry"), onPress: () => syncLoop.requestSync() };
    return <Banner isFullWidth kind="offline" message={t("sync.notLoaded")} action={action} />;
  }
  if (failure && unsentCount > 0) {
    return <Banner isFullWidth kind="offline" message={t(`sync.waiting.${failure}`)} />;
  }
  return null;
}
