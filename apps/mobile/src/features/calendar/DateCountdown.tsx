import { Countdown } from "@keepdear/design-system";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type CalendarDate, countDaysBetween } from "../../lib/calendarDate";
import { useToday } from "../../lib/useToday";

type DateCountdownProps = Pick<ComponentProps<typeof Countdown>, "size"> & { date: CalendarDate };

/** "9 days", "Today" or "3 days ago". */
export function DateCountdown({ date, size }: DateCountdownProps): ReactElement {
  const { t } = useTranslation();
  const dayCount = countDaysBetween(useToday(), date);
  if (dayCount === 0) return <Countdown value={t("formats.today")} size={size} tone="accent" />;
  const count = Math.abs(dayCount);
  const unit = t(dayCount > 0 ? "calendar.dayUnit" : "calendar.daysAgoUnit", { count });
  return <Countdown value={count} unit={unit} size={size} />;
}
