import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Services } from '@/services/services';
import type { ClockState } from '@/stores/clockStore';
import type { DataActions, DataState } from '@/stores/dataStore';
import type { ReminderState } from '@/stores/reminderStore';
import type { Stores } from '@/stores/stores';

export interface AppDependencies {
  services: Services;
  stores: Stores;
}

export const AppContext = createContext<AppDependencies | null>(null);

function useDependencies(): AppDependencies {
  const dependencies = use(AppContext);
  if (!dependencies) throw new Error('AppContext has no provider; render this inside <App>.');
  return dependencies;
}

export function useServices(): Services {
  return useDependencies().services;
}

export function useStores(): Stores {
  return useDependencies().stores;
}

export function useData<Value>(select: (state: DataState) => Value): Value {
  return useStore(useStores().dataStore, select);
}

/** The actions never change, so this does not subscribe to the store. */
export function useDataActions(): DataActions {
  return useStores().dataStore.getInitialState();
}

export function useClock<Value>(select: (state: ClockState) => Value): Value {
  return useStore(useStores().clockStore, select);
}

export function useToday(): string {
  return useClock((state) => state.date);
}

export function useReminders<Value>(select: (state: ReminderState) => Value): Value {
  return useStore(useStores().reminderStore, select);
}
