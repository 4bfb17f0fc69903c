import {
  EmptyView,
  Icon,
  ListPage,
  Row,
  Stack,
  TitleBar,
  useIsLargeText,
  useSheet,
} from "@keepdear/design-system";
import { router } from "expo-router";
import BookOpen from "lucide-react-native/icons/book-open";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Gift from "lucide-react-native/icons/gift";
import Headphones from "lucide-react-native/icons/headphones";
import PackageCheck from "lucide-react-native/icons/package-check";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { SyncBanner } from "../../components/SyncBanner";
import { useIsFirstLoad, usePullToRefresh, useRowsBy, useTable } from "../../sync/hooks";
import { ListPickerSheet } from "./ListPickerSheet";
import { SharingCard } from "./SharingCard";
import { useListActions } from "./useListActions";
import { useSelectedWishlist } from "./useWishlists";
import { useWishMenu } from "./useWishMenu";
import { WishCard } from "./WishCard";
import { WISH_TILE_SIZE, WishRow } from "./WishRow";
import { hasEnoughPhotos, listOpenWishes } from "./wishes";

export function WishlistScreen(): ReactElement {
  const { t } = useTranslation();
  const openSheet = useSheet();
  const wishlist = useSelectedWishlist();
  const allWishes = useRowsBy("wish-items", "wishlistId", wishlist?.id ?? null);
  const wishes = useMemo(() => listOpenWishes(allWishes), [allWishes]);
  const receivedCount = allWishes.length - wishes.length;
  const { addWish, addFromLink, openListMenu } = useListActions(wishlist);
  const openWishMenu = useWishMenu();
  const photoTable = useTable("photos");
  const isLargeText = useIsLargeText();
  const isGrid = !isLargeText && hasEnoughPhotos(wishes, photoTable);
  const WishItem = isGrid ? WishCard : WishRow;
  const addAction = { label: t("wishlist.addWish"), onPress: addWish };

  return (
    <ListPage
      isTabRoot
      bar={
        <TitleBar
          title={wishlist?.title ?? t("wishlist.title")}
          eyebrow={wishlist && t("wishlist.wishCount", { count: wishes.length })}
          actions={[
            wishlist !== undefined && {
              icon: ChevronDown,
              label: t("wishlist.lists.switch"),
              onPress: () => openSheet(() => <ListPickerSheet selectedId={wishlist.id} />),
            },
            { icon: Ellipsis, label: t("common.more"), onPress: openListMenu },
          ]}
        />
      }
      banner={<SyncBanner />}
      header={wishlist && <SharingCard wishlist={wishlist} />}
      items={wishes}
      getKey={(wish) => wish.id}
      renderItem={(wish) => <WishItem wish={wish} onPress={() => openWishMenu(wish)} />}
      columnCount={isGrid ? 2 : 1}
      listFooter={
        wishlist &&
        receivedCount > 0 && (
          <Row
            title={t("wishlist.received.title")}
            titleTone="secondary"
            hasDivider={wishes.length > 0 && !isGrid}
            leading={
              <Stack align="center" style={{ width: WISH_TILE_SIZE }}>
                <Icon icon={PackageCheck} tone="secondary" />
              </Stack>
            }
            trailing={String(receivedCount)}
            hasChevron
            onPress={() => router.push(`/wishlists/${wishlist.id}/received`)}
          />
        )
      }
      empty={
        <EmptyView
          icons={[BookOpen, Gift, Headphones]}
          title={t("wishlist.empty.title")}
          message={t("wishlist.empty.message")}
          actions={[addAction, { label: t("wishlist.addFromLink"), onPress: addFromLink }]}
        />
      }
      addButton={wishes.length > 0 ? addAction : undefined}
      isLoading={useIsFirstLoad()}
      onRefresh={usePullToRefresh()}
    />
  );
}
