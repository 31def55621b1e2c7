import type { Unsubscribe } from './unsubscribe';

export type ShortcutResult = number | string | string[];
export type ShortcutHandler = (request: unknown) => Promise<ShortcutResult>;

/** The background task through which the iOS App Intents run the shortcut actions. */
export interface ShortcutTask {
  /** The message of a `UserError` from `handler` is shown or spoken to the user. */
  onRun(handler: ShortcutHandler): Unsubscribe;
}
