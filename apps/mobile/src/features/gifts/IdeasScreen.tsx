import type { Row } from "@keepdear/api";
import {
  EmptyView,
  FilterChips,
  ListPage,
  PageHeading,
  SegmentedTabs,
  Stack,
} from "@keepdear/design-system";
import Gift from "lucide-react-native/icons/gift";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import Sparkles from "lucide-react-native/icons/sparkles";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { BackBar } from "../../components/BackBar";
import { SyncBanner } from "../../components/SyncBanner";
import { useIsFirstLoad, usePullToRefresh, useRows } from "../../sync/hooks";
import { usePeople } from "../people/usePeople";
import { IdeaRow } from "./IdeaRow";
import { useIdeaSheet } from "./IdeaSheet";
import { IDEA_STATUSES } from "./ideaStatuses";

const EVERYONE = "everyone";
const NO_PERSON = "none";

export function IdeasScreen(): ReactElement {
  const { t } = useTranslation();
  const ideas = useRows("gift-ideas");
  const people = usePeople();
  const openIdeaSheet = useIdeaSheet();
  const [status, setStatus] = useState<Row<"gift-ideas">["status"]>("idea");
  const [selectedKey, setSelectedKey] = useState(EVERYONE);

  const usedKeys = new Set(ideas.map(getPersonKey));
  const personOptions = [
    ...people.map(({ id, name }) => ({ value: id, label: name })),
    { value: NO_PERSON, label: t("gifts.noPerson") },
  ].filter(({ value }) => usedKeys.has(value));
  const personKey = usedKeys.has(selectedKey) ? selectedKey : EVERYONE;
  const visibleIdeas = ideas
    .filter((idea) => idea.status === status && [EVERYONE, getPersonKey(idea)].includes(personKey))
    .reverse();

  const hasIdeas = ideas.length > 0;
  const addAction = {
    label: t("gifts.ideas.add"),
    onPress() {
      setStatus("idea");
      openIdeaSheet({ personId: people.find(({ id }) => id === personKey)?.id });
    },
  };

  return (
    <ListPage
      bar={<BackBar scrolledTitle={t("gifts.ideas.title")} />}
      banner={<SyncBanner />}
      addButton={hasIdeas ? addAction : undefined}
      isLoading={useIsFirstLoad()}
      onRefresh={usePullToRefresh()}
      items={visibleIdeas}
      getKey={({ id }) => id}
      renderItem={(idea) => <IdeaRow idea={idea} showsPerson />}
      header={
        <Stack gap="md">
          <PageHeading title={t("gifts.ideas.title")} />
          {hasIdeas && (
            <SegmentedTabs
              label={t("gifts.ideas.statusFilter")}
              options={IDEA_STATUSES.map((value) => ({
                value,
                label: t(`gifts.ideas.status.${value}`),
              }))}
              value={status}
              onChange={setStatus}
            />
          )}
          {personOptions.length > 1 && (
            <FilterChips
              label={t("gifts.ideas.personFilter")}
              options={[{ value: EVERYONE, label: t("gifts.everyone") }, ...personOptions]}
              value={personKey}
              onChange={setSelectedKey}
            />
          )}
        </Stack>
      }
      empty={
        hasIdeas ? (
          <EmptyView title={t(`gifts.ideas.noMatch.${status}`)} />
        ) : (
          <EmptyView
            icons={[Sparkles, Lightbulb, Gift]}
            title={t("gifts.ideas.emptyTitle")}
            message={t("gifts.ideas.emptyMessage")}
            actions={[addAction]}
          />
        )
      }
    />
  );
}

function getPersonKey({ personId }: Row<"gift-ideas">): string {
  return personId ?? NO_PERSON;
}
