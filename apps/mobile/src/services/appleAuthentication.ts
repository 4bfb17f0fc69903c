import type { ComponentType } from "react";

export type AppleCredential = {
  identityToken: string;
  /** The token's `nonce` claim is the hexadecimal SHA-256 digest of this value. */
  nonce: string;
  /** Apple sends the name with the first authorisation only. */
  displayName: string | null;
};

export type AppleButtonProps = {
  colorScheme: "light" | "dark";
  height: number;
  cornerRadius: number;
  onPress(): void;
};

export type AppleAuthenticationService = {
  isAvailable(): Promise<boolean>;
  /** Resolves with null when the user cancels. */
  signIn(): Promise<AppleCredential | null>;
  /** Apple's "Continue with Apple" button, as wide as its parent. */
  Button: ComponentType<AppleButtonProps>;
};
