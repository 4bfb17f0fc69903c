import { useStore } from "zustand";
import { useReplica } from "../../sync/hooks";
import { useUnsentMessageCount } from "../chat/hooks";
import { usePhotoLibrary } from "../photos/hooks";

/** The number of writes, photo uploads and chat messages that only this phone has. */
export function useUnsentCount(): number {
  const unsentWrites = useReplica((state) => state.unsentWrites);
  const messageCount = useUnsentMessageCount();
  const writtenIds = new Set(unsentWrites.map(({ row }) => row.id));
  const uploadCount = useStore(
    usePhotoLibrary().uploads,
    (uploads) =>
      Object.entries(uploads).filter(([id, { progress }]) => progress < 1 && !writtenIds.has(id))
        .length,
  );
  return unsentWrites.length + uploadCount + messageCount;
}
