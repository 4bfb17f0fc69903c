import { getHueForId, IconTile, Rating } from "@keepdear/design-system";
import Gift from "lucide-react-native/icons/gift";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getDisplayHost } from "../../lib/links";
import { joinDetails } from "../../lib/text";
import { useFormatters } from "../../lib/useFormatters";
import { useParentPhoto } from "../photos/hooks";
import { canBeSplit, getPriorityName, type Wish } from "./wishes";

export function WishTile({ wish, size }: { wish: Wish; size: number }): ReactElement {
  const photo = useParentPhoto("wishItemId", wish.id);
  return <IconTile icon={Gift} hue={getHueForId(wish.id)} size={size} photo={photo} />;
}

export function WishPriority({ wish }: { wish: Pick<Wish, "priority"> }): ReactElement {
  const { t } = useTranslation();
  const label = t(`wishlist.priority.${getPriorityName(wish.priority)}`);
  return <Rating kind="hearts" value={wish.priority} label={label} />;
}

/** The price, and the most telling other detail: "€200 · Can be split". */
export function useWishSummary(wish: Wish): string {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const [firstNoteLine] = wish.note.split("\n");
  const detail = firstNoteLine || (wish.url && getDisplayHost(wish.url));
  return joinDetails(formatPrice(wish), canBeSplit(wish) ? t("wishlist.canBeSplit") : detail);
}
