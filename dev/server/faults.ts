import type { ErrorCode } from "@keepdear/api";
import type { RequestOutcome } from "./httpAdapter";
import type { HttpRequest, HttpResponse } from "./router";

type RequestFilter = {
  method?: "get" | "put" | "post" | "patch" | "delete";
  /** A prefix of the request's path. */
  path?: string;
  /** How many requests are affected; by default, all of them. */
  count?: number;
};

/** With `"lost_response"` the server handles the request, and then the connection fails. */
type Failure = "network" | "lost_response" | { status: number; code: ErrorCode; field?: string };

type Fault = RequestFilter & { failure?: Failure; delayMs?: number };

/** Each method returns a function that removes its fault. */
export type FaultControls = {
  failRequests(failure: Failure, filter?: RequestFilter): () => void;
  delayRequests(delayMs: number, filter?: RequestFilter): () => void;
};

export function createFaultInjector(handleRequest: (request: HttpRequest) => HttpResponse): {
  controls: FaultControls;
  handleRequest(request: HttpRequest): Promise<RequestOutcome>;
} {
  const faults = new Set<Fault>();

  function addFault(fault: Fault): () => void {
    faults.add(fault);
    return () => void faults.delete(fault);
  }

  function consumeFault(request: HttpRequest): Fault {
    const fault = [...faults].find(
      ({ method = request.method, path = "", count }) =>
        method === request.method && request.path.startsWith(path) && count !== 0,
    );
    if (fault?.count) fault.count -= 1;
    return fault ?? {};
  }

  return {
    controls: {
      failRequests: (failure, filter) => addFault({ ...filter, failure }),
      delayRequests: (delayMs, filter) => addFault({ ...filter, delayMs }),
    },
    async handleRequest(request) {
      const { delayMs, failure } = consumeFault(request);
      if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs));
      if (failure === "network") return failure;
      if (typeof failure === "object") {
        const { status, ...error } = failure;
        return { status, body: { message: "Injected failure", ...error } };
      }
      const response = handleRequest(request);
      return failure === "lost_response" ? "network" : response;
    },
  };
}
