export type SharedLink = { url: string; message: string };

export type SharedFile = { uri: string; mimeType: string };

/** The system share sheet. Dismissing it is not an error. */
export type SharingService = {
  shareLink(link: SharedLink): Promise<void>;
  /** The recipient sees the last segment of `uri` as the file name. */
  shareFile(file: SharedFile): Promise<void>;
};
