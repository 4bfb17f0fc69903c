import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";
import type { CipherService } from "@keepdear/mobile/src/services/cipher";
import { NONCE_BYTE_COUNT, webCipher } from "../services/webCrypto";

const ALGORITHM = "aes-256-gcm";
const TAG_BYTE_COUNT = 16;

/** `webCipher` without its thread pool, whose results would render outside React's `act`. */
export const nodeCipher: CipherService = {
  generateKey: webCipher.generateKey,
  async encrypt(key, plaintext, associatedData) {
    const nonce = randomBytes(NONCE_BYTE_COUNT);
    const cipher = createCipheriv(ALGORITHM, Buffer.from(key, "base64"), nonce);
    cipher.setAAD(associatedData);
    return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
  },
  async decrypt(key, sealedData, associatedData) {
    const nonce = sealedData.subarray(0, NONCE_BYTE_COUNT);
    const ciphertext = sealedData.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT);
    const decipher = createDecipheriv(ALGORITHM, Buffer.from(key, "base64"), nonce);
    decipher.setAAD(associatedData).setAuthTag(sealedData.subarray(-TAG_BYTE_COUNT));
    return Buffer.concat([decipher.update(ciphertext), decipher.final()]);
  },
};
