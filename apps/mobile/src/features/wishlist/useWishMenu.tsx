import { useActionMenu, useSheet, useShowToast } from "@keepdear/design-system";
import ExternalLink from "lucide-react-native/icons/external-link";
import PackageCheck from "lucide-react-native/icons/package-check";
import Pencil from "lucide-react-native/icons/pencil";
import Sparkles from "lucide-react-native/icons/sparkles";
import Trash from "lucide-react-native/icons/trash-2";
import { useTranslation } from "react-i18next";
import { useDeleteWithUndo } from "../../components/useDeleteWithUndo";
import { useUndoableWrite } from "../../components/useUndoableWrite";
import { getDisplayHost } from "../../lib/links";
import { joinDetails, truncateText } from "../../lib/text";
import { useFormatters } from "../../lib/useFormatters";
import { useServices } from "../../services/ServicesContext";
import { useWriter } from "../../sync/hooks";
import { useRowCompletion } from "../link-import/useRowCompletion";
import { WishSheet } from "./WishSheet";
import type { Wish } from "./wishes";

const MAX_MENU_NOTE_LENGTH = 160;

/** Returns a function that opens the actions of a wish. */
export function useWishMenu(): (wish: Wish) => void {
  const { t } = useTranslation();
  const { browser, network } = useServices();
  const { formatPrice } = useFormatters();
  const writer = useWriter();
  const writeWithUndo = useUndoableWrite();
  const deleteWithUndo = useDeleteWithUndo();
  const completeRow = useRowCompletion();
  const openMenu = useActionMenu();
  const openSheet = useSheet();
  const showToast = useShowToast();

  async function fillInWish(id: string, url: string): Promise<void> {
    const host = getDisplayHost(url);
    showToast({
      message: t(network.isOnline() ? "linkImport.loading" : "linkImport.offline", { host }),
    });
    const isFound = await completeRow({ resource: "wish-items", id, url, fallbackTitle: host });
    showToast({ message: t(isFound ? "linkImport.found" : "linkImport.failed", { host }) });
  }

  return (wish) => {
    const { id, title, url } = wish;
    openMenu({
      title,
      subtitle: joinDetails(formatPrice(wish), truncateText(wish.note, MAX_MENU_NOTE_LENGTH)),
      actions: [
        {
          label: t("common.edit"),
          icon: Pencil,
          onPress: () => openSheet(() => <WishSheet wish={wish} />),
        },
        url !== null && {
          label: t("wishlist.wish.openShop", { host: getDisplayHost(url) }),
          icon: ExternalLink,
          onPress: () => browser.openLink(url),
        },
        url !== null &&
          (wish.price === null || title === getDisplayHost(url)) && {
            label: t("linkImport.fillIn"),
            icon: Sparkles,
            onPress: () => fillInWish(id, url),
          },
        !wish.archived && {
          label: t("wishlist.wish.markReceived"),
          icon: PackageCheck,
          onPress: () =>
            writeWithUndo(t("wishlist.received.moved", { title }), () =>
              writer.updateRow("wish-items", id, { archived: true }),
            ),
        },
        {
          label: t("common.delete"),
          icon: Trash,
          isDestructive: true,
          onPress: () => deleteWithUndo("wish-items", wish),
        },
      ],
    });
  };
}
