import { getCurrencyDigitCount } from "./currencies";
import { getDecimalSeparator } from "./formatMoney";
import { normalizeAmountText } from "./normalizeAmountText";
import { resolveCurrency } from "./resolveCurrency";

export const MAX_AMOUNT = 10 ** 12;

export type Money = {
  /** An integer in the currency's ISO 4217 minor unit. */
  amount: number;
  currency: string;
};

type MoneyError = "invalid" | "ambiguousAmount" | "ambiguousCurrency" | "tooPrecise" | "tooLarge";

export type MoneyParseResult =
  { money: Money; error?: never } | { money?: never; error: MoneyError };

/**
 * Captures the text before the number, the number, and the text after it. The dot of "Fr.45"
 * belongs to the symbol, and "45,-" is a whole 45.
 */
const AMOUNT_PATTERN = /^([a-z]+\.|\D*?)([.,]\d+|\d(?:[\d., ]*\d)?)(?:[.,][-–]?)?(\D*)$/i;
/** Plain digits, or groups of three that one separator joins; Indian grouping has inner pairs. */
const INTEGER_PATTERN = /^(?:\d*|[1-9]\d{0,2}([., ])(?:\d{2,3}\1)*\d{3})$/;
/** One separator before exactly three digits, which may be a group or a decimal separator. */
const UNDECIDED_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Returns the decimal separator's index, -1 for an integer, or null if both readings stand. */
function findDecimalIndex(numberText: string, digitCount: number, locale: string): number | null {
  const index = Math.max(numberText.lastIndexOf("."), numberText.lastIndexOf(","));
  const separator = numberText[index];
  if (separator === undefined || numberText.indexOf(separator) !== index) return -1;
  if (!UNDECIDED_PATTERN.test(numberText)) return index;
  if (digitCount === 0) return -1;
  const isLocalDecimal = separator === getDecimalSeparator(locale);
  if (digitCount >= 3) return isLocalDecimal ? index : null;
  return isLocalDecimal ? null : -1;
}

function parseNumber(numberText: string, currency: string, locale: string): MoneyParseResult {
  const digitCount = getCurrencyDigitCount(currency);
  const decimalIndex = findDecimalIndex(numberText, digitCount, locale);
  if (decimalIndex === null) return { error: "ambiguousAmount" };

  const integerText = decimalIndex < 0 ? numberText : numberText.slice(0, decimalIndex);
  const fractionText = numberText.slice(integerText.length + 1);
  if (!INTEGER_PATTERN.test(integerText) || /\D/.test(fractionText)) return { error: "invalid" };
  if (/[1-9]/.test(fractionText.slice(digitCount))) return { error: "tooPrecise" };

  const minorDigits = fractionText.slice(0, digitCount).padEnd(digitCount, "0");
  const amount = Number(integerText.replace(/\D/g, "") + minorDigits);
  return amount > MAX_AMOUNT ? { error: "tooLarge" } : { money: { amount, currency } };
}

/**
 * Reads an amount as people type it, without floating point. A symbol or code in `text` overrides
 * `selectedCurrency`.
 */
export function parseMoney(
  text: string,
  selectedCurrency: string,
  locale: string,
): MoneyParseResult {
  const match = AMOUNT_PATTERN.exec(normalizeAmountText(text));
  if (!match) return { error: "invalid" };
  const [, prefix = "", numberText = "", suffix = ""] = match;

  const [currency, ...otherCurrencies] = resolveCurrency(prefix + suffix, selectedCurrency, locale);
  if (currency === undefined) return { error: "invalid" };
  if (otherCurrencies.length > 0) return { error: "ambiguousCurrency" };
  return parseNumber(numberText, currency, locale);
}
