import {
  Button,
  EmptyView,
  IconTile,
  ListPage,
  PageHeading,
  Row,
  Text,
} from "@keepdear/design-system";
import Bell from "lucide-react-native/icons/bell";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BackBar } from "../../components/BackBar";
import { getDateInTimeZone } from "../../lib/calendarDate";
import { useFormatters } from "../../lib/useFormatters";
import { useServices } from "../../services/ServicesContext";
import { useReminderStatus } from "../reminders/hooks";
import { NotificationsOffBanner } from "../reminders/NotificationsOffBanner";

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatRelativeDate } = useFormatters();
  const { permission, reminders, requestPermission } = useReminderStatus();
  const title = t("settings.notifications.title");
  return (
    <ListPage
      bar={<BackBar scrolledTitle={title} />}
      header={
        <>
          <PageHeading title={title} />
          <Text tone="secondary">{t("settings.notifications.message")}</Text>
          <NotificationsOffBanner />
          {permission === "undetermined" && (
            <Button label={t("settings.notifications.turnOn")} onPress={requestPermission} />
          )}
        </>
      }
      sections={[
        { key: "upcoming", label: t("settings.notifications.upcoming"), items: reminders },
      ]}
      getKey={({ id }) => id}
      renderItem={(reminder) => (
        <Row
          title={reminder.title}
          subtitle={t("settings.notifications.preview", {
            date: formatRelativeDate(getDateInTimeZone(reminder.at, clock.getTimeZone())),
            body: reminder.body,
          })}
          leading={<IconTile icon={Bell} hue="amber" />}
        />
      )}
      empty={
        permission === "granted" && (
          <EmptyView
            title={t("settings.notifications.emptyTitle")}
            message={t("settings.notifications.emptyMessage")}
          />
        )
      }
    />
  );
}
