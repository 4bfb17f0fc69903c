import type { Services } from "@keepdear/mobile/src/services/services";
import { type ReactElement, useState } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";
import type { BillingOutcome, FakeBilling } from "./services/fakeBilling";

export type DevServices = Services & { billing: FakeBilling };

type StoreMode = { label: string; outcome: BillingOutcome; delayMs: number };

const STORE_MODES: readonly StoreMode[] = [
  { label: "Succeed", outcome: "succeed", delayMs: 0 },
  { label: "Fail", outcome: "fail", delayMs: 0 },
  { label: "Cancel", outcome: "cancel", delayMs: 0 },
  { label: "Slow", outcome: "succeed", delayMs: 5_000 },
];

/** A handle on the screen's edge that sets how the fake store answers. It sits outside the theme. */
export function DevPanel({ billing }: { billing: FakeBilling }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [selectedMode, setSelectedMode] = useState(STORE_MODES[0]);

  function selectMode(mode: StoreMode): void {
    billing.setOutcome(mode.outcome);
    billing.setDelay(mode.delayMs);
    setSelectedMode(mode);
    setIsOpen(false);
  }

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Dev panel"
        hitSlop={8}
        onPress={() => setIsOpen(true)}
        style={[styles.surface, styles.handle]}
      />
    );
  }
  return (
    <View role="radiogroup" aria-label="Fake store" style={styles.surface}>
      <Text style={[styles.text, styles.title]}>Fake store</Text>
      {STORE_MODES.map((mode) => (
        <Pressable
          key={mode.label}
          role="radio"
          aria-checked={mode === selectedMode}
          onPress={() => selectMode(mode)}
          style={mode === selectedMode && styles.selected}
        >
          <Text style={styles.text}>{mode.label}</Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    position: "absolute",
    top: "40%",
    right: 0,
    overflow: "hidden",
    borderTopLeftRadius: 10,
    borderBottomLeftRadius: 10,
    backgroundColor: "#333333",
  },
  handle: { width: 10, height: 48, backgroundColor: "#88888866" },
  title: { color: "#BBBBBB", fontSize: 12 },
  text: { paddingHorizontal: 20, paddingVertical: 13, color: "#FFFFFF", fontSize: 15 },
  selected: { backgroundColor: "#5A5A5A" },
});
