import { requireEntitledCouple } from "../couples";
import { throwNotFound } from "../errors";
import { defineRoute } from "../router";
import { requireUser } from "../sessions";

const MESSAGE_PAGE_SIZE = 50;

/** The routes that need an entitlement. */
export const partnerRoutes = [
  defineRoute("get", "/v1/couple/partner", (request) => {
    const { state } = request;
    const userId = requireUser(request).id;
    const partnerId =
      requireEntitledCouple(state, userId).userIds.find((id) => id !== userId) ?? throwNotFound();
    const profile = state
      .listRows("people")
      .find(({ ownerId, isProfile }) => ownerId === partnerId && isProfile);
    return {
      id: partnerId,
      name: profile?.name ?? state.getDisplayName(partnerId),
      birthday: profile?.birthday ?? null,
      birthYearKnown: profile?.birthYearKnown ?? true,
      preferences: state
        .listRows("preferences")
        .filter(({ personId }) => personId === profile?.id)
        .map(({ id, kind, label, value }) => ({ id, kind, label, value })),
      wishlists: state
        .listRows("wishlists")
        .filter(({ ownerId, sharingEnabled }) => ownerId === partnerId && sharingEnabled)
        .map(({ id, title, shareToken }) => ({ id, title, shareToken })),
    };
  }),

  defineRoute("get", "/v1/couple/messages", (request) => {
    const { before, after } = request.query ?? {};
    const messages = requireEntitledCouple(request.state, requireUser(request).id).messages.filter(
      ({ sentAt }) => (!before || sentAt < before) && (!after || sentAt > after),
    );
    return {
      messages: after ? messages.slice(0, MESSAGE_PAGE_SIZE) : messages.slice(-MESSAGE_PAGE_SIZE),
      hasMore: messages.length > MESSAGE_PAGE_SIZE,
    };
  }),
];
