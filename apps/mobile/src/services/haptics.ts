export type HapticsService = {
  /** Plays the light impact that accompanies a committed action. */
  confirm(): void;
};
