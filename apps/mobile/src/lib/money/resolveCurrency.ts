import { isCurrencyCode } from "./currencies";
import { formatMoney } from "./formatMoney";
import { normalizeAmountText } from "./normalizeAmountText";

/** The currencies that each upper-cased symbol may stand for. */
const CURRENCIES_BY_SYMBOL = new Map(
  Object.entries({
    $: ["USD", "CAD", "AUD", "NZD", "SGD", "HKD", "TWD", "MXN", "ARS", "CLP", "COP", "UYU"],
    "¥": ["JPY", "CNY"],
    KR: ["SEK", "NOK", "DKK", "ISK"],
    "€": ["EUR"],
    "£": ["GBP"],
    "₹": ["INR"],
    "₩": ["KRW"],
    "₽": ["RUB"],
    "₴": ["UAH"],
    "₺": ["TRY"],
    "₪": ["ILS"],
    "₫": ["VND"],
    "฿": ["THB"],
    "₱": ["PHP"],
    円: ["JPY"],
    US$: ["USD"],
    CA$: ["CAD"],
    A$: ["AUD"],
    NZ$: ["NZD"],
    HK$: ["HKD"],
    R$: ["BRL"],
    FR: ["CHF"],
    ZŁ: ["PLN"],
    KČ: ["CZK"],
    FT: ["HUF"],
  }),
);

function normalizeSymbol(symbol: string): string {
  return symbol.replace(/[\s.]/g, "").toUpperCase();
}

function getLocalSymbol(currency: string, locale: string): string {
  return normalizeSymbol(normalizeAmountText(formatMoney(0, currency, locale)).replace("0", ""));
}

/**
 * Lists the currencies that `marker`, the text typed around an amount, may name. The selected
 * currency and the locale settle a shared symbol such as "$" where they can.
 */
export function resolveCurrency(
  marker: string,
  selectedCurrency: string,
  locale: string,
): readonly string[] {
  const symbol = normalizeSymbol(marker);
  if (isCurrencyCode(symbol)) return [symbol];
  const candidates = CURRENCIES_BY_SYMBOL.get(symbol) ?? [];
  if (
    symbol === "" ||
    candidates.includes(selectedCurrency) ||
    symbol === getLocalSymbol(selectedCurrency, locale)
  ) {
    return [selectedCurrency];
  }
  const localCurrency = candidates.find((code) => getLocalSymbol(code, locale) === symbol);
  return localCurrency ? [localCurrency] : candidates;
}
