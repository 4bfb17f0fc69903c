import { clampViewport, getFitScale, getInitialScale, zoomViewport } from "./mapViewport";

const mapSize = { width: 1592, height: 1592 };
const frameSize = { width: 400, height: 600 };
const limits = { mapSize, frameSize, minScale: getFitScale(mapSize, frameSize) };
const CENTRE = { x: 0, y: 0 };

test("a small map opens at its own size", () => {
  expect(getInitialScale(getFitScale({ width: 200, height: 300 }, frameSize), 1)).toBe(1);
});

test("a large map opens legible rather than whole", () => {
  expect(getInitialScale(limits.minScale, 1)).toBe(0.8);
});

test("large system text enlarges the map only while the closest people stay in view", () => {
  expect(getInitialScale(1, 2)).toBe(1.1);
});

test("zooming keeps the point under the fingers still", () => {
  const viewport = zoomViewport({ ...CENTRE, scale: 1 }, 2, { x: 100, y: -50 }, limits);

  expect(viewport).toEqual({ x: -100, y: 50, scale: 2 });
});

test("zooming out stops when the whole map is in view", () => {
  expect(zoomViewport({ ...CENTRE, scale: 1 }, 0.01, CENTRE, limits).scale).toBe(0.25);
});

test("panning stops just past the edge of the map", () => {
  const viewport = clampViewport({ x: 9000, y: -9000, scale: 1 }, limits);

  expect(viewport).toEqual({ x: 676, y: -576, scale: 1 });
});
