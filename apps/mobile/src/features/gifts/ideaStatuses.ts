/** In the order that an idea passes through them. */
export const IDEA_STATUSES = ["idea", "promised", "given"] as const;
