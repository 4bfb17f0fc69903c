import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { createShareToken } from "../../lib/shareToken";
import { useDeviceSetting } from "../../lib/useDeviceSetting";
import { useServices } from "../../services/ServicesContext";
import { useRows, useWriter } from "../../sync/hooks";
import type { Wishlist } from "./wishes";

/** The list that the tab shows: the one last chosen, or the oldest. `?id=` in the route chooses one. */
export function useSelectedWishlist(): Wishlist | undefined {
  const wishlists = useRows("wishlists");
  const [selectedId, setSelectedId] = useDeviceSetting("selectedWishlistId");
  const { id: requestedId } = useLocalSearchParams<{ id?: string }>();

  const selectRequestedList = useEffectEvent((id: string) => {
    setSelectedId(id);
    router.setParams({ id: undefined });
  });
  useEffect(() => {
    if (requestedId) selectRequestedList(requestedId);
  }, [requestedId]);

  return wishlists.find(({ id }) => id === (requestedId ?? selectedId)) ?? wishlists[0];
}

/** Returns a function that creates a list, with its permanent token, and selects it. */
export function useCreateWishlist(): (title?: string) => Promise<Wishlist> {
  const { t } = useTranslation();
  const { random } = useServices();
  const writer = useWriter();
  const [, setSelectedId] = useDeviceSetting("selectedWishlistId");
  return async (title = t("wishlist.defaultTitle")) => {
    const shareToken = await createShareToken(random);
    const wishlist = writer.createRow("wishlists", { title, shareToken });
    setSelectedId(wishlist.id);
    return wishlist;
  };
}
