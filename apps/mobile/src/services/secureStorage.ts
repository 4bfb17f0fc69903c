/**
 * Keychain or Keystore entries that never leave this device and do not survive a reinstall.
 * A key consists of letters, digits, `.`, `-` and `_`. Reads reject while the device is locked.
 */
export type SecureStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};
