import type { Schemas } from "./resources";

export type ErrorCode = Schemas["ErrorCode"];
export type ErrorBody = { code: ErrorCode; message: string; field?: string | null };

/** The server answered with an error body. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: ErrorCode;
  readonly field: string | null;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.name = "ApiError";
    this.status = status;
    this.code = body.code;
    this.field = body.field ?? null;
  }
}

/** No answer came from the server: a failed connection, a timeout, or a proxy's own error page. */
export class NetworkError extends Error {
  override name = "NetworkError";
}

export function isErrorBody(value: unknown): value is ErrorBody {
  return (
    typeof value === "object" &&
    value !== null &&
    typeof Reflect.get(value, "code") === "string" &&
    typeof Reflect.get(value, "message") === "string"
  );
}

/** True when sending the same request again cannot succeed: a 4xx status other than 401 and 429. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500 && ![401, 429].includes(error.status);
}

/** A rejection handler that turns status 404 into null, and rethrows any other `error`. */
export function ignoreNotFound(error: unknown): null {
  if (error instanceof ApiError && error.status === 404) return null;
  throw error;
}
