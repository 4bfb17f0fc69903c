import { z } from "zod";
import type { Services } from "../../../services/services";

const vaultKeySchema = z.object({ id: z.uuid(), secret: z.base64() });

/** `id` names the directory of the documents that `secret` encrypts. */
export type VaultKey = z.infer<typeof vaultKeySchema>;

function getStorageKey(userId: string): string {
  return `vaultKey.${userId}`;
}

/** Creates a key only if secure storage confirms that there is none. A failed read rejects. */
export async function loadOrCreateVaultKey(services: Services, userId: string): Promise<VaultKey> {
  const storedKey = await services.secureStorage.getItem(getStorageKey(userId));
  if (storedKey !== null) return vaultKeySchema.parse(JSON.parse(storedKey));
  const key = { id: services.random.createUuid(), secret: await services.cipher.generateKey() };
  await services.secureStorage.setItem(getStorageKey(userId), JSON.stringify(key));
  return key;
}

export function deleteVaultKey(services: Services, userId: string): Promise<void> {
  return services.secureStorage.removeItem(getStorageKey(userId));
}
