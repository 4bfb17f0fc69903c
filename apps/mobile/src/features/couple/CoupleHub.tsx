import {
  Avatar,
  CountBadge,
  getHueForId,
  IconTile,
  Row,
  RowGroup,
  ScrollPage,
  SectionLabel,
  Stack,
  SurfaceCard,
} from "@keepdear/design-system";
import { router } from "expo-router";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SyncBanner } from "../../components/SyncBanner";
import { joinDetails } from "../../lib/text";
import { useFormatters } from "../../lib/useFormatters";
import { useTimestampFormatters } from "../../lib/useTimestampFormatters";
import { type Partner, useUser } from "../../session/hooks";
import type { Couple } from "../../session/Profile";
import { usePullToRefresh } from "../../sync/hooks";
import { useLastMessage, useUnreadCount } from "../chat/hooks";
import { CoupleBar } from "./CoupleBar";
import { CoupleHeading } from "./CoupleHeading";
import { SharedPreviews } from "./shared/SharedPreviews";

type CoupleHubProps = { couple: Couple; partner: Partner };

export function CoupleHub({ couple, partner }: CoupleHubProps): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const name = getFirstName(partner);
  return (
    <ScrollPage
      hasGradient
      gap="lg"
      bar={<CoupleBar partner={partner} />}
      banner={<SyncBanner />}
      onRefresh={usePullToRefresh()}
    >
      <CoupleHeading
        partner={partner}
        title={t("couple.hub.title", { userName: getFirstName(user), name })}
        message={t("couple.hub.message")}
      />
      <Stack>
        <SurfaceCard padding="rows">
          <RowGroup>
            <ChatRow partner={partner} />
            <Row
              title={t("couple.partner.title", { name })}
              subtitle={t("couple.partner.summary")}
              leading={<Avatar name={name} hue={getHueForId(partner.id)} />}
              hasChevron
              onPress={() => router.push("/couple/partner")}
            />
            <Row
              title={t("couple.profile.title")}
              subtitle={t("couple.profile.summary", { name })}
              leading={<Avatar name={user.displayName} hue={getHueForId(user.id)} />}
              hasChevron
              onPress={() => router.push("/couple/profile")}
            />
          </RowGroup>
        </SurfaceCard>
        <SharedPreviews partner={partner} />
        <SectionLabel label={t("couple.plan.label")} />
        <PlanRow couple={couple} partner={partner} />
      </Stack>
    </ScrollPage>
  );
}

function getFirstName({ displayName }: { displayName: string }): string {
  return displayName.replace(/\s.*/, "");
}

function ChatRow({ partner }: { partner: Partner }): ReactElement {
  const { t } = useTranslation();
  const lastMessage = useLastMessage();
  const unreadCount = useUnreadCount();
  const preview =
    lastMessage && lastMessage.senderId !== partner.id
      ? t("chat.message", { name: t("chat.you"), body: lastMessage.body })
      : lastMessage?.body;
  return (
    <Row
      title={t("chat.title")}
      subtitle={preview ?? t("chat.empty.title", { name: partner.displayName })}
      maxLineCount={1}
      accessibilityLabel={
        unreadCount > 0 ? t("chat.titleWithUnread", { count: unreadCount }) : undefined
      }
      leading={<IconTile icon={MessageCircle} />}
      indicator={<CountBadge count={unreadCount} />}
      hasChevron
      onPress={() => router.push("/couple/chat")}
    />
  );
}

function PlanRow({ couple, partner }: CoupleHubProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { getLocalDate } = useTimestampFormatters();
  const { entitlement, entitlementExpiresAt: expiresAt, payerId } = couple;
  if (entitlement === "none") return null;
  const payer = payerId === partner.id ? "paidByPartner" : "paidByUser";
  return (
    <Row
      title={t(`paywall.plans.${entitlement}.name`)}
      subtitle={joinDetails(
        payerId && t(`couple.plan.${payer}`, { name: partner.displayName }),
        expiresAt && t("couple.plan.until", { date: formatDate(getLocalDate(expiresAt)) }),
      )}
      leading={<IconTile icon={BadgeCheck} hue="green" />}
    />
  );
}
