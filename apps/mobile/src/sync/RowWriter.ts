import {
  ACCESS_FIELDS,
  type NewRowFields,
  REFERENCES,
  type ResourceName,
  ROW_DEFAULTS,
  type Row,
  type RowFields,
} from "@keepdear/api";
import type { Services } from "../services/services";
import type { Replica } from "./Replica";
import type { QueuedWrite } from "./WriteQueue";
import type { Write } from "./writes";

/** The server alone sets these, so a local write never overrides them. */
const SERVER_FIELDS = ["ownerId", "uploaded"];

export type HeldWrites = { undo(): void; release(): void };

type RowWriterOptions = Pick<Services, "clock" | "random"> & {
  userId: string;
  replica: Replica;
  onWritesReady(): void;
};

/** Turns the user's edits into stamped writes. Each shows in the replica before it is sent. */
export class RowWriter {
  private readonly options: RowWriterOptions;
  /** The last stamp per row ID, which outlives the row so that a restored ID gets a later one. */
  private readonly lastStampMsById = new Map<string, number>();
  private activeBatch: { writes: Write[]; rowsById: Map<string, Row | null> } | null = null;

  constructor(options: RowWriterOptions) {
    this.options = options;
  }

  createRow<Resource extends ResourceName>(
    resource: Resource,
    fields: NewRowFields<Resource>,
    id: string = this.options.random.createUuid(),
  ): Row<Resource> {
    const currentRow = this.getRow(resource, id);
    const updatedAt = this.createStamp(id, currentRow);
    const createdAt = currentRow?.createdAt ?? updatedAt;
    const metadata = { id, ownerId: this.getOwnerId(resource, fields), createdAt, updatedAt };
    // The defaults supply exactly the fields that `NewRowFields` makes optional.
    const row = {
      ...ROW_DEFAULTS[resource],
      ...omitUndefined(fields),
      ...metadata,
    } as Row<Resource>;
    this.submitPut(resource, row, ROW_DEFAULTS[resource]);
    return row;
  }

  /** Queues nothing when `patch` changes no field. If the row is gone, the edit is refused. */
  updateRow<Resource extends ResourceName>(
    resource: Resource,
    id: string,
    patch: Partial<RowFields<Resource>>,
  ): void {
    const currentRow = this.getRow(resource, id);
    const changes = omitUndefined(patch);
    if (!currentRow) {
      this.refuseEdit(resource, id, changes);
      return;
    }
    const isChanged = Object.entries(changes).some(
      ([field, value]) => value !== Reflect.get(currentRow, field),
    );
    if (!isChanged) return;
    const row = { ...currentRow, ...changes, updatedAt: this.createStamp(id, currentRow) };
    this.submitPut(resource, row, currentRow);
  }

  deleteRow(resource: ResourceName, id: string): void {
    const currentRow = this.getRow(resource, id);
    if (!currentRow) return;
    const row = { ...currentRow, updatedAt: this.createStamp(id, currentRow) };
    this.submitWrite({ action: "delete", resource, row, omittedFields: [] });
  }

  /** Applies the writes made by `makeWrites` at once, in one render and one storage call. */
  batchWrites(makeWrites: () => void): void {
    if (this.activeBatch) {
      makeWrites();
      return;
    }
    this.collectWrites(makeWrites, { isHeld: false });
    this.options.onWritesReady();
  }

  /** Like `batchWrites`, but nothing is sent until `release`, `undo` or the next launch. */
  holdWrites(makeWrites: () => void): HeldWrites {
    const { replica, onWritesReady } = this.options;
    const tablesBefore = replica.getTables();
    const entries = this.collectWrites(makeWrites, { isHeld: true });
    const tablesAfter = replica.getTables();
    return {
      undo: () => {
        // A write holds its whole row, so a later one has copied what is being undone.
        for (const { resource, row } of replica.cancelWrites(entries)) {
          const rowAfter = tablesAfter[resource].get(row.id);
          if (rowAfter) this.revertChange(resource, tablesBefore[resource].get(row.id), rowAfter);
        }
        onWritesReady();
      },
      release() {
        replica.releaseWrites(entries);
        onWritesReady();
      },
    };
  }

