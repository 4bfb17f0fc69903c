import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import type { NetworkService } from "../network";
import { createEmitter } from "../subscription";

export function createNativeNetwork(): NetworkService {
  const changes = createEmitter<boolean>();
  let isOnline = true;

  // `isInternetReachable` is ignored: it is false on a local network that does reach the server.
  function applyState({ isConnected = true }: NetworkState): void {
    if (isConnected === isOnline) return;
    isOnline = isConnected;
    changes.emit(isOnline);
  }

  addNetworkStateListener(applyState);
  void getNetworkStateAsync().then(applyState);
  return { isOnline: () => isOnline, subscribe: changes.subscribe };
}
