import { type ReactElement, useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useTheme } from "../theme/theme";

export type RefreshProps = {
  /** Enables pull to refresh. The indicator stays until the returned promise settles. */
  onRefresh?: () => Promise<unknown>;
};

export function useRefreshControl(
  onRefresh: RefreshProps["onRefresh"],
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raisedSurface}
    />
  );
}
