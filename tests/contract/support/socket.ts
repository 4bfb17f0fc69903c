import type { ClientFrame, ServerFrame } from "@keepdear/api";
import type { TestServer } from "../../support/client";

type Event = ServerFrame | { type: "closed" };

export type TestSocket = {
  /** The received events that `waitForEvent` has not returned. */
  events: Event[];
  send(frame: ClientFrame): void;
  /** Removes the first event of `type` from `events` and returns it, once there is one. */
  waitForEvent(type: Event["type"]): Promise<Event>;
};

const connections: { close(): void }[] = [];

afterEach(() => {
  for (const connection of connections.splice(0)) connection.close();
});

/** Opens a socket and sends `auth`. The socket is closed after the test. */
export function openSocket(
  server: TestServer,
  credentials: { accessToken: string } | { shareToken: string },
): TestSocket {
  const events: Event[] = [];
  let onEvent = (): void => {};

  function addEvent(event: Event): void {
    events.push(event);
    onEvent();
  }

  const send = (frame: ClientFrame): void => connection.send(JSON.stringify(frame));
  const connection = server.transport.openSocket(`${server.url.replace("http", "ws")}/v1/socket`, {
    onOpen: () => send({ type: "auth", data: credentials }),
    onText: (text) => addEvent(JSON.parse(text)),
    onClose: () => addEvent({ type: "closed" }),
  });
  connections.push(connection);

  return {
    events,
    send,
    waitForEvent: (type) =>
      new Promise((resolve) => {
        onEvent = () => {
          const event = events.find((candidate) => candidate.type === type);
          if (!event) return;
          events.splice(events.indexOf(event), 1);
          onEvent = () => {};
          resolve(event);
        };
        onEvent();
      }),
  };
}

export async function openAuthenticatedSocket(
  server: TestServer,
  credentials: { accessToken: string } | { shareToken: string },
): Promise<TestSocket> {
  const socket = openSocket(
    server,
    "shareToken" in credentials
      ? { shareToken: credentials.shareToken }
      : { accessToken: credentials.accessToken },
  );
  await socket.waitForEvent("auth:ok");
  return socket;
}
