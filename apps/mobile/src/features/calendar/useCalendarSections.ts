import type { ListSection } from "@keepdear/design-system";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { addDays, type CalendarDate, compareDates, getDateParts } from "../../lib/calendarDate";
import { groupBy } from "../../lib/groupBy";
import { useFormatters } from "../../lib/useFormatters";
import { useToday } from "../../lib/useToday";
import { useRows } from "../../sync/hooks";
import { useDateEventSheet } from "./DateEventSheet";
import { getMonthEnd, getMonthStart } from "./months";
import { listOccurrencesBetween, listUpcomingOccurrences, type Occurrence } from "./occurrences";

type Section = ListSection<Occurrence>;

/** Each date's next occurrence by month, and then the dates that have passed, latest first. */
export function useListSections(): Section[] {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const events = useRows("date-events");
  return useMemo(() => {
    const upcomingOccurrences = listUpcomingOccurrences(events, today);
    const months = groupBy(upcomingOccurrences, ({ date }) => getMonthStart(date));
    const monthSections = [...months].map(([monthStart, items]) => {
      const isCurrentYear = getDateParts(monthStart).year === getDateParts(today).year;
      const label = formatDate(monthStart, isCurrentYear ? "month" : "monthYear");
      return { key: monthStart, label, items };
    });
    const pastOccurrences = events
      .filter(({ repeatsYearly, date }) => !repeatsYearly && date < today)
      .map((event) => ({ event, date: event.date }))
      .sort((first, second) => compareDates(second.date, first.date));
    return [...monthSections, { key: "past", label: t("calendar.past"), items: pastOccurrences }];
  }, [events, today, formatDate, t]);
}

/** A month's occurrences, and their sections around the selected day or today. */
export function useMonthSections(
  monthStart: CalendarDate,
  selectedDate: CalendarDate | null,
): { occurrences: Occurrence[]; sections: Section[] } {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const openDateEventSheet = useDateEventSheet();
  const today = useToday();
  const events = useRows("date-events");
  const occurrences = useMemo(
    () => listOccurrencesBetween(events, monthStart, getMonthEnd(monthStart)),
    [events, monthStart],
  );

  function listSectionsAround(pivotDate: CalendarDate): Section[] {
    const label = formatDate(pivotDate, "weekdayDayMonth");
    const addAction = {
      label: t("common.add"),
      accessibilityLabel: t("calendar.month.addOn", { date: label }),
      onPress: () => openDateEventSheet({ date: pivotDate }),
    };
    return [
      {
        key: "day",
        label,
        action: selectedDate ? addAction : undefined,
        items: occurrences.filter(({ date }) => date === pivotDate),
      },
      {
        key: "later",
        label: t("calendar.month.later"),
        items: occurrences.filter(({ date }) => date > pivotDate),
      },
      {
        key: "earlier",
        label: t("calendar.month.earlier"),
        items: occurrences.filter(({ date }) => date < pivotDate),
      },
    ];
  }

  const pivotDate = selectedDate ?? (monthStart === getMonthStart(today) ? today : null);
  const sections = pivotDate
    ? listSectionsAround(pivotDate)
    : [{ key: "month", label: formatDate(monthStart, "month"), items: occurrences }];
  if (occurrences.length > 0 || monthStart < getMonthStart(today)) return { occurrences, sections };

  const nextMonthStart = addDays(getMonthEnd(monthStart), 1);
  const items = listUpcomingOccurrences(events, nextMonthStart).slice(0, 1);
  const nextSection = { key: "next", label: t("calendar.month.nextUp"), items };
  return { occurrences, sections: [...sections, nextSection] };
}
