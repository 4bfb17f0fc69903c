import { createEmitter, type Emitter } from "@keepdear/mobile/src/services/subscription";

/** Holds a value that is emitted without a subscriber, as the event that launches an app is held. */
export function createLaunchEmitter<Value>(): Emitter<Value> {
  const emitter = createEmitter<Value>();
  const pendingValues: Value[] = [];
  let subscriberCount = 0;
  return {
    emit(value) {
      if (subscriberCount === 0) pendingValues.push(value);
      emitter.emit(value);
    },
    subscribe(listener) {
      const unsubscribe = emitter.subscribe(listener);
      subscriberCount += 1;
      for (const value of pendingValues.splice(0)) listener(value);
      return () => {
        subscriberCount -= 1;
        unsubscribe();
      };
    },
  };
}
