export type LocaleSettings = {
  /** BCP 47 tag, such as `de-DE`. */
  languageTag: string;
  /** ISO 4217 code of the region's currency. */
  currencyCode: string | null;
  /** Numbered as `Date.getDay` and dayjs do: 0 is Sunday, 1 is Monday. */
  firstWeekday: number;
};

export type LocaleService = {
  getSettings(): LocaleSettings;
};
