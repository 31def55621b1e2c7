import type { PropsWithChildren, ReactElement } from 'react';

import { usePreviewSettings, type PreviewSettings } from '@/dev/previewSettings';

export function Group({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface SettingSelectProps<Name extends keyof PreviewSettings> {
  label: string;
  name: Name;
  options: readonly (PreviewSettings[Name] & string)[];
  afterChange?: () => void;
}

export function SettingSelect<Name extends keyof PreviewSettings>({
  label,
  name,
  options,
  afterChange,
}: SettingSelectProps<Name>): ReactElement {
  const value = usePreviewSettings((settings) => settings[name]);
  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={value}
        onChange={({ target }) => {
          usePreviewSettings.setState({ [name]: target.value });
          afterChange?.();
        }}
      >
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
