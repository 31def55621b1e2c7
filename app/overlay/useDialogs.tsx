import { useMemo } from 'react';

import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { UserError } from '@/domain/userError';

import { useOverlays, type Overlays } from './OverlayContext';
import { Sheet } from './Sheet';

const WRITE_ERROR_MESSAGE =
  'Nothing has changed. Check that your phone has free storage, then try again.';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Swaps the buttons, so that repeated taps on one position cannot confirm two dialogs. */
  isConfirmFirst?: boolean;
}

export interface Dialogs {
  /** Resolves to false when the dialog is dismissed in any other way. */
  showConfirmation: (confirmation: Confirmation) => Promise<boolean>;
  showMessage: (title: string, message: string) => void;
  /** Waits for a store write and reports its failure. Resolves to whether it succeeded. */
  awaitWrite: (write: Promise<unknown>) => Promise<boolean>;
}

function createDialogs(overlays: Overlays): Dialogs {
  function showConfirmation(confirmation: Confirmation): Promise<boolean> {
    const { title, message, confirmLabel, cancelLabel = 'Cancel' } = confirmation;
    return new Promise((resolve) => {
      overlays.open(
        (close) => {
          const buttons = [
            <Button key="cancel" label={cancelLabel} onPress={close} />,
            <Button
              key="confirm"
              label={confirmLabel}
              variant={confirmation.isDestructive ? 'danger' : 'primary'}
              onPress={() => {
                resolve(true);
                close();
              }}
            />,
          ];
          return (
            <Sheet
              title={title}
              buttons={confirmation.isConfirmFirst ? buttons.reverse() : buttons}
            >
              <Text>{message}</Text>
            </Sheet>
          );
        },
        () => resolve(false),
      );
    });
  }

  function showMessage(title: string, message: string): void {
    overlays.open((close) => (
      <Sheet
        title={title}
        buttons={[<Button key="ok" label="OK" variant="primary" onPress={close} />]}
      >
        <Text>{message}</Text>
      </Sheet>
    ));
  }

  async function awaitWrite(write: Promise<unknown>): Promise<boolean> {
    try {
      await write;
      return true;
    } catch (error) {
      showMessage(
        'Could not save',
        error instanceof UserError ? error.message : WRITE_ERROR_MESSAGE,
      );
      return false;
    }
  }

  return { showConfirmation, showMessage, awaitWrite };
}

export function useDialogs(): Dialogs {
  const overlays = useOverlays();
  return useMemo(() => createDialogs(overlays), [overlays]);
}
