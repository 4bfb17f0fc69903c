/** Cryptographically secure random values. */
export type RandomService = {
  createUuid(): string;
  getBytes(count: number): Promise<Uint8Array>;
};
