import { RESOURCE_NAMES } from "@keepdear/api";
import { defineRoute } from "../router";
import { requireUser } from "../sessions";
import { pullChanges } from "../sync/pullChanges";
import { deleteRow, putRow } from "../sync/writeRows";

export const syncRoutes = [
  defineRoute("get", "/v1/changes", (request) =>
    pullChanges(request.state, requireUser(request).id, request.query?.cursor),
  ),

  ...RESOURCE_NAMES.flatMap((resource) => [
    defineRoute("put", `/v1/${resource}/{id}`, (request) => {
      const address = { userId: requireUser(request).id, resource, id: request.path.id };
      return putRow(request.state, address, request.body);
    }),

    defineRoute("delete", `/v1/${resource}/{id}`, (request) => {
      const address = { userId: requireUser(request).id, resource, id: request.path.id };
      deleteRow(request.state, address, request.query.updatedAt);
    }),
  ]),
];
