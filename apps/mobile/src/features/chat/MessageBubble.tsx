import {
  Button,
  createThemedStyles,
  radii,
  spacing,
  Text,
  useDelayedFlag,
} from "@keepdear/design-system";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { joinDetails } from "../../lib/text";
import { useFormatters } from "../../lib/useFormatters";
import { useTimestampFormatters } from "../../lib/useTimestampFormatters";
import { useServices } from "../../services/ServicesContext";
import type { ChatEntry } from "./chatEntries";

const WAITING_LABEL_DELAY_MS = 600;
/** The capture group makes `split` return each link at an odd index. */
const LINK_PATTERN = /(https?:\/\/\S*[^\s.,;:!?)"'])/;

type MessageBubbleProps = {
  entry: ChatEntry;
  partnerName: string;
  onPressRefused(entry: ChatEntry): void;
};

export function MessageBubble(props: MessageBubbleProps): ReactElement {
  const { entry, partnerName, onPressRefused } = props;
  const { body, isOwn, sentAt, separator, status } = entry;
  const { t } = useTranslation();
  const { browser } = useServices();
  const styles = useStyles();
  const isWaiting = useDelayedFlag(status === "waiting", WAITING_LABEL_DELAY_MS);
  const tone = isOwn ? "onAccent" : "default";

  return (
    <View style={[styles.entry, isOwn && styles.ownEntry]}>
      {sentAt && separator && <Separator sentAt={sentAt} showsDay={separator === "day"} />}
      <View style={[styles.bubble, isOwn && styles.ownBubble]}>
        <Text
          selectable
          tone={tone}
          aria-label={t("chat.message", { name: isOwn ? t("chat.you") : partnerName, body })}
        >
          {body.split(LINK_PATTERN).map((part, index) =>
            index % 2 === 0 ? (
              part
            ) : (
              <Text
                key={index}
                role="link"
                tone={tone}
                style={styles.link}
                onPress={() => browser.openLink(part)}
              >
                {part}
              </Text>
            ),
          )}
        </Text>
      </View>
      {isWaiting && (
        <Text variant="caption" tone="secondary">
          {t("chat.waiting")}
        </Text>
      )}
      {status === "refused" && (
        <Button
          variant="dangerText"
          size="small"
          label={t("chat.refused")}
          onPress={() => onPressRefused(entry)}
        />
      )}
    </View>
  );
}

function Separator({ sentAt, showsDay }: { sentAt: string; showsDay: boolean }): ReactElement {
  const styles = useStyles();
  const { formatRelativeDate } = useFormatters();
  const { getLocalDate, formatTime } = useTimestampFormatters();
  return (
    <Text variant="caption" tone="secondary" align="center" style={styles.separator}>
      {joinDetails(showsDay && formatRelativeDate(getLocalDate(sentAt)), formatTime(sentAt))}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  entry: { alignItems: "flex-start", gap: 6, paddingTop: 6 },
  ownEntry: { alignItems: "flex-end" },
  bubble: {
    maxWidth: "80%",
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radii.lg,
    backgroundColor: colors.raisedSurface,
  },
  ownBubble: { backgroundColor: colors.accent },
  link: { textDecorationLine: "underline" },
  separator: { alignSelf: "stretch", paddingTop: spacing.md, paddingBottom: 6 },
}));
