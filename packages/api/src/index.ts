export { ApiClient } from "./ApiClient";
export {
  ApiError,
  type ErrorBody,
  type ErrorCode,
  ignoreNotFound,
  isRefusal,
  NetworkError,
} from "./errors";
export { networkTransport } from "./networkTransport";
export type { Method, OperationInput, OperationResult, PathWith } from "./operations";
export { RealtimeClient, type RealtimeEvent } from "./RealtimeClient";
export { RetryTimer } from "./RetryTimer";
export {
  ACCESS_FIELDS,
  listDeletionChanges,
  type NewRowFields,
  REFERENCES,
  RESOURCE_NAMES,
  type Reference,
  type ResourceName,
  ROW_DEFAULTS,
  type Row,
  type RowChange,
  type RowFields,
  type Schemas,
} from "./resources";
export { SessionTokens, type TokenPair } from "./SessionTokens";
export type { ClientFrame, OutgoingMessage, ServerFrame } from "./socketFrames";
export type { SocketConnection, SocketListeners, Transport } from "./transport";
