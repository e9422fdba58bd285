import type { Unsubscribe } from '@/services/subscription';

type Listener<Value> = (value: Value) => void | Promise<void>;

export interface ListenerSet<Value> {
  subscribe(listener: Listener<Value>): Unsubscribe;
  /** Calls the listeners synchronously and resolves when their work has finished. */
  emit(value: Value): Promise<void>;
}

export function createListenerSet<Value>(): ListenerSet<Value> {
  const listeners = new Set<Listener<Value>>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async emit(value) {
      await Promise.all([...listeners].map((listener) => listener(value)));
    },
  };
}
