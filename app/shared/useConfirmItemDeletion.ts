import { useCallback } from 'react';

import { useDialogs } from '@/app/overlay/useDialogs';
import type { CheckItem } from '@/domain/item';

export function useConfirmItemDeletion(): (item: CheckItem) => Promise<boolean> {
  const { showConfirmation } = useDialogs();
  return useCallback(
    (item) =>
      showConfirmation({
        title: `Delete “${item.title}”?`,
        message: 'It will leave every checklist. This cannot be undone.',
        confirmLabel: 'Delete',
        isDestructive: true,
      }),
    [showConfirmation],
  );
}
