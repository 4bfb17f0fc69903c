import type { Method, OperationInput, OperationResult, PathWith } from "@keepdear/api";
import { convertError, throwNotFound } from "./errors";
import type { ServerState } from "./state";

export type HttpRequest = {
  method: string;
  path: string;
  query: Record<string, string>;
  accessToken: string | undefined;
  body: unknown;
};

export type HttpResponse = { status: number; body: unknown };

export type RouteContext = { state: ServerState; accessToken: string | undefined };

type UntypedInput = Pick<HttpRequest, "query" | "body"> & { path: Record<string, string> };

export type Route = {
  method: Method;
  pathPattern: RegExp;
  handle(input: UntypedInput & RouteContext): unknown;
};

/** A handler returns bytes as a `Uint8Array`, and nothing for a 204. */
type RouteResult<Result> = Result extends ArrayBuffer
  ? Uint8Array
  : Result extends undefined
    ? ReturnType<() => void>
    : Result;

/** Binds `handle` to one OpenAPI operation, which types its input and result. */
export function defineRoute<M extends Method, Path extends PathWith<M>>(
  method: M,
  pathTemplate: Path,
  handle: (input: OperationInput<M, Path> & RouteContext) => RouteResult<OperationResult<M, Path>>,
): Route {
  const pathPattern = new RegExp(`^${pathTemplate.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`);
  // `pathPattern` supplies the path parameters, and each handler validates its body.
  return { method, pathPattern, handle: handle as unknown as Route["handle"] };
}

export function dispatchRequest(
  routes: Route[],
  state: ServerState,
  request: HttpRequest,
): HttpResponse {
  try {
    const route =
      routes.find(
        ({ method, pathPattern }) => method === request.method && pathPattern.test(request.path),
      ) ?? throwNotFound();
    const parameters = Object.entries(route.pathPattern.exec(request.path)?.groups ?? {});
    const path = Object.fromEntries(
      parameters.map(([name, value]) => [name, decodeURIComponent(value)]),
    );
    const body = route.handle({ ...request, path, state });
    return { status: body === undefined ? 204 : 200, body };
  } catch (error) {
    return convertError(error);
  }
}
