import { listDeletionChanges } from "@keepdear/api";
import { z } from "zod";
import { unlinkCouple } from "../couples";
import { parseInput, throwError, throwInvalidField } from "../errors";
import { codeRequestSchema, codeSubmissionSchema, titleSchema } from "../fieldSchemas";
import { defineRoute } from "../router";
import {
  consumeCode,
  findUserByEmail,
  requireUser,
  revokeAllSessions,
  sendCode,
} from "../sessions";
import { storeChanges } from "../sync/storeChanges";

/** The export is a valid archive without entries: an end-of-central-directory record. */
const EMPTY_ZIP = Uint8Array.of(0x50, 0x4b, 0x05, 0x06, ...new Uint8Array(18));

export const accountRoutes = [
  defineRoute("get", "/v1/account", requireUser),

  defineRoute("patch", "/v1/account", (request) => {
    const user = requireUser(request);
    const { displayName } = parseInput(z.object({ displayName: titleSchema }), request.body);
    user.displayName = displayName.trim();
    request.state.notifyMembers(user.id);
    return user;
  }),

  defineRoute("post", "/v1/account/email-codes", (request) => {
    const user = requireUser(request);
    const { email } = parseInput(codeRequestSchema, request.body);
    if (email === user.email) throwInvalidField("email");
    sendCode(request.state, `email-change:${user.id}`, email);
  }),

  defineRoute("put", "/v1/account/email", (request) => {
    const user = requireUser(request);
    const { email, code } = parseInput(codeSubmissionSchema, request.body);
    consumeCode(request.state, `email-change:${user.id}`, email, code);
    if (findUserByEmail(request.state, email)) throwError(409, "email_taken");
    user.email = email;
    request.state.notifyMembers(user.id);
    return user;
  }),

  defineRoute("get", "/v1/account/export", (request) => {
    requireUser(request);
    return EMPTY_ZIP;
  }),

  defineRoute("delete", "/v1/account", (request) => {
    const { state } = request;
    const user = requireUser(request);
    revokeAllSessions(state, user.id);
    unlinkCouple(state, user.id);
    for (const { resource, row } of state.rows.values()) {
      if (row.ownerId !== user.id) continue;
      storeChanges(
        state,
        listDeletionChanges(resource, row, (name) => state.listRows(name)),
      );
    }
    state.users.delete(user.id);
  }),
];
