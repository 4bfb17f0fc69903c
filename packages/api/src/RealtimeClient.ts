import { type AccessTokenSource, REQUEST_TIMEOUT_MS } from "./ApiClient";
import { RetryTimer } from "./RetryTimer";
import type { ClientFrame, ServerFrame } from "./socketFrames";
import type { SocketConnection, Transport } from "./transport";

const HEARTBEAT_INTERVAL_MS = 25_000;

/** `auth:ok` marks each connection and `disconnected` its end. */
export type RealtimeEvent = ServerFrame | { type: "disconnected" };

type RealtimeClientOptions = {
  baseUrl: string;
  transport: Transport;
  credentials: { tokens: AccessTokenSource } | { shareToken: string };
};

/** Keeps one authenticated socket open from `connect` until `disconnect`. */
export class RealtimeClient {
  private readonly options: RealtimeClientOptions;
  private readonly listeners = new Set<(event: RealtimeEvent) => void>();
  private readonly retryTimer = new RetryTimer();
  private connection: SocketConnection | null = null;
  private isAuthenticated = false;
  private silenceTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: RealtimeClientOptions) {
    this.options = options;
  }

  isConnected(): boolean {
    return this.isAuthenticated;
  }

  subscribe(listener: (event: RealtimeEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Connects now, unless a socket is open or opening. */
  connect(): void {
    if (this.connection) return;
    this.retryTimer.cancelRetry();
    const { baseUrl, transport, credentials } = this.options;
    const authData =
      "tokens" in credentials ? { accessToken: credentials.tokens.getAccessToken() } : credentials;
    // A replaced socket can still deliver events, so each listener checks that it is current.
    const connection = transport.openSocket(`${baseUrl.replace(/^http/, "ws")}/v1/socket`, {
      onOpen: () => {
        if (connection === this.connection) this.send({ type: "auth", data: authData });
      },
      onText: (text) => {
        if (connection !== this.connection) return;
        const frame: ServerFrame = JSON.parse(text);
        if (frame.type === "error" && frame.data.code === "unauthorized") {
          this.refreshRejectedToken(authData);
        }
        this.handleFrame(frame);
      },
      onClose: () => {
        if (connection === this.connection) this.reconnectWithBackoff();
      },
    });
    this.connection = connection;
    this.setSilenceTimer(REQUEST_TIMEOUT_MS, () => this.reconnectWithBackoff());
  }

  disconnect(): void {
    this.retryTimer.reset();
    this.closeConnection();
  }

  /** Sends `frame` if a socket is open. Delivery is confirmed only by the server's `ack`. */
  send(frame: ClientFrame): void {
    this.connection?.send(JSON.stringify(frame));
  }

  private handleFrame(frame: ServerFrame): void {
    if (frame.type === "auth:ok") {
      this.isAuthenticated = true;
      this.retryTimer.reset();
    }
    this.setSilenceTimer(HEARTBEAT_INTERVAL_MS, () => {
      this.setSilenceTimer(REQUEST_TIMEOUT_MS, () => this.reconnectWithBackoff());
      this.send({ type: "ping", data: {} });
    });
    this.emitEvent(frame);
  }

  private refreshRejectedToken(authData: { accessToken: string } | { shareToken: string }): void {
    const { credentials } = this.options;
    if ("tokens" in credentials && "accessToken" in authData) {
      // After a failed refresh, the next connection is rejected too and refreshes again.
      credentials.tokens.refreshAccessToken(authData.accessToken).catch(() => {});
    }
  }

  private reconnectWithBackoff(): void {
    this.retryTimer.scheduleRetry(() => this.connect());
    this.closeConnection();
  }

  private closeConnection(): void {
    const { connection, isAuthenticated } = this;
    clearTimeout(this.silenceTimer);
    this.connection = null;
    this.isAuthenticated = false;
    connection?.close();
    if (isAuthenticated) this.emitEvent({ type: "disconnected" });
  }

  private setSilenceTimer(delayMs: number, onSilence: () => void): void {
    clearTimeout(this.silenceTimer);
    this.silenceTimer = setTimeout(onSilence, delayMs);
  }

  private emitEvent(event: RealtimeEvent): void {
    for (const listener of this.listeners) listener(event);
  }
}
