import { AxiosError } from "axios";
import { ApiClient } from "./ApiClient";
import { isRefusal, NetworkError } from "./errors";

function createClient(status, data, tokens) {
  const httpAdapter = jest.fn(async (config) => {
    const response = { status, statusText: "", data, headers: {}, config };
    if (status >= 400) throw new AxiosError("Request failed", undefined, config, null, response);
    return response;
  });
  const api = new ApiClient({ baseUrl: "https://api.example", transport: { httpAdapter }, tokens });
  return { api, httpAdapter };
}

test("a path parameter stays one path segment", async () => {
  const { api, httpAdapter } = createClient(200, {});

  await api.request("get", "/v1/guest/wishlists/{token}", { path: { token: "../a?b" } });

  expect(httpAdapter.mock.calls[0][0].url).toBe("/v1/guest/wishlists/..%2Fa%3Fb");
});

test("a request times out after 15 seconds", async () => {
  const { api, httpAdapter } = createClient(200, {});

  await api.request("get", "/v1/account", {});

  expect(httpAdapter.mock.calls[0][0].timeout).toBe(15_000);
});

test("a proxy's error page is a network error, so it never drops a write", async () => {
  const { api } = createClient(403, "<html>Blocked</html>");

  const error = await api.request("get", "/v1/account", {}).catch((reason) => reason);

  expect(error).toBeInstanceOf(NetworkError);
  expect(isRefusal(error)).toBe(false);
});

test("the error body of a request for bytes is decoded", async () => {
  const body = new TextEncoder().encode('{"code":"not_found","message":"No photo"}');
  const { api } = createClient(404, new Uint8Array(body).buffer);

  const request = api.request("get", "/v1/account", { responseType: "arraybuffer" });

  await expect(request).rejects.toMatchObject({ status: 404, code: "not_found" });
});

test("a wrong email code is sent once", async () => {
  const tokens = { getAccessToken: () => "token", refreshAccessToken: async () => {} };
  const { api, httpAdapter } = createClient(401, { code: "invalid_code", message: "" }, tokens);

  const body = { email: "ada@example.com", code: "000000" };
  const request = api.request("put", "/v1/account/email", { body });

  await expect(request).rejects.toMatchObject({ code: "invalid_code" });
  expect(httpAdapter).toHaveBeenCalledTimes(1);
});
