import type { LocaleSettings } from "@keepdear/mobile/src/services/locale";

// A browser does not know its region's currency.
const CURRENCIES_BY_REGION: Record<string, string> = { CH: "CHF", GB: "GBP", JP: "JPY", US: "USD" };
const SUNDAY_FIRST_REGIONS = ["BR", "CA", "IN", "JP", "MX", "US"];

export function readBrowserLocale(): LocaleSettings {
  const { locale: languageTag } = new Intl.NumberFormat().resolvedOptions();
  const regionCode = new Intl.Locale(languageTag).maximize().region ?? "";
  return {
    languageTag,
    currencyCode: CURRENCIES_BY_REGION[regionCode] ?? "EUR",
    firstWeekday: SUNDAY_FIRST_REGIONS.includes(regionCode) ? 0 : 1,
  };
}
