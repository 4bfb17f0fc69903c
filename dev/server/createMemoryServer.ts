import type { Transport } from "@keepdear/api";
import type { Clock } from "@keepdear/mobile/src/services/clock";
import { createStateControls, type StateControls } from "./controls";
import { createFaultInjector, type FaultControls } from "./faults";
import { createHttpAdapter } from "./httpAdapter";
import { dispatchRequest, type HttpRequest } from "./router";
import { accountRoutes } from "./routes/account";
import { authRoutes } from "./routes/auth";
import { coupleRoutes } from "./routes/couple";
import { extractionRoutes } from "./routes/extraction";
import { guestRoutes } from "./routes/guest";
import { partnerRoutes } from "./routes/partner";
import { photoRoutes } from "./routes/photos";
import { purchaseRoutes } from "./routes/purchases";
import { syncRoutes } from "./routes/sync";
import { openSocket } from "./socket";
import { PUBLIC_URL, ServerState } from "./state";

const ROUTES = [
  ...authRoutes,
  ...accountRoutes,
  ...syncRoutes,
  ...photoRoutes,
  ...coupleRoutes,
  ...purchaseRoutes,
  ...partnerRoutes,
  ...guestRoutes,
  ...extractionRoutes,
];

export type MemoryServer = StateControls &
  FaultControls & {
    /** The base of the links that the server returns. The transport accepts any origin. */
    url: string;
    transport: Transport;
    /** Every request that a client has attempted, oldest first. */
    requests: HttpRequest[];
  };

/** The /v1 API and its socket, in process. It has no rate limits and pulls in one page. */
export function createMemoryServer({
  clock = { getNow: () => new Date() },
}: {
  clock?: Pick<Clock, "getNow">;
} = {}): MemoryServer {
  const state = new ServerState(clock);
  const requests: HttpRequest[] = [];
  const faultInjector = createFaultInjector((request) => dispatchRequest(ROUTES, state, request));
  return {
    ...createStateControls(state),
    ...faultInjector.controls,
    url: PUBLIC_URL,
    requests,
    transport: {
      httpAdapter: createHttpAdapter(async (request) => {
        requests.push(request);
        return state.isOnline ? faultInjector.handleRequest(request) : "network";
      }),
      openSocket: (_url, listeners) => openSocket(state, listeners),
    },
  };
}
