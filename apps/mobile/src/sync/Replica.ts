import type { ErrorCode, RowChange } from "@keepdear/api";
import { createStore } from "zustand/vanilla";
import type { AccountStorage } from "../storage/AccountStorage";
import { ReplicaPages } from "./ReplicaPages";
import { applyChanges, EMPTY_TABLES, listDifferences, type Tables } from "./tables";
import { type QueuedWrite, WriteQueue } from "./WriteQueue";
import { applyWrites, type Write } from "./writes";

export type ReplicaState = {
  /** The rows of the last pull with the local writes applied on top. */
  tables: Tables;
  /** False until the first pull of this account on this device has ended. */
  hasSnapshot: boolean;
  unsentWrites: readonly QueuedWrite[];
  refusedWrites: readonly QueuedWrite[];
  /** The number of queued writes that could not be read at launch. */
  damagedWriteCount: number;
};

export type PullResult = { changes: RowChange[]; cursor: string; isSnapshot: boolean };

/** The device's copy of an account. It does no networking; `SyncLoop` feeds and drains it. */
export class Replica {
  readonly store = createStore<ReplicaState>(() => ({
    tables: EMPTY_TABLES,
    hasSnapshot: false,
    unsentWrites: [],
    refusedWrites: [],
    damagedWriteCount: 0,
  }));
  private readonly pages: ReplicaPages;
  private readonly queue: WriteQueue;
  /** Sequence numbers of the writes whose Undo is still offered. */
  private readonly heldSequences = new Set<number>();
  private pulledTables: Tables = EMPTY_TABLES;
  private cursor: string | undefined;

  constructor(storage: AccountStorage) {
    this.pages = new ReplicaPages(storage);
    this.queue = new WriteQueue(storage);
  }

  async load(): Promise<void> {
    const { rows, cursor } = await this.pages.load();
    const damagedWriteCount = await this.queue.load();
    this.pulledTables = applyChanges(EMPTY_TABLES, rows);
    this.cursor = cursor;
    this.store.setState({ damagedWriteCount });
    this.rebuildState();
  }

  getTables(): Tables {
    return this.store.getState().tables;
  }

  getCursor(): string | undefined {
    return this.cursor;
  }

  /** Applies and queues `writes`. Held writes, and those after them, wait for `releaseWrites`. */
  appendWrites(writes: readonly Write[], { isHeld }: { isHeld: boolean }): QueuedWrite[] {
    const entries = writes.map((write) => this.queue.appendWrite(write));
    if (isHeld) for (const { sequence } of entries) this.heldSequences.add(sequence);
    this.publishState(applyWrites(this.getTables(), writes));
    return entries;
  }

  releaseWrites(entries: readonly QueuedWrite[]): void {
    for (const { sequence } of entries) this.heldSequences.delete(sequence);
  }

  /** Withdraws `entries` if they are still held, and returns the writes that were queued later. */
  cancelWrites(entries: readonly QueuedWrite[]): QueuedWrite[] {
    const heldEntries = entries.filter(({ sequence }) => this.heldSequences.delete(sequence));
    for (const entry of heldEntries) this.queue.removeEntry(entry);
    this.rebuildState();
    const lastSequence = heldEntries.at(-1)?.sequence ?? Number.POSITIVE_INFINITY;
    return this.store.getState().unsentWrites.filter(({ sequence }) => sequence > lastSequence);
  }

  getNextWrite(): QueuedWrite | undefined {
    const [entry] = this.store.getState().unsentWrites;
    return entry && !this.heldSequences.has(entry.sequence) ? entry : undefined;
  }

  acknowledgeWrite(entry: QueuedWrite): void {
    this.queue.saveEntry({ ...entry, status: "acknowledged" });
    this.publishState(this.getTables());
  }

  refuseWrite(entry: QueuedWrite, errorCode: ErrorCode): void {
    this.queue.saveEntry({ ...entry, status: "refused", errorCode });
    this.rebuildState();
  }

  appendRefusedWrite(write: Write, errorCode: ErrorCode): void {
    this.refuseWrite(this.queue.appendWrite(write), errorCode);
  }

  dismissRefusedWrite(entry: QueuedWrite): void {
    this.queue.removeEntry(entry);
    this.publishState(this.getTables());
  }

  /** `result` must come from a pull that started after the last acknowledgement. */
  applyPull(result: PullResult): void {
    const changes = result.isSnapshot
      ? listDifferences(this.pulledTables, applyChanges(EMPTY_TABLES, result.changes))
      : result.changes;
    const acknowledged = this.queue.listEntries().filter(({ status }) => status === "acknowledged");
    if (changes.length === 0 && acknowledged.length === 0 && result.cursor === this.cursor) return;

    this.pulledTables = applyChanges(this.pulledTables, changes);
    this.cursor = result.cursor;
    this.pages.save(changes, result.cursor);
    for (const entry of acknowledged) this.queue.removeEntry(entry);
    this.rebuildState();
  }

  private rebuildState(): void {
    const appliedWrites = this.queue.listEntries().filter(({ status }) => status !== "refused");
    this.publishState(applyWrites(this.pulledTables, appliedWrites));
  }

  private publishState(tables: Tables): void {
    const entries = this.queue.listEntries();
    this.store.setState({
      tables,
      hasSnapshot: this.cursor !== undefined,
      unsentWrites: entries.filter(({ status }) => status === "unsent"),
      refusedWrites: entries.filter(({ status }) => status === "refused"),
    });
  }
}
