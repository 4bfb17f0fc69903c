import http from "node:http";
import { type BrowserContextOptions, test as base, expect, type Page } from "@playwright/test";
import sirv from "sirv";
import type { LaunchOptions } from "../../../dev/launchOptions";
import buildServer from "../buildServer";
import { createForwardingHeaders, listenOnLoopback } from "../network";
import { type RealServer, startRealServer } from "../realServer";

const SERVER_BUILD_TIMEOUT_MS = 20 * 60_000;

type OpenAppOptions = LaunchOptions & { path?: string; page?: Page };

type TestFixtures = {
  /** Uncaught exceptions of every page. The test fails unless the list ends empty. */
  pageErrors: Error[];
  /** Opens a page in another browser profile with another client address: a second person. */
  createPage(options?: BrowserContextOptions): Promise<Page>;
  /** Loads the dev entry: on the real server given `apiUrl`, otherwise on the in-memory one. */
  openApp(options?: OpenAppOptions): Promise<void>;
};

type WorkerFixtures = {
  /** The dev binary, shared by a worker's tests. Each test uses accounts of its own. */
  server: RealServer;
  /** The origin that serves dev/dist. */
  appUrl: string;
};

export const test = base.extend<TestFixtures, WorkerFixtures>({
  server: [
    async ({}, use) => {
      buildServer();
      const server = await startRealServer();
      await use(server);
      await server.dispose();
    },
    { scope: "worker", timeout: SERVER_BUILD_TIMEOUT_MS },
  ],

  appUrl: [
    async ({}, use) => {
      const staticServer = http.createServer(sirv("dev/dist", { single: true, dotfiles: true }));
      await use(`http://127.0.0.1:${await listenOnLoopback(staticServer)}`);
      staticServer.close();
    },
    { scope: "worker" },
  ],

  extraHTTPHeaders: async ({}, use) => use(createForwardingHeaders()),

  pageErrors: async ({}, use) => {
    const errors: Error[] = [];
    await use(errors);
    expect(errors, "uncaught page errors").toEqual([]);
  },

  context: async ({ context, pageErrors }, use) => {
    context.on("weberror", (webError) => pageErrors.push(webError.error()));
    await use(context);
  },

  createPage: async ({ browser, pageErrors }, use) => {
    const pages: Page[] = [];
    await use(async (options) => {
      const extraHTTPHeaders = createForwardingHeaders();
      const context = await browser.newContext({ extraHTTPHeaders, ...options });
      context.on("weberror", (webError) => pageErrors.push(webError.error()));
      const page = await context.newPage();
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
  },

  openApp: async ({ page: defaultPage, appUrl }, use) => {
    await use(async ({ path = "/", page = defaultPage, ...launchOptions } = {}) => {
      await page.addInitScript((options) => {
        globalThis.keepdearLaunchOptions = options;
      }, launchOptions);
      await page.goto(appUrl + path);
    });
  },
});

export { expect };
