/** The stand-ins that need the browser. */
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import type { DateTimePickerProps } from '@/services/dateTimePicker';
import type { Services } from '@/services/services';

import { device } from './previewDevice';
import { PHONE_SIZES, usePreviewSettings } from './previewSettings';

function BrowserDateTimePicker({ mode, value, onChange }: DateTimePickerProps): ReactElement {
  return (
    <input
      className="picker"
      aria-label={`Choose ${mode}`}
      type={mode}
      max={mode === 'date' ? '9999-12-31' : undefined}
      defaultValue={value}
      onChange={({ target }) => target.value && target.validity.valid && onChange(target.value)}
    />
  );
}

function PhoneSafeAreaProvider({ children }: PropsWithChildren): ReactElement {
  const size = PHONE_SIZES[usePreviewSettings((settings) => settings.phoneSize)];
  const frame = useMemo(() => ({ x: 0, y: 0, width: size.width, height: size.height }), [size]);
  const insets = useMemo(() => ({ top: size.top, bottom: size.bottom, left: 0, right: 0 }), [size]);
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

export const previewServices: Services = {
  ...device,
  screenReader: { announce: () => {}, focus: (view) => view.focus() },
  DateTimePicker: BrowserDateTimePicker,
  SafeAreaProvider: PhoneSafeAreaProvider,
};
