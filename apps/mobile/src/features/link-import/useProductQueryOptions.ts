import { useServices } from "../../services/ServicesContext";
import { useAccount } from "../../session/SessionContext";
import { fetchProduct, type Product } from "./fetchProduct";

const PRODUCT_STALE_TIME_MS = 5 * 60_000;

type ProductQueryOptions = {
  queryKey: string[];
  queryFn(): Promise<Product>;
  staleTime: number;
};

/** A form and the row that it saves share one request per URL through these options. */
export function useProductQueryOptions(): (url: string) => ProductQueryOptions {
  const { pageDownloader } = useServices();
  const { api } = useAccount();
  return (url) => ({
    queryKey: ["product", url],
    queryFn: () => fetchProduct(url, pageDownloader, api),
    staleTime: PRODUCT_STALE_TIME_MS,
  });
}
