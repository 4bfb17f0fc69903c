import { getNumberFormat } from "../intlFormats";
import { getCurrencyDigitCount } from "./currencies";

/** Formats `amount`, in minor units, for display. A whole amount has no decimals: "€200", "€24.90". */
export function formatMoney(amount: number, currency: string, locale: string): string {
  const digitCount = getCurrencyDigitCount(currency);
  const scale = 10 ** digitCount;
  const fractionDigitCount = amount % scale === 0 ? 0 : digitCount;
  return getNumberFormat(locale, {
    style: "currency",
    currency,
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  }).format(amount / scale);
}

/** Formats `amount` as the text of an input, without symbol or grouping: "45,90" in de-DE. */
export function formatAmountInput(amount: number, currency: string, locale: string): string {
  const digitCount = getCurrencyDigitCount(currency);
  const scale = 10 ** digitCount;
  const fraction = amount % scale;
  const integerText = String((amount - fraction) / scale);
  if (fraction === 0) return integerText;
  return integerText + getDecimalSeparator(locale) + String(fraction).padStart(digitCount, "0");
}

export function getDecimalSeparator(locale: string): "." | "," {
  return getNumberFormat(locale, {}).format(1.5).includes(",") ? "," : ".";
}
