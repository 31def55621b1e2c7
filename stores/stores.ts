import type { CoreServices } from '@/services/services';

import { createClockStore, type ClockStore } from './clockStore';
import { createDataStore, type DataStore } from './dataStore';
import { createReminderStore, type ReminderStore } from './reminderStore';

/** One set per process. The screens and the background tasks share it, so there is one writer. */
export interface Stores {
  dataStore: DataStore;
  clockStore: ClockStore;
  reminderStore: ReminderStore;
}

export function createStores(services: CoreServices): Stores {
  const dataStore = createDataStore(services);
  return {
    dataStore,
    clockStore: createClockStore(services.clock),
    reminderStore: createReminderStore(services, dataStore),
  };
}
