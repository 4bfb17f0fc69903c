import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { BaseSpinner } from "../gluestack";
import { useLabels } from "../labels";
import { sizes } from "../theme/metrics";
import { useTheme } from "../theme/theme";
import { useDelayedFlag } from "../useDelayedFlag";

const SPINNER_DELAY_MS = 1000;

/** True once `isLoading` has been true for one second, so that fast requests show no spinner. */
export function useIsSpinnerVisible(isLoading: boolean): boolean {
  return useDelayedFlag(isLoading, SPINNER_DELAY_MS);
}

/** Reserves its space at once, and appears one second after it mounts. */
export function DelayedSpinner(): ReactElement {
  const { colors } = useTheme();
  const labels = useLabels();
  const isVisible = useIsSpinnerVisible(true);
  return (
    <View style={styles.container}>
      {isVisible && (
        <View accessible role="progressbar" aria-label={labels.loading}>
          <View aria-hidden>
            <BaseSpinner color={colors.accent} />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});
