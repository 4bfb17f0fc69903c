/** Hides the app's content from the app switcher's snapshot, screenshots and recordings. */
export type ScreenPrivacyService = {
  enable(): Promise<void>;
  disable(): Promise<void>;
};
