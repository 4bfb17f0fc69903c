import {
  authenticateAsync,
  getEnrolledLevelAsync,
  type LocalAuthenticationError,
  SecurityLevel,
} from "expo-local-authentication";
import type { BiometricsService } from "../biometrics";

const CANCELLATIONS: LocalAuthenticationError[] = ["user_cancel", "app_cancel", "system_cancel"];

export const nativeBiometrics: BiometricsService = {
  async getDeviceSecurity() {
    const level = await getEnrolledLevelAsync();
    if (level === SecurityLevel.NONE) return "none";
    return level === SecurityLevel.SECRET ? "passcode" : "biometrics";
  },
  async authenticate(promptMessage) {
    const result = await authenticateAsync({ promptMessage });
    if (result.success) return "authenticated";
    return CANCELLATIONS.includes(result.error) ? "cancelled" : "failed";
  },
};
