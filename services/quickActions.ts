import type { Destination } from '@/domain/links';

import type { Unsubscribe } from './unsubscribe';

export const QUICK_ACTION_TITLES: Record<Destination, string> = {
  today: "Today's checklist",
  add: 'Add item',
  search: 'Search items',
};

/** The menu of the app's icon on the home screen. */
export interface QuickActions {
  /** Publishes the menu. Android allows this only in the foreground. */
  register(): Promise<void>;
  /** Calls `handler` once for each selection, including the one that launched the app. */
  onSelect(handler: (destination: Destination) => void): Unsubscribe;
}
