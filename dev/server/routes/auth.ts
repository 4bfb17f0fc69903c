import { parseInput, throwError } from "../errors";
import { codeRequestSchema, codeSubmissionSchema } from "../fieldSchemas";
import { defineRoute } from "../router";
import {
  consumeCode,
  createSession,
  requireSession,
  requireUser,
  revokeAllSessions,
  revokeSession,
  rotateRefreshToken,
  sendCode,
} from "../sessions";

export const authRoutes = [
  defineRoute("post", "/v1/auth/codes", ({ state, body }) => {
    sendCode(state, "sign-in", parseInput(codeRequestSchema, body).email);
  }),

  defineRoute("post", "/v1/auth/sessions", ({ state, body }) => {
    const { email, code } = parseInput(codeSubmissionSchema, body);
    consumeCode(state, "sign-in", email, code);
    return createSession(state, email);
  }),

  defineRoute("post", "/v1/auth/apple-sessions", ({ state, body }) => {
    const email =
      state.appleEmails.get(body.identityToken) ?? throwError(401, "invalid_apple_token");
    return createSession(state, email, body.displayName?.trim());
  }),

  defineRoute("post", "/v1/auth/access-tokens", ({ state, body }) =>
    rotateRefreshToken(state, body.refreshToken),
  ),

  defineRoute("delete", "/v1/auth/sessions/current", ({ state, accessToken }) => {
    revokeSession(state, requireSession(state, accessToken));
  }),

  defineRoute("delete", "/v1/auth/sessions", (request) => {
    revokeAllSessions(request.state, requireUser(request).id);
  }),
];
