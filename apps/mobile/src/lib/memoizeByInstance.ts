/** Wraps `create` so that all callers with one service instance share its result. */
export function memoizeByInstance<Instance extends object, Result>(
  create: (instance: Instance) => Result,
): (instance: Instance) => Result {
  const results = new WeakMap<Instance, Result>();
  return (instance) => {
    const result = results.get(instance) ?? create(instance);
    results.set(instance, result);
    return result;
  };
}
