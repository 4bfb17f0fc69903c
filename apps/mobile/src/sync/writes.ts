import { listDeletionChanges, RESOURCE_NAMES, type ResourceName, type Row } from "@keepdear/api";
import { z } from "zod";
import { type Tables, TablesEditor } from "./tables";

/** Rows come from the server or from typed code, so stored ones are checked by metadata only. */
export const storedRowSchema = z.custom<Row>(
  (value) =>
    typeof value === "object" &&
    value !== null &&
    ["id", "ownerId", "createdAt", "updatedAt"].every(
      (field) => typeof Reflect.get(value, field) === "string",
    ),
);

export const writeSchema = z.object({
  action: z.enum(["put", "delete"]),
  resource: z.enum(RESOURCE_NAMES),
  /** The row as the user saw it, stamped with the time of the write. */
  row: storedRowSchema,
  /** Fields of `row` that are not sent, so that the server keeps their stored values. */
  omittedFields: z.array(z.string()),
});

export type Write = z.infer<typeof writeSchema>;

export function getRequestBody({ row, omittedFields }: Write): { updatedAt: string } {
  const entries = Object.entries(row).filter(([field]) => !omittedFields.includes(field));
  return { ...Object.fromEntries(entries), updatedAt: row.updatedAt };
}

/** Returns `tables` as the server will hold them once it has accepted `writes`. */
export function applyWrites(tables: Tables, writes: readonly Write[]): Tables {
  const editor = new TablesEditor(tables);
  const listRows = (resource: ResourceName): Iterable<Row> => editor.getTable(resource).values();

  for (const write of writes) {
    const { resource, row } = write;
    const currentRow = editor.getTable(resource).get(row.id);
    if (write.action === "put") {
      const mergedRow = { ...(currentRow ?? row), ...getRequestBody(write) };
      editor.applyChange({ resource, id: row.id, row: mergedRow });
    } else if (currentRow) {
      for (const change of listDeletionChanges(resource, currentRow, listRows)) {
        editor.applyChange(change);
      }
    }
  }
  return editor.getTables();
}
