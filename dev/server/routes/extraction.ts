import { defineRoute } from "../router";
import { requireUser } from "../sessions";

const EMPTY_EXTRACTION = { title: null, price: null, currency: null, imageUrl: null };

/** It parses no page: the result is what `seedProduct` stored for the URL. */
export const extractionRoutes = [
  defineRoute("post", "/v1/product-extractions", (request) => {
    requireUser(request);
    return { ...EMPTY_EXTRACTION, ...request.state.products.get(request.query.url) };
  }),
];
