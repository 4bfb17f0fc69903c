import { z } from "zod";
import { parseInput } from "../errors";
import { emailSchema } from "../fieldSchemas";
import { defineRoute } from "../router";
import {
  consumeCode,
  createSession,
  requireSession,
  revokeSession,
  rotateRefreshToken,
  sendCode,
} from "../sessions";

const codeRequestSchema = z.object({ email: emailSchema });
const sessionRequestSchema = codeRequestSchema.extend({ code: z.string() });

export const authRoutes = [
  defineRoute("post", "/v1/auth/codes", ({ state, body }) => {
    sendCode(state, "sign-in", parseInput(codeRequestSchema, body).email);
  }),

  defineRoute("post", "/v1/auth/sessions", ({ state, body }) => {
    const { email, code } = parseInput(sessionRequestSchema, body);
    consumeCode(state, "sign-in", email, code);
    return createSession(state, email);
  }),

  defineRoute("post", "/v1/auth/access-tokens", ({ state, body }) =>
    rotateRefreshToken(state, body.refreshToken),
  ),

  defineRoute("delete", "/v1/auth/sessions/current", ({ state, accessToken }) => {
    revokeSession(state, requireSession(state, accessToken));
  }),
];
