import {
  IconTile,
  PageHeading,
  Row,
  RowGroup,
  ScrollPage,
  SectionLabel,
  useSheet,
} from "@keepdear/design-system";
import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import Coins from "lucide-react-native/icons/coins";
import Download from "lucide-react-native/icons/download";
import Eye from "lucide-react-native/icons/eye";
import Mail from "lucide-react-native/icons/mail";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Smile from "lucide-react-native/icons/smile";
import SunMoon from "lucide-react-native/icons/sun-moon";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BackBar } from "../../components/BackBar";
import { CurrencySheet } from "../../forms";
import { useDefaultCurrency } from "../../lib/useDefaultCurrency";
import { useDeviceSetting } from "../../lib/useDeviceSetting";
import { useUser } from "../../session/hooks";
import { useReminderStatus } from "../reminders/hooks";
import { ExportSheet } from "./ExportSheet";
import { LeaveRows } from "./LeaveRows";
import { NameSheet } from "./NameSheet";
import { ThemeSheet } from "./ThemeSheet";
import { useSyncSummary } from "./useSyncSummary";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const openSheet = useSheet();
  const user = useUser();
  const { permission } = useReminderStatus();
  const [theme = "system"] = useDeviceSetting("theme");
  const [currency, setCurrency] = useDefaultCurrency();
  const syncSummary = useSyncSummary();

  return (
    <ScrollPage bar={<BackBar scrolledTitle={t("settings.title")} />}>
      <PageHeading title={t("settings.title")} />

      <SectionLabel label={t("settings.sections.account")} />
      <RowGroup>
        <SettingRow
          icon={Smile}
          hue="rose"
          title={t("settings.name.title")}
          subtitle={user.displayName}
          onPress={() => openSheet(() => <NameSheet />)}
        />
        <SettingRow
          icon={Mail}
          hue="rose"
          title={t("settings.email.title")}
          subtitle={user.email}
          onPress={() => router.push("/settings/email")}
        />
      </RowGroup>

      <SectionLabel label={t("settings.sections.phone")} />
      <RowGroup>
        <SettingRow
          icon={Bell}
          hue="amber"
          title={t("settings.notifications.title")}
          subtitle={permission && t(`settings.notifications.permission.${permission}`)}
          onPress={() => router.push("/settings/notifications")}
        />
        <SettingRow
          icon={SunMoon}
          hue="amber"
          title={t("settings.theme.title")}
          subtitle={t(`settings.theme.${theme}`)}
          onPress={() => openSheet(() => <ThemeSheet />)}
        />
        <SettingRow
          icon={Coins}
          hue="amber"
          title={t("settings.currency")}
          subtitle={currency}
          onPress={() => openSheet(() => <CurrencySheet value={currency} onChange={setCurrency} />)}
        />
      </RowGroup>

      <SectionLabel label={t("settings.sections.data")} />
      <RowGroup>
        <SettingRow
          icon={Eye}
          hue="blue"
          title={t("settings.privacy.title")}
          subtitle={t("settings.privacy.summary")}
          onPress={() => router.push("/settings/privacy")}
        />
        <SettingRow
          icon={RefreshCw}
          hue="blue"
          title={t("settings.sync.title")}
          subtitle={syncSummary}
          onPress={() => router.push("/settings/sync")}
        />
        <SettingRow
          icon={Download}
          hue="blue"
          title={t("settings.export.title")}
          subtitle={t("settings.export.summary")}
          onPress={() => openSheet(() => <ExportSheet />)}
        />
      </RowGroup>

      <SectionLabel label={t("settings.sections.leave")} />
      <LeaveRows />
    </ScrollPage>
  );
}

type SettingRowProps = ComponentProps<typeof Row> &
  Pick<ComponentProps<typeof IconTile>, "icon" | "hue">;

function SettingRow({ icon, hue, ...row }: SettingRowProps): ReactElement {
  return <Row {...row} hasChevron leading={<IconTile icon={icon} hue={hue} />} />;
}
