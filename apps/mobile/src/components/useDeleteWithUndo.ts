import type { ResourceName } from "@keepdear/api";
import { useTranslation } from "react-i18next";
import { useWriter } from "../sync/hooks";
import { useUndoableWrite } from "./useUndoableWrite";

type TitledRow = { id: string; title: string };

/** Returns a function that deletes `row` and names it in a toast with Undo. */
export function useDeleteWithUndo(): (resource: ResourceName, row: TitledRow) => void {
  const { t } = useTranslation();
  const writer = useWriter();
  const writeWithUndo = useUndoableWrite();
  return (resource, { id, title }) =>
    writeWithUndo(t("common.deleted", { title }), () => writer.deleteRow(resource, id));
}
