import { IconTile, Inline, PageHeading, ScrollPage, Stack, Text } from "@keepdear/design-system";
import EyeOff from "lucide-react-native/icons/eye-off";
import Heart from "lucide-react-native/icons/heart";
import Link from "lucide-react-native/icons/link";
import Lock from "lucide-react-native/icons/lock";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BackBar } from "../../components/BackBar";

const AUDIENCES = [
  { key: "you", icon: Lock, hue: "violet" },
  { key: "partner", icon: Heart, hue: "rose" },
  { key: "link", icon: Link, hue: "green" },
  { key: "reservations", icon: EyeOff, hue: "amber" },
  { key: "vault", icon: Smartphone, hue: "blue" },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t("settings.privacy.title");
  return (
    <ScrollPage hasGradient gap="xl" bar={<BackBar scrolledTitle={title} />}>
      <PageHeading title={title} subtitle={t("settings.privacy.summary")} />
      {AUDIENCES.map(({ key, icon, hue }) => (
        <Inline key={key} gap="md" align="flex-start">
          <IconTile icon={icon} hue={hue} />
          <Stack isFlexible gap="xs">
            <Text role="heading" variant="bodyStrong">
              {t(`settings.privacy.${key}.title`)}
            </Text>
            <Text tone="secondary">{t(`settings.privacy.${key}.text`)}</Text>
          </Stack>
        </Inline>
      ))}
    </ScrollPage>
  );
}
