export type Unsubscribe = () => void;

export type Emitter<Value> = {
  emit(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
};

export function createEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit(value) {
      for (const listener of [...listeners]) listener(value);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
