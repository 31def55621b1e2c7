import type { Unsubscribe } from './unsubscribe';

type Handler<Event> = (event: Event) => void | Promise<void>;

export interface Emitter<Event> {
  subscribe: (handler: Handler<Event>) => Unsubscribe;
  /** Resolves when every handler has finished, which a background task has to wait for. */
  emit: (event: Event) => Promise<void>;
}

export function createEmitter<Event>(): Emitter<Event> {
  const handlers = new Set<Handler<Event>>();
  return {
    subscribe(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    async emit(event) {
      await Promise.all([...handlers].map((handler) => handler(event)));
    },
  };
}
