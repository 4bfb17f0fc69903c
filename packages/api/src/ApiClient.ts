import axios, { type AxiosInstance, type AxiosRequestConfig, isAxiosError } from "axios";
import { ApiError, isErrorBody, NetworkError } from "./errors";
import type { Method, OperationInput, OperationResult, PathWith } from "./operations";
import type { ResourceName } from "./resources";
import type { Transport } from "./transport";

export const REQUEST_TIMEOUT_MS = 15_000;

export type AccessTokenSource = {
  getAccessToken(): string;
  /** Resolves once `getAccessToken` returns a newer token than `rejectedToken`. */
  refreshAccessToken(rejectedToken: string): Promise<void>;
};

type ApiClientOptions = { baseUrl: string; transport: Transport; tokens?: AccessTokenSource };

/** Settings for requests that carry bytes instead of JSON. */
type TransferOptions = Pick<
  AxiosRequestConfig,
  "headers" | "responseType" | "timeout" | "signal" | "onUploadProgress"
>;

/** Calls the HTTP API. Every method rejects with an `ApiError` or a `NetworkError`. */
export class ApiClient {
  private readonly http: AxiosInstance;
  private readonly tokens: AccessTokenSource | undefined;

  constructor({ baseUrl, transport, tokens }: ApiClientOptions) {
    this.http = axios.create({
      baseURL: baseUrl,
      adapter: transport.httpAdapter,
      timeout: REQUEST_TIMEOUT_MS,
    });
    this.tokens = tokens;
  }

  /** Calls one OpenAPI operation; its parameters, body and result are typed from the document. */
  request<M extends Method, Path extends PathWith<M>>(
    method: M,
    pathTemplate: Path,
    input: OperationInput<M, Path> & TransferOptions,
  ): Promise<OperationResult<M, Path>> {
    const { path, query, body, ...transferOptions } = input;
    const url = fillPathTemplate(pathTemplate, path ?? {});
    return this.send({ ...transferOptions, method, url, params: query, data: body });
  }

  async putRow(resource: ResourceName, id: string, body: { updatedAt: string }): Promise<void> {
    await this.send({ method: "put", url: `/v1/${resource}/${id}`, data: body });
  }

  async deleteRow(resource: ResourceName, id: string, updatedAt: string): Promise<void> {
    await this.send({ method: "delete", url: `/v1/${resource}/${id}`, params: { updatedAt } });
  }

  private async send<Result>(config: AxiosRequestConfig): Promise<Result> {
    if (!this.tokens) return this.sendOnce(config);
    const accessToken = this.tokens.getAccessToken();
    try {
      return await this.sendOnce(withBearerToken(config, accessToken));
    } catch (error) {
      // A wrong email code is also a 401, and resending it would use up another attempt.
      if (!(error instanceof ApiError && error.code === "unauthorized")) throw error;
      await this.tokens.refreshAccessToken(accessToken);
      return this.sendOnce(withBearerToken(config, this.tokens.getAccessToken()));
    }
  }

  private async sendOnce<Result>(config: AxiosRequestConfig): Promise<Result> {
    try {
      return (await this.http.request<Result>(config)).data;
    } catch (error) {
      throw convertAxiosError(error);
    }
  }
}

function fillPathTemplate(template: string, parameters: object): string {
  return template.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(Reflect.get(parameters, name)),
  );
}

function withBearerToken(config: AxiosRequestConfig, accessToken: string): AxiosRequestConfig {
  return { ...config, headers: { ...config.headers, Authorization: `Bearer ${accessToken}` } };
}

/** Drops the axios error, whose `config` holds the bearer token and the user's text. */
function convertAxiosError(error: unknown): Error {
  const response = isAxiosError(error) ? error.response : undefined;
  const body =
    response?.data instanceof ArrayBuffer ? parseJsonBytes(response.data) : response?.data;
  if (response && isErrorBody(body)) return new ApiError(response.status, body);
  return new NetworkError(error instanceof Error ? error.message : String(error));
}

function parseJsonBytes(bytes: ArrayBuffer): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return undefined;
  }
}
