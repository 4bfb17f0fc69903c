import fc from "fast-check";
import { CURRENCIES } from "./currencies";
import { formatAmountInput, formatMoney } from "./formatMoney";
import { MAX_AMOUNT, parseMoney } from "./parseMoney";

const PROPERTY_OPTIONS = { seed: 4217, numRuns: 500 };
const amounts = fc.oneof(fc.nat(2_000_000), fc.integer({ min: 0, max: MAX_AMOUNT }));
const locales = fc.constantFrom("en-US", "en-IN", "de-DE", "de-CH", "fr-FR", "sv-SE", "ar-EG");

describe("parseMoney", () => {
  test.each([
    ["19.99", "USD", "en-US", 1999],
    ["19,99", "USD", "en-US", 1999],
    ["45,90", "EUR", "de-DE", 4590],
    ["45,-", "EUR", "de-DE", 4500],
    ["45.", "EUR", "en-GB", 4500],
    [".5", "USD", "en-US", 50],
    ["0", "USD", "en-US", 0],
    ["1,299", "USD", "en-US", 129900],
    ["1.299", "EUR", "de-DE", 129900],
    ["1.299,50", "EUR", "en-US", 129950],
    ["1,23,456.50", "INR", "en-IN", 12345650],
    ["1800", "JPY", "en-US", 1800],
    ["4.800", "JPY", "en-US", 4800],
    ["4800.00", "JPY", "en-US", 4800],
    ["1.250", "KWD", "en-US", 1250],
    ["４８００", "JPY", "ja-JP", 4800],
    ["١٩٫٩٩", "EGP", "ar-EG", 1999],
  ])("reads %s with %s selected in %s as %i", (text, currency, locale, amount) => {
    expect(parseMoney(text, currency, locale)).toEqual({ money: { amount, currency } });
  });

  test.each([
    ["1 249,90 €", "USD", 124990, "EUR"],
    ["1\u00a0249,90\u00a0€", "USD", 124990, "EUR"],
    ["1\u202f249,90\u202f€", "USD", 124990, "EUR"],
    ["CHF 2'450.50", "USD", 245050, "CHF"],
    ["Fr.45", "USD", 4500, "CHF"],
    ["20 gbp", "USD", 2000, "GBP"],
    ["$20", "CAD", 2000, "CAD"],
    ["$20", "EUR", 2000, "USD"],
  ])("takes the currency of %s with %s selected", (text, selectedCurrency, amount, currency) => {
    expect(parseMoney(text, selectedCurrency, "en-US")).toEqual({ money: { amount, currency } });
  });

  test.each([
    ["", "USD", "invalid"],
    ["free", "USD", "invalid"],
    ["-5", "USD", "invalid"],
    ["20-30", "USD", "invalid"],
    ["20 30", "USD", "invalid"],
    ["1.2.3", "USD", "invalid"],
    ["2k", "USD", "invalid"],
    ["1.299", "USD", "ambiguousAmount"],
    ["1,250", "KWD", "ambiguousAmount"],
    ["200 kr", "USD", "ambiguousCurrency"],
    ["0.999", "USD", "tooPrecise"],
    ["0.5", "JPY", "tooPrecise"],
    ["10000000000.01", "USD", "tooLarge"],
  ])("refuses %j in %s as %s", (text, currency, error) => {
    expect(parseMoney(text, currency, "en-US")).toEqual({ error });
  });

  test("reads back the input text of any amount in any currency", () => {
    const currencies = fc.constantFrom(...CURRENCIES.map(({ code }) => code));
    fc.assert(
      fc.property(amounts, currencies, locales, (amount, currency, locale) => {
        const text = formatAmountInput(amount, currency, locale);
        expect(parseMoney(text, currency, locale)).toEqual({ money: { amount, currency } });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("reads back the display text of any amount", () => {
    const currencies = fc.constantFrom("USD", "EUR", "JPY", "CHF", "SEK", "INR", "HUF");
    fc.assert(
      fc.property(amounts, currencies, locales, (amount, currency, locale) => {
        const text = formatMoney(amount, currency, locale);
        expect(parseMoney(text, currency, locale)).toEqual({ money: { amount, currency } });
      }),
      PROPERTY_OPTIONS,
    );
  });
});
