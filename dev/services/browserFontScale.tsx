import { createContext, type ReactNode, useContext } from "react";
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from "react-native";

type RenderFunction = (props: TextProps, ref: unknown) => ReactNode;

/**
 * Applies a phone's text size setting. react-native-web reports a `fontScale` of 1 and ignores
 * `allowFontScaling` and `maxFontSizeMultiplier`. Call it once, before the first render.
 */
export function emulateFontScale(fontScale: number): void {
  const reportFontScale = (): void => void Object.assign(Dimensions.get("window"), { fontScale });
  reportFontScale();
  Dimensions.addEventListener("change", reportFontScale);

  // Nested text inherits the limit of its parent.
  const ScaleContext = createContext(fontScale);

  for (const component of [Text, TextInput]) {
    const render: RenderFunction = Reflect.get(component, "render");
    const ScaledText: RenderFunction = (props, ref) => {
      const inheritedScale = useContext(ScaleContext);
      const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
      const scale = maxScale ? Math.min(fontScale, maxScale) : inheritedScale;
      const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
      const scaledStyle = {
        fontSize: fontSize && fontSize * scale,
        lineHeight: lineHeight && lineHeight * scale,
      };
      return (
        <ScaleContext value={scale}>
          {render({ ...props, style: [props.style, scaledStyle] }, ref)}
        </ScaleContext>
      );
    };
    Reflect.set(component, "render", ScaledText);
  }
}
