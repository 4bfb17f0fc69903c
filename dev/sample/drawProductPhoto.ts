import type { ImageContent } from "../services/fakeImages";
import { drawShapes, type Shape } from "./drawShapes";

const TABLE: Shape = ["#00000010", "M0 74h100v26H0z"];

const DRAWINGS_BY_TITLE: Record<string, { backdrop: string; shapes: Shape[] }> = {
  "Espresso grinder": {
    backdrop: "#E9D9C3",
    shapes: [
      ["#7A5232", "M36 18h28l-7 20H43z"],
      ["#2E2A29", "M34 15h32v4H34zM38 38h24v38H38zM33 76h34v6H33z"],
      ["#C9A15F", "M38 44h24v3H38zM46 55h8v8h-8z"],
    ],
  },
  "Wireless headphones": {
    backdrop: "#CFDCE6",
    shapes: [
      ["#27364A", "M24 58V48a26 28 0 0 1 52 0v10h-5V48a21 23 0 0 0-42 0v10z"],
      [
        "#27364A",
        "M20 62a8 8 0 0 1 16 0v12a8 8 0 0 1-16 0zM64 62a8 8 0 0 1 16 0v12a8 8 0 0 1-16 0z",
      ],
      ["#B98D5C", "M34 57h4v22h-4zM62 57h4v22h-4z"],
    ],
  },
  "Atlas of remote islands": {
    backdrop: "#F0D9CC",
    shapes: [
      ["#4E8CA3", "M28 18h46v64H28z"],
      ["#23343B", "M28 18h6v64h-6z"],
      ["#F3E7C9", "M41 26h26v3H41zM44 54q4-12 12-9t8 12-12 9-8-12z"],
    ],
  },
  "Merino jumper": {
    backdrop: "#E7E3D8",
    shapes: [
      ["#2F5743", "M41 22q9 8 18 0l14 5 11 43-9 2-7-27v37H32V45l-7 27-9-2 11-43z"],
      ["#244534", "M32 77h36v5H32z"],
    ],
  },
};

/** Draws a JPEG for the sample wish named `title`, if it has a drawing. */
export async function drawProductPhoto(title: string): Promise<ImageContent | null> {
  const drawing = DRAWINGS_BY_TITLE[title];
  return drawing ? drawShapes(drawing.backdrop, [TABLE, ...drawing.shapes]) : null;
}
