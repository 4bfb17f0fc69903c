import type { ClientFrame, ServerFrame, SocketConnection, SocketListeners } from "@keepdear/api";
import { z } from "zod";
import { addMessage } from "./couples";
import { convertError, parseInput, throwError } from "./errors";
import { idSchema, messageSchema } from "./fieldSchemas";
import { requireSharedWishlist } from "./guest/wishlists";
import { requireSession } from "./sessions";
import type { ServerState, Socket } from "./state";

const outgoingMessageSchema = z.object({ id: idSchema, body: messageSchema });

/** Connects `listeners` in process. As on a network, no event arrives synchronously. */
export function openSocket(state: ServerState, listeners: SocketListeners): SocketConnection {
  let socket: Socket | null = null;
  let isClosed = false;

  function send(frame: ServerFrame): void {
    const text = JSON.stringify(frame);
    if (!isClosed) defer(() => listeners.onText(text));
  }

  function close(): void {
    if (isClosed) return;
    isClosed = true;
    if (socket) state.sockets.delete(socket);
    defer(() => listeners.onClose());
  }

  function handleFrame(frame: ClientFrame): ServerFrame {
    if (frame.type === "auth" && !socket) {
      socket = { audience: authenticate(state, frame.data), send, close };
      state.sockets.add(socket);
      return { type: "auth:ok" };
    }
    if (frame.type === "ping" && socket) return { type: "pong" };
    if (frame.type === "message:send" && socket && "session" in socket.audience) {
      const message = parseInput(outgoingMessageSchema, frame.data);
      const data = addMessage(state, socket.audience.session.userId, message);
      return { type: "ack", requestId: frame.requestId, data };
    }
    return throwError(401, "unauthorized");
  }

  function receiveText(text: string): void {
    if (isClosed) return;
    const frame: ClientFrame = JSON.parse(text);
    try {
      send(handleFrame(frame));
    } catch (error) {
      const requestId = "requestId" in frame ? frame.requestId : undefined;
      send({ type: "error", requestId, data: convertError(error).body });
      if (!socket) close();
    }
  }

  if (state.isOnline) defer(() => listeners.onOpen());
  else close();
  return { send: receiveText, close };
}

function authenticate(
  state: ServerState,
  credentials: { accessToken: string } | { shareToken: string },
): Socket["audience"] {
  return "accessToken" in credentials
    ? { session: requireSession(state, credentials.accessToken) }
    : { wishlistId: requireSharedWishlist({ state }, credentials.shareToken).id };
}

/** Uses a promise, because Jest's fake timers also hold back `queueMicrotask`. */
function defer(callback: () => void): void {
  void Promise.resolve().then(callback);
}
