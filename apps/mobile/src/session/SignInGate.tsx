import { type Href, Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useOnboardedAccount } from "./hooks";

/** Shows `children` until a user with a name is signed in, then leaves for `returnPath` or Home. */
export function SignInGate({ children }: { children: ReactElement }): ReactElement {
  const account = useOnboardedAccount();
  const { returnPath = "/" } = useLocalSearchParams<{ returnPath?: string }>();
  if (!account) return children;
  // A link can supply `returnPath`, so only a path inside the app is followed.
  const isInternalPath = /^\/(?![/\\])/.test(returnPath);
  return <Redirect href={isInternalPath ? (returnPath as Href) : "/"} withAnchor />;
}
