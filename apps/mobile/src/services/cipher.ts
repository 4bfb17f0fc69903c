/** AES-256-GCM. Sealed data is a 12-byte random nonce, the ciphertext and a 16-byte tag. */
export type CipherService = {
  /** Returns a new 256-bit key in base64. */
  generateKey(): Promise<string>;
  encrypt(key: string, plaintext: Uint8Array, associatedData: Uint8Array): Promise<Uint8Array>;
  /** Rejects unless `key`, `sealedData` and `associatedData` all match the encryption. */
  decrypt(key: string, sealedData: Uint8Array, associatedData: Uint8Array): Promise<Uint8Array>;
};
