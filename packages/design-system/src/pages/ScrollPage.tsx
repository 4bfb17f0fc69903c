import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { type Spacing, sizes, spacing } from "../theme/metrics";
import { PageFrame, type PageProps } from "./PageFrame";
import { type RefreshProps, useRefreshControl } from "./useRefreshControl";

type ScrollPageProps = PageProps &
  RefreshProps & {
    /** The space between children. */
    gap?: Spacing;
    children: ReactNode;
  };

export function ScrollPage({
  onRefresh,
  gap = "none",
  children,
  ...page
}: ScrollPageProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const footerClearance = page.footer ? sizes.control + spacing.xl : 0;
  return (
    <PageFrame
      {...page}
      renderContent={({ paddingBottom, ...scrollHandlers }) => (
        <KeyboardAwareScrollView
          bottomOffset={footerClearance + spacing.xxl}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          {...scrollHandlers}
          scrollEventThrottle={16}
          contentContainerStyle={[styles.content, { gap: spacing[gap], paddingBottom }]}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: sizes.gutter, paddingTop: spacing.xs },
});
