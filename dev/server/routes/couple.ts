import { linkUsers, openInvite, unlinkCouple } from "../couples";
import { describeCouple, describeInvite } from "../describeCouple";
import { throwError, throwNotFound } from "../errors";
import { defineRoute, type RouteContext } from "../router";
import { requireUser } from "../sessions";
import type { Invite } from "../state";

function requireJoinableInvite(request: RouteContext, code: string): Invite {
  const { state } = request;
  const userId = requireUser(request).id;
  const invite = state.invites.get(code.replace(/[^a-z\d]/gi, "").toUpperCase()) ?? throwNotFound();
  if (invite.inviterId === userId) throwError(409, "own_invite");
  if (invite.isUsed) throwError(409, "invite_used");
  if (state.findCouple(userId)) throwError(409, "already_linked");
  if (invite.expiresAt <= state.getTime()) throwError(409, "invite_expired");
  return invite;
}

export const coupleRoutes = [
  defineRoute("get", "/v1/couple", (request) =>
    describeCouple(request.state, requireUser(request).id),
  ),

  defineRoute("delete", "/v1/couple", (request) =>
    unlinkCouple(request.state, requireUser(request).id),
  ),

  defineRoute("post", "/v1/couple/invites", (request) =>
    describeInvite(openInvite(request.state, requireUser(request).id)),
  ),

  defineRoute("get", "/v1/couple/invites/{code}", (request) => {
    const { inviterId } = requireJoinableInvite(request, request.path.code);
    return { inviterName: request.state.getDisplayName(inviterId) };
  }),

  defineRoute("post", "/v1/couple/join", (request) => {
    const userId = requireUser(request).id;
    const invite = requireJoinableInvite(request, request.body.inviteCode);
    invite.isUsed = true;
    linkUsers(request.state, [invite.inviterId, userId], invite.coupleId);
    return describeCouple(request.state, userId);
  }),
];
