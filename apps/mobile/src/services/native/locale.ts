import { getCalendars, getLocales, Weekday } from "expo-localization";
import type { LocaleService } from "../locale";

export const nativeLocale: LocaleService = {
  getSettings() {
    const [locale] = getLocales();
    const [calendar] = getCalendars();
    return {
      languageTag: locale.languageTag,
      currencyCode: locale.currencyCode,
      firstWeekday: (calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    };
  },
};
