import { RealtimeClient } from "./RealtimeClient";

beforeEach(() => jest.useFakeTimers());

function connectClient() {
  const sockets = [];
  const openSocket = (_url, listeners) => {
    const socket = { listeners, send: jest.fn(), close: jest.fn() };
    sockets.push(socket);
    return socket;
  };
  const client = new RealtimeClient({
    baseUrl: "https://api.example",
    transport: { openSocket },
    credentials: { shareToken: "token" },
  });
  client.connect();
  sockets[0].listeners.onOpen();
  sockets[0].listeners.onText('{"type":"auth:ok"}');
  return { client, sockets };
}

test("a socket that answers no ping is replaced", () => {
  const { sockets } = connectClient();

  jest.advanceTimersByTime(25_000 + 15_000 + 1_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test("a socket that answers a ping stays open", () => {
  const { client, sockets } = connectClient();

  jest.advanceTimersByTime(25_000);
  sockets[0].listeners.onText('{"type":"pong"}');
  jest.advanceTimersByTime(20_000);

  expect(client.isConnected()).toBe(true);
});

test("no reconnection follows a disconnect", () => {
  const { client, sockets } = connectClient();

  client.disconnect();
  sockets[0].listeners.onClose();
  jest.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(1);
});
