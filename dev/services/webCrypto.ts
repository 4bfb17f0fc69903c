import type { CipherService } from "@keepdear/mobile/src/services/cipher";
import type { RandomService } from "@keepdear/mobile/src/services/random";
import { decodeBase64, encodeBase64 } from "./base64";

const KEY_BYTE_COUNT = 32;
export const NONCE_BYTE_COUNT = 12;

function getRandomBytes(count: number): Uint8Array<ArrayBuffer> {
  return crypto.getRandomValues(new Uint8Array(count));
}

function importKey(key: string): Promise<CryptoKey> {
  return crypto.subtle.importKey("raw", decodeBase64(key), "AES-GCM", false, [
    "encrypt",
    "decrypt",
  ]);
}

export const webRandom: RandomService = {
  createUuid: () => crypto.randomUUID(),
  getBytes: async (count) => getRandomBytes(count),
};

/** Real AES-256-GCM, in the same sealed format as on a phone. */
export const webCipher: CipherService = {
  generateKey: async () => encodeBase64(getRandomBytes(KEY_BYTE_COUNT)),
  async encrypt(key, plaintext, associatedData) {
    const nonce = getRandomBytes(NONCE_BYTE_COUNT);
    const ciphertext = await crypto.subtle.encrypt(
      { name: "AES-GCM", iv: nonce, additionalData: associatedData.slice() },
      await importKey(key),
      plaintext.slice(),
    );
    const sealedData = new Uint8Array(NONCE_BYTE_COUNT + ciphertext.byteLength);
    sealedData.set(nonce);
    sealedData.set(new Uint8Array(ciphertext), NONCE_BYTE_COUNT);
    return sealedData;
  },
  async decrypt(key, sealedData, associatedData) {
    const nonce = sealedData.slice(0, NONCE_BYTE_COUNT);
    const plaintext = await crypto.subtle.decrypt(
      { name: "AES-GCM", iv: nonce, additionalData: associatedData.slice() },
      await importKey(key),
      sealedData.slice(NONCE_BYTE_COUNT),
    );
    return new Uint8Array(plaintext);
  },
};
