import { Redirect, useUnstableGlobalHref } from "expo-router";
import { type ReactElement, useState } from "react";

/** Sends the user to sign-in. With `shouldReturn`, they come back to the current route after it. */
export function SignInRedirect({ shouldReturn }: { shouldReturn: boolean }): ReactElement {
  const [returnPath] = useState(useUnstableGlobalHref());
  return <Redirect href={{ pathname: "/sign-in", params: shouldReturn ? { returnPath } : {} }} />;
}
