import { isShareExtensionUrl } from "../services/shareIntent";

/** A share opens the app with a URL that is no route; the share itself arrives by its service. */
export function redirectSystemPath({ path }: { path: string }): string {
  return isShareExtensionUrl(path) ? "/" : path;
}
