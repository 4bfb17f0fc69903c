import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { useServices } from "../services/ServicesContext";
import { useSessionManager } from "../session/SessionContext";

/** Requests start even when the device reports no network, so they fail instead of waiting. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "always",
        refetchOnReconnect: true,
        retry: false,
      },
      mutations: { networkMode: "always" },
    },
  });
}

/** Caches the online-only reads in memory, for one account at a time. */
export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const { lifecycle, network } = useServices();
  const sessions = useSessionManager();
  const [client] = useState(createQueryClient);

  useEffect(() => {
    const subscriptions = [
      lifecycle.subscribe((state) => focusManager.setFocused(state === "active")),
      network.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
      sessions.store.subscribe(({ account }, previous) => {
        if (account !== previous.account) client.removeQueries();
      }),
    ];
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      client.clear();
    };
  }, [client, lifecycle, network, sessions]);

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
