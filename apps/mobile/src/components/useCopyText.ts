import { useShowToast } from "@keepdear/design-system";
import { useServices } from "../services/ServicesContext";

/** Returns a function that puts `text` on the clipboard and confirms that with `message`. */
export function useCopyText(): (text: string, message: string) => Promise<void> {
  const { clipboard, haptics } = useServices();
  const showToast = useShowToast();
  return async (text, message) => {
    await clipboard.setText(text);
    haptics.confirm();
    showToast({ message });
  };
}
