import { z } from 'zod';

import { UserError } from '@/domain/userError';
import type { CoreServices } from '@/services/services';
import { createShortcutActions } from '@/services/shortcutActions';
import type { ShortcutResult } from '@/services/shortcutTask';
import type { Unsubscribe } from '@/services/unsubscribe';
import type { Stores } from '@/stores/stores';

/** The `data` that native/OutingIntents.swift passes to the task. */
const requestSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('getUncheckedCount'), dayOffset: z.number() }),
  z.object({ action: z.literal('getChecklist'), dayOffset: z.number() }),
  z.object({ action: z.literal('checkItem'), titleOrId: z.string(), deadline: z.number() }),
]);

/** Answers the App Intents. It needs no UI, and loads the stored data itself. */
export function startShortcutRequests(
  { shortcutTask, clock }: CoreServices,
  stores: Stores,
  afterTask: () => Promise<void>,
): Unsubscribe {
  const actions = createShortcutActions(stores);

  async function runRequest(request: z.infer<typeof requestSchema>): Promise<ShortcutResult> {
    if (!(await stores.dataStore.getState().load())) {
      throw new UserError('Outing could not read your checklist. Open the app to find out more.');
    }
    switch (request.action) {
      case 'getUncheckedCount':
        return actions.getUncheckedCount(request.dayOffset);
      case 'getChecklist':
        return actions.getChecklist(request.dayOffset);
      case 'checkItem':
        // iOS can still deliver a request after it has told the user that the request timed out.
        if (clock.getTimestamp() > request.deadline) {
          throw new UserError('That took too long, so nothing was checked. Try again.');
        }
        return actions.checkItem(request.titleOrId);
    }
  }

  return shortcutTask.onRun(async (request) => {
    const result = await runRequest(requestSchema.parse(request));
    await afterTask();
    return result;
  });
}
