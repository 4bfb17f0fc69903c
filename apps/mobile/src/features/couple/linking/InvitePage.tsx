import { Banner, Button, ScrollPage } from "@keepdear/design-system";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BackBar } from "../../../components/BackBar";
import { getErrorMessage } from "../../../i18n/getErrorMessage";
import { useAccount } from "../../../session/SessionContext";
import { CoupleHeading } from "../CoupleHeading";
import { useCodeSheet } from "./CodeSheet";
import { LinkingBenefits } from "./LinkingBenefits";

export function InvitePage(): ReactElement {
  const { t } = useTranslation();
  const { api, profile } = useAccount();
  const openCodeSheet = useCodeSheet();
  const invitation = useMutation({
    async mutationFn() {
      await api.request("post", "/v1/couple/invites", {});
      profile.setCouple(await api.request("get", "/v1/couple", {}));
    },
  });
  return (
    <ScrollPage
      hasGradient
      gap="xl"
      bar={<BackBar scrolledTitle={t("couple.title")} />}
      footer={
        <>
          {invitation.error && <Banner kind="error" message={getErrorMessage(invitation.error)} />}
          <Button
            label={t("couple.invite.create")}
            isLoading={invitation.isPending}
            onPress={invitation.mutate}
          />
          <Button variant="outline" label={t("couple.code.enter")} onPress={openCodeSheet} />
        </>
      }
    >
      <CoupleHeading
        partner={null}
        title={t("couple.invite.title")}
        message={t("couple.invite.message")}
      />
      <LinkingBenefits />
    </ScrollPage>
  );
}
