import { randomUUID } from "node:crypto";
import { Agent } from "node:http";
import type { Transport } from "@keepdear/api";
import axios, { type AxiosInstance, type AxiosResponse } from "axios";
import { createForwardingHeaders } from "./network";

/** What the real and the in-memory server have in common. */
export type TestServer = {
  url: string;
  transport: Transport;
  getSignInCode(email: string): string | Promise<string>;
};

export type Account = {
  /** The body of `POST /v1/auth/sessions`, as the `session` launch option takes it. */
  session: { accessToken: string; refreshToken: string; user: Account["user"] };
  user: { id: string; email: string; displayName: string };
  /** Sends the account's access token. */
  http: AxiosInstance;
  /** Writes a row, by default with a new `id` and the current time, and returns the stored row. */
  putRow(resource: string, fields: Record<string, unknown>): Promise<AxiosResponse["data"]>;
};

/** An HTTP client with a client address of its own. It resolves on every status code. */
export function createHttpClient(server: TestServer, accessToken?: string): AxiosInstance {
  return axios.create({
    baseURL: server.url,
    adapter: server.transport.httpAdapter,
    // A reused connection can be one that the server is closing as idle.
    httpAgent: new Agent({ keepAlive: false }),
    proxy: false,
    validateStatus: null,
    headers: {
      ...createForwardingHeaders(),
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    },
  });
}

/** Returns the body of a 2xx response, and throws on any other. */
export async function getResponseBody(
  request: Promise<AxiosResponse>,
): Promise<AxiosResponse["data"]> {
  const { config, status, data } = await request;
  if (status >= 300) {
    throw new Error(`${config.method} ${config.url} returned ${status}: ${JSON.stringify(data)}`);
  }
  return data;
}

export function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** Signs in over HTTP, by default with a new account. */
export async function signIn(
  server: TestServer,
  { email = createEmail(), displayName = "Maya" } = {},
): Promise<Account> {
  const anonymous = createHttpClient(server);
  await getResponseBody(anonymous.post("/v1/auth/codes", { email }));
  const code = await server.getSignInCode(email);
  const tokens = await getResponseBody(anonymous.post("/v1/auth/sessions", { email, code }));
  const http = createHttpClient(server, tokens.accessToken);
  const user = await getResponseBody(http.patch("/v1/account", { displayName }));
  return {
    session: { ...tokens, user },
    user,
    http,
    putRow: (resource, { id = randomUUID(), ...fields }) =>
      getResponseBody(
        http.put(`/v1/${resource}/${id}`, { updatedAt: new Date().toISOString(), ...fields }),
      ),
  };
}
