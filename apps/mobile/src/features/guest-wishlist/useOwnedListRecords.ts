import { useEffect } from "react";
import { useServices } from "../../services/ServicesContext";
import { useSessionEnd } from "../../session/hooks";
import { useReplica } from "../../sync/hooks";
import { listRows } from "../../sync/selectors";
import { removeOwnedLists, saveOwnedLists } from "./deviceRecords";

/** Records the user's lists on the device, so that their links stay closed after sign-out. */
export function useOwnedListRecords(): void {
  const { storage } = useServices();
  const tokens = useReplica(({ tables }) =>
    listRows(tables.wishlists).map(({ shareToken }) => shareToken),
  );
  useEffect(() => {
    // Every launch writes the records again, and `SyncBanner` reports failing storage.
    saveOwnedLists(storage, tokens).catch(() => {});
  }, [storage, tokens]);
  useSessionEnd((reason) =>
    reason === "account_deleted" ? removeOwnedLists(storage, tokens) : undefined,
  );
}
