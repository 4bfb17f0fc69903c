import type { ResourceName, Row } from "@keepdear/api";
import { foldText } from "../../lib/text";
import { listRows } from "../../sync/selectors";
import type { Tables } from "../../sync/tables";

/** In display order. Photos and share tokens have no text, and the vault is not in the replica. */
export const SEARCHED_RESOURCES = [
  "people",
  "date-events",
  "preferences",
  "gift-ideas",
  "promises",
  "wishlists",
  "wish-items",
  "goals",
  "stages",
  "tasks",
  "goal-ideas",
  "albums",
] as const satisfies ResourceName[];

export type SearchedResource = (typeof SEARCHED_RESOURCES)[number];

export type SearchResult<Resource extends SearchedResource = SearchedResource> = {
  [Name in Resource]: { resource: Name; row: Row<Name> };
}[Resource];

type IndexEntry<Resource extends SearchedResource = SearchedResource> = {
  result: SearchResult<Resource>;
  foldedTitle: string;
  foldedText: string;
};

/** The title comes first. */
type RowTexts = [string, ...(string | null)[]];

const TEXT_READERS: { [Resource in SearchedResource]: (row: Row<Resource>) => RowTexts } = {
  people: ({ name }) => [name],
  "date-events": ({ title }) => [title],
  preferences: ({ label, value }) => [label, value],
  "gift-ideas": ({ title, note, url }) => [title, note, url],
  promises: ({ title }) => [title],
  wishlists: ({ title }) => [title],
  "wish-items": ({ title, note, url }) => [title, note, url],
  goals: ({ title }) => [title],
  stages: ({ title }) => [title],
  tasks: ({ title }) => [title],
  "goal-ideas": ({ text }) => [text],
  albums: ({ title, caption }) => [title, caption],
};

/** Folds every row's text once. A row under a person includes their name, so "mum shoes" matches. */
export function buildSearchIndex(tables: Tables): IndexEntry[] {
  return SEARCHED_RESOURCES.flatMap((resource) => indexTable(tables, resource));
}

/** The rows that hold every word of `query`. Those whose title starts with it come first. */
export function searchIndex(index: readonly IndexEntry[], query: string): SearchResult[] {
  const foldedQuery = foldText(query);
  if (foldedQuery === "") return [];
  const words = foldedQuery.split(" ");
  const rankEntry = ({ foldedTitle }: IndexEntry): number =>
    foldedTitle.startsWith(foldedQuery) ? 0 : 1;
  return index
    .filter(({ foldedText }) => words.every((word) => foldedText.includes(word)))
    .sort((first, second) => rankEntry(first) - rankEntry(second))
    .map(({ result }) => result);
}

function indexTable<Resource extends SearchedResource>(
  tables: Tables,
  resource: Resource,
): IndexEntry<Resource>[] {
  return listRows<Resource>(tables[resource])
    .filter((row) => !isProfile(row))
    .map((row) => {
      const texts = TEXT_READERS[resource](row);
      const result: SearchResult<Resource> = { resource, row };
      return {
        result,
        foldedTitle: foldText(texts[0]),
        foldedText: foldText([...texts, findPersonName(tables, row)].join(" ")),
      };
    });
}

function isProfile(row: Row): boolean {
  return "isProfile" in row && row.isProfile;
}

function findPersonName(tables: Tables, row: Row): string | undefined {
  return "personId" in row && row.personId ? tables.people.get(row.personId)?.name : undefined;
}
