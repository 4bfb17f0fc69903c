import {
  Button,
  getHueForId,
  IconTile,
  OptionRow,
  RowGroup,
  Sheet,
  useCurrentSheet,
  useSheet,
} from "@keepdear/design-system";
import Gift from "lucide-react-native/icons/gift";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { joinDetails } from "../../lib/text";
import { useDeviceSetting } from "../../lib/useDeviceSetting";
import { useRows, useTable } from "../../sync/hooks";
import { listRowsBy } from "../../sync/selectors";
import { ListNameSheet } from "./ListNameSheet";
import { listOpenWishes } from "./wishes";

export function ListPickerSheet({ selectedId }: { selectedId: string }): ReactElement {
  const { t } = useTranslation();
  const { close, closeAndRun } = useCurrentSheet();
  const openSheet = useSheet();
  const wishlists = useRows("wishlists");
  const wishTable = useTable("wish-items");
  const [, setSelectedId] = useDeviceSetting("selectedWishlistId");

  return (
    <Sheet
      title={t("wishlist.lists.title")}
      footer={
        <Button
          variant="outline"
          icon={Plus}
          label={t("wishlist.lists.create")}
          onPress={() => closeAndRun(() => openSheet(() => <ListNameSheet />))}
        />
      }
    >
      <RowGroup>
        {wishlists.map(({ id, title, sharingEnabled }) => (
          <OptionRow
            key={id}
            title={title}
            subtitle={joinDetails(
              t("wishlist.wishCount", {
                count: listOpenWishes(listRowsBy(wishTable, "wishlistId", id)).length,
              }),
              sharingEnabled && t("wishlist.lists.shared"),
            )}
            leading={<IconTile icon={Gift} hue={getHueForId(id)} />}
            isSelected={id === selectedId}
            onPress={() => {
              setSelectedId(id);
              close();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
