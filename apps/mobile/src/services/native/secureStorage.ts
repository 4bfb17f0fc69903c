import * as SecureStore from "expo-secure-store";
import { clearAfterReinstall } from "../clearAfterReinstall";
import type { FileService } from "../files";
import type { SecureStorage } from "../secureStorage";

const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

const keychain: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};

export function createNativeSecureStorage(files: FileService): SecureStorage {
  return clearAfterReinstall(keychain, files);
}
