import type { Row } from "@keepdear/api";
import { useTranslation } from "react-i18next";
import { countDaysBetween } from "../../lib/calendarDate";
import { joinDetails } from "../../lib/text";
import { useFormatters } from "../../lib/useFormatters";
import { useToday } from "../../lib/useToday";
import { useSharedMark } from "../sharing/visibility";

/** "By 8 May · 118 days left · Shared". A reached goal is never overdue. */
export function useGoalDetails(goal: Row<"goals">, isReached: boolean): string {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDate, formatDueDate } = useFormatters();
  const sharedMark = useSharedMark(goal);
  const { deadline } = goal;
  if (deadline === null) return joinDetails(sharedMark);

  const count = countDaysBetween(today, deadline);
  const timeLeft = count < 0 ? formatDueDate(deadline) : t("goals.daysLeft", { count });
  return joinDetails(
    t("goals.by", { date: formatDate(deadline) }),
    !isReached && timeLeft,
    sharedMark,
  );
}
