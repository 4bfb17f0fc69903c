import { useTranslation } from "react-i18next";
import { useReplica, useSyncFailure } from "../../sync/hooks";
import { useUnsentCount } from "./useUnsentCount";

export function useSyncSummary(): string {
  const { t } = useTranslation();
  const failure = useSyncFailure();
  const unsentCount = useUnsentCount();
  const refusedCount = useReplica((state) => state.refusedWrites.length + state.damagedWriteCount);
  if (refusedCount > 0) return t("settings.sync.refused", { count: refusedCount });
  if (unsentCount > 0) return t("settings.sync.unsent", { count: unsentCount });
  return t(failure ? "settings.sync.offline" : "settings.sync.upToDate");
}
