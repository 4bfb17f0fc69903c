import { CountBadge, IconTile, Row, RowGroup, ScrollPage, TitleBar } from "@keepdear/design-system";
import { router } from "expo-router";
import Flag from "lucide-react-native/icons/flag";
import HandHeart from "lucide-react-native/icons/hand-heart";
import Heart from "lucide-react-native/icons/heart";
import Images from "lucide-react-native/icons/images";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import Settings from "lucide-react-native/icons/settings";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SyncBanner } from "../../components/SyncBanner";
import { usePullToRefresh } from "../../sync/hooks";
import { useUnreadCount } from "../chat/hooks";
import { useSectionSummaries } from "./useSectionSummaries";

const SECTIONS = [
  { key: "couple", href: "/couple", icon: Heart, hue: "rose" },
  { key: "ideas", href: "/ideas", icon: Lightbulb, hue: "amber" },
  { key: "promises", href: "/promises", icon: HandHeart, hue: "violet" },
  { key: "goals", href: "/goals", icon: Flag, hue: "green" },
  { key: "memories", href: "/memories", icon: Images, hue: "blue" },
  { key: "vault", href: "/vault", icon: LockKeyhole, hue: "sand" },
  { key: "settings", href: "/settings", icon: Settings, hue: "rose" },
] as const;

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const summaries = useSectionSummaries();
  const unreadCount = useUnreadCount();
  return (
    <ScrollPage
      isTabRoot
      bar={<TitleBar title={t("more.title")} />}
      banner={<SyncBanner />}
      onRefresh={usePullToRefresh()}
    >
      <RowGroup>
        {SECTIONS.map(({ key, href, icon, hue }) => (
          <Row
            key={key}
            title={t(`more.${key}.title`)}
            subtitle={summaries[key]}
            leading={<IconTile icon={icon} hue={hue} />}
            indicator={key === "couple" && <CountBadge count={unreadCount} />}
            hasChevron
            onPress={() => router.push(href)}
          />
        ))}
      </RowGroup>
    </ScrollPage>
  );
}
