import { Banner } from "@keepdear/design-system";
import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../services/ServicesContext";
import { useReminderStatus } from "./hooks";

export function NotificationsOffBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { browser } = useServices();
  const { permission } = useReminderStatus();
  if (permission !== "denied") return null;
  return (
    <Banner
      kind="warning"
      icon={BellOff}
      message={t("reminders.denied")}
      action={{ label: t("common.openSettings"), onPress: browser.openSystemSettings }}
    />
  );
}
