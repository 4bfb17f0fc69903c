import { networkTransport } from "@keepdear/api";
import { readAppConfig } from "@keepdear/mobile/src/services/native/config";
import { fetchPageDownloader } from "@keepdear/mobile/src/services/native/pageDownloader";
import type { Services } from "@keepdear/mobile/src/services/services";
import { BrowserDatePicker, BrowserPdfViewer } from "./browserComponents";
import { readBrowserLocale } from "./browserLocale";
import { createBrowserDocuments, createBrowserImages } from "./browserPickers";
import { createCacheFileBackend, createLocalStorageBackend } from "./browserStorage";
import {
  createFakeServices,
  type FakeServices,
  type FakeServicesOptions,
} from "./createFakeServices";
import { createFakeStorage } from "./fakeStorage";

type ReplacedService = "documents" | "images" | "pageDownloader";

export type BrowserServices = Omit<FakeServices, ReplacedService> & Pick<Services, ReplacedService>;

const REMINDER_POLL_INTERVAL_MS = 30_000;

function followBrowserState({ network, lifecycle, push }: FakeServices): void {
  network.setOnline(navigator.onLine);
  window.addEventListener("online", () => network.setOnline(true));
  window.addEventListener("offline", () => network.setOnline(false));
  document.addEventListener("visibilitychange", () => {
    lifecycle.setState(document.hidden ? "background" : "active");
  });
  setInterval(() => {
    for (const { title, body } of push.fireDueReminders()) {
      console.info(`Reminder: ${title}. ${body}`);
    }
  }, REMINDER_POLL_INTERVAL_MS);
}

/** The fakes, with the browser's storage, locale, connectivity and file dialogs. */
export function createBrowserServices(options: Partial<FakeServicesOptions> = {}): BrowserServices {
  const fakes = createFakeServices({
    transport: networkTransport,
    storage: createFakeStorage(createLocalStorageBackend("storage:")),
    secureStorage: createFakeStorage(createLocalStorageBackend("secureStorage:")),
    fileBackend: createCacheFileBackend(),
    ...options,
    config: options.config ?? readAppConfig(),
    locale: { ...readBrowserLocale(), ...options.locale },
  });
  followBrowserState(fakes);
  return {
    ...fakes,
    datePicker: BrowserDatePicker,
    documents: createBrowserDocuments(fakes.files),
    images: createBrowserImages(fakes.files),
    pageDownloader: fetchPageDownloader,
    pdfViewer: BrowserPdfViewer,
  };
}
