import { data as isoRecords } from "currency-codes";

export type Currency = {
  code: string;
  name: string;
};

/** ISO 4217 entries that are not spendable money: metals, funds, accounting units and test codes. */
const NON_SPENDABLE_CODE = /^(X(A[GU]|B.|DR|P[DT]|SU|TS|UA|XX)|BOV|CH[EW]|CLF|COU|MXV|USN|UY[IW])$/;
const DEFAULT_DIGIT_COUNT = 2;

const digitCounts = new Map(isoRecords.map((record) => [record.code, record.digits]));

export const CURRENCIES: readonly Currency[] = isoRecords
  .filter((record) => !NON_SPENDABLE_CODE.test(record.code))
  .map((record) => ({ code: record.code, name: record.currency }));

export function isCurrencyCode(code: string): boolean {
  return CURRENCIES.some((currency) => currency.code === code);
}

/** The minor unit's digits per ISO 4217, from which CLDR differs for HUF, IDR, IQD and others. */
export function getCurrencyDigitCount(currency: string): number {
  return digitCounts.get(currency) ?? DEFAULT_DIGIT_COUNT;
}
