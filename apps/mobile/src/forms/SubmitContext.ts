import { createContext } from "react";

/** Submits the enclosing form from the keyboard's return key. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);
