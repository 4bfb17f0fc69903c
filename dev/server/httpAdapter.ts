import axios, {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from "axios";
import type { HttpRequest, HttpResponse } from "./router";

/** `"network"` stands for a connection that fails. */
export type RequestOutcome = HttpResponse | "network";

/** An axios adapter that hands each request to `handleRequest` instead of the network. */
export function createHttpAdapter(
  handleRequest: (request: HttpRequest) => Promise<RequestOutcome>,
): AxiosAdapter {
  return async (config) => {
    const outcome = await applyTimeout(handleRequest(parseRequest(config)), config);
    if (outcome === "network") {
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    }

    const response = createAxiosResponse(outcome, config);
    if (config.validateStatus?.(response.status) === false) {
      const message = `Request failed with status code ${response.status}`;
      throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
    }
    return response;
  };
}

function parseRequest(config: InternalAxiosRequestConfig): HttpRequest {
  const url = new URL(axios.getUri(config), "http://localhost");
  const contentType = String(config.headers.getContentType());
  const isJson = contentType.includes("application/json") && typeof config.data === "string";
  return {
    method: config.method ?? "get",
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    accessToken: config.headers.get("Authorization")?.toString().replace("Bearer ", ""),
    body: isJson ? JSON.parse(config.data) : config.data,
  };
}

function createAxiosResponse(
  { status, body }: HttpResponse,
  config: InternalAxiosRequestConfig,
): AxiosResponse {
  const response = { status, statusText: "", headers: {}, config };
  if (body instanceof Uint8Array) return { ...response, data: body.slice().buffer };
  // axios parses the text again, so that no caller shares an object with the server's state.
  const text = JSON.stringify(body) ?? "";
  const isBinary = config.responseType === "arraybuffer";
  return { ...response, data: isBinary ? new TextEncoder().encode(text).buffer : text };
}

function applyTimeout<Result>(
  result: Promise<Result>,
  config: InternalAxiosRequestConfig,
): Promise<Result> {
  if (!config.timeout) return result;
  return new Promise((resolve, reject) => {
    const message = `timeout of ${config.timeout}ms exceeded`;
    const timer = setTimeout(
      () => reject(new AxiosError(message, AxiosError.ECONNABORTED, config)),
      config.timeout,
    );
    result.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
