import type { ReactNode } from "react";

export type Overlay = {
  id: number;
  kind: "sheet" | "dialog";
  render: (close: () => void) => ReactNode;
  /** Runs after the exit animation, however the overlay was closed. */
  onClosed?: () => void;
};

export type OverlayEntry = Overlay & {
  status: "queued" | "open" | "closing";
};

type OverlayAction =
  | { type: "open"; overlay: Overlay }
  | { type: "close"; id: number }
  | { type: "remove"; id: number };

function openQueuedEntries(entries: OverlayEntry[]): OverlayEntry[] {
  if (entries.some((entry) => entry.status === "closing")) return entries;
  return entries.map((entry) => (entry.status === "queued" ? { ...entry, status: "open" } : entry));
}

/** Entries run from bottom to top. A new entry stays queued while another one is closing. */
export function reduceOverlayStack(entries: OverlayEntry[], action: OverlayAction): OverlayEntry[] {
  switch (action.type) {
    case "open":
      return openQueuedEntries([...entries, { ...action.overlay, status: "queued" }]);
    case "close":
      return entries.map((entry) =>
        entry.id === action.id ? { ...entry, status: "closing" } : entry,
      );
    case "remove":
      return openQueuedEntries(entries.filter((entry) => entry.id !== action.id));
  }
}
