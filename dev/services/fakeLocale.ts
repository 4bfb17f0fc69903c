import type { LocaleService, LocaleSettings } from "@keepdear/mobile/src/services/locale";

export type FakeLocale = LocaleService & { setSettings(changes: Partial<LocaleSettings>): void };

const BRITISH_SETTINGS: LocaleSettings = {
  languageTag: "en-GB",
  regionCode: "GB",
  currencyCode: "GBP",
  decimalSeparator: ".",
  groupingSeparator: ",",
  firstWeekday: 1,
};

export function createFakeLocale(overrides?: Partial<LocaleSettings>): FakeLocale {
  let settings = { ...BRITISH_SETTINGS, ...overrides };
  return {
    getSettings: () => settings,
    setSettings(changes) {
      settings = { ...settings, ...changes };
    },
  };
}
