import type { SocketConnection, SocketListeners, Transport } from "@keepdear/api";
import type { NetworkService } from "@keepdear/mobile/src/services/network";
import { createEmitter } from "@keepdear/mobile/src/services/subscription";
import { AxiosError } from "axios";

export type FakeNetwork = NetworkService & { setOnline(isOnline: boolean): void };

export function createFakeNetwork(): FakeNetwork {
  const changes = createEmitter<boolean>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribe: changes.subscribe,
    setOnline(value) {
      if (value === isOnline) return;
      isOnline = value;
      changes.emit(value);
    },
  };
}

/** While `network` is offline, requests fail, responses in flight are lost and sockets close. */
export function routeThroughNetwork(transport: Transport, network: NetworkService): Transport {
  return {
    async httpAdapter(config) {
      const assertOnline = (): void => {
        if (network.isOnline()) return;
        throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
      };
      assertOnline();
      return transport.httpAdapter(config).finally(assertOnline);
    },
    openSocket(url, listeners) {
      if (network.isOnline()) return openDroppableSocket(transport, network, url, listeners);
      void Promise.resolve().then(() => listeners.onClose());
      return { send() {}, close() {} };
    },
  };
}

function openDroppableSocket(
  transport: Transport,
  network: NetworkService,
  url: string,
  listeners: SocketListeners,
): SocketConnection {
  let isClosed = false;
  const unsubscribe = network.subscribe(() => {
    connection.close();
    reportClose();
  });

  function reportClose(): void {
    if (isClosed) return;
    isClosed = true;
    unsubscribe();
    listeners.onClose();
  }

  const connection = transport.openSocket(url, {
    onOpen() {
      if (!isClosed) listeners.onOpen();
    },
    onText(text) {
      if (!isClosed) listeners.onText(text);
    },
    onClose: reportClose,
  });
  return connection;
}
