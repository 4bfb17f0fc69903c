import { EmptyView, ScrollPage } from "@keepdear/design-system";
import { router } from "expo-router";
import Compass from "lucide-react-native/icons/compass";
import Link from "lucide-react-native/icons/link";
import Search from "lucide-react-native/icons/search";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BackBar } from "./BackBar";

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollPage bar={<BackBar />}>
      <EmptyView
        icons={[Link, Compass, Search]}
        title={t("shell.notFound.title")}
        message={t("shell.notFound.message")}
        actions={[{ label: t("shell.notFound.action"), onPress: () => router.dismissTo("/") }]}
      />
    </ScrollPage>
  );
}
