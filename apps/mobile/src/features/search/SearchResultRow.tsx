import type { Row as StoredRow } from "@keepdear/api";
import { IconTile, Row, useSheet } from "@keepdear/design-system";
import { router } from "expo-router";
import Flag from "lucide-react-native/icons/flag";
import Gift from "lucide-react-native/icons/gift";
import Images from "lucide-react-native/icons/images";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { joinDetails } from "../../lib/text";
import { useFormatters } from "../../lib/useFormatters";
import { useRow, useRowsBy } from "../../sync/hooks";
import { DateEventRow } from "../calendar/DateEventRow";
import { IdeaRow } from "../gifts/IdeaRow";
import { PromiseRow } from "../gifts/PromiseRow";
import { PersonAvatar } from "../people/PersonAvatar";
import { PersonRow } from "../people/PersonRow";
import { usePhotoSource } from "../photos/hooks";
import { usePreferenceSheet } from "../preferences/PreferenceSheet";
import { formatPreference } from "../preferences/preference";
import { TaskRow } from "../tasks/TaskRow";
import { WishRow } from "../wishlist/WishRow";
import { WishSheet } from "../wishlist/WishSheet";
import type { SearchResult } from "./searchIndex";

/** A press opens the row's own screen or sheet, or else the screen that shows it. */
export function SearchResultRow({ result }: { result: SearchResult }): ReactElement {
  const openSheet = useSheet();
  const { resource, row } = result;
  switch (resource) {
    case "people":
      return <PersonRow person={row} />;
    case "date-events":
      return <DateEventRow event={row} />;
    case "preferences":
      return <PreferenceResult preference={row} />;
    case "gift-ideas":
      return <IdeaRow idea={row} showsPerson />;
    case "promises":
      return <PromiseRow promise={row} showsPerson />;
    case "wishlists":
      return <WishlistResult wishlist={row} />;
    case "wish-items":
      return <WishRow wish={row} onPress={() => openSheet(() => <WishSheet wish={row} />)} />;
    case "goals":
      return <GoalResult goalId={row.id} title={row.title} />;
    case "stages":
      return <GoalResult goalId={row.goalId} title={row.title} showsGoal />;
    case "tasks":
      return <TaskRow task={row} showsParent />;
    case "goal-ideas":
      return <GoalResult goalId={row.goalId} title={row.text} showsGoal />;
    case "albums":
      return <AlbumResult album={row} />;
  }
}

function PreferenceResult({ preference }: { preference: StoredRow<"preferences"> }): ReactElement {
  const { t } = useTranslation();
  const { personId, kind } = preference;
  const person = useRow("people", personId);
  const openPreferenceSheet = usePreferenceSheet();
  return (
    <Row
      title={formatPreference(preference)}
      subtitle={joinDetails(person?.name, t(`preferences.kinds.${kind}.group`))}
      leading={person && <PersonAvatar person={person} />}
      hasChevron
      onPress={() =>
        person?.isProfile
          ? openPreferenceSheet({ personId, kind, preference })
          : router.push(`/people/${personId}`)
      }
    />
  );
}

function WishlistResult({ wishlist }: { wishlist: StoredRow<"wishlists"> }): ReactElement {
  return (
    <Row
      title={wishlist.title}
      leading={<IconTile icon={Gift} />}
      hasChevron
      onPress={() => router.dismissTo(`/wishlist?id=${wishlist.id}`)}
    />
  );
}

type GoalResultProps = { goalId: string; title: string; showsGoal?: boolean };

function GoalResult({ goalId, title, showsGoal = false }: GoalResultProps): ReactElement {
  const goal = useRow("goals", showsGoal ? goalId : null);
  return (
    <Row
      title={title}
      subtitle={goal?.title}
      leading={<IconTile icon={Flag} hue="green" />}
      hasChevron
      onPress={() => router.push(`/goals/${goalId}`)}
    />
  );
}

function AlbumResult({ album }: { album: StoredRow<"albums"> }): ReactElement {
  const { formatDate } = useFormatters();
  const [coverPhoto] = useRowsBy("photos", "albumId", album.id);
  const cover = usePhotoSource(coverPhoto);
  return (
    <Row
      title={album.title}
      subtitle={joinDetails(formatDate(album.date), album.caption)}
      leading={<IconTile icon={Images} hue="blue" photo={cover} />}
      hasChevron
      onPress={() => router.push(`/memories/${album.id}`)}
    />
  );
}
