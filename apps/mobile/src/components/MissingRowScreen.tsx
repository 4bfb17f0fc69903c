import { ScrollPage, SkeletonRows } from "@keepdear/design-system";
import { useIsFocused } from "expo-router";
import type { ReactElement } from "react";
import { useIsFirstLoad } from "../sync/hooks";
import { BackBar } from "./BackBar";
import { NotFoundScreen } from "./NotFoundScreen";

/** Stands in for a detail screen whose row is not in the replica: not pulled yet, or deleted. */
export function MissingRowScreen(): ReactElement {
  const isFirstLoad = useIsFirstLoad();
  // A screen that closes after its row is deleted stays blank during the transition.
  const isFocused = useIsFocused();
  if (isFocused && !isFirstLoad) return <NotFoundScreen />;
  return <ScrollPage bar={<BackBar />}>{isFirstLoad && <SkeletonRows />}</ScrollPage>;
}
