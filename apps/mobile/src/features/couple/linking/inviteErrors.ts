import { ApiError } from "@keepdear/api";

const INVITE_ERROR_CODES = [
  "not_found",
  "invite_expired",
  "invite_used",
  "own_invite",
  "already_linked",
] as const;

/** Why the server refused an invite code, or undefined for any other `error`. */
export function getInviteErrorCode(
  error: unknown,
): (typeof INVITE_ERROR_CODES)[number] | undefined {
  return INVITE_ERROR_CODES.find((code) => error instanceof ApiError && error.code === code);
}
