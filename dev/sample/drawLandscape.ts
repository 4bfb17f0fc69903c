import type { ImageContent } from "../services/fakeImages";

const WIDTH = 960;
const HEIGHT = 720;

const PALETTES = [
  { sky: ["#F7B7A3", "#FDE9C9"], sun: "#FFF6E0", hills: ["#C9788B", "#8E4F74", "#4F3157"] },
  { sky: ["#8DBDF0", "#E8F4FA"], sun: "#FFFDF2", hills: ["#8FC7C4", "#4E97A8", "#23617F"] },
  { sky: ["#2C2A5A", "#D98A8F"], sun: "#FCE3B5", hills: ["#7A5078", "#4A365E", "#251E3D"] },
  { sky: ["#BFE3D2", "#FBF3D5"], sun: "#F9D27A", hills: ["#A8CB8B", "#6AA577", "#2F6F55"] },
  { sky: ["#F2B872", "#FBE6D2"], sun: "#FFFFFF", hills: ["#DE9A62", "#B9683F", "#7A3D2E"] },
] as const;

/** Draws a JPEG that stands in for a photo. Each `variant` differs. It needs a browser's canvas. */
export async function drawLandscape(variant: number): Promise<ImageContent> {
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext("2d");
  if (!context) throw new Error("OffscreenCanvas has no 2d context");
  const { sky, sun, hills } = PALETTES[variant % PALETTES.length] ?? PALETTES[0];

  const gradient = context.createLinearGradient(0, 0, 0, HEIGHT * 0.7);
  gradient.addColorStop(0, sky[0]);
  gradient.addColorStop(1, sky[1]);
  context.fillStyle = gradient;
  context.fillRect(0, 0, WIDTH, HEIGHT);

  context.fillStyle = sun;
  context.arc(
    WIDTH * (0.5 + 0.2 * Math.sin(variant * 2)),
    HEIGHT * 0.36,
    70 + (variant % 3) * 25,
    0,
    2 * Math.PI,
  );
  context.fill();

  for (const [layer, color] of hills.entries()) {
    context.fillStyle = color;
    context.beginPath();
    context.moveTo(0, HEIGHT);
    for (let x = 0; x <= WIDTH; x += 8) {
      const wave = Math.sin(x / (190 - layer * 35) + variant * 1.7 + layer * 2.4);
      context.lineTo(x, HEIGHT * (0.54 + layer * 0.14) + wave * (55 - layer * 12));
    }
    context.lineTo(WIDTH, HEIGHT);
    context.fill();
  }

  const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: 0.85 });
  return { bytes: new Uint8Array(await blob.arrayBuffer()), width: WIDTH, height: HEIGHT };
}
