import { type RealtimeEvent, RetryTimer, type Schemas } from "@keepdear/api";
import { createStore } from "zustand/vanilla";
import type { Account } from "../../session/Account";
import { ChatStorage } from "./ChatStorage";
import { type Message, mergeMessages } from "./messages";
import { Outbox } from "./Outbox";

export type ConversationState = {
  /** Oldest first. */
  messages: readonly Message[];
  /** `live` means that the socket is open and no message is missing. */
  connection: "disconnected" | "catching_up" | "live";
  /** False until the cache or the server has supplied the history. */
  hasHistory: boolean;
  olderPage: "available" | "loading" | "failed" | "none";
  /** The `sentAt` of the last message that the user has seen. */
  readAt: string;
};

/** One couple's chat, from `open` to `close`. */
export class Conversation {
  readonly store = createStore<ConversationState>(() => ({
    messages: [],
    connection: "disconnected",
    hasHistory: false,
    olderPage: "available",
    readAt: "",
  }));
  readonly outbox: Outbox;
  /** The composer's text, which outlives the screen. */
  draft = "";
  private readonly account: Account;
  private readonly coupleId: string;
  private readonly storage: ChatStorage;
  private readonly retryTimer = new RetryTimer();
  /** No message is missing up to this `sentAt`. A frame can deliver a later one before catch-up. */
  private cursor: string | undefined;
  /** Advances whenever the socket opens or closes, which abandons a running catch-up. */
  private generation = 0;
  private isClosed = false;
  private unsubscribe: (() => void) | undefined;

  constructor(account: Account, coupleId: string) {
    this.account = account;
    this.coupleId = coupleId;
    this.storage = new ChatStorage(account.storage, coupleId);
    this.outbox = new Outbox(account.realtime, this.storage);
  }

  /** Resolves once the stored state is loaded. It does not wait for the network. */
  async open(): Promise<void> {
    const [history, readAt] = await Promise.all([
      this.storage.loadHistory(),
      this.storage.loadReadAt(),
      this.outbox.load(),
    ]);
    if (this.isClosed) return;
    const messages = mergeMessages([], history);
    this.cursor = messages.at(-1)?.sentAt;
    this.store.setState({ messages, readAt, hasHistory: messages.length > 0 });
    const { realtime } = this.account;
    this.unsubscribe = realtime.subscribe((event) => this.handleEvent(event));
    if (realtime.isConnected()) this.handleEvent({ type: "auth:ok" });
  }

  close(): void {
    this.isClosed = true;
    this.unsubscribe?.();
    this.resetConnection("disconnected");
  }

  markAsRead(): void {
    const { messages, readAt } = this.store.getState();
    const sentAt = messages.at(-1)?.sentAt;
    if (!sentAt || sentAt <= readAt) return;
    this.store.setState({ readAt: sentAt });
    this.storage.saveReadAt(sentAt);
  }

  /** Never rejects: `olderPage` reports a failure. */
  async loadOlderMessages(): Promise<void> {
    const { messages, olderPage } = this.store.getState();
    if (!this.cursor || olderPage === "loading" || olderPage === "none") return;
    this.store.setState({ olderPage: "loading" });
    try {
      const page = await this.fetchPage({ before: messages[0]?.sentAt });
      this.addMessages(page.messages);
      this.store.setState({ olderPage: page.hasMore ? "available" : "none" });
    } catch {
      this.store.setState({ olderPage: "failed" });
    }
  }

  private handleEvent(event: RealtimeEvent): void {
    if (event.type === "auth:ok") {
      this.resetConnection("catching_up");
      void this.catchUp(this.generation);
    } else if (event.type === "disconnected") {
      this.resetConnection("disconnected");
    } else if (event.type === "message:new") {
      const isLive = this.store.getState().connection === "live";
      this.addMessages([event.data], { advancesCursor: isLive });
    } else if (event.type === "ack") {
      // An `ack` can overtake the `message:new` of an earlier message.
      this.addMessages([event.data]);
    } else if (event.type === "error" && event.requestId) {
      this.outbox.handleError(event.requestId, event.data.code);
    }
  }

  private resetConnection(connection: ConversationState["connection"]): void {
    this.generation += 1;
    this.retryTimer.reset();
    this.outbox.pause();
    this.store.setState({ connection });
  }

  private async catchUp(generation: number): Promise<void> {
    try {
      // The cached couple can be stale, and a queued message must never reach a later partner.
      const couple = await this.account.api.request("get", "/v1/couple", {});
      if (couple.id !== this.coupleId) return;
      for (let hasNewerPage = true; hasNewerPage;) {
        const after = this.cursor;
        const { messages, hasMore } = await this.fetchPage({ after });
        if (generation !== this.generation) return;
        this.addMessages(messages, { advancesCursor: true });
        if (!after) this.store.setState({ olderPage: hasMore ? "available" : "none" });
        hasNewerPage = after !== undefined && hasMore;
      }
      this.store.setState({ connection: "live", hasHistory: true });
      this.outbox.resume();
    } catch {
      if (generation !== this.generation) return;
      this.retryTimer.scheduleRetry(() => this.catchUp(generation));
    }
  }

  private fetchPage(query: { before?: string; after?: string }): Promise<Schemas["MessagePage"]> {
    return this.account.api.request("get", "/v1/couple/messages", { query });
  }

  private addMessages(received: readonly Message[], { advancesCursor = false } = {}): void {
    if (this.isClosed || received.some(({ coupleId }) => coupleId !== this.coupleId)) return;
    const messages = mergeMessages(this.store.getState().messages, received);
    const lastSentAt = received.at(-1)?.sentAt ?? "";
    if (advancesCursor && lastSentAt > (this.cursor ?? "")) this.cursor = lastSentAt;
    this.store.setState({ messages });
    this.storage.saveHistory(messages.filter(({ sentAt }) => sentAt <= (this.cursor ?? "")));
    this.outbox.removeMessages(received.map(({ id }) => id));
  }
}
