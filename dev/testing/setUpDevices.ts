import { createMemoryServer, type MemoryServer } from "../server/createMemoryServer";
import { TestDevice } from "./TestDevice";

const DEFAULT_EMAIL = "sam@keepdear.example";

type DeviceFixture = {
  readonly server: MemoryServer;
  /** Signs a new phone in and waits for its first pull. */
  createDevice(email?: string): Promise<TestDevice>;
};

/** Gives each test of the calling file fake timers and a new in-memory server. */
export function setUpDevices(): DeviceFixture {
  let server: MemoryServer;
  let devices: TestDevice[] = [];

  beforeEach(() => {
    jest.useFakeTimers();
    server = createMemoryServer();
    devices = [];
  });
  afterEach(() => Promise.all(devices.map((device) => device.sessions.dispose())));

  return {
    get server() {
      return server;
    },
    async createDevice(email = DEFAULT_EMAIL) {
      const device = new TestDevice({ transport: server.transport });
      devices.push(device);
      await device.signIn(server.createSession(email, email.split("@")[0]));
      await jest.advanceTimersByTimeAsync(0);
      return device;
    },
  };
}
