import { radii, sizes, spacing } from "../theme/metrics";
import { createThemedStyles } from "../theme/theme";
import { fonts } from "../theme/typography";

export const useFieldStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  // No line height: iOS misaligns the text of a single-line input that has one.
  text: { fontFamily: fonts.regular, fontSize: 16, color: colors.text },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    // The surrounding box shows the focus state.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
