/** The app's process: its stores and background work, which a restart replaces. */
import { create } from 'zustand';

import { startSync } from '@/services/sync/startSync';
import type { Unsubscribe } from '@/services/unsubscribe';
import { createStores, type Stores } from '@/stores/stores';
import { seedStorage, type Seed } from '@/test/builders';

import { device, recordGrantedPermissions } from './previewDevice';
import { previewServices } from './standIns';

interface PreviewProcess {
  id: string;
  stores: Stores;
  stop: Unsubscribe;
}

function startProcess(): PreviewProcess {
  const stores = createStores(previewServices);
  stores.reminderStore.subscribe(recordGrantedPermissions);
  return { id: device.createId(), stores, stop: startSync(previewServices, stores) };
}

export const usePreviewProcess = create<PreviewProcess>(startProcess);

export function restartApp(): void {
  usePreviewProcess.getState().stop();
  usePreviewProcess.setState(startProcess());
}

export function replaceData(seed: Seed): void {
  seedStorage(device.storage, seed);
  restartApp();
}
