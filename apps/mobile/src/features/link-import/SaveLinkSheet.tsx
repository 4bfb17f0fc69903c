import { SegmentedTabs, Sheet, useCurrentSheet, useShowToast } from "@keepdear/design-system";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import {
  FormMoneyField,
  FormTextField,
  FormUrlField,
  optionalMoneySchema,
  optionalTitleSchema,
  urlSchema,
  useMoneyInput,
  useSchemaForm,
} from "../../forms";
import { getDisplayHost, type LinkInText } from "../../lib/links";
import { useServices } from "../../services/ServicesContext";
import { useWriter } from "../../sync/hooks";
import { useCreateWishlist } from "../wishlist/useWishlists";
import { DEFAULT_PRIORITY } from "../wishlist/wishes";
import { type Destination, DestinationList } from "./DestinationList";
import { LinkImportStatus } from "./LinkImportStatus";
import { applyFallbackTitle } from "./productFields";
import { useLinkImport } from "./useLinkImport";

const KINDS = ["wish", "idea", "like"] as const;

const schema = z
  .object({ title: optionalTitleSchema, url: urlSchema, price: optionalMoneySchema })
  .transform(applyFallbackTitle);

/** Saves a shared link in two taps at most: one for its kind, and one on where it goes. */
export function SaveLinkSheet({ link }: { link: LinkInText }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { close } = useCurrentSheet();
  const showToast = useShowToast();
  const writer = useWriter();
  const createWishlist = useCreateWishlist();
  const [kind, setKind] = useState<Destination["kind"]>("wish");
  const form = useSchemaForm(schema, { title: "", url: "", price: useMoneyInput() });
  const linkImport = useLinkImport(form, link);
  const { isDirty, isSubmitting, errors } = form.formState;

  async function saveRow(destination: Destination, values: z.output<typeof schema>): Promise<void> {
    const { title, url, price } = values;
    const fields = { title, url, price: price.amount, currency: price.currency };
    if (destination.kind === "wish") {
      const wishlistId = destination.wishlistId ?? (await createWishlist()).id;
      const wish = { ...fields, wishlistId, priority: DEFAULT_PRIORITY };
      linkImport.completeRow("wish-items", writer.createRow("wish-items", wish).id, values);
    } else if (destination.kind === "idea") {
      const idea = { ...fields, personId: destination.personId };
      linkImport.completeRow("gift-ideas", writer.createRow("gift-ideas", idea).id, values);
    } else {
      const like = {
        personId: destination.personId,
        kind: "link",
        label: title,
        value: url,
      } as const;
      linkImport.completeRow("preferences", writer.createRow("preferences", like).id, values);
    }
  }

  function submitTo(destination: Destination): void {
    if (isSubmitting) return;
    void form.handleSubmit(async (values) => {
      await saveRow(destination, values);
      haptics.confirm();
      showToast({ message: t("linkImport.share.saved", { destination: destination.name }) });
      close();
    })();
  }

  return (
    <Sheet title={t("linkImport.share.title")} isDirty={isDirty}>
      <LinkImportStatus lookup={linkImport.lookup} />
      <FormTextField
        control={form.control}
        name="title"
        label={t("linkImport.share.titleLabel")}
        placeholder={getDisplayHost(link.url)}
      />
      {errors.url && (
        <FormUrlField control={form.control} name="url" label={t("linkImport.linkLabel")} />
      )}
      <FormMoneyField
        control={form.control}
        name="price"
        label={t("linkImport.share.priceLabel")}
      />
      <SegmentedTabs
        label={t("linkImport.share.kindLabel")}
        options={KINDS.map((value) => ({ value, label: t(`linkImport.share.kinds.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <DestinationList kind={kind} onSelect={submitTo} />
    </Sheet>
  );
}
