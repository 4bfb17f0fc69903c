import type { CalendarDate } from "../../lib/calendarDate";
import type { Message, QueuedMessage } from "./messages";

/** A longer interval between two messages of one day gets a separator with the time. */
const SEPARATOR_INTERVAL_MS = 60 * 60_000;

export type ChatEntry = {
  id: string;
  body: string;
  isOwn: boolean;
  /** Null while the message is in the outbox. */
  sentAt: string | null;
  separator: "day" | "time" | null;
  /** Of the waiting messages, only the last has a status. */
  status: "waiting" | "refused" | null;
};

type ChatEntrySource = {
  messages: readonly Message[];
  queuedMessages: readonly QueuedMessage[];
  userId: string;
  getLocalDate(timestamp: string): CalendarDate;
};

/** The history and then the outbox, newest first, as an inverted list takes them. */
export function buildChatEntries(source: ChatEntrySource): ChatEntry[] {
  const { messages, queuedMessages, userId, getLocalDate } = source;
  const dates = messages.map(({ sentAt }) => getLocalDate(sentAt));

  function getSeparator({ sentAt }: Message, index: number): ChatEntry["separator"] {
    const previous = messages[index - 1];
    if (!previous || dates[index] !== dates[index - 1]) return "day";
    return Date.parse(sentAt) - Date.parse(previous.sentAt) > SEPARATOR_INTERVAL_MS ? "time" : null;
  }

  const lastWaitingId = queuedMessages.findLast(({ isRefused }) => !isRefused)?.id;
  const storedIds = new Set(messages.map(({ id }) => id));
  const storedEntries = messages.map(
    (message, index): ChatEntry => ({
      id: message.id,
      body: message.body,
      isOwn: message.senderId === userId,
      sentAt: message.sentAt,
      separator: getSeparator(message, index),
      status: null,
    }),
  );
  const queuedEntries = queuedMessages
    .filter(({ id }) => !storedIds.has(id))
    .map(({ id, body, isRefused }): ChatEntry => {
      const waitingStatus = id === lastWaitingId ? "waiting" : null;
      const status = isRefused ? "refused" : waitingStatus;
      return { id, body, isOwn: true, sentAt: null, separator: null, status };
    });
  return [...storedEntries, ...queuedEntries].reverse();
}
