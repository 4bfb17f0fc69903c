import { SheetHost } from "@keepdear/design-system";
import { useIsFocused } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { goBack } from "./BackBar";

/** A layout's `SheetHost`. Its sheets leave Android's back button to a screen that covers them. */
export function RouteSheetHost({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  return <SheetHost onBackPress={isFocused ? undefined : goBack}>{children}</SheetHost>;
}
