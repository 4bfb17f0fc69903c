import type { Transport } from "@keepdear/api";
import type { AppConfig } from "@keepdear/mobile/src/services/config";
import type { LocaleSettings } from "@keepdear/mobile/src/services/locale";
import type { Services } from "@keepdear/mobile/src/services/services";
import {
  createFakeAppleAuthentication,
  type FakeAppleAuthentication,
} from "./fakeAppleAuthentication";
import { createFakeBilling, type FakeBilling } from "./fakeBilling";
import { createFakeBiometrics, type FakeBiometrics } from "./fakeBiometrics";
import { createFakeClock, type FakeClock } from "./fakeClock";
import { FakeDatePicker, FakePdfViewer } from "./fakeComponents";
import { createFakeContacts, type FakeContacts } from "./fakeContacts";
import { createFakeDocuments, type FakeDocuments } from "./fakeDocuments";
import { createFakeFiles, type FakeFiles, type FileBackend } from "./fakeFiles";
import { createFakeImages, type FakeImages } from "./fakeImages";
import { createFakeLifecycle, type FakeLifecycle } from "./fakeLifecycle";
import { createFakeLocale } from "./fakeLocale";
import { createFakeNetwork, type FakeNetwork, routeThroughNetwork } from "./fakeNetwork";
import {
  createFakeAppearance,
  createFakeBrowser,
  createFakeClipboard,
  createFakeScreenPrivacy,
  createFakeSharing,
  type FakeAppearance,
  type FakeBrowser,
  type FakeScreenPrivacy,
  type FakeSharing,
} from "./fakeOutputs";
import { createFakePageDownloader, type FakePageDownloader } from "./fakePageDownloader";
import { createFakePush, type FakePush } from "./fakePush";
import { createFakeShareIntent, type FakeShareIntent } from "./fakeShareIntent";
import { createFakeStorage, type FakeStorage } from "./fakeStorage";
import { webCipher, webRandom } from "./webCrypto";

export type FakeServices = Services & {
  appearance: FakeAppearance;
  appleAuthentication: FakeAppleAuthentication;
  billing: FakeBilling;
  biometrics: FakeBiometrics;
  browser: FakeBrowser;
  clock: FakeClock;
  contacts: FakeContacts;
  documents: FakeDocuments;
  files: FakeFiles;
  images: FakeImages;
  lifecycle: FakeLifecycle;
  network: FakeNetwork;
  pageDownloader: FakePageDownloader;
  push: FakePush;
  screenPrivacy: FakeScreenPrivacy;
  secureStorage: FakeStorage;
  shareIntent: FakeShareIntent;
  sharing: FakeSharing;
  storage: FakeStorage;
};

export type FakeServicesOptions = {
  transport: Transport;
  config?: AppConfig;
  /** Stops the clock at this time. Without it the clock follows the system's. */
  now?: Date | string;
  timeZone?: string;
  /** Overrides of the `en-GB` settings. */
  locale?: Partial<LocaleSettings>;
  storage?: FakeStorage;
  secureStorage?: FakeStorage;
  fileBackend?: FileBackend;
  cipher?: Services["cipher"];
};

const DEFAULT_CONFIG: AppConfig = {
  apiUrl: "https://keepdear.example",
  linkBaseUrl: "https://keepdear.example",
};

export function createFakeServices(options: FakeServicesOptions): FakeServices {
  const clock = createFakeClock(options.now, options.timeZone);
  const network = createFakeNetwork();
  const transport = routeThroughNetwork(options.transport, network);
  const files = createFakeFiles(transport, options.fileBackend);
  return {
    appearance: createFakeAppearance(),
    appleAuthentication: createFakeAppleAuthentication(),
    billing: createFakeBilling(webRandom),
    biometrics: createFakeBiometrics(),
    browser: createFakeBrowser(),
    cipher: options.cipher ?? webCipher,
    clipboard: createFakeClipboard(),
    clock,
    config: options.config ?? DEFAULT_CONFIG,
    contacts: createFakeContacts(),
    datePicker: FakeDatePicker,
    documents: createFakeDocuments(files),
    files,
    haptics: { confirm() {} },
    images: createFakeImages(files),
    lifecycle: createFakeLifecycle(),
    locale: createFakeLocale(options.locale),
    network,
    pageDownloader: createFakePageDownloader(network),
    pdfViewer: FakePdfViewer,
    push: createFakePush(clock),
    random: webRandom,
    screenPrivacy: createFakeScreenPrivacy(),
    secureStorage: options.secureStorage ?? createFakeStorage(),
    shareIntent: createFakeShareIntent(),
    sharing: createFakeSharing(files),
    splash: { hide() {} },
    storage: options.storage ?? createFakeStorage(),
    transport,
  };
}
