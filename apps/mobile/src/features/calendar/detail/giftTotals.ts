import type { Row } from "@keepdear/api";

type PricedPromise = Pick<Row<"promises">, "price" | "currency">;

/** The sum of the prices in minor units, by currency. Amounts are never converted. */
export function sumPricesByCurrency(promises: readonly PricedPromise[]): Map<string, number> {
  const totals = new Map<string, number>();
  for (const { price, currency } of promises) {
    if (price !== null && currency !== null) {
      totals.set(currency, (totals.get(currency) ?? 0) + price);
    }
  }
  return totals;
}
