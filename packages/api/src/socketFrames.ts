import type { ErrorBody } from "./errors";
import type { Schemas } from "./resources";

export type OutgoingMessage = { id: string; body: string };

export type ClientFrame =
  | { type: "auth"; data: { accessToken: string } | { shareToken: string } }
  | { type: "ping"; data: Record<string, never> }
  | { type: "message:send"; requestId: string; data: OutgoingMessage };

export type ServerFrame =
  | { type: "auth:ok" | "pong" | "sync:changed" | "wishlist:changed" }
  | { type: "message:new"; data: Schemas["Message"] }
  | { type: "ack"; requestId: string; data: Schemas["Message"] }
  | { type: "error"; requestId?: string | null; data: ErrorBody };
