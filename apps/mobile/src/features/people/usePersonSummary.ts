import type { Row } from "@keepdear/api";
import { useTranslation } from "react-i18next";
import { joinDetails } from "../../lib/text";
import { useFormatters } from "../../lib/useFormatters";
import { useReplica } from "../../sync/hooks";
import { getBirthday } from "../calendar/birthdays";
import { useSharedMark } from "../sharing/visibility";

/** "Parent · 19 January · Shared" */
export function usePersonSummary(person: Row<"people">): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const birthday = useReplica(({ tables }) => getBirthday(tables["date-events"], person));
  return joinDetails(
    t(`people.relations.${person.relation}`),
    birthday && formatDate(birthday.date, "dayMonth"),
    useSharedMark(person),
  );
}
