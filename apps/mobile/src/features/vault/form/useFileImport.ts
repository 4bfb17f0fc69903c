import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { PickedDocument } from "../../../services/documents";
import type { LocalImage } from "../../../services/images";
import { useServices } from "../../../services/ServicesContext";
import { useVault } from "../VaultContext";
import type { VaultFile } from "../vaultDocument";

const MAX_IMAGES_PER_PICK = 20;

export type FileSource = "camera" | "library" | "picker";

export type ImportProblem =
  { kind: "cameraDenied" | "importFailed" } | { kind: "tooLarge"; names: string[] };

export type FileImport = {
  importFrom(source: FileSource): void;
  /** Settles when the running import, if any, has added its files. */
  pendingImport: Promise<void> | null;
  problem: ImportProblem | null;
};

type Draft = { documentId: string; getFiles(): VaultFile[]; addFile(file: VaultFile): void };

/** Picks files and encrypts each one at once, so that a draft holds no plain text on disk. */
export function useFileImport({ documentId, getFiles, addFile }: Draft): FileImport {
  const { t } = useTranslation();
  const { documents, files, images } = useServices();
  const { repository, lock } = useVault();
  const [pendingImport, setPendingImport] = useState<Promise<void> | null>(null);
  const [problem, setProblem] = useState<ImportProblem | null>(null);

  function namePhotos(photos: LocalImage[]): PickedDocument[] {
    return photos.map(({ uri }, index) => ({
      uri,
      name: t("vault.form.photoName", { number: getFiles().length + index + 1 }),
      mimeType: "image/jpeg",
    }));
  }

  async function pickFiles(source: FileSource): Promise<PickedDocument[]> {
    if (source === "picker") return documents.pickDocuments();
    if (source === "library") {
      return namePhotos(await images.pickImages({ maxCount: MAX_IMAGES_PER_PICK }));
    }
    const result = await images.takePhoto();
    if (result.status === "denied") setProblem({ kind: "cameraDenied" });
    return result.status === "captured" ? namePhotos([result.image]) : [];
  }

  async function importFiles(source: FileSource): Promise<void> {
    const pickedFiles = await lock.runSystemUi(() => pickFiles(source));
    const refusedNames: string[] = [];
    try {
      for (const pickedFile of pickedFiles) {
        const file = await repository.importFile(documentId, pickedFile);
        if (file) addFile(file);
        else refusedNames.push(pickedFile.name);
      }
    } finally {
      for (const { uri } of pickedFiles) await files.remove(uri);
    }
    if (refusedNames.length > 0) setProblem({ kind: "tooLarge", names: refusedNames });
  }

  function importFrom(source: FileSource): void {
    setProblem(null);
    setPendingImport(
      importFiles(source)
        .catch(() => setProblem({ kind: "importFailed" }))
        .finally(() => setPendingImport(null)),
    );
  }

  return { importFrom, pendingImport, problem };
}
