export interface AppEvent<T> {
  emit(value: T): void;
  /** Gives the function that stops listening. */
  listen(listener: (value: T) => void): () => void;
}

export function createEvent<T = void>(): AppEvent<T> {
  const listeners = new Set<(value: T) => void>();
  return {
    emit: value => [...listeners].forEach(listener => listener(value)),
    listen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
