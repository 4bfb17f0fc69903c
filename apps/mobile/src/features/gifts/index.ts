export { IdeaRow } from "./IdeaRow";
export { useIdeaSheet } from "./IdeaSheet";
export { PromiseRow } from "./PromiseRow";
export { usePromiseSheet } from "./PromiseSheet";
export { filterPromises } from "./promiseFilters";
export { useOccasionOptions } from "./useOccasionOptions";
