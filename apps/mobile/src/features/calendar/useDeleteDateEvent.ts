import { useTranslation } from "react-i18next";
import { useUndoableWrite } from "../../components/useUndoableWrite";
import { useAccount } from "../../session/SessionContext";
import { deleteDateEvent } from "./birthdays";
import type { DateEvent } from "./occurrences";

/** Deletes a date and offers Undo. */
export function useDeleteDateEvent(): (event: DateEvent) => void {
  const { t } = useTranslation();
  const account = useAccount();
  const writeWithUndo = useUndoableWrite();
  return (event) =>
    writeWithUndo(t("common.deleted", { title: event.title }), () =>
      deleteDateEvent(account, event),
    );
}
