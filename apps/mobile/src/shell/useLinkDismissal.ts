import { useDismissSheets } from "@keepdear/design-system";
import { useEffect } from "react";
import { Linking } from "react-native";

/** Sheets lie above the navigator, so an open one would cover the screen that a link opens. */
export function useLinkDismissal(): void {
  const dismissSheets = useDismissSheets();
  useEffect(() => {
    const subscription = Linking.addEventListener("url", dismissSheets);
    return () => subscription.remove();
  }, [dismissSheets]);
}
