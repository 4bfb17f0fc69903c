import type { ResourceName, Row } from "@keepdear/api";
import { groupBy } from "../lib/groupBy";
import type { Table } from "./tables";

export type ReferenceField<Resource extends ResourceName> = keyof Row<Resource> & `${string}Id`;

type TableIndexes<Resource extends ResourceName> = {
  rows: readonly Row<Resource>[];
  groupsByField: Map<string, Map<unknown, Row<Resource>[]>>;
};

const NO_ROWS: readonly never[] = [];

/** A table is immutable, so its indexes are built once and freed with it. */
const indexesByTable = new WeakMap<Table<ResourceName>, TableIndexes<ResourceName>>();

/** The rows of `table`, oldest first. */
export function listRows<Resource extends ResourceName>(
  table: Table<Resource>,
): readonly Row<Resource>[] {
  return getIndexes(table).rows;
}

/** The rows of `table` whose `field` equals `id`, oldest first. */
export function listRowsBy<Resource extends ResourceName>(
  table: Table<Resource>,
  field: ReferenceField<Resource>,
  id: string | null,
): readonly Row<Resource>[] {
  const { rows, groupsByField } = getIndexes(table);
  const groups =
    groupsByField.get(field) ?? groupBy<Row<Resource>, unknown>(rows, (row) => row[field]);
  groupsByField.set(field, groups);
  return groups.get(id) ?? NO_ROWS;
}

function getIndexes<Resource extends ResourceName>(table: Table<Resource>): TableIndexes<Resource> {
  const indexes = indexesByTable.get(table) ?? {
    rows: [...table.values()].sort(compareByCreation),
    groupsByField: new Map(),
  };
  indexesByTable.set(table, indexes);
  // The indexes hold only rows of `table`, which a WeakMap's type cannot express.
  return indexes as TableIndexes<Resource>;
}

function compareByCreation(first: Row, second: Row): number {
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}
