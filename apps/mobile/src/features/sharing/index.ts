export { FormVisibilityField } from "./FormVisibilityField";
export { VisibilityNote } from "./VisibilityNote";
export { useIsOwnRow, useSharedMark, type Visibility, visibilitySchema } from "./visibility";
