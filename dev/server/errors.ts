import { ApiError, type ErrorBody, type ErrorCode } from "@keepdear/api";
import type { z } from "zod";

export function throwError(status: number, code: ErrorCode, field?: string): never {
  throw new ApiError(status, { code, message: field ? `${code}: ${field}` : code, field });
}

export function throwNotFound(): never {
  throwError(404, "not_found");
}

export function throwInvalidField(field?: string): never {
  throwError(422, "invalid_value", field);
}

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  return result.success ? result.data : throwInvalidField(result.error.issues[0]?.path.join("."));
}

/** Converts an `ApiError` to a response, and rethrows any other error. */
export function convertError(error: unknown): { status: number; body: ErrorBody } {
  if (!(error instanceof ApiError)) throw error;
  const { status, code, message, field } = error;
  return { status, body: { code, message, field: field ?? undefined } };
}
