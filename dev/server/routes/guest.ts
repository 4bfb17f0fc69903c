import type { Schemas } from "@keepdear/api";
import { z } from "zod";
import { parseInput, throwNotFound } from "../errors";
import { amountSchema, emailSchema, labelSchema, noteSchema, titleSchema } from "../fieldSchemas";
import {
  addPledge,
  cancelPledge,
  describePledge,
  type PledgeRequest,
  requirePledge,
} from "../guest/reservations";
import { describeWishlist, rejectOwner, requireSharedWishlist } from "../guest/wishlists";
import { defineRoute, type RouteContext } from "../router";

const reservationSchema = z.object({
  guestName: titleSchema,
  guestEmail: emailSchema.nullish(),
  idempotencyKey: labelSchema.nullish(),
});
const pledgeSchema = reservationSchema.extend({
  amount: amountSchema.min(1),
  note: noteSchema.nullish(),
});

function handlePledge(
  request: RouteContext & { path: { token: string; id: string } },
  pledge: PledgeRequest,
): Schemas["CancelToken"] {
  const wishlist = requireSharedWishlist(request, request.path.token);
  const item = request.state.findRow("wish-items", request.path.id);
  if (item?.wishlistId !== wishlist.id || item.archived) throwNotFound();
  return { cancelToken: addPledge(request.state, item, pledge) };
}

export const guestRoutes = [
  defineRoute("get", "/v1/guest/wishlists/{token}", (request) =>
    describeWishlist(request.state, requireSharedWishlist(request, request.path.token)),
  ),

  defineRoute("post", "/v1/guest/wishlists/{token}/items/{id}/reservations", (request) =>
    handlePledge(request, parseInput(reservationSchema, request.body)),
  ),

  defineRoute("post", "/v1/guest/wishlists/{token}/items/{id}/pledges", (request) =>
    handlePledge(request, parseInput(pledgeSchema, request.body)),
  ),

  defineRoute("get", "/v1/guest/reservations/{cancelToken}", (request) => {
    const entry = requirePledge(request.state, request.path.cancelToken);
    rejectOwner(request, entry.pledge.item.ownerId);
    return describePledge(request.state, entry);
  }),

  defineRoute("post", "/v1/guest/cancellations", (request) => {
    const { pledge } = requirePledge(request.state, request.body.cancelToken);
    rejectOwner(request, pledge.item.ownerId);
    cancelPledge(request.state, pledge);
  }),
];
