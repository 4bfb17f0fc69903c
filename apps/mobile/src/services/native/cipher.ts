import {
  AESEncryptionKey,
  AESKeySize,
  AESSealedData,
  aesDecryptAsync,
  aesEncryptAsync,
} from "expo-crypto";
import type { CipherService } from "../cipher";

export const nativeCipher: CipherService = {
  generateKey: async () => (await AESEncryptionKey.generate(AESKeySize.AES256)).encoded("base64"),
  async encrypt(key, plaintext, additionalData) {
    const encryptionKey = await AESEncryptionKey.import(key, "base64");
    const sealedData = await aesEncryptAsync(plaintext, encryptionKey, { additionalData });
    return sealedData.combined();
  },
  async decrypt(key, sealedData, additionalData) {
    const encryptionKey = await AESEncryptionKey.import(key, "base64");
    return aesDecryptAsync(AESSealedData.fromCombined(sealedData), encryptionKey, {
      additionalData,
    });
  },
};
