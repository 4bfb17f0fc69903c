import type { Row } from "@keepdear/api";
import { throwError, throwNotFound } from "../errors";
import { defineRoute, type RouteContext } from "../router";
import { requireUser } from "../sessions";
import { findWritableRow } from "../sync/access";
import { storePhotoContent } from "../sync/storeChanges";

const MAX_PHOTO_BYTES = 15 * 1024 * 1024;

function findPhoto(request: RouteContext, id: string): Row | undefined {
  return findWritableRow(request.state, {
    userId: requireUser(request).id,
    resource: "photos",
    id,
  });
}

/** The bytes are stored and returned as they are, in every size. */
export const photoRoutes = [
  defineRoute("put", "/v1/photos/{id}/content", (request) => {
    const { state, path, body } = request;
    if (!findPhoto(request, path.id) && state.tombstones.has(path.id)) {
      throwError(410, "row_deleted");
    }
    if (body.byteLength > MAX_PHOTO_BYTES) throwError(413, "payload_too_large");
    storePhotoContent(state, path.id, new Uint8Array(body));
  }),

  defineRoute("get", "/v1/photos/{id}/content", (request) => {
    const photo = findPhoto(request, request.path.id) ?? throwNotFound();
    return request.state.photoContents.get(photo.id) ?? throwNotFound();
  }),
];
