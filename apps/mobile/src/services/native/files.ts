import { randomUUID } from "expo-crypto";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { DownloadStatusError, type FileArea, type FileDownload, type FileService } from "../files";
import { streamResponseBody } from "./responseBody";

// plugins/withVaultBackupExclusion.js excludes the same `vault` directory from iOS backups.
const DIRECTORIES_BY_AREA: Record<FileArea, Directory> = {
  documents: new Directory(Paths.document, "files"),
  cache: new Directory(Paths.cache, "files"),
  temporary: new Directory(Paths.cache, "temporary"),
  vault: new Directory(Paths.document, "vault"),
};

/** Where expo-image-picker, expo-image-manipulator and expo-document-picker write their output. */
const PICKER_DIRECTORY_NAMES = ["ImagePicker", "ImageManipulator", "DocumentPicker"];

async function remove(uri: string): Promise<void> {
  const { exists, isDirectory } = Paths.info(uri);
  if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
}

async function listNames(directoryUri: string): Promise<string[]> {
  const directory = new Directory(directoryUri);
  return directory.exists ? directory.list().map((entry) => entry.name) : [];
}

/** The iOS document picker copies files to `tmp/<bundle id>-Inbox`, beside `Library/Caches`. */
async function clearPickerInbox(): Promise<void> {
  const parentUri = Paths.join(Paths.cache.parentDirectory.parentDirectory, "tmp");
  for (const name of await listNames(parentUri)) {
    if (name.endsWith("-Inbox")) await remove(Paths.join(parentUri, name));
  }
}

async function move(sourceUri: string, destinationUri: string): Promise<void> {
  const destination = new File(destinationUri);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(sourceUri).move(destination, { overwrite: true });
}

/** Fills a temporary file and moves it to `uri` only once it is complete. */
async function writeCompleteFile(uri: string, fill: (file: File) => Promise<void>): Promise<void> {
  const partialFile = new File(DIRECTORIES_BY_AREA.temporary, randomUUID());
  partialFile.create({ intermediates: true });
  try {
    await fill(partialFile);
    await move(partialFile.uri, uri);
  } finally {
    await remove(partialFile.uri);
  }
}

// `File.downloadFileAsync` reports the HTTP status only inside an error message.
async function download(request: FileDownload): Promise<void> {
  const response = await fetch(request.url, { headers: request.headers, signal: request.signal });
  if (!response.ok) throw new DownloadStatusError(response.status);
  const { headers } = response;
  const totalByteCount =
    Number(headers.get("Content-Length") ?? headers.get("X-Estimated-Length")) || null;
  let receivedByteCount = 0;

  await writeCompleteFile(request.destinationUri, async (file) => {
    const handle = file.open(FileMode.WriteOnly);
    await streamResponseBody(response, async (chunk) => {
      await handle.writeBytes(chunk);
      receivedByteCount += chunk.length;
      request.onProgress?.({ receivedByteCount, totalByteCount });
    }).finally(() => handle.close());
  });
}

export const nativeFiles: FileService = {
  getUri: (area, relativePath) => Paths.join(DIRECTORIES_BY_AREA[area], relativePath),
  getDisplayUri: async (uri) => uri,
  exists: async (uri) => Paths.info(uri).exists,
  getByteCount: async (uri) => new File(uri).size,
  readBytes: async (uri) => new File(uri).bytes(),
  writeBytes: (uri, bytes) => writeCompleteFile(uri, (file) => file.write(bytes)),
  move,
  remove,
  listNames,
  download,
  async clearTemporaryFiles() {
    await remove(DIRECTORIES_BY_AREA.temporary.uri);
    for (const name of PICKER_DIRECTORY_NAMES) await remove(Paths.join(Paths.cache, name));
    if (Platform.OS === "ios") await clearPickerInbox();
  },
};
