import { getStringAsync, setStringAsync } from "expo-clipboard";
import type { ClipboardService } from "../clipboard";

export const nativeClipboard: ClipboardService = {
  getText: () => getStringAsync(),
  async setText(text) {
    await setStringAsync(text);
  },
};
