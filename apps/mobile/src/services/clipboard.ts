export type ClipboardService = {
  /** Returns an empty string if there is no text or the user refuses the paste. */
  getText(): Promise<string>;
  setText(text: string): Promise<void>;
};
