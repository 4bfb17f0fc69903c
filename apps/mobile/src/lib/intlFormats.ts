// Hermes builds each Intl formatter through a platform call, which is too slow to repeat per row.
// On both platforms it offers NumberFormat.format, DateTimeFormat.format and Collator. Its
// formatToParts is unreliable on iOS, and it has no RelativeTimeFormat, ListFormat or DisplayNames.

function cacheFormats<Options, Format>(
  createFormat: (locale: string, options: Options) => Format,
): (locale: string, options: Options) => Format {
  const formats = new Map<string, Format>();
  return (locale, options) => {
    const key = locale + JSON.stringify(options);
    const format = formats.get(key) ?? createFormat(locale, options);
    formats.set(key, format);
    return format;
  };
}

export const getNumberFormat = cacheFormats(
  (locale, options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options),
);

export const getDateTimeFormat = cacheFormats(
  (locale, options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(locale, options),
);
