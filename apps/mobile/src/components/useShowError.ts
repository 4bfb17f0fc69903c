import { useShowToast } from "@keepdear/design-system";
import { getErrorMessage } from "../i18n/getErrorMessage";

/** Returns a function that reports a failed request in a toast. */
export function useShowError(): (error: unknown) => void {
  const showToast = useShowToast();
  return (error) => showToast({ message: getErrorMessage(error), tone: "danger" });
}
