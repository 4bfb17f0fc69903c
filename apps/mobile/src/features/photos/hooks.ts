import type { Row } from "@keepdear/api";
import { skipToken, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useStore } from "zustand";
import { memoizeByInstance } from "../../lib/memoizeByInstance";
import { useServices } from "../../services/ServicesContext";
import type { Services } from "../../services/services";
import type { Account } from "../../session/Account";
import { useSessionEnd } from "../../session/hooks";
import { useAccount } from "../../session/SessionContext";
import { useReplica } from "../../sync/hooks";
import { listRowsBy } from "../../sync/selectors";
import type { PhotoSize } from "./PhotoFiles";
import { PhotoLibrary, type PhotoParent, type Upload } from "./PhotoLibrary";

export type PhotoSource = { uri: string };

const getLibrary = memoizeByInstance((services: Services) =>
  memoizeByInstance((account: Account) => new PhotoLibrary(services, account)),
);

export function usePhotoLibrary(): PhotoLibrary {
  const services = useServices();
  const account = useAccount();
  return getLibrary(services)(account);
}

/** Runs the upload queue. Photos not yet uploaded outlive a sign-out, as unsent writes do. */
export function usePhotoUploads(): void {
  const library = usePhotoLibrary();
  useEffect(() => library.watchAccount(), [library]);
  useSessionEnd(async (reason) => {
    await library.files.removeFiles("cache", () => true);
    if (reason === "account_deleted") await library.files.removeFiles("documents", () => true);
  });
}

export function useUpload(photoId: string): Upload | undefined {
  return useStore(usePhotoLibrary().uploads, (uploads) => uploads[photoId]);
}

/** The image source of `photo`, or null until its file is on this phone. */
export function usePhotoSource(
  photo: Row<"photos"> | undefined,
  size: PhotoSize = "thumbnail",
): PhotoSource | null {
  const { files } = usePhotoLibrary();
  const { data: uri } = useQuery({
    queryKey: ["photo", photo?.id, size, photo?.uploaded],
    queryFn: photo ? () => files.getDisplayUri(photo, size) : skipToken,
    staleTime: Number.POSITIVE_INFINITY,
    // The original stays on screen while its cached copy is looked up after the upload.
    placeholderData: (previousUri, previous) =>
      previous?.queryKey[1] === photo?.id ? previousUri : undefined,
  });
  return uri ? { uri } : null;
}

/** The latest photo of a person, wish or gift idea. */
export function useParentPhoto(
  field: PhotoParent["field"],
  parentId: string | undefined,
  size?: PhotoSize,
): PhotoSource | null {
  const photo = useReplica(({ tables }) =>
    parentId ? listRowsBy(tables.photos, field, parentId).at(-1) : undefined,
  );
  return usePhotoSource(photo, size);
}
