import { IconTile, useShowToast } from "@keepdear/design-system";
import AtSign from "lucide-react-native/icons/at-sign";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { goBack } from "../../components/BackBar";
import { emailSchema, FormEmailField, useSchemaForm } from "../../forms";
import { getErrorMessage } from "../../i18n/getErrorMessage";
import { useUser } from "../../session/hooks";
import { useAccount } from "../../session/SessionContext";
import { CodeStep } from "../auth/CodeStep";
import { StepPage } from "../auth/StepPage";

export function ChangeEmailScreen(): ReactElement {
  const { t } = useTranslation();
  const { api, profile } = useAccount();
  const user = useUser();
  const showToast = useShowToast();
  const [recipient, setRecipient] = useState<string | null>(null);
  const newEmailSchema = emailSchema.refine(
    (email) => email !== user.email,
    t("settings.email.unchanged"),
  );
  const form = useSchemaForm(z.object({ email: newEmailSchema }), { email: "" });

  function requestCode(email: string): Promise<void> {
    return api.request("post", "/v1/account/email-codes", { body: { email } });
  }

  const submitEmail = form.handleSubmit(async ({ email }) => {
    try {
      await requestCode(email);
      setRecipient(email);
    } catch (error) {
      form.setError("email", { message: getErrorMessage(error) });
    }
  });

  async function changeEmail(email: string, code: string): Promise<void> {
    profile.setUser(await api.request("put", "/v1/account/email", { body: { email, code } }));
    showToast({ message: t("settings.email.changed", { email }) });
    goBack();
  }

  if (recipient) {
    return (
      <CodeStep
        email={recipient}
        submitLabel={t("settings.email.confirm")}
        requestCode={() => requestCode(recipient)}
        verifyCode={(code) => changeEmail(recipient, code)}
        onBack={() => setRecipient(null)}
      />
    );
  }
  return (
    <StepPage
      mark={<IconTile icon={AtSign} size={64} />}
      title={t("settings.email.change")}
      message={t("settings.email.message", { email: user.email })}
      onBack={goBack}
      submitButton={{
        label: t("settings.email.sendCode"),
        isLoading: form.formState.isSubmitting,
        onPress: submitEmail,
      }}
    >
      <FormEmailField
        control={form.control}
        name="email"
        label={t("settings.email.label")}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={() => submitEmail()}
      />
    </StepPage>
  );
}
