import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { LocationPermission } from '@/domain/reminderAccess';

export const PHONE_SIZES = {
  '320 × 568': { width: 320, height: 568, top: 20, bottom: 0 },
  '390 × 844': { width: 390, height: 844, top: 47, bottom: 34 },
  '430 × 932': { width: 430, height: 932, top: 59, bottom: 34 },
};

/** The state of the simulated phone. It survives a reload, as a phone survives a restart. */
export interface PreviewSettings {
  phoneSize: keyof typeof PHONE_SIZES;
  textSize: '100%' | '200%';
  clockOffsetMs: number;
  timeZone: string;
  clockFormat: '24-hour' | '12-hour';
  storage: 'working' | 'writes fail' | 'reads fail' | 'reads hang';
  notifications: 'granted' | 'denied';
  exactAlarms: 'granted' | 'denied';
  scheduling: 'working' | 'failing';
  /** "ask" starts denied and grants each request. */
  locationPermission: LocationPermission | 'ask';
  locationServices: 'on' | 'off';
  position: 'precise' | 'imprecise' | 'no answer';
}

export const usePreviewSettings = create<PreviewSettings>()(
  persist(
    (): PreviewSettings => ({
      phoneSize: '390 × 844',
      textSize: '100%',
      clockOffsetMs: 0,
      timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
      clockFormat: '24-hour',
      storage: 'working',
      notifications: 'granted',
      exactAlarms: 'granted',
      scheduling: 'working',
      locationPermission: 'ask',
      locationServices: 'on',
      position: 'precise',
    }),
    { name: 'preview/settings' },
  ),
);
