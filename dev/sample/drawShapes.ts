import type { ImageContent } from "../services/fakeImages";

const IMAGE_SIZE = 600;
const GRID_SIZE = 100;

/** A filled SVG path on a 100 by 100 grid. */
export type Shape = [color: string, path: string];

/** Draws a square JPEG. It needs a browser's canvas. */
export async function drawShapes(backdrop: string, shapes: Shape[]): Promise<ImageContent> {
  const canvas = new OffscreenCanvas(IMAGE_SIZE, IMAGE_SIZE);
  const context = canvas.getContext("2d");
  if (!context) throw new Error("OffscreenCanvas has no 2d context");
  context.scale(IMAGE_SIZE / GRID_SIZE, IMAGE_SIZE / GRID_SIZE);
  context.fillStyle = backdrop;
  context.fillRect(0, 0, GRID_SIZE, GRID_SIZE);
  for (const [color, path] of shapes) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }
  const jpeg = await canvas.convertToBlob({ type: "image/jpeg" });
  return { bytes: new Uint8Array(await jpeg.arrayBuffer()), width: IMAGE_SIZE, height: IMAGE_SIZE };
}
