/** A temporary copy of the chosen file, which the caller moves or removes. */
export type PickedDocument = { uri: string; name: string; mimeType: string };

export type DocumentPickerService = {
  /** Cancelling returns an empty list. */
  pickDocuments(): Promise<PickedDocument[]>;
};
