import { useActionMenu, useSheet } from "@keepdear/design-system";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Unlink from "lucide-react-native/icons/unlink";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BackBar } from "../../components/BackBar";
import type { Partner } from "../../session/hooks";
import { UnlinkSheet } from "../settings/UnlinkSheet";

/** The bar of a linked couple's page. Unlinking needs no plan, so the paywall has it too. */
export function CoupleBar({ partner }: { partner: Partner }): ReactElement {
  const { t } = useTranslation();
  const openSheet = useSheet();
  const openActionMenu = useActionMenu();
  const unlinkAction = {
    label: t("settings.unlink.action", { name: partner.displayName }),
    icon: Unlink,
    isDestructive: true,
    onPress: () => openSheet(() => <UnlinkSheet partnerName={partner.displayName} />),
  };
  const openMenu = (): void =>
    openActionMenu({ title: t("couple.title"), actions: [unlinkAction] });
  return (
    <BackBar
      scrolledTitle={t("couple.title")}
      actions={[{ icon: Ellipsis, label: t("common.more"), onPress: openMenu }]}
    />
  );
}
