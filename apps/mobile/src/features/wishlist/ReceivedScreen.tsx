import { Button, EmptyView, ListPage, PageHeading } from "@keepdear/design-system";
import { useLocalSearchParams } from "expo-router";
import PackageCheck from "lucide-react-native/icons/package-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BackBar } from "../../components/BackBar";
import { MissingRowScreen } from "../../components/MissingRowScreen";
import { useUndoableWrite } from "../../components/useUndoableWrite";
import { usePullToRefresh, useRow, useRowsBy, useWriter } from "../../sync/hooks";
import { useWishMenu } from "./useWishMenu";
import { WishRow } from "./WishRow";
import { listReceivedWishes, type Wish } from "./wishes";

export function ReceivedScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const wishlist = useRow("wishlists", id);
  const wishes = listReceivedWishes(useRowsBy("wish-items", "wishlistId", id));
  const writer = useWriter();
  const writeWithUndo = useUndoableWrite();
  const openWishMenu = useWishMenu();
  const refresh = usePullToRefresh();
  if (!wishlist) return <MissingRowScreen />;

  function restoreWish(wish: Wish): void {
    writeWithUndo(t("wishlist.received.restored", { title: wish.title }), () =>
      writer.updateRow("wish-items", wish.id, { archived: false }),
    );
  }

  return (
    <ListPage
      bar={<BackBar scrolledTitle={t("wishlist.received.title")} />}
      header={
        <PageHeading
          title={t("wishlist.received.title")}
          subtitle={t("wishlist.received.subtitle", { title: wishlist.title })}
        />
      }
      items={wishes}
      getKey={(wish) => wish.id}
      renderItem={(wish) => (
        <WishRow
          wish={wish}
          onPress={() => openWishMenu(wish)}
          control={
            <Button
              variant="tinted"
              label={t("wishlist.received.restore")}
              accessibilityLabel={t("wishlist.received.restoreWish", { title: wish.title })}
              onPress={() => restoreWish(wish)}
            />
          }
        />
      )}
      empty={
        <EmptyView
          icons={[PackageCheck]}
          title={t("wishlist.received.emptyTitle")}
          message={t("wishlist.received.emptyMessage")}
        />
      }
      onRefresh={refresh}
    />
  );
}
