import {
  Button,
  type ButtonProps,
  createThemedStyles,
  getHueForId,
  Icon,
  IconTile,
  Inline,
  ProgressBar,
  Stack,
  sizes,
  spacing,
  Text,
  Touchable,
  useIsLargeText,
} from "@keepdear/design-system";
import ExternalLink from "lucide-react-native/icons/external-link";
import Gift from "lucide-react-native/icons/gift";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getDisplayHost } from "../../lib/links";
import { joinDetails } from "../../lib/text";
import { useFormatters } from "../../lib/useFormatters";
import { useServices } from "../../services/ServicesContext";
import { WishPriority } from "../wishlist/WishPriority";
import type { GuestItem } from "./GuestClient";
import type { GuestEntry } from "./guestEntries";
import { ReservationDetails } from "./ReservationDetails";
import type { GuestActions } from "./useGuestActions";

const TILE_SIZE = 76;

type ActionProps = { entry: GuestEntry; actions: GuestActions; isDisabled: boolean };

export function GuestItemRow(props: ActionProps & { hasDivider: boolean }): ReactElement {
  const { details, item, reservations } = props.entry;
  const { config } = useServices();
  const { formatPrice } = useFormatters();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isOwn = reservations.length > 0;
  const summary = joinDetails(formatPrice(details), details.note);

  return (
    <View
      style={[styles.row, isLargeText && styles.stackedRow, props.hasDivider && styles.divider]}
    >
      <IconTile
        icon={Gift}
        hue={getHueForId(details.id)}
        size={TILE_SIZE}
        photo={details.photoPath ? { uri: config.apiUrl + details.photoPath } : null}
      />
      <Stack gap="sm" isFlexible={!isLargeText}>
        <Stack>
          <Inline gap="sm" align="flex-start">
            <Stack isFlexible>
              <Text
                variant="bodyMedium"
                tone={item?.status === "taken" && !isOwn ? "secondary" : "default"}
              >
                {details.title}
              </Text>
            </Stack>
            {item && (
              <View style={styles.priority}>
                <WishPriority wish={item} />
              </View>
            )}
          </Inline>
          {summary !== "" && (
            <Text variant="caption" tone="secondary">
              {summary}
            </Text>
          )}
          {details.url !== null && <ShopLink url={details.url} />}
        </Stack>
        {item && (!isOwn || item.status !== "taken") && <ItemStatus item={item} />}
        <ReservationDetails reservations={reservations} />
        <ItemActions {...props} />
      </Stack>
    </View>
  );
}

function ShopLink({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  const { browser } = useServices();
  const styles = useStyles();
  const host = getDisplayHost(url);
  return (
    <Touchable
      role="link"
      aria-label={t("wishlist.wish.openShop", { host })}
      onPress={() => browser.openLink(url)}
      style={styles.shopLink}
    >
      <Text variant="caption" tone="accent" numberOfLines={1} style={styles.host}>
        {host}
      </Text>
      <Icon icon={ExternalLink} size={13} tone="accent" />
    </Touchable>
  );
}

function ItemStatus({ item }: { item: GuestItem }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { status, price, remainingAmount, currency } = item;
  if (status === "split_open" && price && remainingAmount) {
    const label = t("guestWishlist.status.splitOpen", {
      amount: formatMoney(remainingAmount, currency),
    });
    return (
      <>
        <Text variant="captionStrong" tone="accent">
          {label}
        </Text>
        <ProgressBar value={1 - remainingAmount / price} label={label} />
      </>
    );
  }
  const takenStatus = remainingAmount === 0 ? "splitComplete" : "taken";
  return (
    <Text variant="captionStrong" tone={status === "available" ? "success" : "secondary"}>
      {t(`guestWishlist.status.${status === "available" ? status : takenStatus}`)}
    </Text>
  );
}

function ItemActions({ entry, actions, isDisabled }: ActionProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const styles = useStyles();
  const { details, item, reservations } = entry;

  const buttons = reservations.map((reservation): ButtonProps & { id: string } => {
    const { cancelToken, status, mode, amount, currency } = reservation;
    const cancelAction = mode === "solo" ? "cancelReservation" : "cancelPledge";
    return {
      id: cancelToken,
      variant: "outline",
      label: t(`guestWishlist.actions.${status === "cancelled" ? "dismiss" : cancelAction}`, {
        amount: formatMoney(amount ?? 0, currency),
      }),
      isLoading: actions.pendingCancelToken === cancelToken,
      onPress: () => actions.cancelReservation(reservation),
    };
  });
  if (item?.canPledge) {
    buttons.push({
      id: "pledge",
      variant: item.canReserve ? "outline" : "primary",
      label: t(`guestWishlist.actions.${item.canReserve ? "split" : "chipIn"}`),
      onPress: () => actions.pledgeAmount(item),
    });
  }
  if (item?.canReserve) {
    const label = t("guestWishlist.actions.reserve");
    buttons.push({ id: "reserve", label, onPress: () => actions.reserveItem(item) });
  }

  if (buttons.length === 0) return null;
  return (
    <Inline gap="sm" isWrapping style={styles.buttons}>
      {buttons.map(({ id, ...button }) => (
        <View key={id} style={styles.button}>
          <Button
            {...button}
            accessibilityLabel={`${button.label}, ${details.title}`}
            isDisabled={isDisabled}
          />
        </View>
      ))}
    </Inline>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: "row", gap: 14, paddingVertical: spacing.lg },
  stackedRow: { flexDirection: "column" },
  divider: { borderTopWidth: 1, borderTopColor: colors.divider },
  priority: { paddingTop: spacing.xs },
  // The negative margin fits a 44 pt target between two lines of text.
  shopLink: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: spacing.xs,
    maxWidth: "100%",
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
  },
  host: { flexShrink: 1 },
  buttons: { marginTop: spacing.xs },
  button: { flexGrow: 1, flexShrink: 1 },
}));
