import { useSyncExternalStore } from 'react';

import { createEvent } from '@app/api/event';

/** A value that plain functions set and one host at the root shows. */
export interface Shared<Value> {
  get: () => Value;
  set: (value: Value) => void;
  listen: (listener: () => void) => () => void;
}

export function createShared<Value>(initial: Value): Shared<Value> {
  let current = initial;
  const { emit, listen } = createEvent();
  return {
    get: () => current,
    set(value) {
      current = value;
      emit();
    },
    listen,
  };
}

export const useShared = <Value>(shared: Shared<Value>): Value =>
  useSyncExternalStore(shared.listen, shared.get);
