import { type ReactElement, useState } from "react";
import { useSessionState } from "../../session/hooks";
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
  const { account } = useSessionState();
  const [email, setEmail] = useState("");
  const [isCodeSent, setIsCodeSent] = useState(false);
  const returnToWelcome = (): void => setIsCodeSent(false);

  if (account) return <NameStep account={account} onBack={returnToWelcome} />;
  if (isCodeSent) return <CodeStep email={email} onBack={returnToWelcome} />;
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
