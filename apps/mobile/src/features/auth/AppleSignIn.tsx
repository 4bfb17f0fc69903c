import {
  Banner,
  DelayedSpinner,
  Divider,
  Inline,
  radii,
  Stack,
  sizes,
  Text,
  useTheme,
} from "@keepdear/design-system";
import { useMutation, useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "../../i18n/getErrorMessage";
import { useServices } from "../../services/ServicesContext";
import { useSessionManager } from "../../session/SessionContext";

/** Apple's button and the rule under it, on devices that offer Apple sign-in. */
export function AppleSignIn(): ReactElement | null {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const { appleAuthentication } = useServices();
  const sessions = useSessionManager();
  const { data: isAvailable } = useQuery({
    queryKey: ["apple-sign-in-availability"],
    queryFn: () => appleAuthentication.isAvailable(),
  });
  const signIn = useMutation({
    async mutationFn() {
      const body = await appleAuthentication.signIn();
      if (body === null) return;
      await sessions.startSession(
        await sessions.publicApi.request("post", "/v1/auth/apple-sessions", { body }),
      );
    },
  });

  if (!isAvailable) return null;
  return (
    <Stack gap="md">
      {signIn.isError && <Banner kind="error" message={getErrorMessage(signIn.error)} />}
      {signIn.isPending ? (
        <Stack justify="center" style={{ height: sizes.control }}>
          <DelayedSpinner />
        </Stack>
      ) : (
        <appleAuthentication.Button
          colorScheme={colorScheme}
          height={sizes.control}
          cornerRadius={radii.md}
          onPress={() => signIn.mutate()}
        />
      )}
      <Inline gap="md">
        <Stack isFlexible>
          <Divider />
        </Stack>
        <Text variant="caption" tone="secondary">
          {t("auth.welcome.or")}
        </Text>
        <Stack isFlexible>
          <Divider />
        </Stack>
      </Inline>
    </Stack>
  );
}
