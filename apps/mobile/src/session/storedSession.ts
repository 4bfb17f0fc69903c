import { z } from "zod";
import type { SecureStorage } from "../services/secureStorage";
import { parseStoredValue } from "../storage/parseStoredValue";

const SESSION_KEY = "v1.session";

const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: z.object({ id: z.string(), email: z.string(), displayName: z.string() }),
});

export type Session = z.infer<typeof sessionSchema>;
export type User = Session["user"];

export async function loadSession(storage: SecureStorage): Promise<Session | undefined> {
  return parseStoredValue(await storage.getItem(SESSION_KEY), sessionSchema);
}

export function saveSession(storage: SecureStorage, session: Session): Promise<void> {
  return storage.setItem(SESSION_KEY, JSON.stringify(sessionSchema.parse(session)));
}

export function removeSession(storage: SecureStorage): Promise<void> {
  return storage.removeItem(SESSION_KEY);
}
