import { useTranslation } from "react-i18next";
import { getDisplayHost } from "../../lib/links";
import { joinDetails } from "../../lib/text";
import { useFormatters } from "../../lib/useFormatters";
import { canBeSplit, type Wish } from "./wishes";

/** The price, and the most telling other detail: "€200 · Can be split". */
export function useWishSummary(wish: Wish): string {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const [firstNoteLine] = wish.note.split("\n");
  const detail = firstNoteLine || (wish.url && getDisplayHost(wish.url));
  return joinDetails(formatPrice(wish), canBeSplit(wish) ? t("wishlist.canBeSplit") : detail);
}
