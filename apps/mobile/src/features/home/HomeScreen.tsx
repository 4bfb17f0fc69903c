import { ScrollPage, TitleBar } from "@keepdear/design-system";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SyncBanner } from "../../components/SyncBanner";

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollPage isTabRoot bar={<TitleBar title={t("shell.tabs.index")} />} banner={<SyncBanner />}>
      {null}
    </ScrollPage>
  );
}
