import type { Row } from "@keepdear/api";
import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { useAccount } from "../../session/SessionContext";
import { useRows } from "../../sync/hooks";
import { listRows } from "../../sync/selectors";

/** The open tasks, and those ticked since the screen gained focus, so that a slip can be undone. */
export function useOpenTasks(): Row<"tasks">[] {
  const { replica } = useAccount();
  const tasks = useRows("tasks");
  const [tickedIds, setTickedIds] = useState<readonly string[]>([]);

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = replica.store.subscribe(({ tables }, previous) => {
        const newIds = listRows(tables.tasks)
          .filter(({ id, done }) => done && previous.tables.tasks.get(id)?.done === false)
          .map(({ id }) => id);
        if (newIds.length > 0) setTickedIds((ids) => [...ids, ...newIds]);
      });
      return () => {
        unsubscribe();
        setTickedIds([]);
      };
    }, [replica]),
  );

  return tasks.filter(({ id, done }) => !done || tickedIds.includes(id));
}
