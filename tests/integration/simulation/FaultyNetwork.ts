import { networkTransport, type Transport } from "@keepdear/api";
import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from "axios";
import type { Fields } from "../../contract/support/rows";

/** A request that reached the server, with its response, whether or not the device received it. */
export type Exchange = {
  userId: string;
  method: string;
  /** The last path segment: a row ID, or `changes`. */
  target: string;
  /** The JSON body, or else the query. */
  request: Fields;
  status: number;
  response: AxiosResponse["data"];
  sentAtMs: number;
  answeredAtMs: number;
};

/** One device's link to the real server. It drops requests or responses, and logs the rest. */
export class FaultyNetwork implements Transport {
  readonly exchanges: Exchange[] = [];
  readonly openSocket = networkTransport.openSocket;
  /** What happens to each of the next requests. */
  faults: ("dropRequest" | "dropResponse")[] = [];
  pendingRequestCount = 0;
  private readonly userId: string;

  constructor(userId: string) {
    this.userId = userId;
  }

  readonly httpAdapter = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    const fault = this.faults.shift();
    if (fault !== "dropRequest") {
      const response = networkTransport.httpAdapter(config);
      await this.logExchange(config, response);
      if (!fault) return response;
    }
    throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
  };

  private async logExchange(
    config: InternalAxiosRequestConfig,
    pendingResponse: Promise<AxiosResponse>,
  ): Promise<void> {
    const sentAtMs = Date.now();
    this.pendingRequestCount += 1;
    const response = await pendingResponse.catch((error: AxiosError) => error.response);
    this.pendingRequestCount -= 1;
    if (!response) return;
    this.exchanges.push({
      userId: this.userId,
      method: config.method ?? "get",
      target: config.url?.split("/").at(-1) ?? "",
      request: config.data ? JSON.parse(config.data) : (config.params ?? {}),
      status: response.status,
      response: JSON.parse(response.data || "null"),
      sentAtMs,
      answeredAtMs: Date.now(),
    });
  }
}
