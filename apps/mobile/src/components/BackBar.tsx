import { NavigationBar } from "@keepdear/design-system";
import { router } from "expo-router";
import type { ComponentProps, ReactElement } from "react";

/** Goes to Home when the screen was opened by a link and has nothing beneath it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** The bar of a pushed screen. */
export function BackBar(props: Omit<ComponentProps<typeof NavigationBar>, "onBack">): ReactElement {
  return <NavigationBar {...props} onBack={goBack} />;
}
