// Fakes of the services that only act on the device. Each records what the app asked of it.
import type { AppearanceService } from "@keepdear/mobile/src/services/appearance";
import type { BrowserService } from "@keepdear/mobile/src/services/browser";
import type { ClipboardService } from "@keepdear/mobile/src/services/clipboard";
import type { FileService } from "@keepdear/mobile/src/services/files";
import type { ScreenPrivacyService } from "@keepdear/mobile/src/services/screenPrivacy";
import type { SharedFile, SharedLink, SharingService } from "@keepdear/mobile/src/services/sharing";

export type FakeAppearance = AppearanceService & { theme: string };

export function createFakeAppearance(): FakeAppearance {
  const appearance: FakeAppearance = {
    theme: "system",
    setTheme(theme) {
      appearance.theme = theme;
    },
  };
  return appearance;
}

export type FakeBrowser = BrowserService & { openedLinks: string[]; systemSettingsCount: number };

export function createFakeBrowser(): FakeBrowser {
  const browser: FakeBrowser = {
    openedLinks: [],
    systemSettingsCount: 0,
    async openLink(url) {
      browser.openedLinks.push(url);
    },
    async openSystemSettings() {
      browser.systemSettingsCount += 1;
    },
  };
  return browser;
}

export function createFakeClipboard(): ClipboardService {
  let text = "";
  return {
    getText: async () => text,
    async setText(value) {
      text = value;
    },
  };
}

export type FakeScreenPrivacy = ScreenPrivacyService & { isEnabled: boolean };

export function createFakeScreenPrivacy(): FakeScreenPrivacy {
  const screenPrivacy: FakeScreenPrivacy = {
    isEnabled: false,
    async enable() {
      screenPrivacy.isEnabled = true;
    },
    async disable() {
      screenPrivacy.isEnabled = false;
    },
  };
  return screenPrivacy;
}

export type FakeSharing = SharingService & {
  sharedLinks: SharedLink[];
  sharedFiles: (SharedFile & { bytes: Uint8Array })[];
};

export function createFakeSharing(files: FileService): FakeSharing {
  const sharing: FakeSharing = {
    sharedLinks: [],
    sharedFiles: [],
    async shareLink(link) {
      sharing.sharedLinks.push(link);
    },
    async shareFile(file) {
      sharing.sharedFiles.push({ ...file, bytes: await files.readBytes(file.uri) });
    },
  };
  return sharing;
}
