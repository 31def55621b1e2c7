import type { Unsubscribe } from './unsubscribe';

export interface Links {
  /** Calls `handler` once for each `outing://` link, including the one that launched the app. */
  onOpen(handler: (link: string) => void): Unsubscribe;
  openSystemSettings(): Promise<void>;
}
