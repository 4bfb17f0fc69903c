import {
  BareInput,
  createThemedStyles,
  IconAction,
  Inline,
  sizes,
  spacing,
  Text,
} from "@keepdear/design-system";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { countCharacters } from "../../lib/text";
import { useServices } from "../../services/ServicesContext";
import type { Conversation } from "./Conversation";
import { MAX_MESSAGE_LENGTH, normalizeDraft } from "./messages";

/** The counter appears when this many characters or fewer remain. */
const COUNTER_THRESHOLD = 100;

type ComposerProps = { conversation: Conversation; onSent(): void };

export function Composer({ conversation, onSent }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const { haptics, random } = useServices();
  const styles = useStyles();
  const [draft, setDraft] = useState(conversation.draft);
  const body = normalizeDraft(draft);
  const remainingCount = MAX_MESSAGE_LENGTH - countCharacters(body);
  const isTooLong = remainingCount < 0;

  function changeDraft(text: string): void {
    conversation.draft = text;
    setDraft(text);
  }

  function sendDraft(): void {
    conversation.outbox.enqueueMessage(random.createUuid(), body);
    changeDraft("");
    haptics.confirm();
    onSent();
  }

  return (
    <>
      {remainingCount <= COUNTER_THRESHOLD && (
        <Text variant="caption" align="right" tone={isTooLong ? "danger" : "secondary"}>
          {t(isTooLong ? "chat.tooLong" : "chat.remaining", { count: Math.abs(remainingCount) })}
        </Text>
      )}
      <Inline gap="sm" align="flex-end">
        <View style={[styles.box, isTooLong && styles.invalidBox]}>
          <BareInput
            multiline
            aria-label={t("chat.placeholder")}
            placeholder={t("chat.placeholder")}
            value={draft}
            onChangeText={changeDraft}
            style={styles.input}
          />
        </View>
        <IconAction
          isFilled
          icon={ArrowUp}
          label={t("chat.send")}
          isDisabled={body === "" || isTooLong}
          onPress={sendDraft}
        />
      </Inline>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flex: 1,
    flexDirection: "row",
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  invalidBox: { borderColor: colors.danger },
  input: { maxHeight: 132, paddingVertical: 11 },
}));
