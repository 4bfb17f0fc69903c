import { Image, type ImageSource } from "expo-image";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../primitives/Icon";
import { Text } from "../primitives/Text";
import type { Hue } from "../theme/hues";
import { durationsMs, sizes } from "../theme/metrics";
import { useTheme } from "../theme/theme";
import { fonts } from "../theme/typography";

type MarkProps = {
  hue?: Hue;
  size?: number;
  /** Covers the initial or icon, which stays as the placeholder and the fallback. */
  photo?: ImageSource | null;
  /** Without `label`, the mark is hidden from screen readers. */
  label?: string;
};

type MarkFrameProps = MarkProps & {
  hue: Hue;
  size: number;
  borderRadius: number;
  children: ReactNode;
};

function MarkFrame({
  hue,
  size,
  photo,
  label,
  borderRadius,
  children,
}: MarkFrameProps): ReactElement {
  const backgroundColor = useTheme().hues[hue].fill;
  const hasLabel = label !== undefined;
  return (
    <View
      accessible={hasLabel}
      role={hasLabel ? "img" : undefined}
      aria-label={label}
      aria-hidden={!hasLabel}
      style={[styles.frame, { width: size, height: size, borderRadius, backgroundColor }]}
    >
      {children}
      {photo && (
        <Image
          source={photo}
          alt=""
          // A disk cache would keep a copy of a photo after its file is removed.
          cachePolicy="memory"
          recyclingKey={photo.uri}
          transition={durationsMs.fast}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

export function Avatar({
  name,
  hue = "rose",
  size = sizes.touchTarget,
  ...mark
}: MarkProps & { name: string }): ReactElement {
  const color = useTheme().hues[hue].foreground;
  // Destructuring iterates code points, so a surrogate pair stays whole.
  const [initial = ""] = name.trim();
  const fontSize = Math.max(11, Math.round(size * 0.41));
  return (
    <MarkFrame {...mark} hue={hue} size={size} borderRadius={size / 2}>
      <Text
        allowFontScaling={false}
        style={{ color, fontFamily: fonts.serif, fontSize, lineHeight: Math.round(fontSize * 1.3) }}
      >
        {initial.toUpperCase()}
      </Text>
    </MarkFrame>
  );
}

export function IconTile({
  icon,
  hue = "rose",
  size = sizes.touchTarget,
  ...mark
}: MarkProps & { icon: LucideIcon }): ReactElement {
  const color = useTheme().hues[hue].foreground;
  return (
    <MarkFrame {...mark} hue={hue} size={size} borderRadius={Math.round(size * 0.24)}>
      <Icon icon={icon} size={Math.round(size * 0.46)} color={color} />
    </MarkFrame>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
