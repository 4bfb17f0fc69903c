import { DelayedSpinner, Row, RowGroup, useConfirm, useSheet } from "@keepdear/design-system";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useShowError } from "../../components/useShowError";
import { useCouple, useUser } from "../../session/hooks";
import { useSessionManager } from "../../session/SessionContext";
import { IrreversibleActionSheet } from "./IrreversibleActionSheet";
import { UnlinkSheet } from "./UnlinkSheet";
import { useUnsentCount } from "./useUnsentCount";

/** Signing out, unlinking and deleting the account. */
export function LeaveRows(): ReactElement {
  const { t } = useTranslation();
  const sessions = useSessionManager();
  const { email } = useUser();
  const partnerName = useCouple()?.partner?.displayName;
  const unsentCount = useUnsentCount();
  const confirm = useConfirm();
  const openSheet = useSheet();
  const showError = useShowError();
  const revocation = useMutation({
    mutationFn: () => sessions.signOutEverywhere(),
    onError: showError,
  });
  const unsentWarning =
    unsentCount > 0 && t("settings.signOut.unsentMessage", { count: unsentCount });
  const confirmLabel = t("settings.signOut.action");

  async function signOut(): Promise<void> {
    const title = t("settings.signOut.unsentTitle");
    if (!unsentWarning || (await confirm({ title, message: unsentWarning, confirmLabel }))) {
      await sessions.signOut();
    }
  }

  async function signOutEverywhere(): Promise<void> {
    const message = unsentWarning || t("settings.signOut.everywhereMessage");
    if (!(await confirm({ title: t("settings.signOut.everywhereTitle"), message, confirmLabel }))) {
      return;
    }
    revocation.mutate();
  }

  function openDeleteSheet(): void {
    openSheet(() => (
      <IrreversibleActionSheet
        title={t("settings.deleteAccount.title", { email })}
        consequences={[
          t("settings.deleteAccount.message"),
          partnerName !== undefined && t("settings.deleteAccount.couple", { name: partnerName }),
        ]}
        confirmLabel={t("settings.deleteAccount.confirm")}
        onConfirm={() => sessions.deleteAccount()}
      />
    ));
  }

  return (
    <RowGroup>
      <Row title={confirmLabel} onPress={signOut} />
      <Row
        title={t("settings.signOut.everywhere")}
        indicator={revocation.isPending && <DelayedSpinner />}
        onPress={signOutEverywhere}
      />
      {partnerName !== undefined && (
        <Row
          title={t("settings.unlink.action", { name: partnerName })}
          titleTone="danger"
          onPress={() => openSheet(() => <UnlinkSheet partnerName={partnerName} />)}
        />
      )}
      <Row
        title={t("settings.deleteAccount.action")}
        titleTone="danger"
        onPress={openDeleteSheet}
      />
    </RowGroup>
  );
}
