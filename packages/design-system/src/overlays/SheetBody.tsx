import {
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  useCallback,
  useRef,
  useState,
} from "react";
import { ScrollView, View } from "react-native";
import { ActiveFieldContext } from "../inputs/FieldFrame";
import { sizes, spacing } from "../theme/metrics";
import { createThemedStyles } from "../theme/theme";

type ViewInstance = ComponentRef<typeof View>;

/** Keeps the active field visible while the keyboard shrinks the body or the field grows. */
export function SheetBody({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const [contentHeight, setContentHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ViewInstance>(null);
  const activeFieldRef = useRef<ViewInstance>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  const scrollToActiveField = useCallback(() => {
    if (!contentRef.current || viewport.current.height === 0) return;
    activeFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const requiredOffset = Math.min(top, top + height + spacing.sm - viewport.current.height);
      if (requiredOffset > viewport.current.offset) {
        scrollViewRef.current?.scrollTo({ y: requiredOffset });
      }
    });
  }, []);

  const activateField = useCallback(
    (field: ViewInstance | null) => {
      activeFieldRef.current = field;
      scrollToActiveField();
      return () => {
        if (activeFieldRef.current === field) activeFieldRef.current = null;
      };
    },
    [scrollToActiveField],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewport.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        setViewportHeight(nativeEvent.layout.height);
        scrollToActiveField();
      }}
      onContentSizeChange={(_width, height) => {
        setContentHeight(height);
        scrollToActiveField();
      }}
      style={[
        styles.scrollView,
        viewportHeight > 0 && contentHeight > viewportHeight && styles.overflowing,
      ]}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ActiveFieldContext value={activateField}>{children}</ActiveFieldContext>
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: {
    flexGrow: 0,
    flexShrink: 1,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: "transparent",
  },
  overflowing: { borderColor: colors.divider },
  content: {
    gap: spacing.lg,
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
}));
