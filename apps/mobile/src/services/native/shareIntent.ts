import { addEventListener, getLinkingURL } from "expo-linking";
import { getShareExtensionKey, parseShareIntent, ShareIntentModule } from "expo-share-intent";
import { Platform } from "react-native";
import { isShareExtensionUrl, type ShareIntentService } from "../shareIntent";

/** The iOS share extension stores the share and opens the app with a URL that names it. */
function loadExtensionShare(url: string | null): void {
  if (url && isShareExtensionUrl(url)) void ShareIntentModule?.getShareIntent(url);
}

export const nativeShareIntent: ShareIntentService = {
  subscribe(listener) {
    const shareSubscription = ShareIntentModule?.addListener("onChange", (event) => {
      const { text, meta } = parseShareIntent(event.value, {});
      void ShareIntentModule?.clearShareIntent(getShareExtensionKey());
      if (text) listener({ text, title: meta?.title ?? null });
    });
    const urlSubscription = addEventListener("url", ({ url }) => loadExtensionShare(url));

    // Android emits later shares by itself, but holds the launch intent until it is requested.
    if (Platform.OS === "android") void ShareIntentModule?.getShareIntent("");
    else loadExtensionShare(getLinkingURL());

    return () => {
      shareSubscription?.remove();
      urlSubscription.remove();
    };
  },
};
