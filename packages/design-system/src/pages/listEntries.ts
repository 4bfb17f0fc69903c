import type { TextAction } from "../content/SectionLabel";

export type ListSection<Item> = {
  key: string;
  label?: string;
  action?: TextAction;
  items: readonly Item[];
};

export type ListEntry<Item> =
  | { type: "label"; key: string; label: string; action?: TextAction }
  | { type: "line"; key: string; items: Item[]; isFirstInSection: boolean };

/**
 * Flattens `sections` into labels and lines of up to `columnCount` items.
 * A section with neither items nor an action is omitted.
 */
export function buildListEntries<Item>(
  sections: readonly ListSection<Item>[],
  columnCount: number,
  getKey: (item: Item) => string,
): ListEntry<Item>[] {
  const entries: ListEntry<Item>[] = [];
  for (const { key, label, action, items } of sections) {
    if (label !== undefined && (items.length > 0 || action)) {
      entries.push({ type: "label", key, label, action });
    }
    for (let index = 0; index < items.length; index += columnCount) {
      const lineItems = items.slice(index, index + columnCount);
      entries.push({
        type: "line",
        key: `${key}/${lineItems.map(getKey).join()}`,
        items: lineItems,
        isFirstInSection: index === 0,
      });
    }
  }
  return entries;
}
