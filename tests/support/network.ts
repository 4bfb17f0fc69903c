import { randomBytes } from "node:crypto";
import { once } from "node:events";
import net from "node:net";

/** Starts `server` on a free loopback port and returns the port. */
export async function listenOnLoopback(server: net.Server): Promise<number> {
  await once(server.listen(0, "127.0.0.1"), "listening");
  return (server.address() as net.AddressInfo).port;
}

export async function findFreePort(): Promise<number> {
  const server = net.createServer();
  const port = await listenOnLoopback(server);
  await once(server.close(), "close");
  return port;
}

/** Gives a client an address of its own, so that clients do not share a rate limit. */
export function createForwardingHeaders(): Record<string, string> {
  return { "X-Forwarded-For": [10, ...randomBytes(3)].join(".") };
}
