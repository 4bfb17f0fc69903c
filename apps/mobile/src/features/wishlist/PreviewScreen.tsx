import {
  Button,
  EmptyView,
  Inline,
  ListPage,
  PageHeading,
  Row,
  Stack,
  Text,
} from "@keepdear/design-system";
import { useLocalSearchParams } from "expo-router";
import ExternalLink from "lucide-react-native/icons/external-link";
import EyeOff from "lucide-react-native/icons/eye-off";
import Gift from "lucide-react-native/icons/gift";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BackBar } from "../../components/BackBar";
import { IconNote } from "../../components/IconNote";
import { MissingRowScreen } from "../../components/MissingRowScreen";
import { getDisplayHost } from "../../lib/links";
import { joinDetails } from "../../lib/text";
import { useFormatters } from "../../lib/useFormatters";
import { useServices } from "../../services/ServicesContext";
import { useUser } from "../../session/hooks";
import { useRow, useRowsBy } from "../../sync/hooks";
import { WishPriority } from "./WishPriority";
import { WishTile } from "./WishTile";
import { canBeSplit, listOpenWishes, type Wish } from "./wishes";

/** The list as guests get it. It reads only the replica, which holds no reservation. */
export function PreviewScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { displayName } = useUser();
  const wishlist = useRow("wishlists", id);
  const wishes = listOpenWishes(useRowsBy("wish-items", "wishlistId", id));
  if (!wishlist) return <MissingRowScreen />;

  return (
    <ListPage
      hasGradient
      bar={<BackBar title={t("wishlist.preview.barTitle")} />}
      header={
        <PageHeading
          overline={
            <Text variant="label">{t("wishlist.preview.owner", { name: displayName })}</Text>
          }
          title={wishlist.title}
          subtitleAccessory={
            <IconNote isFlexible icon={EyeOff} message={t("wishlist.preview.note")} />
          }
        />
      }
      items={wishes}
      getKey={(wish) => wish.id}
      renderItem={(wish) => <PreviewRow wish={wish} />}
      empty={
        <EmptyView
          icons={[Gift]}
          title={t("wishlist.preview.emptyTitle")}
          message={t("wishlist.preview.emptyMessage")}
        />
      }
    />
  );
}

function PreviewRow({ wish }: { wish: Wish }): ReactElement {
  const { t } = useTranslation();
  const { browser } = useServices();
  const { formatPrice } = useFormatters();
  const { url, note } = wish;
  return (
    <Row
      title={wish.title}
      subtitle={joinDetails(
        formatPrice(wish),
        canBeSplit(wish) && t("wishlist.canBeSplit"),
        url && getDisplayHost(url),
        note,
      )}
      maxLineCount={0}
      leading={<WishTile wish={wish} size={80} />}
    >
      <Stack gap="xs">
        <Inline>
          <WishPriority wish={wish} />
        </Inline>
        {url !== null && (
          <Button
            variant="tinted"
            icon={ExternalLink}
            label={t("wishlist.preview.viewInShop")}
            onPress={() => browser.openLink(url)}
          />
        )}
      </Stack>
    </Row>
  );
}
