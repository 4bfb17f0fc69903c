import { Row } from "@keepdear/design-system";
import type { ReactElement, ReactNode } from "react";
import { useWishSummary } from "./useWishSummary";
import { WishPriority } from "./WishPriority";
import { WishTile } from "./WishTile";
import type { Wish } from "./wishes";

export const WISH_TILE_SIZE = 60;

type WishRowProps = {
  wish: Wish;
  /** Replaces the priority. */
  control?: ReactNode;
  onPress(): void;
};

export function WishRow({ wish, control, onPress }: WishRowProps): ReactElement {
  return (
    <Row
      title={wish.title}
      subtitle={useWishSummary(wish)}
      leading={<WishTile wish={wish} size={WISH_TILE_SIZE} />}
      trailing={!control && <WishPriority wish={wish} />}
      trailingControl={control}
      onPress={onPress}
    />
  );
}
