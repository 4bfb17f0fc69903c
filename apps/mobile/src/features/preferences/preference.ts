import type { Row } from "@keepdear/api";
import { getDisplayHost } from "../../lib/links";

/** The fields that a stored preference shares with one on the partner's profile. */
export type Preference = Pick<Row<"preferences">, "id" | "kind" | "label" | "value">;

export type PreferenceKind = Preference["kind"];

/** In display order: allergies come first, because missing one does harm. */
export const PREFERENCE_KINDS: readonly PreferenceKind[] = [
  "allergy",
  "like",
  "dislike",
  "size",
  "link",
];

/** One line of text for a preference. Either `label` or `value` may be empty. */
export function formatPreference({ kind, label, value }: Preference): string {
  if (kind === "link") return label || getDisplayHost(value);
  return [label, value].filter(Boolean).join(": ");
}
