import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "app.keepdear";
const LINK_PATH_PREFIXES = ["/w/", "/join/"];
const LIGHT_BACKGROUND = "#FDF9F7";
const DARK_BACKGROUND = "#120E0F";
const ACCENT = "#9B2C55";

/** Added by the project template or by a library, and not used by the app. */
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.READ_MEDIA_IMAGES",
  "android.permission.RECORD_AUDIO",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WRITE_CONTACTS",
  "android.permission.WRITE_EXTERNAL_STORAGE",
];

function createPlugins(appDirectory: string): ExpoConfig["plugins"] {
  const faceIDPermission = "Keepdear uses Face ID to unlock your vault.";
  return [
    "expo-router",
    "expo-apple-authentication",
    [
      "expo-contacts",
      {
        contactsPermission: "Keepdear reads names and birthdays so that you can choose who to add.",
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission:
          "Keepdear uses the camera when you photograph a memory, a gift or a document.",
        photosPermission: "Keepdear adds the photos you choose to your albums, lists and vault.",
        microphonePermission: false,
      },
    ],
    ["expo-local-authentication", { faceIDPermission }],
    // Its Android extraction rules also keep the app's files out of device-to-device transfers.
    ["expo-secure-store", { faceIDPermission }],
    [
      "expo-notifications",
      {
        icon: `${appDirectory}/assets/notification-icon.png`,
        color: ACCENT,
        enableRemoteNotifications: false,
      },
    ],
    [
      "expo-share-intent",
      {
        iosShareExtensionDisplayName: "Keepdear",
        iosActivationRules: {
          NSExtensionActivationSupportsText: true,
          NSExtensionActivationSupportsWebURLWithMaxCount: 1,
          NSExtensionActivationSupportsWebPageWithMaxCount: 1,
        },
        androidIntentFilters: ["text/*"],
      },
    ],
    [
      "expo-splash-screen",
      {
        image: `${appDirectory}/assets/splash-light.png`,
        imageWidth: 180,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: `${appDirectory}/assets/splash-dark.png`, backgroundColor: DARK_BACKGROUND },
      },
    ],
    `${appDirectory}/plugins/withVaultBackupExclusion`,
    [
      `${appDirectory}/plugins/withGradleSettings`,
      // The replica outgrows the default of 6 MB. Before Android 10 the camera needs storage access.
      { AsyncStorage_db_size_in_MB: "512", "android.minSdkVersion": "29" },
    ],
  ];
}

/** Universal links and app links work over `https` only. */
function getLinkHosts(linkBaseUrl: string | undefined): string[] {
  return linkBaseUrl?.startsWith("https://") ? [new URL(linkBaseUrl).hostname] : [];
}

/** `appDirectory` is the path of this file's directory, relative to the Expo project's root. */
export function createAppConfig(appDirectory: string, defaultApiUrl?: string): ExpoConfig {
  const apiUrl = (process.env.EXPO_PUBLIC_API_URL ?? defaultApiUrl)?.replace(/\/+$/, "");
  const linkBaseUrl = process.env.EXPO_PUBLIC_LINK_URL?.replace(/\/+$/, "") ?? apiUrl;
  const linkHosts = getLinkHosts(linkBaseUrl);
  const assetDirectory = `${appDirectory}/assets`;
  return {
    name: "Keepdear",
    slug: "keepdear",
    version: "0.1.0",
    scheme: "keepdear",
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      icon: { light: `${assetDirectory}/icon.png`, dark: `${assetDirectory}/icon-dark.png` },
      usesAppleSignIn: true,
      associatedDomains: linkHosts.map((host) => `applinks:${host}`),
      // All encryption is the operating system's.
      config: { usesNonExemptEncryption: false },
      // The share sheet's "Save Image" action runs with the app's permissions.
      infoPlist: {
        NSPhotoLibraryAddUsageDescription:
          "Keepdear saves a picture to your library when you export it.",
      },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-foreground.png`,
        backgroundImage: `${assetDirectory}/adaptive-background.png`,
        monochromeImage: `${assetDirectory}/adaptive-monochrome.png`,
      },
      intentFilters: linkHosts.map((host) => ({
        action: "VIEW",
        autoVerify: true,
        category: ["BROWSABLE", "DEFAULT"],
        data: LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: "https", host, pathPrefix })),
      })),
    },
    plugins: createPlugins(appDirectory),
    experiments: { typedRoutes: true },
    extra: { apiUrl, linkBaseUrl },
  };
}

export default createAppConfig(".");
