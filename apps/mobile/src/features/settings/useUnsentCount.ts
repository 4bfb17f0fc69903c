import { useStore } from "zustand";
import { useReplica } from "../../sync/hooks";
import { usePhotoLibrary } from "../photos";

/** The number of writes and photo uploads that only this phone has. */
export function useUnsentCount(): number {
  const unsentWrites = useReplica((state) => state.unsentWrites);
  const writtenIds = new Set(unsentWrites.map(({ row }) => row.id));
  const uploadCount = useStore(
    usePhotoLibrary().uploads,
    (uploads) =>
      Object.entries(uploads).filter(([id, { progress }]) => progress < 1 && !writtenIds.has(id))
        .length,
  );
  return unsentWrites.length + uploadCount;
}
