import { useState, type ComponentProps, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '@/app/AppContext';
import { useDialogs } from '@/app/overlay/useDialogs';
import { ListRow } from '@/components/common/ListRow';
import { useColors } from '@/components/theme';
import type { DateTimePickerProps } from '@/services/dateTimePicker';

interface DateTimeRowProps
  extends
    Pick<DateTimePickerProps, 'mode' | 'value' | 'onChange'>,
    Pick<ComponentProps<typeof ListRow>, 'glyph' | 'title'> {
  formattedValue: string;
}

/** A row that shows a date or time, and opens the platform's picker for it. */
export function DateTimeRow({
  glyph,
  title,
  formattedValue,
  ...pickerProps
}: DateTimeRowProps): ReactElement {
  const colors = useColors();
  const { DateTimePicker } = useServices();
  const { showMessage } = useDialogs();
  const [isOpen, setIsOpen] = useState(false);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  function handleError(): void {
    setIsOpen(false);
    showMessage('Could not open the picker', 'Nothing has changed. Try again.');
  }

  return (
    <>
      <ListRow
        glyph={glyph}
        title={title}
        value={formattedValue}
        isExpanded={isOpen}
        onPress={togglePicker}
      />
      {isOpen && (
        <DateTimePicker
          accentColor={colors.primary}
          onClose={() => setIsOpen(false)}
          onError={handleError}
          {...pickerProps}
        />
      )}
    </>
  );
}
