import pLimit from 'p-limit';

import type { AppData } from './appData';

/** A pure function. It is applied to the visible data at once and to the stored data in turn. */
export type Mutation = (data: AppData) => AppData;
export type Persist = (previous: AppData, next: AppData) => Promise<void>;

/** Resolves once the mutation is stored. Rejects after the visible data has been rolled back. */
export type Commit = (mutation: Mutation, persist: Persist) => Promise<void>;

/**
 * Shows each mutation immediately and stores the mutations one at a time, in order. A failed write
 * rolls back its own mutation and keeps the later ones.
 */
export function createWriteQueue(initialData: AppData, publish: (data: AppData) => void): Commit {
  const enqueue = pLimit(1);
  const pendingMutations: Mutation[] = [];
  let storedData = initialData;
  let visibleData = initialData;

  async function storeMutation(mutation: Mutation, persist: Persist): Promise<void> {
    try {
      const nextData = mutation(storedData);
      await persist(storedData, nextData);
      storedData = nextData;
    } catch (error) {
      const laterMutations = pendingMutations.slice(1);
      visibleData = laterMutations.reduce((data, laterMutation) => laterMutation(data), storedData);
      publish(visibleData);
      throw error;
    } finally {
      pendingMutations.shift();
    }
  }

  return (mutation, persist) => {
    visibleData = mutation(visibleData);
    pendingMutations.push(mutation);
    const result = enqueue(storeMutation, mutation, persist);
    publish(visibleData);
    return result;
  };
}
