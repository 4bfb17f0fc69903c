export type SplashService = {
  /** The splash screen stays visible from the creation of the service until this call. */
  hide(): void;
};
