import {
  Button,
  IconTile,
  Row,
  Sheet,
  Text,
  useCurrentSheet,
  useSheet,
  useShowToast,
} from "@keepdear/design-system";
import Clock from "lucide-react-native/icons/clock";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { joinDetails } from "../../lib/text";
import { useServices } from "../../services/ServicesContext";
import { useAccount } from "../../session/SessionContext";
import type { QueuedWrite } from "../../sync/WriteQueue";

const TEXT_FIELDS = ["title", "name", "label", "text", "value", "note", "caption", "url"];

/** What the user typed into the written row, its title first. */
function listTexts({ row }: QueuedWrite): string[] {
  return TEXT_FIELDS.map((field) => Reflect.get(row, field)).filter(Boolean);
}

export function QueuedWriteRow({ write }: { write: QueuedWrite }): ReactElement {
  const { t } = useTranslation();
  const openSheet = useSheet();
  const resourceName = t(`settings.sync.resources.${write.resource}`);
  const [title = resourceName] = listTexts(write);
  const reason = write.errorCode && t(`errors.${write.errorCode}`);
  return (
    <Row
      title={title}
      subtitle={joinDetails(
        resourceName,
        write.action === "delete" && t("settings.sync.deletion"),
        reason,
      )}
      leading={
        reason ? (
          <IconTile icon={TriangleAlert} hue="amber" />
        ) : (
          <IconTile icon={Clock} hue="blue" />
        )
      }
      hasChevron={Boolean(reason)}
      onPress={
        reason &&
        (() =>
          openSheet(() => <RefusedWriteSheet write={write} title={resourceName} reason={reason} />))
      }
    />
  );
}

type RefusedWriteSheetProps = { write: QueuedWrite; title: string; reason: string };

function RefusedWriteSheet({ write, title, reason }: RefusedWriteSheetProps): ReactElement {
  const { t } = useTranslation();
  const { replica } = useAccount();
  const { clipboard } = useServices();
  const { closeAndRun } = useCurrentSheet();
  const showToast = useShowToast();
  const text = listTexts(write).join("\n");

  async function copyText(): Promise<void> {
    await clipboard.setText(text);
    showToast({ message: t("settings.sync.copied") });
  }

  return (
    <Sheet
      title={title}
      subtitle={reason}
      footer={
        <>
          {text !== "" && <Button label={t("settings.sync.copyText")} onPress={copyText} />}
          <Button
            variant="dangerText"
            label={t("settings.sync.dismiss")}
            onPress={() => closeAndRun(() => replica.dismissRefusedWrite(write))}
          />
        </>
      }
    >
      <Text selectable>{text}</Text>
    </Sheet>
  );
}
