import fc from "fast-check";
import { type Box, getLineWidth, layOutMap, OWNER_SIZE } from "./mapLayout";

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 40 };

const OWNER_BOX = {
  left: -OWNER_SIZE / 2,
  top: -OWNER_SIZE / 2,
  width: OWNER_SIZE,
  height: OWNER_SIZE,
};

function generatePeople(count: number): fc.Arbitrary<Parameters<typeof layOutMap>[0]> {
  const name = fc.constantFrom("Jo", "Maximiliane von Hohenberg");
  // Drawing from a subset of the levels also yields maps on which everyone is equally close.
  return fc
    .subarray([1, 2, 3, 4, 5], { minLength: 1 })
    .map((levels) => fc.record({ name, closeness: fc.constantFrom(...levels) }))
    .chain((person) => fc.array(person, { minLength: count, maxLength: count }))
    .map((people) => people.map((person, index) => ({ ...person, id: `person-${index}` })));
}

function getOverlapArea(first: Box, second: Box): number {
  const right = Math.min(first.left + first.width, second.left + second.width);
  const bottom = Math.min(first.top + first.height, second.top + second.height);
  const width = right - Math.max(first.left, second.left);
  const height = bottom - Math.max(first.top, second.top);
  return Math.max(0, width) * Math.max(0, height);
}

test("line width runs linearly from 1 to 6 px", () => {
  expect([1, 2, 3, 4, 5].map(getLineWidth)).toEqual([1, 2.25, 3.5, 4.75, 6]);
});

describe.each([1, 12, 14, 15, 150])("with %i people", (count) => {
  function checkLayouts(check: (layout: ReturnType<typeof layOutMap>) => void): void {
    fc.assert(
      fc.property(generatePeople(count), (people) => check(layOutMap(people))),
      PROPERTY_OPTIONS,
    );
  }

  test("no node overlaps another or the owner", () => {
    checkLayouts(({ nodes }) => {
      const boxes = [OWNER_BOX, ...nodes.map(({ box }) => box)];
      const overlappingBoxes = boxes.filter((box) =>
        boxes.some((other) => other !== box && getOverlapArea(box, other) > 0),
      );
      expect(nodes).toHaveLength(count);
      expect(overlappingBoxes).toEqual([]);
    });
  });

  test("a closer person is nearer to the owner", () => {
    checkLayouts(({ nodes }) => {
      const misplacedNodes = nodes.filter(({ person, distance }) =>
        nodes.some(
          (other) => other.person.closeness < person.closeness && other.distance <= distance,
        ),
      );
      expect(misplacedNodes).toEqual([]);
    });
  });

  test("the map's size holds every node", () => {
    checkLayouts(({ nodes, size }) => {
      const mapBox = { ...size, left: -size.width / 2, top: -size.height / 2 };
      const clippedNodes = nodes.filter(
        ({ box }) => getOverlapArea(box, mapBox) < box.width * box.height - 0.001,
      );
      expect(clippedNodes).toEqual([]);
    });
  });

  test("the order of the input does not matter", () => {
    checkLayouts((layout) => {
      expect(layOutMap(layout.nodes.map(({ person }) => person).reverse())).toEqual(layout);
    });
  });
});
