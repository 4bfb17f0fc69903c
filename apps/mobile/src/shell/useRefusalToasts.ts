import { useShowToast } from "@keepdear/design-system";
import { router } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "../session/SessionContext";

const TOAST_DURATION_MS = 8_000;

/** Shows the reason when the server refuses a write. Its text stays under Settings. */
export function useRefusalToasts(): void {
  const { t } = useTranslation();
  const { replica } = useAccount();
  const showToast = useShowToast();

  useEffect(
    () =>
      replica.store.subscribe(({ refusedWrites }, previous) => {
        const errorCode = refusedWrites.at(-1)?.errorCode;
        if (!errorCode || refusedWrites.length <= previous.refusedWrites.length) return;
        showToast({
          message: t("sync.refused", { reason: t(`errors.${errorCode}`) }),
          tone: "danger",
          durationMs: TOAST_DURATION_MS,
          action: { label: t("sync.review"), onPress: () => router.push("/settings/sync") },
        });
      }),
    [replica, showToast, t],
  );
}
