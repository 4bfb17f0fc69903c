import { useEffect } from "react";
import { useStore } from "zustand";
import { createStore } from "zustand/vanilla";
import { memoizeByInstance } from "../../lib/memoizeByInstance";
import type { Account } from "../../session/Account";
import { useCouple, useIsCoupleLoaded, usePartner } from "../../session/hooks";
import { useAccount } from "../../session/SessionContext";
import { eraseFormerChats } from "./ChatStorage";
import { Conversation } from "./Conversation";
import { countUnreadMessages, type Message } from "./messages";

type ChatState = {
  conversation?: Conversation;
  lastMessage?: Message;
  unreadCount: number;
  unsentCount: number;
};

const CLOSED_CHAT: ChatState = { unreadCount: 0, unsentCount: 0 };

const getChatStore = memoizeByInstance((_account: Account) => createStore(() => CLOSED_CHAT));

/** Keeps the conversation open while the couple has a plan, and erases it after unlinking. */
export function useChatLifecycle(): void {
  const account = useAccount();
  const coupleId = useCouple()?.id;
  const isCoupleLoaded = useIsCoupleLoaded();
  const isUnlocked = usePartner() !== null;

  useEffect(() => {
    if (coupleId && isUnlocked) return openConversation(account, coupleId);
  }, [account, coupleId, isUnlocked]);

  useEffect(() => {
    if (isCoupleLoaded) void eraseFormerChats(account.storage, coupleId);
  }, [account, coupleId, isCoupleLoaded]);
}

/** Returns the function that closes the conversation. */
function openConversation(account: Account, coupleId: string): () => void {
  const chatStore = getChatStore(account);
  const conversation = new Conversation(account, coupleId);
  const unsubscribe = conversation.store.subscribe(({ messages, readAt }) =>
    chatStore.setState({
      conversation,
      lastMessage: messages.at(-1),
      unreadCount: countUnreadMessages(messages, account.userId, readAt),
    }),
  );
  const unsubscribeFromOutbox = conversation.outbox.store.subscribe(({ messages }) =>
    chatStore.setState({ unsentCount: messages.filter(({ isRefused }) => !isRefused).length }),
  );
  void conversation.open();
  return () => {
    unsubscribe();
    unsubscribeFromOutbox();
    conversation.close();
    chatStore.setState(CLOSED_CHAT, true);
  };
}

/** Undefined without a plan, and while the stored chat is read. */
export function useConversation(): Conversation | undefined {
  return useStore(getChatStore(useAccount()), ({ conversation }) => conversation);
}

export function useLastMessage(): Message | undefined {
  return useStore(getChatStore(useAccount()), ({ lastMessage }) => lastMessage);
}

export function useUnreadCount(): number {
  return useStore(getChatStore(useAccount()), ({ unreadCount }) => unreadCount);
}

export function useUnsentMessageCount(): number {
  return useStore(getChatStore(useAccount()), ({ unsentCount }) => unsentCount);
}
