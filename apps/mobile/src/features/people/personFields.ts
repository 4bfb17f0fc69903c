import type { Row } from "@keepdear/api";
import type { PartialDateInput } from "../../forms";

export const RELATIONS = ["partner", "parent", "child", "friend", "colleague", "other"] as const;

export const DEFAULT_CLOSENESS = 3;

export function getBirthdayFields({
  date,
  yearKnown,
}: PartialDateInput): Pick<Row<"people">, "birthday" | "birthYearKnown"> {
  return { birthday: date, birthYearKnown: date === null || yearKnown };
}
