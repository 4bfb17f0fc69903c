import type { Row } from "@keepdear/api";
import { throwNotFound } from "./errors";
import type { ServerState } from "./state";

export function requireSharedWishlist(state: ServerState, token: string): Row<"wishlists"> {
  return (
    state.listRows("wishlists").find((list) => list.shareToken === token && list.sharingEnabled) ??
    throwNotFound()
  );
}
