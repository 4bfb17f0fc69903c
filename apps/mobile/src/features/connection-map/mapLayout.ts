// Coordinates are in points, with the owner at the origin and y pointing down.

export type Size = { width: number; height: number };
export type Box = Size & { left: number; top: number };

type MapPerson = { id: string; name: string; closeness: number };

export type MapNode<Person extends MapPerson> = {
  person: Person;
  /** In radians, clockwise from the right. */
  angle: number;
  /** From the origin to the centre of the avatar. */
  distance: number;
  avatarSize: number;
  /** The label is on the side away from the owner, clear of the node's own line. */
  isLabelAbove: boolean;
  labelLineCount: number;
  /** Holds the avatar and the label. */
  box: Box;
};

/** `size` holds every node and is centred on the origin. */
export type MapLayout<Person extends MapPerson> = { nodes: MapNode<Person>[]; size: Size };

export const OWNER_SIZE = 68;
export const LABEL_LINE_HEIGHT = 16;
export const LABEL_GAP = 4;

const NODE_WIDTH = 78;
const NODE_GAP = 2;
const LABEL_CHARACTERS_PER_LINE = 9;
const MIN_DISTANCE = 122;
const DISTANCE_PER_LEVEL = 30;
const DISTANCE_STEP = 2;
/** Two nodes whose distances differ by more than this cannot overlap. */
const OVERLAP_RANGE = 130;
const MAX_SPOKE_COUNT = 14;
/** In radians. It keeps the spokes from forming a rigid cross. */
const SPOKE_TILT = 0.12;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** A linear scale from closeness 1–5 to 1–6 px. */
export function getLineWidth(closeness: number): number {
  return 1 + ((closeness - 1) * 5) / 4;
}

/** Positions `people` without overlap. A closer person is always nearer than a less close one. */
export function layOutMap<Person extends MapPerson>(people: readonly Person[]): MapLayout<Person> {
  const sortedPeople = [...people].sort(
    (first, second) => second.closeness - first.closeness || (first.id < second.id ? -1 : 1),
  );
  const angles = listAngles(people.length);
  const nodes: MapNode<Person>[] = [];
  for (const [index, person] of sortedPeople.entries()) {
    nodes.push(findFreeNode(nodes, person, angles[index] ?? 0));
  }
  return { nodes, size: measureNodes(nodes) };
}

/**
 * A few people get evenly spaced spokes, the most horizontal first, so that the long lines run
 * along the height of a phone. A crowd fills a spiral, whose golden angle never repeats a direction.
 */
function listAngles(count: number): number[] {
  const indexes = Array.from({ length: count }, (_, index) => index);
  if (count > MAX_SPOKE_COUNT) return indexes.map((index) => index * GOLDEN_ANGLE);
  // Rounding makes opposite spokes tie, whatever the engine's `Math.sin` returns.
  const getSteepness = (angle: number): number => Math.round(Math.abs(Math.sin(angle)) * 1000);
  const firstAngle = -Math.PI / 2 + (count > 2 ? SPOKE_TILT : 0);
  return indexes
    .map((index) => firstAngle + (index * 2 * Math.PI) / count)
    .sort((first, second) => getSteepness(first) - getSteepness(second));
}

/** Moves outward along `angle` until the node fits. `nodes` are in order of distance. */
function findFreeNode<Person extends MapPerson>(
  nodes: readonly MapNode<Person>[],
  person: Person,
  angle: number,
): MapNode<Person> {
  const startDistance = getStartDistance(nodes, person);
  const innerIndex = nodes.findLastIndex(
    ({ distance }) => distance < startDistance - OVERLAP_RANGE,
  );
  const neighbours = nodes.slice(innerIndex + 1);
  for (let distance = startDistance; ; distance += DISTANCE_STEP) {
    const node = createNode(person, angle, distance);
    if (!neighbours.some(({ box }) => areTouching(box, node.box))) return node;
  }
}

function getStartDistance(nodes: readonly MapNode<MapPerson>[], person: MapPerson): number {
  const [firstNode] = nodes;
  const lastNode = nodes.at(-1);
  if (!firstNode || !lastNode) return MIN_DISTANCE;
  const levelCount = firstNode.person.closeness - person.closeness;
  const isNewLevel = person.closeness < lastNode.person.closeness;
  return Math.max(
    MIN_DISTANCE + levelCount * DISTANCE_PER_LEVEL,
    lastNode.distance + (isNewLevel ? DISTANCE_STEP : 0),
  );
}

function createNode<Person extends MapPerson>(
  person: Person,
  angle: number,
  distance: number,
): MapNode<Person> {
  const avatarSize = 36 + person.closeness * 4;
  const x = Math.cos(angle) * distance;
  const y = Math.sin(angle) * distance;
  const isLabelAbove = y < 0;
  const needsTwoLines = person.name.length > LABEL_CHARACTERS_PER_LINE && /[\s-]/.test(person.name);
  const labelLineCount = needsTwoLines ? 2 : 1;
  const labelHeight = LABEL_GAP + labelLineCount * LABEL_LINE_HEIGHT;
  const box = {
    left: x - NODE_WIDTH / 2,
    top: y - avatarSize / 2 - (isLabelAbove ? labelHeight : 0),
    width: NODE_WIDTH,
    height: avatarSize + labelHeight,
  };
  return { person, angle, distance, avatarSize, isLabelAbove, labelLineCount, box };
}

function areTouching(first: Box, second: Box): boolean {
  return (
    first.left < second.left + second.width + NODE_GAP &&
    second.left < first.left + first.width + NODE_GAP &&
    first.top < second.top + second.height + NODE_GAP &&
    second.top < first.top + first.height + NODE_GAP
  );
}

function measureNodes(nodes: readonly MapNode<MapPerson>[]): Size {
  return nodes.reduce(
    ({ width, height }, { box }) => ({
      width: Math.max(width, -2 * box.left, 2 * (box.left + box.width)),
      height: Math.max(height, -2 * box.top, 2 * (box.top + box.height)),
    }),
    { width: OWNER_SIZE, height: OWNER_SIZE },
  );
}
