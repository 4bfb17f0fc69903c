import * as Apple from "expo-apple-authentication";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import type { ReactElement } from "react";
import type {
  AppleAuthenticationService,
  AppleButtonProps,
  AppleCredential,
} from "../appleAuthentication";

function AppleButton({
  colorScheme,
  height,
  cornerRadius,
  onPress,
}: AppleButtonProps): ReactElement {
  const { WHITE, BLACK } = Apple.AppleAuthenticationButtonStyle;
  return (
    <Apple.AppleAuthenticationButton
      buttonType={Apple.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={colorScheme === "dark" ? WHITE : BLACK}
      cornerRadius={cornerRadius}
      style={{ height, alignSelf: "stretch" }}
      onPress={onPress}
    />
  );
}

async function requestCredential(): Promise<AppleCredential> {
  const nonce = randomUUID();
  const { identityToken, fullName } = await Apple.signInAsync({
    requestedScopes: [
      Apple.AppleAuthenticationScope.EMAIL,
      Apple.AppleAuthenticationScope.FULL_NAME,
    ],
    nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
  });
  if (!identityToken) throw new Error("Apple returned a credential without identityToken");
  return {
    identityToken,
    nonce,
    displayName: (fullName && Apple.formatFullName(fullName)) || null,
  };
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "ERR_REQUEST_CANCELED";
}

export const nativeAppleAuthentication: AppleAuthenticationService = {
  isAvailable: Apple.isAvailableAsync,
  async signIn() {
    try {
      return await requestCredential();
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    }
  },
  Button: AppleButton,
};
