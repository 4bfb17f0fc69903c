import type { LocaleService, LocaleSettings } from "@keepdear/mobile/src/services/locale";

const BRITISH_SETTINGS: LocaleSettings = {
  languageTag: "en-GB",
  currencyCode: "GBP",
  firstWeekday: 1,
};

export function createFakeLocale(overrides?: Partial<LocaleSettings>): LocaleService {
  const settings = { ...BRITISH_SETTINGS, ...overrides };
  return { getSettings: () => settings };
}
