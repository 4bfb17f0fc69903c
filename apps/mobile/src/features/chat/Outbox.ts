import { type ErrorCode, type RealtimeClient, RetryTimer } from "@keepdear/api";
import { createStore } from "zustand/vanilla";
import type { ChatStorage } from "./ChatStorage";
import type { QueuedMessage } from "./messages";

const TRANSIENT_ERROR_CODES: readonly ErrorCode[] = [
  "unauthorized",
  "rate_limited",
  "internal_error",
  "service_unavailable",
];

/** Sends messages in order, one at a time. A resend reuses the ID, so the server stores it once. */
export class Outbox {
  readonly store = createStore<{ messages: readonly QueuedMessage[] }>(() => ({ messages: [] }));
  private readonly realtime: RealtimeClient;
  private readonly storage: ChatStorage;
  private readonly retryTimer = new RetryTimer();
  private isPaused = true;
  private inFlightId: string | null = null;

  constructor(realtime: RealtimeClient, storage: ChatStorage) {
    this.realtime = realtime;
    this.storage = storage;
  }

  async load(): Promise<void> {
    this.store.setState({ messages: await this.storage.loadOutbox() });
  }

  resume(): void {
    this.isPaused = false;
    this.sendNextMessage();
  }

  pause(): void {
    this.isPaused = true;
    this.inFlightId = null;
    this.retryTimer.reset();
  }

  /** Appends a message, or moves the refused message `id` to the end for another attempt. */
  enqueueMessage(id: string, body: string): void {
    const messages = this.store.getState().messages.filter((message) => message.id !== id);
    const message = { id, body, sequence: (messages.at(-1)?.sequence ?? 0) + 1, isRefused: false };
    this.storage.saveQueuedMessage(message);
    this.store.setState({ messages: [...messages, message] });
    this.sendNextMessage();
  }

  removeMessages(ids: readonly string[]): void {
    const { messages } = this.store.getState();
    const removedMessages = messages.filter(({ id }) => ids.includes(id));
    if (removedMessages.length === 0) return;
    for (const { id } of removedMessages) {
      this.storage.removeQueuedMessage(id);
      this.finishRequest(id);
    }
    this.store.setState({ messages: messages.filter(({ id }) => !ids.includes(id)) });
    this.sendNextMessage();
  }

  /** A refused message keeps its text, and no longer delays the messages after it. */
  handleError(id: string, code: ErrorCode): void {
    const { messages } = this.store.getState();
    const message = messages.find((candidate) => candidate.id === id);
    if (!message) return;
    if (TRANSIENT_ERROR_CODES.includes(code)) {
      this.retryTimer.scheduleRetry(() => this.sendMessage(message));
      return;
    }
    const refusedMessage = { ...message, isRefused: true };
    this.storage.saveQueuedMessage(refusedMessage);
    this.store.setState({
      messages: messages.map((other) => (other === message ? refusedMessage : other)),
    });
    this.finishRequest(id);
    this.sendNextMessage();
  }

  private finishRequest(id: string): void {
    if (id !== this.inFlightId) return;
    this.inFlightId = null;
    this.retryTimer.reset();
  }

  private sendNextMessage(): void {
    const message = this.store.getState().messages.find(({ isRefused }) => !isRefused);
    if (message && !this.isPaused && this.inFlightId === null) this.sendMessage(message);
  }

  private sendMessage({ id, body }: QueuedMessage): void {
    this.inFlightId = id;
    this.realtime.send({ type: "message:send", requestId: id, data: { id, body } });
  }
}
