import { z } from "zod";
import { i18n } from "../i18n/i18n";
import { isCalendarDate, setYear, UNKNOWN_YEAR } from "../lib/calendarDate";
import { normalizeUrl } from "../lib/links";
import { formatAmountInput, type Money, parseMoney } from "../lib/money";
import { countCharacters } from "../lib/text";

export const MAX_TITLE_LENGTH = 200;
const MAX_NOTE_LENGTH = 5000;
const MAX_URL_LENGTH = 4096;
const EXAMPLE_AMOUNT = 124990;

const REQUIRED_ERROR = { error: () => i18n.t("forms.errors.required") };

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replaceAll("\0", "").trim())
    .refine((text) => countCharacters(text) <= maxLength, {
      error: () => i18n.t("forms.errors.tooLong", { maxLength }),
    });
}

export const optionalTitleSchema = createTextSchema(MAX_TITLE_LENGTH);
export const titleSchema = optionalTitleSchema.min(1, REQUIRED_ERROR);
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email({ pattern: z.regexes.html5Email, error: () => i18n.t("forms.errors.email") }))
  .refine((email) => /\.[^.@]{2,}$/.test(email), { error: () => i18n.t("forms.errors.email") });

/** Text to an absolute http(s) URL, or to null when empty. */
export const optionalUrlSchema = z
  .string()
  .overwrite((text) => normalizeUrl(text) ?? text)
  .pipe(createTextSchema(MAX_URL_LENGTH))
  .refine((text) => text === "" || normalizeUrl(text) !== null, {
    error: () => i18n.t("forms.errors.url"),
  })
  .transform((text) => text || null);
export const urlSchema = optionalUrlSchema.pipe(z.string(REQUIRED_ERROR));

/** Typed digits to an integer from `min` to `max`. */
export function createIntegerSchema(min: number, max: number): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .refine((text) => /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max, {
      error: () => i18n.t("forms.errors.integer", { min, max }),
    })
    .transform(Number);
}

const DATE_ERROR = { error: () => i18n.t("forms.errors.date") };

export const optionalDateSchema = z.string().refine(isCalendarDate, DATE_ERROR).nullable();
/** Accepts null as the initial value of a field, and requires a date on submit. */
export const dateSchema = optionalDateSchema.pipe(z.string(DATE_ERROR));

/** A date whose year may be unknown, in which case the output holds `UNKNOWN_YEAR`. */
export const optionalPartialDateSchema = z
  .object({ date: optionalDateSchema, yearKnown: z.boolean() })
  .transform(({ date, yearKnown }) => ({
    date: date === null || yearKnown ? date : setYear(date, UNKNOWN_YEAR),
    yearKnown,
  }));
export const partialDateSchema = optionalPartialDateSchema.transform(
  ({ date, yearKnown }, context) => {
    if (date !== null) return { date, yearKnown };
    context.addIssue(DATE_ERROR.error());
    return z.NEVER;
  },
);
export type PartialDateInput = z.input<typeof optionalPartialDateSchema>;

/** Typed text to minor units. Empty text gives a null `amount` with the selected currency. */
export const optionalMoneySchema = z
  .object({
    text: z.string(),
    currency: z.string(),
    locale: z.string(),
    /** Hides the currency picker and refuses another currency, for an amount that adds to others. */
    isCurrencyFixed: z.boolean().optional(),
  })
  .transform(({ text, currency, locale, isCurrencyFixed }, context): OptionalMoney => {
    if (text.trim() === "") return { amount: null, currency };
    const { money, error } = parseMoney(text, currency, locale);
    if (money && (!isCurrencyFixed || money.currency === currency)) return money;
    const example = formatAmountInput(EXAMPLE_AMOUNT, currency, locale);
    context.addIssue(
      i18n.t(`forms.errors.money.${error ?? "otherCurrency"}`, { currency, example }),
    );
    return z.NEVER;
  });
export const moneySchema = optionalMoneySchema.transform(({ amount, currency }, context): Money => {
  if (amount !== null) return { amount, currency };
  context.addIssue(REQUIRED_ERROR.error());
  return z.NEVER;
});
export type MoneyInput = z.input<typeof optionalMoneySchema>;
type OptionalMoney = { amount: number | null; currency: string };
