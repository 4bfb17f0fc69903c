export type BrowserService = {
  /** Opens an `http` or `https` URL in the in-app browser. */
  openLink(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
};
