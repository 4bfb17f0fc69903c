import { networkTransport } from "@keepdear/api";
import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Services } from "../services";
import { nativeAppearance } from "./appearance";
import { nativeAppleAuthentication } from "./appleAuthentication";
import { unavailableBilling } from "./billing";
import { nativeBiometrics } from "./biometrics";
import { nativeBrowser } from "./browser";
import { nativeCipher } from "./cipher";
import { nativeClipboard } from "./clipboard";
import { nativeClock } from "./clock";
import { readAppConfig } from "./config";
import { nativeContacts } from "./contacts";
import { NativeDatePicker } from "./datePicker";
import { nativeDocuments } from "./documents";
import { nativeFiles } from "./files";
import { nativeHaptics } from "./haptics";
import { nativeImages } from "./images";
import { nativeLifecycle } from "./lifecycle";
import { nativeLocale } from "./locale";
import { createNativeNetwork } from "./network";
import { fetchPageDownloader } from "./pageDownloader";
import { NativePdfViewer } from "./pdfViewer";
import { nativePush } from "./push";
import { nativeRandom } from "./random";
import { nativeScreenPrivacy } from "./screenPrivacy";
import { createNativeSecureStorage } from "./secureStorage";
import { nativeShareIntent } from "./shareIntent";
import { nativeSharing } from "./sharing";
import { createNativeSplash } from "./splash";

/** Call once, at module scope of an entry file, so that the splash screen is held in time. */
export function createNativeServices(): Services {
  return {
    appearance: nativeAppearance,
    appleAuthentication: nativeAppleAuthentication,
    billing: unavailableBilling,
    biometrics: nativeBiometrics,
    browser: nativeBrowser,
    cipher: nativeCipher,
    clipboard: nativeClipboard,
    clock: nativeClock,
    config: readAppConfig(),
    contacts: nativeContacts,
    datePicker: NativeDatePicker,
    documents: nativeDocuments,
    files: nativeFiles,
    haptics: nativeHaptics,
    images: nativeImages,
    lifecycle: nativeLifecycle,
    locale: nativeLocale,
    network: createNativeNetwork(),
    pageDownloader: fetchPageDownloader,
    pdfViewer: NativePdfViewer,
    push: nativePush,
    random: nativeRandom,
    screenPrivacy: nativeScreenPrivacy,
    secureStorage: createNativeSecureStorage(nativeFiles),
    shareIntent: nativeShareIntent,
    sharing: nativeSharing,
    splash: createNativeSplash(),
    storage: AsyncStorage,
    transport: networkTransport,
  };
}
