import type { Unsubscribe } from "./subscription";

export type IncomingShare = {
  /** A URL, or text that may contain one. */
  text: string;
  /** The page title, if the sending app supplies it. */
  title: string | null;
};

export type ShareIntentService = {
  /** Reports each share to the app once, including the share that launched it. */
  subscribe(listener: (share: IncomingShare) => void): Unsubscribe;
};

/** Whether `url` is the one with which the iOS share extension opens the app. It is not a route. */
export function isShareExtensionUrl(url: string): boolean {
  return /^[a-z]+:\/\/dataUrl=/i.test(url);
}
