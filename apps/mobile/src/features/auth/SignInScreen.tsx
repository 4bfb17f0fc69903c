import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSessionState } from "../../session/hooks";
import { useSessionManager } from "../../session/SessionContext";
import { SignInGate } from "../../session/SignInGate";
import { CodeStep } from "./CodeStep";
import { NameStep } from "./NameStep";
import { WelcomeStep } from "./WelcomeStep";

export function SignInScreen(): ReactElement {
  return (
    <SignInGate>
      <SignInSteps />
    </SignInGate>
  );
}

function SignInSteps(): ReactElement {
  const { t } = useTranslation();
  const sessions = useSessionManager();
  const { account } = useSessionState();
  const [email, setEmail] = useState("");
  const [isCodeSent, setIsCodeSent] = useState(false);
  const returnToWelcome = (): void => setIsCodeSent(false);

  async function signIn(code: string): Promise<void> {
    const body = { email, code };
    await sessions.startSession(
      await sessions.publicApi.request("post", "/v1/auth/sessions", { body }),
    );
  }

  if (account) return <NameStep account={account} onBack={returnToWelcome} />;
  if (isCodeSent) {
    return (
      <CodeStep
        email={email}
        submitLabel={t("auth.code.submit")}
        requestCode={() =>
          sessions.publicApi.request("post", "/v1/auth/codes", { body: { email } })
        }
        verifyCode={signIn}
        onBack={returnToWelcome}
      />
    );
  }
  return (
    <WelcomeStep
      initialEmail={email}
      onCodeSent={(recipient) => {
        setEmail(recipient);
        setIsCodeSent(true);
      }}
    />
  );
}
