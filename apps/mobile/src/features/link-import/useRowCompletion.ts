import { useQueryClient } from "@tanstack/react-query";
import type { NetworkService } from "../../services/network";
import { useServices } from "../../services/ServicesContext";
import { useAccount } from "../../session/SessionContext";
import { listRowsBy } from "../../sync/selectors";
import { usePhotoLibrary } from "../photos/hooks";
import { fetchProductImage, type Product } from "./fetchProduct";
import { getProductPatch, hasDetails } from "./productFields";
import { useProductQueryOptions } from "./useProductQueryOptions";

export type LinkedResource = "wish-items" | "gift-ideas" | "preferences";

type RowCompletion = {
  resource: LinkedResource;
  id: string;
  url: string;
  /** The row's title if the user did not type it. Any other title is kept. */
  fallbackTitle: string | null;
  /** The user saw the product's price and removed it, so it is not filled in again. */
  isPriceRemoved?: boolean;
  /** The user picked or removed a photo, so the product's is not added. */
  isPhotoChosen?: boolean;
};

function waitUntilOnline(network: NetworkService): Promise<void> {
  return new Promise((resolve) => {
    if (network.isOnline()) return resolve();
    const unsubscribe = network.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

/**
 * Returns a function that fills in a saved row from its link, whatever screen is open by then. It
 * resolves with whether the page was read. The row's link is never changed.
 */
export function useRowCompletion(): (completion: RowCompletion) => Promise<boolean> {
  const services = useServices();
  const { replica, writer } = useAccount();
  const queryClient = useQueryClient();
  const photoLibrary = usePhotoLibrary();
  const getQueryOptions = useProductQueryOptions();

  function fillRow(product: Product, completion: RowCompletion): void {
    const { resource, id, url, fallbackTitle, isPriceRemoved = false } = completion;
    if (resource === "preferences") {
      const row = replica.getTables().preferences.get(id);
      if (row?.value !== url) return;
      const isTitleReplaceable = row.label === fallbackTitle;
      const { title } = getProductPatch(product, { isTitleReplaceable, hasPrice: true });
      writer.updateRow(resource, id, { label: title });
      return;
    }
    const row = replica.getTables()[resource].get(id);
    if (row?.url !== url) return;
    const isTitleReplaceable = row.title === fallbackTitle;
    const hasPrice = row.price !== null || isPriceRemoved;
    writer.updateRow(resource, id, getProductPatch(product, { isTitleReplaceable, hasPrice }));
  }

  async function addPhoto(imageUrl: string, { resource, id, url }: RowCompletion): Promise<void> {
    if (resource === "preferences") return;
    const field = resource === "wish-items" ? "wishItemId" : "giftIdeaId";
    const needsPhoto = (): boolean => {
      const tables = replica.getTables();
      return (
        tables[resource].get(id)?.url === url && listRowsBy(tables.photos, field, id).length === 0
      );
    };
    if (!needsPhoto()) return;
    const image = await fetchProductImage(imageUrl, services);
    if (needsPhoto()) await photoLibrary.addPhoto({ field, id }, image);
    else await services.files.remove(image.uri);
  }

  return async (completion) => {
    await waitUntilOnline(services.network);
    try {
      const product = await queryClient.fetchQuery(getQueryOptions(completion.url));
      fillRow(product, completion);
      // A photo that cannot be downloaded or decoded leaves the row complete without one.
      if (product.imageUrl && !completion.isPhotoChosen) {
        addPhoto(product.imageUrl, completion).catch(() => {});
      }
      return hasDetails(product);
    } catch {
      return false;
    }
  };
}
