import { SurfaceCard, Text } from "@keepdear/design-system";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BenefitList } from "../BenefitList";

/** What linking offers and costs, for both the inviter and the invitee. */
export function LinkingBenefits(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SurfaceCard>
        <BenefitList />
      </SurfaceCard>
      <Text variant="caption" tone="secondary" align="center">
        {t("couple.invite.note")}
      </Text>
    </>
  );
}
