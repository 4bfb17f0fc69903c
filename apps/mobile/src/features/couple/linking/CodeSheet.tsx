import { Button, CodeField, Sheet, useCurrentSheet, useSheet } from "@keepdear/design-system";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "../../../i18n/getErrorMessage";
import { useAccount } from "../../../session/SessionContext";
import { getInviteErrorCode } from "./inviteErrors";

const CODE_LENGTH = 6;

export function useCodeSheet(): () => void {
  const openSheet = useSheet();
  return () => openSheet(() => <CodeSheet />);
}

/** Checks a typed code, and then opens the same confirmation as an invite link. */
function CodeSheet(): ReactElement {
  const { t } = useTranslation();
  const { api } = useAccount();
  const { closeAndRun } = useCurrentSheet();
  const [text, setText] = useState("");
  const lookup = useMutation({
    mutationFn: (code: string) =>
      api.request("get", "/v1/couple/invites/{code}", { path: { code } }),
  });
  const errorCode = getInviteErrorCode(lookup.error);

  function checkCode(code: string): void {
    lookup.mutate(code, { onSuccess: () => closeAndRun(() => router.push(`/join/${code}`)) });
  }

  function changeText(newText: string): void {
    setText(newText);
    lookup.reset();
  }

  function describeError(error: Error): string {
    if (!errorCode) return getErrorMessage(error);
    return `${t(`couple.errors.${errorCode}.title`)}. ${t(`couple.errors.${errorCode}.message`)}`;
  }

  return (
    <Sheet
      title={t("couple.code.enter")}
      footer={
        <Button
          label={t("couple.code.submit")}
          isLoading={lookup.isPending}
          isDisabled={text.length < CODE_LENGTH}
          onPress={() => checkCode(text)}
        />
      }
    >
      <CodeField
        autoFocus
        kind="alphanumeric"
        label={t("couple.code.label")}
        hint={t("couple.code.hint")}
        error={lookup.error ? describeError(lookup.error) : undefined}
        value={text}
        onChangeText={changeText}
        onComplete={checkCode}
      />
    </Sheet>
  );
}
