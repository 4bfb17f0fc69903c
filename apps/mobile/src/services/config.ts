export type AppConfig = {
  /** Origin of the API, without a trailing slash. */
  apiUrl: string;
  /** Origin of wishlist, preference and invite links, without a trailing slash. */
  linkBaseUrl: string;
};
