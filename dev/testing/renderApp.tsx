import path from "node:path";
import { ServicesProvider } from "@keepdear/mobile/src/services/ServicesContext";
import { saveSession } from "@keepdear/mobile/src/session/storedSession";
import { act, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { createSeedContext, type SeedContext } from "../seedContext";
import { createMemoryServer } from "../server/createMemoryServer";
import {
  createFakeServices,
  type FakeServices,
  type FakeServicesOptions,
} from "../services/createFakeServices";
import { nodeCipher } from "./nodeCipher";

const ROUTES_DIRECTORY = path.join(__dirname, "../../apps/mobile/src/app");

/** A Sunday. */
const DEFAULT_NOW = "2027-01-10T10:00:00Z";

type RenderAppOptions<Seeded> = Pick<FakeServicesOptions, "now" | "timeZone" | "locale"> & {
  path?: string | ((seeded: Seeded) => string);
  isSignedIn?: boolean;
  /** Runs before launch. Its result is passed to `path` and returned as `seeded`. */
  seed?(context: SeedContext<FakeServices>): Seeded | Promise<Seeded>;
};

export type RenderedApp<Seeded> = SeedContext<FakeServices> & {
  seeded: Seeded;
  getPathname(): string;
  /** Terminates the app and launches it again from device storage. */
  restart(path?: string): Promise<void>;
};

/** Launches the whole app on fake services, fake timers and the in-memory server. */
export async function renderApp<Seeded = undefined>(
  options: RenderAppOptions<Seeded> = {},
): Promise<RenderedApp<Seeded>> {
  const { path = "/", isSignedIn = true, seed, ...deviceOptions } = options;
  const server = createMemoryServer({ clock: { getNow: () => services.clock.getNow() } });
  const services: FakeServices = createFakeServices({
    transport: server.transport,
    cipher: nodeCipher,
    now: DEFAULT_NOW,
    timeZone: "Europe/London",
    ...deviceOptions,
  });
  const context = createSeedContext(server, services);
  if (isSignedIn) await saveSession(services.secureStorage, context.session);
  // Without `seed`, `Seeded` is undefined.
  const seeded = (await seed?.(context)) as Seeded;

  let rendered = await launchApp(services, typeof path === "string" ? path : path(seeded));
  return {
    ...context,
    seeded,
    getPathname: () => rendered.getPathname(),
    async restart(restartPath = "/") {
      await screen.unmount();
      await advanceTimers(0);
      rendered = await launchApp(services, restartPath);
    },
  };
}

/** Runs the timers and requests that are due within `durationMs`. The app's clock does not move. */
export async function advanceTimers(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function launchApp(
  services: FakeServices,
  initialUrl: string,
): ReturnType<typeof renderRouter> {
  const rendered = await renderRouter(ROUTES_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await advanceTimers(50);
  return rendered;
}
