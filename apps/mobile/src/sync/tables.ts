import { RESOURCE_NAMES, type ResourceName, type Row, type RowChange } from "@keepdear/api";

export type Table<Resource extends ResourceName> = ReadonlyMap<string, Row<Resource>>;

/** Immutable rows by resource and ID. A table or row keeps its identity until it changes. */
export type Tables = { readonly [Resource in ResourceName]: Table<Resource> };

export const EMPTY_TABLES = Object.fromEntries(
  RESOURCE_NAMES.map((resource) => [resource, new Map()]),
) as Record<ResourceName, Map<string, never>> satisfies Tables;

/** Applies many changes to `Tables`, copying each changed table once. */
export class TablesEditor {
  private readonly base: Tables;
  private readonly copies: { [Resource in ResourceName]?: Map<string, Row> } = {};

  constructor(base: Tables) {
    this.base = base;
  }

  getTable(resource: ResourceName): Table<ResourceName> {
    return this.copies[resource] ?? this.base[resource];
  }

  applyChange({ resource, id, row }: RowChange): void {
    const table = this.copies[resource] ?? new Map<string, Row>(this.base[resource]);
    this.copies[resource] = table;
    if (row) table.set(id, row);
    else table.delete(id);
  }

  /** Ends the edit; the editor must not be used afterwards. */
  getTables(): Tables {
    // A change pairs each row with its own resource, which the type of `copies` cannot express.
    return { ...this.base, ...this.copies } as Tables;
  }
}

export function applyChanges(tables: Tables, changes: readonly RowChange[]): Tables {
  const editor = new TablesEditor(tables);
  for (const change of changes) editor.applyChange(change);
  return editor.getTables();
}

/** Lists the changes that turn `tables` into `snapshot`, leaving out rows that are equal. */
export function listDifferences(tables: Tables, snapshot: Tables): RowChange[] {
  return RESOURCE_NAMES.flatMap((resource) => {
    const ids = new Set([...tables[resource].keys(), ...snapshot[resource].keys()]);
    return [...ids]
      .map((id) => ({ resource, id, row: snapshot[resource].get(id) ?? null }))
      .filter(({ id, row }) => JSON.stringify(row) !== JSON.stringify(tables[resource].get(id)));
  });
}
