import type { Size } from "./mapLayout";

/** `x` and `y` are the owner's offset from the centre of the frame, in screen points. */
export type Viewport = { x: number; y: number; scale: number };

export type ViewportLimits = { mapSize: Size; frameSize: Size; minScale: number };

const MAX_SCALE = 2.5;
/** Above this, the closest people start outside the frame of a narrow phone. */
const MAX_INITIAL_SCALE = 1.1;
/** Below this, names are too small to read and nodes too small to press. */
const MIN_LEGIBLE_SCALE = 0.8;
const FRAME_PADDING = 4;
/** Lets a node at the edge of the map be pulled out from under the floating buttons. */
const PAN_MARGIN = 80;

/** The scale, at most 1, at which the whole map is in the frame. */
export function getFitScale(mapSize: Size, frameSize: Size): number {
  return Math.min(
    1,
    frameSize.width / (mapSize.width + 2 * FRAME_PADDING),
    frameSize.height / (mapSize.height + 2 * FRAME_PADDING),
  );
}

/** Shows the whole map if it stays legible. The system's `fontScale` enlarges all of the map. */
export function getInitialScale(fitScale: number, fontScale: number): number {
  return Math.min(MAX_INITIAL_SCALE, Math.max(fitScale, MIN_LEGIBLE_SCALE * fontScale));
}

function clampOffset(offset: number, mapLength: number, frameLength: number): number {
  "worklet";
  const maxOffset = Math.max(0, (mapLength - frameLength) / 2) + PAN_MARGIN;
  return Math.min(maxOffset, Math.max(-maxOffset, offset));
}

export function clampViewport({ x, y, scale }: Viewport, limits: ViewportLimits): Viewport {
  "worklet";
  const { mapSize, frameSize } = limits;
  return {
    x: clampOffset(x, mapSize.width * scale, frameSize.width),
    y: clampOffset(y, mapSize.height * scale, frameSize.height),
    scale,
  };
}

/** Scales by `factor` around `focus`, an offset from the centre of the frame. */
export function zoomViewport(
  viewport: Viewport,
  factor: number,
  focus: { x: number; y: number },
  limits: ViewportLimits,
): Viewport {
  "worklet";
  const scale = Math.min(MAX_SCALE, Math.max(limits.minScale, viewport.scale * factor));
  const appliedFactor = scale / viewport.scale;
  const x = focus.x + (viewport.x - focus.x) * appliedFactor;
  const y = focus.y + (viewport.y - focus.y) * appliedFactor;
  return clampViewport({ x, y, scale }, limits);
}
