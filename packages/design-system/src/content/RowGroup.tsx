import { Children, createContext, isValidElement, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

/** True for a row that follows another row, and so draws a divider above itself. */
export const RowDividerContext = createContext(false);

/** Draws a divider between consecutive children that render a `Row`. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <RowDividerContext key={child.key} value={index > 0}>
            {child}
          </RowDividerContext>
        ))}
    </View>
  );
}
