export { networkTransport } from "./networkTransport";
export type { SocketConnection, SocketListeners, Transport } from "./transport";
