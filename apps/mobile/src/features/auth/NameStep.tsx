import { Avatar, IconTile } from "@keepdear/design-system";
import Smile from "lucide-react-native/icons/smile";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { FormTextField, titleSchema, useSchemaForm } from "../../forms";
import { getErrorMessage } from "../../i18n/getErrorMessage";
import type { Account } from "../../session/Account";
import { useSessionManager } from "../../session/SessionContext";
import { StepPage } from "./StepPage";

const schema = z.object({ displayName: titleSchema });

type NameStepProps = { account: Account; onBack(): void };

export function NameStep({ account, onBack }: NameStepProps): ReactElement {
  const { t } = useTranslation();
  const sessions = useSessionManager();
  const form = useSchemaForm(schema, { displayName: "" });
  const typedName = useWatch({ control: form.control, name: "displayName" }).trim();

  const saveName = form.handleSubmit(async (body) => {
    try {
      account.profile.setUser(await account.api.request("patch", "/v1/account", { body }));
    } catch (error) {
      form.setError("displayName", { message: getErrorMessage(error) });
    }
  });

  function abandonSignIn(): void {
    onBack();
    void sessions.signOut();
  }

  return (
    <StepPage
      mark={typedName ? <Avatar name={typedName} size={64} /> : <IconTile icon={Smile} size={64} />}
      title={t("auth.name.title")}
      message={t("auth.name.message")}
      onBack={abandonSignIn}
      submitButton={{
        label: t("auth.name.submit"),
        isLoading: form.formState.isSubmitting,
        onPress: saveName,
      }}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label={t("auth.name.label")}
        autoFocus
        autoCapitalize="words"
        autoComplete="given-name"
        returnKeyType="go"
        onSubmitEditing={() => saveName()}
      />
    </StepPage>
  );
}
