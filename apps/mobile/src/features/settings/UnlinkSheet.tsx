import { useCurrentSheet, useShowToast } from "@keepdear/design-system";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCouple } from "../../session/hooks";
import { useAccount } from "../../session/SessionContext";
import { IrreversibleActionSheet } from "./IrreversibleActionSheet";

export function UnlinkSheet({ partnerName }: { partnerName: string }): ReactElement {
  const { t } = useTranslation();
  const { api, profile, syncLoop } = useAccount();
  const isLifetime = useCouple()?.entitlement === "lifetime";
  const { close } = useCurrentSheet();
  const showToast = useShowToast();

  async function unlinkPartner(): Promise<void> {
    // Edits of the partner's rows would be refused afterwards.
    await syncLoop.requestSync();
    await api.request("delete", "/v1/couple", {});
    profile.setCouple(null);
    void syncLoop.requestSync();
    close();
    showToast({ message: t("settings.unlink.done") });
  }

  return (
    <IrreversibleActionSheet
      title={t("settings.unlink.title", { name: partnerName })}
      consequences={[t("settings.unlink.message"), isLifetime && t("settings.unlink.lifetime")]}
      confirmLabel={t("settings.unlink.confirm")}
      onConfirm={unlinkPartner}
    />
  );
}
