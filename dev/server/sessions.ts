import type { Schemas } from "@keepdear/api";
import { throwError } from "./errors";
import { MINUTE_MS, type ServerState, type Session, type User } from "./state";

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_CODE_ATTEMPTS = 5;

export function findUserByEmail(state: ServerState, email: string): User | undefined {
  return [...state.users.values()].find((user) => user.email === email);
}

/** Signs `email` in. The first sign-in creates the account. */
export function createSession(
  state: ServerState,
  email: string,
  displayName = "",
): Schemas["Session"] {
  const user = findUserByEmail(state, email) ?? {
    id: state.createId(),
    email,
    displayName,
    createdAt: state.getTimestamp(),
  };
  const session = { userId: user.id, refreshToken: state.createToken() };
  state.users.set(user.id, user);
  state.sessions.add(session);
  return { ...issueTokens(state, session), user: { ...user } };
}

export function rotateRefreshToken(state: ServerState, refreshToken: string): Schemas["TokenPair"] {
  const session =
    [...state.sessions].find((candidate) =>
      [candidate.refreshToken, candidate.previousRefreshToken].includes(refreshToken),
    ) ?? throwError(401, "unauthorized");
  if (refreshToken === session.refreshToken) {
    session.previousRefreshToken = refreshToken;
    session.refreshToken = state.createToken();
  }
  return issueTokens(state, session);
}

function issueTokens(state: ServerState, session: Session): Schemas["TokenPair"] {
  const accessToken = state.createToken();
  state.accessTokens.set(accessToken, {
    session,
    expiresAt: state.getTime() + ACCESS_TOKEN_LIFETIME_MS,
  });
  return { accessToken, refreshToken: session.refreshToken };
}

export function requireSession(state: ServerState, accessToken = ""): Session {
  const entry = state.accessTokens.get(accessToken);
  const isValid = entry && entry.expiresAt > state.getTime() && state.sessions.has(entry.session);
  return isValid ? entry.session : throwError(401, "unauthorized");
}

export function requireUser({
  state,
  accessToken,
}: {
  state: ServerState;
  accessToken?: string;
}): User {
  return (
    state.users.get(requireSession(state, accessToken).userId) ?? throwError(401, "unauthorized")
  );
}

export function revokeSession(state: ServerState, session: Session): void {
  state.sessions.delete(session);
  for (const { audience, close } of state.sockets) {
    if ("session" in audience && audience.session === session) close();
  }
}

export function revokeAllSessions(state: ServerState, userId: string): void {
  for (const session of state.sessions) {
    if (session.userId === userId) revokeSession(state, session);
  }
}

export function sendCode(state: ServerState, purpose: string, email: string): void {
  const code = state.createToken("480000");
  state.emailCodes.set(email, {
    purpose,
    code,
    attemptCount: 0,
    expiresAt: state.getTime() + CODE_LIFETIME_MS,
  });
}

export function consumeCode(
  state: ServerState,
  purpose: string,
  email: string,
  code: string,
): void {
  const entry = state.emailCodes.get(email);
  if (entry) entry.attemptCount += 1;
  const isValid =
    entry?.purpose === purpose &&
    entry.code === code.trim() &&
    entry.attemptCount <= MAX_CODE_ATTEMPTS &&
    entry.expiresAt > state.getTime();
  if (!isValid) throwError(401, "invalid_code", "code");
  state.emailCodes.delete(email);
}
