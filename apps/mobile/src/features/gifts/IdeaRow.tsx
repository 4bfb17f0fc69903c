import type { Row as StoredRow } from "@keepdear/api";
import { Button, IconTile, Row } from "@keepdear/design-system";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useUndoableWrite } from "../../components/useUndoableWrite";
import { getDisplayHost } from "../../lib/links";
import { joinDetails } from "../../lib/text";
import { useFormatters } from "../../lib/useFormatters";
import { useToday } from "../../lib/useToday";
import { useRow, useRowsBy, useWriter } from "../../sync/hooks";
import { useParentPhoto } from "../photos/hooks";
import { useSharedMark } from "../sharing/visibility";
import { createPromise, getPromiseFields } from "./giftWrites";
import { useIdeaSheet } from "./IdeaSheet";
import { type Occasion, proposeOccasion } from "./occasions";
import { usePromiseSheet } from "./PromiseSheet";

type IdeaRowProps = {
  idea: StoredRow<"gift-ideas">;
  showsPerson?: boolean;
  /** What "Promise" promises the idea for; by default, the person's next date. */
  occasion?: Occasion;
};

export const IdeaRow = memo(function IdeaRow({
  idea,
  showsPerson = false,
  occasion,
}: IdeaRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const openIdeaSheet = useIdeaSheet();
  const person = useRow("people", idea.personId);
  const sharedMark = useSharedMark(idea);
  const photo = useParentPhoto("giftIdeaId", idea.id);
  const isOpen = idea.status === "idea";
  return (
    <Row
      title={idea.title}
      subtitle={joinDetails(
        showsPerson && person?.name,
        !isOpen && t(`gifts.ideas.status.${idea.status}`),
        formatPrice(idea),
        idea.url ? getDisplayHost(idea.url) : idea.note,
        sharedMark,
      )}
      leading={<IconTile icon={Lightbulb} hue="amber" photo={photo} />}
      trailingControl={isOpen && <PromiseButton idea={idea} occasion={occasion} />}
      onPress={() => openIdeaSheet({ idea })}
    />
  );
});

function PromiseButton({ idea, occasion }: Omit<IdeaRowProps, "showsPerson">): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDate } = useFormatters();
  const writer = useWriter();
  const writeWithUndo = useUndoableWrite();
  const openPromiseSheet = usePromiseSheet();
  const personEvents = useRowsBy("date-events", "personId", idea.personId);

  function promiseIdea(): void {
    const fields = getPromiseFields(idea);
    if (idea.personId === null) {
      openPromiseSheet({ preset: { ...fields, ...occasion } });
      return;
    }
    const { dateEventId, dueDate } = occasion ?? proposeOccasion(personEvents, today);
    writeWithUndo(t("gifts.ideas.promised", { date: formatDate(dueDate) }), () =>
      createPromise(writer, { ...fields, dateEventId, dueDate }),
    );
  }

  return (
    <Button
      variant="tinted"
      size="small"
      label={t("gifts.ideas.promise")}
      accessibilityLabel={t("gifts.ideas.promiseLabel", { title: idea.title })}
      onPress={promiseIdea}
    />
  );
}
