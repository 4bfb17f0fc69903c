import type { AxiosAdapter } from "axios";

export type SocketListeners = {
  onOpen(): void;
  onText(text: string): void;
  /** Called once, after a failed connection as well as after a close by either side. */
  onClose(): void;
};

export type SocketConnection = {
  send(text: string): void;
  close(): void;
};

/** The network layer below the API client and the realtime client. */
export type Transport = {
  httpAdapter: AxiosAdapter;
  openSocket(url: string, listeners: SocketListeners): SocketConnection;
};
