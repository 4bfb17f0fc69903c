import { type Href, router, useFocusEffect } from "expo-router";
import { useCallback } from "react";

/** Like `Redirect`, but returns to `href` if it is already in the stack. */
export function DismissTo({ href }: { href: Href }): null {
  useFocusEffect(useCallback(() => router.dismissTo(href), [href]));
  return null;
}
