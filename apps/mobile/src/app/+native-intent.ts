import { isShareExtensionUrl } from "../services/shareIntent";

/** A share opens the app with a URL that is no route; the share itself arrives by its service. */
export function redirectSystemPath(event: { path: string; initial: boolean }): string | null {
  if (!isShareExtensionUrl(event.path)) return event.path;
  // Null keeps a running app on its screen.
  return event.initial ? "/" : null;
}
