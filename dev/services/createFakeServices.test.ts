import type { Transport } from "@keepdear/api";
import axios from "axios";
import { createFakeServices } from "./createFakeServices";

const transport: Transport = {
  httpAdapter: async (config) => ({ status: 200, statusText: "", data: "", headers: {}, config }),
  openSocket: (_url, listeners) => ({ send() {}, close: listeners.onClose }),
};

function createSocketListeners() {
  return { onOpen: jest.fn(), onText: jest.fn(), onClose: jest.fn() };
}

test("a request fails as a network error while offline", async () => {
  const services = createFakeServices({ transport });
  services.network.setOnline(false);

  const request = axios.get("/health", { adapter: services.transport.httpAdapter });

  await expect(request).rejects.toMatchObject({ code: "ERR_NETWORK" });
});

test("going offline closes an open socket once", () => {
  const services = createFakeServices({ transport });
  const listeners = createSocketListeners();
  services.transport.openSocket("/v1/socket", listeners);

  services.network.setOnline(false);

  expect(listeners.onClose).toHaveBeenCalledTimes(1);
});

test("a reminder tap before any subscription reaches the first subscriber only", () => {
  const { push } = createFakeServices({ transport });
  const paths: string[] = [];
  push.tapReminder("/dates/1");

  push.subscribeToTaps((path) => paths.push(path));
  push.subscribeToTaps((path) => paths.push(path));

  expect(paths).toEqual(["/dates/1"]);
});

test("restoring returns the receipt of the last purchase", async () => {
  const { billing } = createFakeServices({ transport });

  await billing.purchase("yearly");

  expect((await billing.restore())?.receipt).toMatch(/^dev-receipt:yearly:[\da-f-]{36}$/);
});
