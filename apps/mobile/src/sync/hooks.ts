import type { ResourceName, Row } from "@keepdear/api";
import { useStore } from "zustand";
import { useShallow } from "zustand/shallow";
import { useIsOnline } from "../session/hooks";
import { useAccount } from "../session/SessionContext";
import type { ReplicaState } from "./Replica";
import type { RowWriter } from "./RowWriter";
import type { SyncFailure } from "./SyncLoop";
import { listRows, listRowsBy, type ReferenceField } from "./selectors";
import type { Table } from "./tables";

/** Renders again when the result of `select` changes; arrays and objects compare shallowly. */
export function useReplica<Selection>(select: (state: ReplicaState) => Selection): Selection {
  return useStore(useAccount().replica.store, useShallow(select));
}

export function useTable<Resource extends ResourceName>(resource: Resource): Table<Resource> {
  return useStore(useAccount().replica.store, ({ tables }) => tables[resource]);
}

export function useRow<Resource extends ResourceName>(
  resource: Resource,
  id: string | null | undefined,
): Row<Resource> | undefined {
  return useReplica(({ tables }) => (id ? tables[resource].get(id) : undefined));
}

/** Every row of `resource`, oldest first. */
export function useRows<Resource extends ResourceName>(
  resource: Resource,
): readonly Row<Resource>[] {
  return listRows(useTable(resource));
}

/** The rows of `resource` whose `field` equals `id`, oldest first. */
export function useRowsBy<Resource extends ResourceName>(
  resource: Resource,
  field: ReferenceField<Resource>,
  id: string | null,
): readonly Row<Resource>[] {
  return useReplica(({ tables }) => listRowsBy(tables[resource], field, id));
}

export function useWriter(): RowWriter {
  return useAccount().writer;
}

/** True while writes cannot reach the server: the device is offline, or the last sync failed. */
export function useIsSyncBlocked(): boolean {
  const isOnline = useIsOnline();
  const failure = useSyncFailure();
  return !isOnline || failure !== null;
}

export function useSyncFailure(): SyncFailure | null {
  return useStore(useAccount().syncLoop.status, ({ failure }) => failure);
}

/** True while this device waits for its first pull; lists show skeletons only then. */
export function useIsFirstLoad(): boolean {
  const hasSnapshot = useReplica((state) => state.hasSnapshot);
  const failure = useSyncFailure();
  return !hasSnapshot && failure === null;
}

/** The `onRefresh` handler of a page that shows rows. */
export function usePullToRefresh(): () => Promise<void> {
  const { syncLoop, profile } = useAccount();
  return async () => {
    await Promise.all([syncLoop.requestSync(), profile.refresh()]);
  };
}
