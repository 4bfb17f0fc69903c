import { getHueForId, IconTile } from "@keepdear/design-system";
import Gift from "lucide-react-native/icons/gift";
import type { ReactElement } from "react";
import { useParentPhoto } from "../photos/hooks";
import type { Wish } from "./wishes";

export function WishTile({ wish, size }: { wish: Wish; size: number }): ReactElement {
  const photo = useParentPhoto("wishItemId", wish.id);
  return <IconTile icon={Gift} hue={getHueForId(wish.id)} size={size} photo={photo} />;
}
