import { useShowToast } from "@keepdear/design-system";
import { useCallback } from "react";
import { useServices } from "../services/ServicesContext";
import { useWriter } from "../sync/hooks";

const UNDO_DURATION_MS = 5_000;

/** The toast starts its own timer a frame or more later, so the writes are held a little longer. */
const HOLD_DURATION_MS = UNDO_DURATION_MS + 1_000;

/** Applies the writes of `makeWrites` at once, and shows `message` with Undo before sending them. */
export function useUndoableWrite(): (message: string, makeWrites: () => void) => void {
  const writer = useWriter();
  const { haptics } = useServices();
  const showToast = useShowToast();

  return useCallback(
    (message, makeWrites) => {
      const heldWrites = writer.holdWrites(makeWrites);
      setTimeout(heldWrites.release, HOLD_DURATION_MS);
      haptics.confirm();
      showToast({ message, durationMs: UNDO_DURATION_MS, onUndo: heldWrites.undo });
    },
    [haptics, showToast, writer],
  );
}
