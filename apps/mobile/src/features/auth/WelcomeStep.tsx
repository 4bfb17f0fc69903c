import {
  Banner,
  Button,
  ScrollPage,
  Stack,
  spacing,
  Text,
  useIsLargeText,
} from "@keepdear/design-system";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { z } from "zod";
import { emailSchema, FormEmailField, useSchemaForm } from "../../forms";
import { getErrorMessage } from "../../i18n/getErrorMessage";
import { useSessionState } from "../../session/hooks";
import { useSessionManager } from "../../session/SessionContext";
import { AppleSignIn } from "./AppleSignIn";
import { WelcomeIllustration } from "./WelcomeIllustration";

const schema = z.object({ email: emailSchema });

type WelcomeStepProps = { initialEmail: string; onCodeSent(email: string): void };

export function WelcomeStep({ initialEmail, onCodeSent }: WelcomeStepProps): ReactElement {
  const { t } = useTranslation();
  const { publicApi } = useSessionManager();
  const { endReason } = useSessionState();
  // At large font scales the message would push the email field off the screen.
  const isLargeText = useIsLargeText();
  const form = useSchemaForm(schema, { email: initialEmail });

  const requestCode = form.handleSubmit(async ({ email }) => {
    try {
      await publicApi.request("post", "/v1/auth/codes", { body: { email } });
      onCodeSent(email);
    } catch (error) {
      form.setError("email", { message: getErrorMessage(error) });
    }
  });

  return (
    <ScrollPage
      hasGradient
      gap="lg"
      footer={
        <Button
          label={t("auth.welcome.submit")}
          isLoading={form.formState.isSubmitting}
          onPress={requestCode}
        />
      }
    >
      <Text variant="heading" tone="accent" align="center" style={styles.appName}>
        {t("auth.welcome.appName")}
      </Text>
      <Stack gap="xl" justify="center" style={styles.hero}>
        <WelcomeIllustration />
        <Stack gap="sm">
          <Text role="heading" variant="title" align="center" style={styles.title}>
            {t("auth.welcome.title")}
          </Text>
          {!isLargeText && (
            <Text tone="secondary" align="center" style={styles.message}>
              {t("auth.welcome.message")}
            </Text>
          )}
        </Stack>
      </Stack>
      {endReason === "expired" && <Banner message={t("auth.welcome.expired")} />}
      {endReason === "account_deleted" && <Banner message={t("auth.welcome.accountDeleted")} />}
      <AppleSignIn />
      <FormEmailField
        control={form.control}
        name="email"
        label={t("auth.welcome.emailLabel")}
        placeholder={t("auth.welcome.emailPlaceholder")}
        hint={t("auth.welcome.emailHint")}
        returnKeyType="go"
        onSubmitEditing={() => requestCode()}
      />
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  appName: { marginTop: spacing.lg },
  hero: { flexGrow: 1 },
  title: { fontSize: 34, lineHeight: 40 },
  message: { paddingHorizontal: spacing.lg },
});
