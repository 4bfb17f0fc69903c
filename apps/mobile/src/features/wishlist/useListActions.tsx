import { type MenuAction, useActionMenu, useSheet } from "@keepdear/design-system";
import { router } from "expo-router";
import Eye from "lucide-react-native/icons/eye";
import Globe from "lucide-react-native/icons/globe";
import Link from "lucide-react-native/icons/link";
import ListPlus from "lucide-react-native/icons/list-plus";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash-2";
import { useTranslation } from "react-i18next";
import { useDeleteWithUndo } from "../../components/useDeleteWithUndo";
import { findLink } from "../../lib/links";
import { useServices } from "../../services/ServicesContext";
import { ListNameSheet } from "./ListNameSheet";
import { ShareSheet } from "./ShareSheet";
import { WishSheet } from "./WishSheet";
import type { Wishlist } from "./wishes";

type ListActions = { addWish(): void; addFromLink(): Promise<void>; openListMenu(): void };

/** The actions of the wishlist tab. `wishlist` is undefined until the user has one. */
export function useListActions(wishlist: Wishlist | undefined): ListActions {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const deleteWithUndo = useDeleteWithUndo();
  const openMenu = useActionMenu();
  const openSheet = useSheet();

  async function addFromLink(): Promise<void> {
    const link = findLink(await clipboard.getText());
    openSheet(() => <WishSheet wishlistId={wishlist?.id} link={link} />);
  }

  function listOwnActions(list: Wishlist): MenuAction[] {
    return [
      {
        label: t("wishlist.share.options"),
        icon: Globe,
        onPress: () => openSheet(() => <ShareSheet wishlist={list} />),
      },
      {
        label: t("wishlist.preview.action"),
        icon: Eye,
        onPress: () => router.push(`/wishlists/${list.id}/preview`),
      },
      {
        label: t("wishlist.lists.rename"),
        icon: Pencil,
        onPress: () => openSheet(() => <ListNameSheet wishlist={list} />),
      },
      {
        label: t("wishlist.lists.delete"),
        description: list.sharingEnabled ? t("wishlist.lists.deleteHint") : undefined,
        icon: Trash,
        isDestructive: true,
        onPress: () => deleteWithUndo("wishlists", list),
      },
    ];
  }

  return {
    addWish: () => openSheet(() => <WishSheet wishlistId={wishlist?.id} />),
    addFromLink,
    openListMenu: () =>
      openMenu({
        title: wishlist?.title ?? t("wishlist.title"),
        actions: [
          { label: t("wishlist.addFromLink"), icon: Link, onPress: addFromLink },
          {
            label: t("wishlist.lists.create"),
            icon: ListPlus,
            onPress: () => openSheet(() => <ListNameSheet />),
          },
          ...(wishlist ? listOwnActions(wishlist) : []),
        ],
      }),
  };
}
