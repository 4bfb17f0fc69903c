import type { z } from "zod";
import { MAX_TITLE_LENGTH } from "../../forms/schemas";
import { i18n } from "../../i18n/i18n";
import { getDisplayHost } from "../../lib/links";
import { truncateText } from "../../lib/text";
import type { Product } from "./fetchProduct";

type LinkedValues = { title: string; url: string | null };

/** A schema transform: an item with a link needs no typed title, and takes the shop's host. */
export function applyFallbackTitle<Values extends LinkedValues>(
  values: Values,
  context: z.RefinementCtx,
): Values {
  if (values.title !== "") return values;
  if (values.url !== null) return { ...values, title: limitTitle(getDisplayHost(values.url)) };
  context.addIssue({ code: "custom", path: ["title"], message: i18n.t("forms.errors.required") });
  return values;
}

export function limitTitle(text: string): string {
  return truncateText(text, MAX_TITLE_LENGTH).trim();
}

/** False for a page without a product, such as a bot check. */
export function hasDetails(product: Product): boolean {
  return product.title !== null || product.price !== null;
}

type ProductPatch = { title?: string; price?: number; currency?: string };

/** The fields that `product` may set: a title that the user did not type, and a missing price. */
export function getProductPatch(
  product: Product,
  { isTitleReplaceable, hasPrice }: { isTitleReplaceable: boolean; hasPrice: boolean },
): ProductPatch {
  const { title, price, currency } = product;
  return {
    ...(isTitleReplaceable && title && { title: limitTitle(title) }),
    ...(!hasPrice && price !== null && currency !== null && { price, currency }),
  };
}
