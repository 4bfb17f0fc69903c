import { Inline, Stack, Text, type Tone } from "@keepdear/design-system";
import type { ReactElement, ReactNode } from "react";

type MeterProps = { text: string; value?: string; tone?: Tone; children?: ReactNode };

/** A line of `text` that ends in `value`, above the progress bar in `children`. */
export function Meter({ text, value, tone, children }: MeterProps): ReactElement {
  return (
    <Stack gap="sm">
      <Inline justify="space-between" gap="sm" isWrapping>
        <Text variant="label">{text}</Text>
        <Text variant="labelStrong" tone={tone}>
          {value}
        </Text>
      </Inline>
      {children}
    </Stack>
  );
}
