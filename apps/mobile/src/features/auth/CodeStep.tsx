import { ApiError } from "@keepdear/api";
import {
  Button,
  CodeField,
  IconTile,
  Stack,
  sizes,
  Text,
  useShowToast,
} from "@keepdear/design-system";
import { useMutation } from "@tanstack/react-query";
import Mail from "lucide-react-native/icons/mail";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "../../i18n/getErrorMessage";
import { StepPage } from "./StepPage";
import { useCooldown } from "./useCooldown";

const CODE_LENGTH = 6;
const RESEND_COOLDOWN_SECONDS = 30;

type CodeStepProps = {
  email: string;
  submitLabel: string;
  requestCode(): Promise<void>;
  verifyCode(code: string): Promise<void>;
  onBack(): void;
};

/** Asks for the code that was just mailed to `email`. */
export function CodeStep({
  email,
  submitLabel,
  requestCode,
  verifyCode,
  onBack,
}: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const cooldown = useCooldown(RESEND_COOLDOWN_SECONDS);
  const [code, setCode] = useState("");
  const [errorMessage, setErrorMessage] = useState<string>();

  const verification = useMutation({
    mutationFn: verifyCode,
    onError(error) {
      // After any other failure the same code may still work.
      if (error instanceof ApiError && error.code === "invalid_code") setCode("");
      setErrorMessage(getErrorMessage(error));
    },
  });

  const resend = useMutation({
    mutationFn: requestCode,
    onSuccess() {
      changeCode("");
      cooldown.restart();
      showToast({ message: t("auth.code.resent") });
    },
    onError: (error) => setErrorMessage(getErrorMessage(error)),
  });

  function changeCode(newCode: string): void {
    setCode(newCode);
    setErrorMessage(undefined);
  }

  function submitCode(enteredCode: string): void {
    if (enteredCode.length < CODE_LENGTH) setErrorMessage(t("auth.code.incomplete"));
    else if (!verification.isPending) verification.mutate(enteredCode);
  }

  return (
    <StepPage
      mark={<IconTile icon={Mail} size={64} />}
      title={t("auth.code.title")}
      message={t("auth.code.message", { email })}
      onBack={onBack}
      submitButton={{
        label: submitLabel,
        isLoading: verification.isPending,
        onPress: () => submitCode(code),
      }}
    >
      <CodeField
        autoFocus
        label={t("auth.code.label")}
        value={code}
        error={errorMessage}
        onChangeText={changeCode}
        onComplete={submitCode}
      />
      <Stack justify="center" style={{ minHeight: sizes.control }}>
        {cooldown.remainingSeconds > 0 ? (
          <Text tone="secondary" align="center">
            {t("auth.code.resendIn", { count: cooldown.remainingSeconds })}
          </Text>
        ) : (
          <Button
            variant="text"
            label={t("auth.code.resend")}
            isLoading={resend.isPending}
            onPress={() => resend.mutate()}
          />
        )}
      </Stack>
    </StepPage>
  );
}
