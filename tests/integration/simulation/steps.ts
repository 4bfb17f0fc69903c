import fc from "fast-check";

const DEVICE_COUNT = 3;
export const RESOURCES = ["people", "gift-ideas", "goals", "tasks"] as const;

const HOUR_MS = 3_600_000;

const ACTION_WEIGHTS = {
  create: 5,
  edit: 8,
  toggleVisibility: 4,
  toggleAssignment: 2,
  delete: 1,
  sync: 8,
  setNetwork: 3,
  dropRequest: 1,
  dropResponse: 2,
  restart: 1,
  skewClock: 1,
};

export type Action = keyof typeof ACTION_WEIGHTS;

const actions = Object.entries(ACTION_WEIGHTS).flatMap(([action, weight]) =>
  Array<Action>(weight).fill(action as Action),
);

/** Each action reads the fields that it needs. */
const stepArbitrary = fc.record({
  action: fc.constantFrom(...actions),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  resource: fc.constantFrom(...RESOURCES),
  /** Selects one of the device's rows, modulo their count. */
  rowIndex: fc.nat(1000),
  isShared: fc.boolean(),
  isOnline: fc.constantFrom(true, true, false),
  hasParent: fc.boolean(),
  clockOffsetMs: fc.constantFrom(-HOUR_MS, -200, 0, 0, 200, HOUR_MS),
});

export type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export function generateSteps(seed: number, stepCount: number): Step[] {
  return fc.sample(stepArbitrary, { seed, numRuns: stepCount, unbiased: true });
}
