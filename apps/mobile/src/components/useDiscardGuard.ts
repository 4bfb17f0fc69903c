import { useConfirmDiscard } from "@keepdear/design-system";
import { usePreventRemove } from "expo-router";

/** While `hasDraft` is true, leaving the route asks first. `discardDraft` must make it false. */
export function useDiscardGuard(hasDraft: boolean, discardDraft: () => void): void {
  const confirmDiscard = useConfirmDiscard();
  usePreventRemove(hasDraft, async ({ repeat }) => {
    if (!(await confirmDiscard())) return;
    discardDraft();
    repeat();
  });
}
