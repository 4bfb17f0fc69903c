export { networkTransport } from "./networkTransport";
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
  type RowMetadata,
  type Schemas,
} from "./resources";
export type { SocketConnection, SocketListeners, Transport } from "./transport";
