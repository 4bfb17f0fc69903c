import type { Schemas } from "@keepdear/api";

export type Message = Schemas["Message"];

/** In Unicode code points, as the server counts. */
export const MAX_MESSAGE_LENGTH = 2000;

/** A message that the server has not stored yet. `sequence` orders the outbox. */
export type QueuedMessage = { id: string; body: string; sequence: number; isRefused: boolean };

/** The union of both lists, oldest first. Timestamps share one format, so they sort as text. */
export function mergeMessages(known: readonly Message[], received: readonly Message[]): Message[] {
  const messagesById = new Map([...known, ...received].map((message) => [message.id, message]));
  return [...messagesById.values()].sort((first, second) =>
    first.sentAt < second.sentAt ? -1 : 1,
  );
}

/** Counts the messages after `readAt`. A reply, also from another phone, marks earlier ones read. */
export function countUnreadMessages(
  messages: readonly Message[],
  userId: string,
  readAt: string,
): number {
  const lastReadIndex = messages.findLastIndex(
    ({ senderId, sentAt }) => senderId === userId || sentAt <= readAt,
  );
  return messages.length - 1 - lastReadIndex;
}

/** The text that is sent for `draft`. The server refuses NUL. */
export function normalizeDraft(draft: string): string {
  return draft.replaceAll("\0", "").trim();
}
