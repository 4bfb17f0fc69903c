import { IconTile, Inline, Stack, Text } from "@keepdear/design-system";
import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import Gift from "lucide-react-native/icons/gift";
import ListChecks from "lucide-react-native/icons/list-checks";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

const BENEFITS = [
  { key: "calendar", icon: CalendarHeart, hue: "rose" },
  { key: "tasks", icon: ListChecks, hue: "green" },
  { key: "chat", icon: MessageCircle, hue: "blue" },
  { key: "profile", icon: Gift, hue: "amber" },
] as const;

export function BenefitList(): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      {BENEFITS.map(({ key, icon, hue }) => (
        <Inline key={key} gap="md">
          <IconTile icon={icon} hue={hue} size={34} />
          <Stack isFlexible>
            <Text>{t(`couple.benefits.${key}`)}</Text>
          </Stack>
        </Inline>
      ))}
    </Stack>
  );
}
