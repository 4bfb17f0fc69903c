import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { SetValueConfig } from "react-hook-form";
import { createMoneyInput, type MoneyInput } from "../../forms";
import { type LinkInText, normalizeUrl } from "../../lib/links";
import type { PhotoChoice } from "../photos/photoChoice";
import type { Product } from "./fetchProduct";
import { getProductPatch, limitTitle } from "./productFields";
import { useProductQueryOptions } from "./useProductQueryOptions";
import { type LinkedResource, useRowCompletion } from "./useRowCompletion";

type LinkValues = { title: string; url: string; price: MoneyInput };

/** The submitted title, and the value of the form's photo field if it has one. */
type SavedValues = { title: string; photo?: PhotoChoice };

/** The part of a `SchemaForm` with `title`, `url` and `price` fields that the import uses. */
type LinkForm = {
  initialValues: LinkValues;
  formState: { isSubmitted: boolean };
  getValues(): LinkValues;
  setValues(values: Partial<LinkValues>, options: SetValueConfig): void;
};

export type LinkImport = {
  /** The link being read, for `LinkImportStatus`. */
  lookup: { url: string; query: UseQueryResult<Product> } | null;
  titleFieldProps: { onPasteLink(link: LinkInText): void };
  urlFieldProps: { onPasteLink(link: LinkInText): void; onBlur(): void };
  /** Call after saving. It adds the photo, and a late title and price, to the saved row. */
  completeRow(resource: LinkedResource, id: string, values: SavedValues): void;
};

/** Fills a form from its link, without changing anything that the user typed. */
export function useLinkImport(form: LinkForm, initialLink?: LinkInText | null): LinkImport {
  const getQueryOptions = useProductQueryOptions();
  const completeSavedRow = useRowCompletion();
  // An object, so that pasting the same link again fills the form again.
  const [request, setRequest] = useState<{ url: string } | null>(null);
  const query = useQuery({ ...getQueryOptions(request?.url ?? ""), enabled: request !== null });
  /** What the import last wrote. A field that still holds it was not typed by the user. */
  const filled = useRef({ title: "", priceText: "" });
  const { isSubmitted } = form.formState;

  const isTitleReplaceable = (): boolean =>
    ["", filled.current.title].includes(form.getValues().title.trim());

  function getNewUrl(): string | null {
    const url = normalizeUrl(form.getValues().url);
    return url === form.initialValues.url ? null : url;
  }

  function setValues(values: Partial<LinkValues>): void {
    form.setValues(values, { shouldDirty: true, shouldValidate: isSubmitted });
  }

  function fillTitle(title: string): void {
    filled.current.title = title;
    setValues({ title });
  }

  function importLink({ url, remainingText }: LinkInText): void {
    if (isTitleReplaceable()) fillTitle(limitTitle(remainingText));
    const { price } = form.getValues();
    if (price.text === filled.current.priceText) setValues({ price: { ...price, text: "" } });
    filled.current.priceText = "";
    setValues({ url });
    setRequest({ url });
  }

  function importTypedLink(): void {
    const url = getNewUrl();
    if (url !== request?.url) setRequest(url === null ? null : { url });
  }

  function importLinkFromTitle(link: LinkInText): void {
    if (!isTitleReplaceable() && link.remainingText) setValues({ title: link.remainingText });
    importLink(link);
  }

  const fillForm = useEffectEvent((product: Product, url: string) => {
    if (getNewUrl() !== url) return;
    const { text, locale } = form.getValues().price;
    const hasPrice = !["", filled.current.priceText].includes(text.trim());
    const patch = getProductPatch(product, { isTitleReplaceable: isTitleReplaceable(), hasPrice });
    if (patch.title) fillTitle(patch.title);
    if (patch.price !== undefined && patch.currency) {
      const price = createMoneyInput(patch.price, patch.currency, locale);
      filled.current.priceText = price.text;
      setValues({ price });
    }
  });
  useEffect(() => {
    if (query.data && request) fillForm(query.data, request.url);
  }, [query.data, request]);

  const importInitialLink = useEffectEvent(importLink);
  useEffect(() => {
    if (initialLink) importInitialLink(initialLink);
  }, [initialLink]);

  return {
    lookup: request && { url: request.url, query },
    titleFieldProps: { onPasteLink: importLinkFromTitle },
    urlFieldProps: { onPasteLink: importLink, onBlur: importTypedLink },
    completeRow(resource, id, { title, photo = "keep" }) {
      const url = getNewUrl();
      const fallbackTitle = isTitleReplaceable() ? title : null;
      const isPriceRemoved = filled.current.priceText !== "" && form.getValues().price.text === "";
      const userEdits = { isPriceRemoved, isPhotoChosen: photo !== "keep" };
      if (url) void completeSavedRow({ resource, id, url, fallbackTitle, ...userEdits });
      filled.current = { title: "", priceText: "" };
      setRequest(null);
    },
  };
}
