import { listDeletionChanges, type Row } from "@keepdear/api";
import { i18n } from "../../i18n/i18n";
import { listRowsBy } from "../../sync/selectors";
import type { Tables } from "../../sync/tables";

const COUNTED_RESOURCES = [
  "date-events",
  "preferences",
  "gift-ideas",
  "promises",
  "photos",
] as const;

/** Names what is erased along with `person`. */
export function describeDeletion(tables: Tables, person: Row<"people">): string {
  const changes = listDeletionChanges("people", person, (resource) => tables[resource].values());
  const items = COUNTED_RESOURCES.flatMap((resource) => {
    const count = changes.filter((change) => change.resource === resource && !change.row).length;
    return count === 0 ? [] : [i18n.t(`people.deletion.items.${resource}`, { count })];
  });
  const message =
    items.length === 0
      ? i18n.t("people.deletion.nothingElse")
      : i18n.t("people.deletion.message", { items: joinItems(items) });
  const shares = listRowsBy(tables["preference-shares"], "personId", person.id);
  const hasLink = shares.some(({ revoked }) => !revoked);
  return hasLink ? `${message} ${i18n.t("people.deletion.linkStops")}` : message;
}

/** Hermes has no `Intl.ListFormat`. */
function joinItems(items: readonly string[]): string {
  const lastItem = items.at(-1) ?? "";
  if (items.length === 1) return lastItem;
  return i18n.t("people.deletion.lastItem", { items: items.slice(0, -1).join(", "), lastItem });
}
