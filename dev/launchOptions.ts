import type { Session } from "@keepdear/mobile/src/session/storedSession";
import type { MemoryServer } from "./server/createMemoryServer";
import type { BrowserServices } from "./services/createBrowserServices";

export type LaunchOptions = {
  /** The real server's address. Without it, the app runs on the in-memory server. */
  apiUrl?: string;
  /** The name of a seed exported from dev/scenarios/. The test login is then signed in. */
  scenario?: string;
  /** Stops the clock at this RFC 3339 time. */
  now?: string;
  /** The text size setting, where 2 means 200%. */
  fontScale?: number;
  /** Signs in with this session, unless the browser has stored one. */
  session?: Session;
};

declare global {
  /** Set by a browser test before the dev entry loads. */
  var keepdearLaunchOptions: LaunchOptions | undefined;
  /** Lets a browser test, or a developer at the console, drive the fakes. */
  var keepdearControls: { services: BrowserServices; server?: MemoryServer };
}
