import { DelayedSpinner, IconAction, IconTile, Row, SurfaceCard } from "@keepdear/design-system";
import Link from "lucide-react-native/icons/link";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Sparkles from "lucide-react-native/icons/sparkles";
import Unlink from "lucide-react-native/icons/unlink";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getDisplayHost } from "../../lib/links";
import { useIsOnline } from "../../session/hooks";
import type { Product } from "./fetchProduct";
import { hasDetails } from "./productFields";
import type { LinkImport } from "./useLinkImport";

const TILES_BY_STATUS = {
  loading: { icon: Link, hue: "blue" },
  found: { icon: Sparkles, hue: "green" },
  failed: { icon: Unlink, hue: "amber" },
  offline: { icon: WifiOff, hue: "sand" },
} as const;

function getStatus(
  product: Product | undefined,
  isFetching: boolean,
  isOnline: boolean,
): keyof typeof TILES_BY_STATUS {
  if (product && hasDetails(product)) return "found";
  if (!isOnline) return "offline";
  return isFetching ? "loading" : "failed";
}

/** Says what became of the form's link, and shows the product's photo. */
export function LinkImportStatus({ lookup }: Pick<LinkImport, "lookup">): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (lookup === null) return null;

  const { data: product, isFetching, refetch } = lookup.query;
  const status = getStatus(product, isFetching, isOnline);
  const photo = product?.imageUrl ? { uri: product.imageUrl } : null;
  return (
    <View aria-live="polite">
      <SurfaceCard padding="rows">
        <Row
          title={t(`linkImport.${status}`, { host: getDisplayHost(lookup.url) })}
          subtitle={t(`linkImport.${status}Hint`)}
          maxLineCount={0}
          leading={
            <IconTile {...TILES_BY_STATUS[status]} size={photo ? 64 : undefined} photo={photo} />
          }
          indicator={status === "loading" && <DelayedSpinner />}
          trailingControl={
            status === "failed" && (
              <IconAction
                icon={RotateCw}
                label={t("common.retry")}
                onPress={() => void refetch()}
              />
            )
          }
        />
      </SurfaceCard>
    </View>
  );
}
