import './preview.css';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/app/App';

import { DeviceControls } from './controls/DeviceControls';
import { ReminderControls } from './controls/ReminderControls';
import { ShortcutControls } from './controls/ShortcutControls';
import { device } from './previewDevice';
import { usePreviewProcess } from './previewProcess';
import { PHONE_SIZES, usePreviewSettings } from './previewSettings';
import { previewServices } from './standIns';
import { applyTextScale } from './textScale';

function Preview(): ReactElement {
  const { id, stores } = usePreviewProcess();
  const { width, height } = PHONE_SIZES[usePreviewSettings((settings) => settings.phoneSize)];
  return (
    <div className="preview">
      <main className="phone" style={{ width, height }}>
        <App key={id} services={previewServices} stores={stores} />
      </main>
      <aside className="controls" aria-label="Preview controls">
        <DeviceControls />
        <ReminderControls />
        <ShortcutControls />
      </aside>
    </div>
  );
}

if (usePreviewSettings.getState().textSize === '200%') applyTextScale(2);

// Escape stands in for Android's back button.
addEventListener('keydown', ({ key }) => key === 'Escape' && device.backButton.pressButton());

registerRootComponent(Preview);
