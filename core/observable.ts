export function signal() {
  const listeners = new Set<() => void>();
  return {
    emit: () => [...listeners].forEach(listener => listener()),
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** A value that keeps its identity until it changes, as `useSyncExternalStore` asks. */
export function observable<Value>(initial: Value) {
  const changed = signal();
  let value = initial;
  return {
    get: () => value,
    set(next: Value) {
      value = next;
      changed.emit();
    },
    subscribe: changed.subscribe,
  };
}
