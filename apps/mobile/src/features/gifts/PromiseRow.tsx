import type { Row as StoredRow } from "@keepdear/api";
import { CheckCircle, Row } from "@keepdear/design-system";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DueDetails } from "../../components/DueDetails";
import { useUndoableWrite } from "../../components/useUndoableWrite";
import { useFormatters } from "../../lib/useFormatters";
import { useToday } from "../../lib/useToday";
import { useRow, useWriter } from "../../sync/hooks";
import { PersonAvatar } from "../people/PersonAvatar";
import { useSharedMark } from "../sharing/visibility";
import { setPromiseGiven } from "./giftWrites";
import { usePromiseSheet } from "./PromiseSheet";

const AVATAR_SIZE = 36;

type PromiseRowProps = {
  promise: StoredRow<"promises">;
  /** Leads with the person, for a list that mixes people. */
  showsPerson?: boolean;
  /** Leave it out where the screen already names the day. */
  showsDueDate?: boolean;
};

export const PromiseRow = memo(function PromiseRow({
  promise,
  showsPerson = false,
  showsDueDate = true,
}: PromiseRowProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDate, formatPrice } = useFormatters();
  const writer = useWriter();
  const writeWithUndo = useUndoableWrite();
  const openPromiseSheet = usePromiseSheet();
  const person = useRow("people", showsPerson ? promise.personId : null);
  const sharedMark = useSharedMark(promise);
  const { title, done, givenOn, bought } = promise;

  function setGiven(isGiven: boolean): void {
    if (isGiven) {
      writeWithUndo(t("gifts.promises.markedGiven", { title }), () =>
        setPromiseGiven(writer, promise, today),
      );
    } else {
      setPromiseGiven(writer, promise, null);
    }
  }

  return (
    <Row
      title={title}
      titleTone={done ? "secondary" : undefined}
      subtitle={
        <DueDetails
          before={[
            person?.name,
            givenOn && t("gifts.promises.given", { date: formatDate(givenOn) }),
          ]}
          dueDate={showsDueDate && !done ? promise.dueDate : null}
          after={[formatPrice(promise), bought && !done && t("gifts.promises.bought"), sharedMark]}
        />
      }
      leading={person && <PersonAvatar person={person} size={AVATAR_SIZE} />}
      leadingControl={
        <CheckCircle
          label={t("gifts.promises.markGiven", { title })}
          isChecked={done}
          onChange={setGiven}
        />
      }
      onPress={() => openPromiseSheet({ promise })}
    />
  );
});
