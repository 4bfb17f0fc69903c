import { Rating } from "@keepdear/design-system";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getPriorityName, type Wish } from "./wishes";

export function WishPriority({ wish }: { wish: Pick<Wish, "priority"> }): ReactElement {
  const { t } = useTranslation();
  const label = t(`wishlist.priority.${getPriorityName(wish.priority)}`);
  return <Rating kind="hearts" value={wish.priority} label={label} />;
}
