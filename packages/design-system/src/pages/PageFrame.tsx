import { LinearGradient } from "expo-linear-gradient";
import { createContext, type ReactElement, type ReactNode, useState } from "react";
import { Animated, type ScrollViewProps, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useToastClearance } from "../overlays/ToastHost";
import { sizes, spacing } from "../theme/metrics";
import { createThemedStyles, useTheme } from "../theme/theme";
import { FloatingAddButton, type FloatingAddButtonProps } from "./FloatingAddButton";

/** The add button with its margin, or a footer of one button. */
const BOTTOM_CONTROL_HEIGHT = sizes.gutter + sizes.floatingButton;
const GRADIENT_HEIGHT = 170;
const HEADING_SCROLL_OFFSET = 96;

export const IsHeadingScrolledContext = createContext(false);

export type PageProps = {
  /** A `TitleBar` or a `NavigationBar`, fixed at the top. */
  bar?: ReactNode;
  /** A full-width `Banner`, fixed under the bar. */
  banner?: ReactNode;
  /** Draws the header gradient behind the bar and the start of the content. */
  hasGradient?: boolean;
  /** Set on a page above the tab bar, which covers the bottom safe area itself. */
  isTabRoot?: boolean;
  addButton?: FloatingAddButtonProps;
  /** Fixed at the bottom and kept above the keyboard. */
  footer?: ReactNode;
};

type PageScroll = {
  onScroll: NonNullable<ScrollViewProps["onScroll"]>;
  onContentSizeChange: NonNullable<ScrollViewProps["onContentSizeChange"]>;
  /** The padding that keeps the last content clear of the safe area and the add button. */
  paddingBottom: number;
};

type PageFrameProps = PageProps & {
  renderContent: (scroll: PageScroll) => ReactNode;
};

export function PageFrame({
  bar,
  banner,
  hasGradient = false,
  isTabRoot = false,
  addButton,
  footer,
  renderContent,
}: PageFrameProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const [isHeadingScrolled, setIsHeadingScrolled] = useState(false);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = viewportHeight > 0 && contentHeight > viewportHeight + 1;
  const bottomInset = isTabRoot ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;
  const controlCount = [addButton, footer].filter(Boolean).length;
  useToastClearance(isTabRoot ? null : controlCount * BOTTOM_CONTROL_HEIGHT);

  const interpolateScroll = (
    outputRange: number[],
    endOffset: number,
  ): Animated.AnimatedInterpolation<number> =>
    scrollOffset.interpolate({ inputRange: [0, endOffset], outputRange, extrapolate: "clamp" });

  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      {hasGradient && (
        <Animated.View
          style={[styles.gradient, { opacity: interpolateScroll([1, 0], HEADING_SCROLL_OFFSET) }]}
        >
          <LinearGradient
            colors={[colors.gradientStart, colors.background]}
            style={{ height: insets.top + GRADIENT_HEIGHT }}
          />
        </Animated.View>
      )}
      <IsHeadingScrolledContext value={isHeadingScrolled}>{bar}</IsHeadingScrolledContext>
      <Animated.View style={[styles.barEdge, { opacity: interpolateScroll([0, 1], spacing.lg) }]} />
      {banner}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={Boolean(footer)}
        keyboardVerticalOffset={-bottomInset}
        style={styles.fill}
      >
        <View
          style={styles.fill}
          onLayout={({ nativeEvent }) => footer && setViewportHeight(nativeEvent.layout.height)}
        >
          {renderContent({
            onScroll: ({ nativeEvent }) => {
              scrollOffset.setValue(nativeEvent.contentOffset.y);
              setIsHeadingScrolled(nativeEvent.contentOffset.y > HEADING_SCROLL_OFFSET);
            },
            onContentSizeChange: (_width, height) => footer && setContentHeight(height),
            paddingBottom:
              contentInset + spacing.xl + (addButton ? sizes.floatingButton + spacing.sm : 0),
          })}
          {addButton && (
            <View style={[styles.addButton, { bottom: contentInset + sizes.gutter }]}>
              <FloatingAddButton {...addButton} />
            </View>
          )}
        </View>
        {footer ? (
          <View
            style={[
              styles.footer,
              isOverflowing && styles.footerEdge,
              { paddingBottom: bottomInset + spacing.md },
            ]}
          >
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

/** A page whose children fill it without scrolling or gutters, for a map, a chat or a viewer. */
export function FixedPage({
  children,
  ...page
}: PageProps & { children: ReactNode }): ReactElement {
  return <PageFrame {...page} renderContent={() => children} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  gradient: { position: "absolute", top: 0, left: 0, right: 0 },
  barEdge: { height: 1, backgroundColor: colors.divider },
  addButton: { position: "absolute", right: sizes.gutter },
  footer: {
    borderTopWidth: 1,
    borderTopColor: "transparent",
    gap: spacing.sm,
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.md,
  },
  footerEdge: { borderTopColor: colors.divider },
}));
