import {
  Button,
  DelayedSpinner,
  EmptyView,
  sizes,
  spacing,
  useActionMenu,
} from "@keepdear/design-system";
import Copy from "lucide-react-native/icons/copy";
import MessageCircleHeart from "lucide-react-native/icons/message-circle-heart";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, type Ref, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, ScrollView, StyleSheet } from "react-native";
import { useStore } from "zustand";
import { useTimestampFormatters } from "../../lib/useTimestampFormatters";
import { useServices } from "../../services/ServicesContext";
import { useAccount } from "../../session/SessionContext";
import type { Conversation } from "./Conversation";
import { buildChatEntries, type ChatEntry } from "./chatEntries";
import { MessageBubble } from "./MessageBubble";

/** A new message scrolls into view only if the list is within this distance of its end. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

type MessageListProps = {
  conversation: Conversation;
  partnerName: string;
  isOffline: boolean;
  ref: Ref<FlatList<ChatEntry>>;
};

export function MessageList(props: MessageListProps): ReactElement {
  const { conversation, partnerName, isOffline, ref } = props;
  const { t } = useTranslation();
  const { userId } = useAccount();
  const { getLocalDate } = useTimestampFormatters();
  const { messages, hasHistory, olderPage } = useStore(conversation.store);
  const queuedMessages = useStore(conversation.outbox.store, (outbox) => outbox.messages);
  const openRefusedMenu = useRefusedMenu(conversation);
  const entries = useMemo(
    () => buildChatEntries({ messages, queuedMessages, userId, getLocalDate }),
    [messages, queuedMessages, userId, getLocalDate],
  );

  if (entries.length === 0) {
    const state = hasHistory ? "empty" : "notLoaded";
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        {hasHistory || isOffline ? (
          <EmptyView
            icons={[MessageCircleHeart]}
            title={t(`chat.${state}.title`, { name: partnerName })}
            message={t(`chat.${state}.message`)}
          />
        ) : (
          <DelayedSpinner />
        )}
      </ScrollView>
    );
  }

  const loadOlderMessages = (): void => void conversation.loadOlderMessages();
  return (
    <FlatList
      ref={ref}
      inverted
      aria-label={t("chat.history")}
      data={entries}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <MessageBubble entry={item} partnerName={partnerName} onPressRefused={openRefusedMenu} />
      )}
      initialNumToRender={20}
      onEndReached={olderPage === "available" && !isOffline ? loadOlderMessages : undefined}
      ListFooterComponent={
        <>
          {olderPage === "loading" && <DelayedSpinner />}
          {olderPage === "failed" && !isOffline && (
            <Button variant="text" label={t("chat.loadOlder")} onPress={loadOlderMessages} />
          )}
        </>
      }
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

function useRefusedMenu({ outbox }: Conversation): (entry: ChatEntry) => void {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const openActionMenu = useActionMenu();
  return ({ id, body }) =>
    openActionMenu({
      title: t("chat.refusedTitle"),
      actions: [
        {
          label: t("common.retry"),
          icon: RotateCw,
          onPress: () => outbox.enqueueMessage(id, body),
        },
        { label: t("chat.copy"), icon: Copy, onPress: () => clipboard.setText(body) },
        {
          label: t("common.delete"),
          icon: Trash,
          isDestructive: true,
          onPress: () => outbox.removeMessages([id]),
        },
      ],
    });
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.gutter, paddingVertical: spacing.sm },
  empty: { flexGrow: 1, justifyContent: "center", paddingHorizontal: sizes.gutter },
});
