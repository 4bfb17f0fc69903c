import { RealtimeClient } from "@keepdear/api";
import { type UseQueryOptions, type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useServices } from "../../services/ServicesContext";
import { useIsOnline } from "../../session/hooks";
import type { GuestClient, GuestItem, GuestList } from "./GuestClient";

function getQueryOptions(client: GuestClient): UseQueryOptions<GuestList> {
  return { queryKey: ["guest-wishlist", client.shareToken], queryFn: () => client.fetchList() };
}

/** The latest state of an item whose list `useGuestList` keeps loaded. */
export function useCachedGuestItem(client: GuestClient, itemId: string): GuestItem | undefined {
  const { data } = useQuery({ ...getQueryOptions(client), enabled: false });
  return data?.wishlist?.items.find(({ id }) => id === itemId);
}

/** Loads the list, and loads it again whenever it or a reservation changes. */
export function useGuestList(client: GuestClient): UseQueryResult<GuestList> {
  const { config, transport } = useServices();
  const { shareToken } = client;
  const query = useQuery(getQueryOptions(client));
  const { refetch } = query;
  // The socket takes no bearer token, so it opens only after the server has accepted this guest.
  const shouldListen = useIsOnline() && Boolean(query.data?.wishlist);

  useEffect(() => {
    if (!shouldListen) return;
    const realtime = new RealtimeClient({
      baseUrl: config.apiUrl,
      transport,
      credentials: { shareToken },
    });
    const unsubscribe = realtime.subscribe(({ type }) => {
      if (type !== "pong") void refetch();
    });
    realtime.connect();
    return () => {
      unsubscribe();
      realtime.disconnect();
    };
  }, [config, refetch, shareToken, shouldListen, transport]);

  return query;
}
