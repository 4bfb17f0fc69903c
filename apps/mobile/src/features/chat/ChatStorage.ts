import { z } from "zod";
import { type AccountStorage, CACHE_PREFIX } from "../../storage/AccountStorage";
import type { Message, QueuedMessage } from "./messages";

const MAX_CACHED_MESSAGE_COUNT = 200;
const HISTORY_PREFIX = `${CACHE_PREFIX}chat/`;
/** Unsent messages and the read position have no copy on the server, so they survive sign-out. */
const STATE_PREFIX = "chat/";

const messageSchema = z.object({
  id: z.string(),
  coupleId: z.string(),
  senderId: z.string(),
  body: z.string(),
  sentAt: z.string(),
});

const queuedMessageSchema = z.object({
  id: z.string(),
  body: z.string(),
  sequence: z.number(),
  isRefused: z.boolean(),
});

/** One couple's chat on this device. Each message has its own key, which bounds a value's size. */
export class ChatStorage {
  private readonly storage: AccountStorage;
  private readonly historyPrefix: string;
  private readonly outboxPrefix: string;
  private readonly readAtKey: string;
  private cachedIds = new Set<string>();

  constructor(storage: AccountStorage, coupleId: string) {
    this.storage = storage;
    this.historyPrefix = `${HISTORY_PREFIX}${coupleId}/`;
    this.outboxPrefix = `${STATE_PREFIX}${coupleId}/outbox/`;
    this.readAtKey = `${STATE_PREFIX}${coupleId}/read-at`;
  }

  /** A damaged entry would leave a gap, so it discards the whole cache. */
  async loadHistory(): Promise<Message[]> {
    const entries = await this.storage.readValues(this.historyPrefix, messageSchema);
    this.cachedIds = new Set(entries.keys());
    const messages = [...entries.values()].filter((message) => message !== undefined);
    if (messages.length === entries.size) return messages;
    this.saveHistory([]);
    return [];
  }

  /** Keeps the newest of `messages`, which must be consecutive and oldest first. */
  saveHistory(messages: readonly Message[]): void {
    const keptMessages = messages.slice(-MAX_CACHED_MESSAGE_COUNT);
    const keptIds = new Set(keptMessages.map(({ id }) => id));
    for (const message of keptMessages.filter(({ id }) => !this.cachedIds.has(id))) {
      this.storage.writeValue(this.historyPrefix + message.id, message);
    }
    for (const id of this.cachedIds) {
      if (!keptIds.has(id)) this.storage.removeValue(this.historyPrefix + id);
    }
    this.cachedIds = keptIds;
  }

  async loadOutbox(): Promise<QueuedMessage[]> {
    const entries = await this.storage.readValues(this.outboxPrefix, queuedMessageSchema);
    return [...entries.values()]
      .filter((message) => message !== undefined)
      .sort((first, second) => first.sequence - second.sequence);
  }

  saveQueuedMessage(message: QueuedMessage): void {
    this.storage.writeValue(this.outboxPrefix + message.id, message);
  }

  removeQueuedMessage(id: string): void {
    this.storage.removeValue(this.outboxPrefix + id);
  }

  async loadReadAt(): Promise<string> {
    return (await this.storage.readValue(this.readAtKey, z.string())) ?? "";
  }

  saveReadAt(readAt: string): void {
    this.storage.writeValue(this.readAtKey, readAt);
  }
}

/** Erases the chat of every couple other than `coupleId`. */
export async function eraseFormerChats(
  storage: AccountStorage,
  coupleId: string | undefined,
): Promise<void> {
  for (const prefix of [HISTORY_PREFIX, STATE_PREFIX]) {
    for (const key of (await storage.readValues(prefix, z.unknown())).keys()) {
      if (key.split("/")[0] !== coupleId) storage.removeValue(prefix + key);
    }
  }
}
