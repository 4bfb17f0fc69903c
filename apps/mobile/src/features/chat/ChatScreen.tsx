import { Avatar, Banner, FixedPage, getHueForId, useDelayedFlag } from "@keepdear/design-system";
import { router, useIsFocused } from "expo-router";
import Calendar from "lucide-react-native/icons/calendar";
import ListChecks from "lucide-react-native/icons/list-checks";
import { type ReactElement, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { FlatList } from "react-native";
import { useStore } from "zustand";
import { BackBar } from "../../components/BackBar";
import { type Partner, useIsOnline } from "../../session/hooks";
import { PartnerGate } from "../couple/PartnerGate";
import { Composer } from "./Composer";
import type { Conversation } from "./Conversation";
import type { ChatEntry } from "./chatEntries";
import { useConversation, useUnreadCount } from "./hooks";
import { MessageList } from "./MessageList";

/** The socket reconnects whenever its access token expires, which must not show the banner. */
const OFFLINE_BANNER_DELAY_MS = 2_500;

export function ChatScreen(): ReactElement {
  const conversation = useConversation();
  return (
    <PartnerGate>
      {(partner) =>
        conversation ? (
          <ChatPage conversation={conversation} partner={partner} />
        ) : (
          <FixedPage bar={<ChatBar partner={partner} />}>{null}</FixedPage>
        )
      }
    </PartnerGate>
  );
}

type ChatPageProps = { conversation: Conversation; partner: Partner };

function ChatPage({ conversation, partner }: ChatPageProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<ChatEntry>>(null);
  const isFocused = useIsFocused();
  const unreadCount = useUnreadCount();
  const isLive = useStore(conversation.store, ({ connection }) => connection === "live");
  const isUnreachable = useDelayedFlag(!isLive, OFFLINE_BANNER_DELAY_MS);
  const isOffline = !useIsOnline() || isUnreachable;

  useEffect(() => {
    if (isFocused && unreadCount > 0) conversation.markAsRead();
  }, [conversation, isFocused, unreadCount]);

  return (
    <FixedPage
      bar={<ChatBar partner={partner} />}
      banner={isOffline && <Banner isFullWidth kind="offline" message={t("chat.offline")} />}
      footer={
        <Composer
          conversation={conversation}
          onSent={() => listRef.current?.scrollToOffset({ offset: 0 })}
        />
      }
    >
      <MessageList
        ref={listRef}
        conversation={conversation}
        partnerName={partner.displayName}
        isOffline={isOffline}
      />
    </FixedPage>
  );
}

function ChatBar({ partner }: { partner: Partner }): ReactElement {
  const { t } = useTranslation();
  return (
    <BackBar
      title={partner.displayName}
      leading={<Avatar name={partner.displayName} hue={getHueForId(partner.id)} size={34} />}
      actions={[
        {
          icon: ListChecks,
          label: t("couple.tasks.title"),
          onPress: () => router.push("/couple/tasks"),
        },
        {
          icon: Calendar,
          label: t("couple.calendar.title"),
          onPress: () => router.push("/couple/calendar"),
        },
      ]}
    />
  );
}
