import type { Row } from "@keepdear/api";
import { i18n } from "../../i18n/i18n";
import { getBirthdayTitle } from "./birthdays";
import { getAge, type Occurrence } from "./occurrences";

type OccurrenceText = {
  /** "Mum turns 60" for a birthday with its default title and a year, otherwise the title. */
  title: string;
  /** "Turns 60" or "6 years", unless `title` says it. */
  ageDetail: string | null;
};

export function describeOccurrence(
  { event, date }: Occurrence,
  person: Row<"people"> | undefined,
): OccurrenceText {
  const { title, type } = event;
  const age = getAge(event, date);
  if (age === null) return { title, ageDetail: null };
  if (type === "anniversary") return { title, ageDetail: i18n.t("calendar.years", { count: age }) };
  if (type !== "birthday") return { title, ageDetail: null };
  return person && title === getBirthdayTitle(person.name)
    ? {
        title: i18n.t("calendar.birthdayTitleWithAge", { name: person.name, age }),
        ageDetail: null,
      }
    : { title, ageDetail: i18n.t("calendar.age", { age }) };
}
