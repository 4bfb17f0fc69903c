import { z } from "zod";
import { parseInput } from "../errors";
import { titleSchema } from "../fieldSchemas";
import { defineRoute } from "../router";
import { requireUser } from "../sessions";

export const accountRoutes = [
  defineRoute("get", "/v1/account", requireUser),

  defineRoute("patch", "/v1/account", (request) => {
    const user = requireUser(request);
    const { displayName } = parseInput(z.object({ displayName: titleSchema }), request.body);
    user.displayName = displayName.trim();
    request.state.notifyMembers(user.id);
    return user;
  }),
];