  /** Reverses the change from `rowBefore` to `rowAfter`, except in fields edited since. */
  private revertChange(resource: ResourceName, rowBefore: Row | undefined, rowAfter: Row): void {
    const currentRow = this.getRow(resource, rowAfter.id);
    if (!currentRow) return;
    if (!rowBefore) {
      this.deleteRow(resource, rowAfter.id);
      return;
    }
    const revertedFields = Object.entries(rowBefore).filter(([field, value]) => {
      const valueAfter = Reflect.get(rowAfter, field);
      return value !== valueAfter && valueAfter === Reflect.get(currentRow, field);
    });
    this.updateRow(resource, rowAfter.id, Object.fromEntries(revertedFields));
  }

  /** Includes the earlier writes of the active batch. */
  private getRow(resource: ResourceName, id: string): Row | undefined {
    const batchRow = this.activeBatch?.rowsById.get(id);
    if (batchRow !== undefined) return batchRow ?? undefined;
    return this.options.replica.getTables()[resource].get(id);
  }

  /** A row that follows a parent belongs to the parent's owner, who may be the partner. */
  private getOwnerId(resource: ResourceName, fields: object): string {
    const parent = REFERENCES.filter(
      (reference) => reference.resource === resource && reference.onDelete === "erase",
    )
      .map(({ target, field }) => this.getRow(target, Reflect.get(fields, field)))
      .find((row) => row !== undefined);
    return parent?.ownerId ?? this.options.userId;
  }

  /** Keeps the text of a form whose row was deleted or unshared while it was open. */
  private refuseEdit(resource: ResourceName, id: string, changes: object): void {
    const { replica, userId } = this.options;
    const updatedAt = this.createStamp(id, undefined);
    // A refused write is neither applied nor sent, so its row may lack the unchanged fields.
    const row = { ...changes, id, ownerId: userId, createdAt: updatedAt, updatedAt } as Row;
    replica.appendRefusedWrite({ action: "put", resource, row, omittedFields: [] }, "not_found");
  }

  private collectWrites(makeWrites: () => void, options: { isHeld: boolean }): QueuedWrite[] {
    const writes: Write[] = [];
    this.activeBatch = { writes, rowsById: new Map() };
    try {
      makeWrites();
    } finally {
      this.activeBatch = null;
    }
    return this.options.replica.appendWrites(writes, options);
  }

  /** Sends an access field only if it differs from `previous`, so an old copy never re-shares. */
  private submitPut(resource: ResourceName, row: Row, previous: object): void {
    const unchangedAccessFields = ACCESS_FIELDS.filter(
      (field) => field in row && Reflect.get(row, field) === Reflect.get(previous, field),
    );
    const omittedFields = [...SERVER_FIELDS, ...unchangedAccessFields];
    this.submitWrite({ action: "put", resource, row, omittedFields });
  }

  private submitWrite(write: Write): void {
    this.batchWrites(() => {
      this.activeBatch?.writes.push(write);
      this.activeBatch?.rowsById.set(write.row.id, write.action === "put" ? write.row : null);
    });
  }

  /** Later than every version of the row that this device has seen, even with a slow clock. */
  private createStamp(id: string, currentRow: Row | undefined): string {
    const previousMs = currentRow ? Date.parse(currentRow.updatedAt) : this.lastStampMsById.get(id);
    const stampMs = Math.max(this.options.clock.getNow().getTime(), (previousMs ?? 0) + 1);
    this.lastStampMsById.set(id, stampMs);
    return new Date(stampMs).toISOString();
  }
}

function omitUndefined(fields: object): object {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}
