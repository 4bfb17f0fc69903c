import { loadSession, saveSession } from "@keepdear/mobile/src/session/storedSession";
import type { DevServices } from "./DevPanel";
import type { LaunchOptions } from "./launchOptions";
import { createSeedContext, type Seed } from "./seedContext";
import { createMemoryServer } from "./server/createMemoryServer";
import { emulateFontScale } from "./services/browserFontScale";
import { createBrowserServices } from "./services/createBrowserServices";
import { createFakeStorage } from "./services/fakeStorage";

const scenarioModules = require.context("./scenarios", false, /\.ts$/);

/** Uses the dev server, unless a browser test or `?scenario=NAME` says otherwise. */
export async function prepareServices(): Promise<DevServices> {
  // A multiline input grows with its text on a phone.
  document.head.insertAdjacentHTML("beforeend", "<style>textarea{field-sizing:content}</style>");
  const scenario = new URLSearchParams(location.search).get("scenario");
  const options = globalThis.keepdearLaunchOptions ?? (scenario ? { scenario } : undefined);
  if (options?.fontScale) emulateFontScale(options.fontScale);
  return options && !options.apiUrl ? launchInMemory(options) : launchOnServer(options ?? {});
}

async function launchOnServer({ apiUrl, now, session }: LaunchOptions): Promise<DevServices> {
  const config = apiUrl ? { apiUrl, linkBaseUrl: apiUrl } : undefined;
  const services = createBrowserServices({ config, now });
  globalThis.keepdearControls = { services };
  if (session && !(await loadSession(services.secureStorage))) {
    await saveSession(services.secureStorage, session);
  }
  return services;
}

/** The server starts empty on each page load, so the device's storage does too. */
async function launchInMemory({ scenario, now }: LaunchOptions): Promise<DevServices> {
  const server = createMemoryServer({ clock: { getNow: () => services.clock.getNow() } });
  const services = createBrowserServices({
    transport: server.transport,
    config: { apiUrl: "https://keepdear.example", linkBaseUrl: "https://keepdear.example" },
    storage: createFakeStorage(),
    secureStorage: createFakeStorage(),
    fileBackend: new Map(),
    now,
  });
  globalThis.keepdearControls = { services, server };
  if (scenario) {
    const context = createSeedContext(server, services);
    await saveSession(services.secureStorage, context.session);
    await getScenario(scenario)(context);
  }
  return services;
}

function getScenario(name: string): Seed {
  const seeds = scenarioModules
    .keys()
    .map((key) => scenarioModules<{ scenarios: Record<string, Seed> }>(key).scenarios[name]);
  const seed = seeds.find(Boolean);
  if (!seed) throw new Error(`No file in dev/scenarios/ exports the scenario "${name}"`);
  return seed;
}
