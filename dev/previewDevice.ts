/** The test fakes, backed by localStorage and driven by the preview's settings. */
import type { Position } from '@/domain/place';
import { KEY_PREFIX } from '@/stores/storageFormat';
import { createFakeDevice } from '@/test/fakes/createFakeDevice';
import { GREENWICH } from '@/test/fakes/FakeLocator';
import { FakeStorage, type StringMap } from '@/test/fakes/FakeStorage';

import { usePreviewSettings, type PreviewSettings } from './previewSettings';

const POSITIONS: Record<PreviewSettings['position'], Position | null> = {
  precise: GREENWICH,
  imprecise: { ...GREENWICH, accuracyM: 340 },
  'no answer': null,
};

const localValues: StringMap = {
  get: (key) => localStorage.getItem(key) ?? undefined,
  set: (key, value) => localStorage.setItem(key, value),
  delete: (key) => localStorage.removeItem(key),
  keys: () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(KEY_PREFIX))
      .values(),
};

export const device = createFakeDevice(new FakeStorage(localValues));

function applySettings(settings: PreviewSettings): void {
  const { clock, storage, notifier, geofence, locator, lifecycle } = device;
  clock.offsetMs = settings.clockOffsetMs;
  clock.timeZone = settings.timeZone;
  clock.is24Hour = settings.clockFormat === '24-hour';
  storage.failsReads = settings.storage === 'reads fail';
  storage.blocksReads = settings.storage === 'reads hang';
  storage.remainingWrites = settings.storage === 'writes fail' ? 0 : Infinity;
  notifier.isGranted = notifier.grantsPermission = settings.notifications === 'granted';
  notifier.allowsExactAlarms = settings.exactAlarms === 'granted';
  notifier.failsScheduling = geofence.failsRegistration = settings.scheduling === 'failing';
  locator.permission =
    settings.locationPermission === 'ask' ? 'denied' : settings.locationPermission;
  locator.answer = settings.locationPermission === 'ask' ? 'always' : settings.locationPermission;
  locator.isOn = settings.locationServices === 'on';
  locator.position = POSITIONS[settings.position];

  notifier.deliverDueNotifications();
  // On a phone, the user changes these outside the app and then returns to it.
  lifecycle.setForeground(true);
}

/** Copies into the settings what the app was granted through a prompt. */
export function recordGrantedPermissions(): void {
  const { locationPermission, exactAlarms } = usePreviewSettings.getState();
  if (locationPermission === 'ask' && device.locator.permission === 'always') {
    usePreviewSettings.setState({ locationPermission: 'always' });
  }
  if (exactAlarms === 'denied' && device.notifier.allowsExactAlarms) {
    usePreviewSettings.setState({ exactAlarms: 'granted' });
  }
}

applySettings(usePreviewSettings.getState());
usePreviewSettings.subscribe(applySettings);
