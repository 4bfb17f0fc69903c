import { Stack } from "expo-router";
import { type ReactElement, useState } from "react";
import { RouteSheetHost } from "../components/RouteSheetHost";
import { useOnboardedAccount } from "../session/hooks";
import { AccountContext } from "../session/SessionContext";
import { SignInRedirect } from "../session/SignInRedirect";
import { AccountTasks } from "./AccountTasks";

export function SignedInLayout(): ReactElement {
  const account = useOnboardedAccount();
  // A link opened while signed out survives sign-in. The screen that a session ended on does not.
  const [isOpenedSignedOut] = useState(account === null);
  if (!account) return <SignInRedirect shouldReturn={isOpenedSignedOut} />;
  return (
    <AccountContext key={account.userId} value={account}>
      <RouteSheetHost>
        <AccountTasks />
        <Stack screenOptions={{ headerShown: false }} />
      </RouteSheetHost>
    </AccountContext>
  );
}
