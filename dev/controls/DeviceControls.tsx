import type { ReactElement } from 'react';

import { device } from '@/dev/previewDevice';
import { replaceData, restartApp, usePreviewProcess } from '@/dev/previewProcess';
import { usePreviewSettings } from '@/dev/previewSettings';
import { createLongTextData, createSampleData } from '@/dev/sampleData';
import { MAX_ITEM_COUNT } from '@/domain/item';
import type { LocalDateTime } from '@/domain/dates';
import { toLocalDateTime, toTimestamp } from '@/domain/timeZones';
import { KEYS } from '@/stores/storageFormat';
import { generateSeed } from '@/test/generateData';

import { Group, SettingSelect } from './fields';

const TIME_ZONES = [
  ...new Set([device.clock.timeZone, 'UTC', ...Intl.supportedValuesOf('timeZone')]),
];

function readClock(): LocalDateTime {
  return toLocalDateTime(device.clock.getTimestamp(), device.clock.timeZone);
}

function setDateTime(inputValue: string): void {
  const [date, time] = inputValue.split('T');
  if (!date || !time) return;
  const timestamp = toTimestamp({ date, time }, device.clock.timeZone);
  usePreviewSettings.setState({ clockOffsetMs: timestamp - Date.now() });
}

function damageItems(): void {
  device.storage.values.set(
    KEYS.items,
    device.storage.values.get(KEYS.items)?.replace('"slot"', '"slit"') ?? '{',
  );
  restartApp();
}

/** An invalid date makes the checklist throw. The clock is valid again once that has rendered. */
function causeRenderError(): void {
  const { clockStore } = usePreviewProcess.getState().stores;
  clockStore.setState({ date: 'invalid' });
  setTimeout(clockStore.getState().refresh);
}

/** The app reads storage only at launch, so a change that affects reads needs a restart. */
function restartIfReadsChanged(): void {
  const { status } = usePreviewProcess.getState().stores.dataStore.getState();
  if (status !== 'ready' || device.storage.failsReads || device.storage.blocksReads) restartApp();
}

export function DeviceControls(): ReactElement {
  const timeZone = usePreviewSettings((settings) => settings.timeZone);
  const { date, time } = readClock();
  return (
    <>
      <Group title="Data">
        <button onClick={() => replaceData(createSampleData(readClock().date))}>
          Load sample data
        </button>
        <button onClick={() => replaceData(createLongTextData(readClock().date))}>
          Load long titles
        </button>
        <button
          onClick={() =>
            replaceData(generateSeed({ itemCount: MAX_ITEM_COUNT, today: readClock().date }))
          }
        >
          Load 1,000 items
        </button>
        <button onClick={() => replaceData({})}>Start empty</button>
        <button onClick={damageItems}>Damage stored data</button>
        <button onClick={causeRenderError}>Cause a render error</button>
        <button onClick={restartApp}>Restart app</button>
        <SettingSelect
          label="Storage"
          name="storage"
          options={['working', 'writes fail', 'reads fail', 'reads hang']}
          afterChange={restartIfReadsChanged}
        />
      </Group>
      <Group title="Phone">
        <label>
          Date and time
          <input
            key={timeZone}
            type="datetime-local"
            min="1970-01-01T00:00"
            max="9999-01-01T00:00"
            defaultValue={`${date}T${time}`}
            onChange={({ target }) => target.validity.valid && setDateTime(target.value)}
          />
        </label>
        <SettingSelect label="Time zone" name="timeZone" options={TIME_ZONES} />
        <SettingSelect label="Clock" name="clockFormat" options={['24-hour', '12-hour']} />
        <SettingSelect
          label="Screen"
          name="phoneSize"
          options={['320 × 568', '390 × 844', '430 × 932']}
        />
        <SettingSelect
          label="Text size"
          name="textSize"
          options={['100%', '200%']}
          afterChange={() => location.reload()}
        />
      </Group>
    </>
  );
}
