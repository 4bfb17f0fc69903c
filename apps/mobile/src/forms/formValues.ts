import { z } from "zod";

const usedMoneySchema = z.object({ amount: z.number(), currency: z.string() });

export function pickFields<Values extends object>(
  values: Values,
  fieldNames: readonly (keyof Values)[],
): Partial<Values> {
  const pickedValues: Partial<Values> = {};
  for (const fieldName of fieldNames) pickedValues[fieldName] = values[fieldName];
  return pickedValues;
}

/** The currency of the first amount among submitted `values`. */
export function findUsedCurrency(values: object): string | undefined {
  return Object.values(values)
    .map((value) => usedMoneySchema.safeParse(value).data?.currency)
    .find((currency) => currency !== undefined);
}
