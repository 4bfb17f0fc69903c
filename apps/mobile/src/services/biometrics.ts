/** The strongest enrolled method. `biometrics` falls back to the device passcode. */
export type DeviceSecurity = "biometrics" | "passcode" | "none";

export type AuthenticationResult = "authenticated" | "cancelled" | "failed";

export type BiometricsService = {
  getDeviceSecurity(): Promise<DeviceSecurity>;
  /** The prompt makes the app `inactive` on iOS and can move it to `background` on Android. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
};
