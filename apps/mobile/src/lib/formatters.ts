import type { TFunction } from "i18next";
import {
  type CalendarDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  type DateStyle,
  formatCalendarDate,
  getDateParts,
} from "./calendarDate";
import { formatMoney } from "./money";

export type Formatters = {
  locale: string;
  /** "€200", "€24.90" */
  formatMoney(amount: number, currency: string): string;
  /** The price of a row, or null if it has none. */
  formatPrice(row: { price: number | null; currency: string | null }): string | null;
  /** By default "19 January", with the year only if it is not the current one. */
  formatDate(date: CalendarDate, style?: DateStyle): string;
  /** "Yesterday", "Today", "Tomorrow", a weekday within the coming week, or the date. */
  formatRelativeDate(date: CalendarDate): string;
  /** Like `formatRelativeDate`, but a past date reads "2 days overdue". */
  formatDueDate(date: CalendarDate): string;
};

export function createFormatters(locale: string, today: CalendarDate, t: TFunction): Formatters {
  function formatDate(date: CalendarDate, style?: DateStyle): string {
    const isCurrentYear = getDateParts(date).year === getDateParts(today).year;
    return formatCalendarDate(date, style ?? (isCurrentYear ? "dayMonth" : "dayMonthYear"), locale);
  }

  function formatRelativeDate(date: CalendarDate): string {
    const dayCount = countDaysBetween(today, date);
    if (dayCount === -1) return t("formats.yesterday");
    if (dayCount === 0) return t("formats.today");
    if (dayCount === 1) return t("formats.tomorrow");
    return formatDate(date, dayCount > 0 && dayCount < DAYS_PER_WEEK ? "weekday" : undefined);
  }

  return {
    locale,
    formatMoney: (amount, currency) => formatMoney(amount, currency, locale),
    formatPrice: ({ price, currency }) =>
      price === null || currency === null ? null : formatMoney(price, currency, locale),
    formatDate,
    formatRelativeDate,
    formatDueDate: (date) =>
      date < today
        ? t("formats.overdue", { count: countDaysBetween(date, today) })
        : formatRelativeDate(date),
  };
}
