import { useStores } from '@/app/AppContext';
import { useOverlays } from '@/app/overlay/OverlayContext';
import { useDialogs } from '@/app/overlay/useDialogs';
import { parseLink, type Destination, type LinkCommand } from '@/domain/links';
import { UserError } from '@/domain/userError';
import { createShortcutActions } from '@/services/shortcutActions';

import { DayResultSheet } from './DayResultSheet';

/**
 * Any web page can open a link. So a link only shows its result on screen, returns nothing to its
 * caller, and writes only after the user confirms.
 */
export function useLinkHandler(
  openDestination: (destination: Destination) => void,
): (link: string) => Promise<void> {
  const actions = createShortcutActions(useStores());
  const overlays = useOverlays();
  const { showConfirmation, showMessage, awaitWrite } = useDialogs();

  function showDayResult(dayOffset: number, uncheckedCount: number, titles: string[]): void {
    overlays.open((close) => (
      <DayResultSheet
        dayOffset={dayOffset}
        uncheckedCount={uncheckedCount}
        titles={titles}
        onClose={close}
      />
    ));
  }

  async function checkAfterConfirmation(titleOrId: string): Promise<void> {
    const { item, checked } = actions.findEntry(titleOrId);
    if (checked) return showMessage('Already checked', `“${item.title}” is checked for today.`);
    const isConfirmed = await showConfirmation({
      title: `Check “${item.title}”?`,
      message: 'A link asked to check this item for today.',
      confirmLabel: 'Check',
    });
    if (isConfirmed && (await awaitWrite(actions.checkItem(item.id)))) {
      showMessage('Checked', `“${item.title}” is checked for today.`);
    }
  }

  async function runCommand(command: LinkCommand): Promise<void> {
    switch (command.type) {
      case 'open':
        return openDestination(command.destination);
      case 'count':
        return showDayResult(command.dayOffset, actions.getUncheckedCount(command.dayOffset), []);
      case 'checklist': {
        const titles = actions.getChecklist(command.dayOffset);
        return showDayResult(command.dayOffset, titles.length, titles);
      }
      case 'check':
        return checkAfterConfirmation(command.titleOrId);
    }
  }

  return async (link) => {
    overlays.closeAll();
    try {
      await runCommand(parseLink(link));
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
      showMessage('That link did not work', error.message);
    }
  };
}
