import type { Row } from "@keepdear/api";
import { useMemo } from "react";
import { compareText } from "../../lib/text";
import { useRows } from "../../sync/hooks";

/** The people whom the user keeps notes on, by name. The user's own profile is not one of them. */
export function usePeople(): readonly Row<"people">[] {
  const rows = useRows("people");
  return useMemo(
    () =>
      rows
        .filter(({ isProfile }) => !isProfile)
        .sort((first, second) => compareText(first.name, second.name)),
    [rows],
  );
}
