import type { ZodType } from "zod";

/** Returns undefined when `text` is missing, is not JSON, or does not match `schema`. */
export function parseStoredValue<Value>(
  text: string | null,
  schema: ZodType<Value>,
): Value | undefined {
  if (text === null) return undefined;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
