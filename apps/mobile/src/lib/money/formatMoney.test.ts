import { formatAmountInput, formatMoney } from "./formatMoney";

describe("formatMoney", () => {
  test.each([
    [20000, "EUR", "en-GB", "€200"],
    [2490, "EUR", "en-GB", "€24.90"],
    [132000, "EUR", "en-GB", "€1,320"],
    [4590, "EUR", "de-DE", "45,90\u00a0€"],
    [4800, "JPY", "en-US", "¥4,800"],
  ])("formats %i %s in %s as %s", (amount, currency, locale, expected) => {
    expect(formatMoney(amount, currency, locale)).toBe(expected);
  });

  test("takes the digit count from ISO 4217 where CLDR has fewer", () => {
    expect(formatMoney(1234, "IQD", "en-US")).toBe("IQD\u00a01.234");
  });
});

describe("formatAmountInput", () => {
  test.each([
    [4590, "EUR", "de-DE", "45,90"],
    [5, "USD", "en-US", "0.05"],
    [132000, "EUR", "en-GB", "1320"],
  ])("formats %i %s in %s as %s", (amount, currency, locale, expected) => {
    expect(formatAmountInput(amount, currency, locale)).toBe(expected);
  });
});
