import type {
  AuthenticationResult,
  BiometricsService,
  DeviceSecurity,
} from "@keepdear/mobile/src/services/biometrics";

export type FakeBiometrics = BiometricsService & {
  setDeviceSecurity(security: DeviceSecurity): void;
  /** The result of every later prompt. The default is `authenticated`. */
  setResult(result: AuthenticationResult): void;
  getPromptCount(): number;
};

export function createFakeBiometrics(): FakeBiometrics {
  let security: DeviceSecurity = "biometrics";
  let result: AuthenticationResult = "authenticated";
  let promptCount = 0;
  return {
    getDeviceSecurity: async () => security,
    async authenticate() {
      promptCount += 1;
      return security === "none" ? "failed" : result;
    },
    setDeviceSecurity(value) {
      security = value;
    },
    setResult(value) {
      result = value;
    },
    getPromptCount: () => promptCount,
  };
}
