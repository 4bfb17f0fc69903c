import type { ErrorCode } from "@keepdear/api";
import { z } from "zod";
import type { AccountStorage } from "../storage/AccountStorage";
import { type Write, writeSchema } from "./writes";

const ENTRY_PREFIX = "queue/";

const entrySchema = writeSchema.extend({
  sequence: z.number().int(),
  /** An acknowledged write stays applied until a pull brings its result. */
  status: z.enum(["unsent", "acknowledged", "refused"]),
  /** Set for a refused write, which is kept for its text until the user dismisses it. */
  errorCode: z.custom<ErrorCode>((value) => typeof value === "string").optional(),
});

export type QueuedWrite = z.infer<typeof entrySchema>;

/** The durable, ordered list of local writes. Each is stored under its own key. */
export class WriteQueue {
  private readonly storage: AccountStorage;
  private readonly entries = new Map<number, QueuedWrite>();
  private nextSequence = 0;

  constructor(storage: AccountStorage) {
    this.storage = storage;
  }

  /** Resolves to the number of stored writes that were unreadable. Those are removed. */
  async load(): Promise<number> {
    const storedEntries = await this.storage.readValues(ENTRY_PREFIX, entrySchema);
    const entries: QueuedWrite[] = [];
    for (const [sequence, entry] of storedEntries) {
      if (entry) entries.push(entry);
      else this.storage.removeValue(ENTRY_PREFIX + sequence);
    }
    for (const entry of entries.sort((first, second) => first.sequence - second.sequence)) {
      this.entries.set(entry.sequence, entry);
      this.nextSequence = entry.sequence + 1;
    }
    return storedEntries.size - entries.length;
  }

  listEntries(): QueuedWrite[] {
    return [...this.entries.values()];
  }

  appendWrite(write: Write): QueuedWrite {
    const entry: QueuedWrite = { ...write, sequence: this.nextSequence++, status: "unsent" };
    this.saveEntry(entry);
    return entry;
  }

  saveEntry(entry: QueuedWrite): void {
    this.entries.set(entry.sequence, entry);
    this.storage.writeValue(ENTRY_PREFIX + entry.sequence, entry);
  }

  removeEntry({ sequence }: QueuedWrite): void {
    this.entries.delete(sequence);
    this.storage.removeValue(ENTRY_PREFIX + sequence);
  }
}
