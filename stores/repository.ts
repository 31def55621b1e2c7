import type { KeyValueStorage } from '@/services/storage';

import type { AppData } from './appData';
import { assertCountLimits, assertSizeLimit } from './limits';
import {
  decodeAppData,
  encodeValue,
  KEY_PREFIX,
  KEYS,
  RECOVERY_KEY_PREFIX,
  splitByKey,
} from './storageFormat';

/** The only reader and writer of storage. The data store calls one method at a time. */
export interface Repository {
  /** Copies each damaged value to a recovery key, then replaces it with its valid part. */
  load(): Promise<AppData>;
  /** Writes the keys whose values differ by identity. On failure, restores `previous`. */
  save(previous: AppData, next: AppData): Promise<void>;
  /** Removes every key, recovery keys included. On failure, restores `previous`. */
  clear(previous: AppData): Promise<void>;
}

export function createRepository(storage: KeyValueStorage, createId: () => string): Repository {
  async function listKeys(): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  }

  async function readTexts(): Promise<Map<string, string>> {
    const keys = (await listKeys()).filter((key) => !key.startsWith(RECOVERY_KEY_PREFIX));
    const textsByKey = new Map<string, string>();
    for (const [key, text] of await storage.multiGet(keys)) {
      if (text !== null) textsByKey.set(key, text);
    }
    return textsByKey;
  }

  function encodeKeys(keys: readonly string[], data: AppData): [string, string | null][] {
    const values = splitByKey(data);
    return keys.map((key) => [key, values.has(key) ? encodeValue(values.get(key)) : null]);
  }

  function writeText(key: string, text: string | null): Promise<void> {
    return text === null ? storage.multiRemove([key]) : storage.setItem(key, text);
  }

  /** iOS caches a value even when its write fails. Rewriting `previous` resets that cache. */
  async function restoreKeys(keys: readonly string[], previous: AppData): Promise<void> {
    await Promise.allSettled(encodeKeys(keys, previous).map(([key, text]) => writeText(key, text)));
  }

  return {
    async load() {
      const { data, damagedTexts } = decodeAppData(await readTexts());
      if (damagedTexts.size === 0) return data;

      for (const [key, text] of damagedTexts) {
        await storage.setItem(`${RECOVERY_KEY_PREFIX}${createId()}/${key}`, text);
      }
      const repaired = { ...data, hasUnreportedDamage: true };
      const repairedKeys = [KEYS.hasUnreportedDamage, ...damagedTexts.keys()];
      for (const [key, text] of encodeKeys(repairedKeys, repaired)) await writeText(key, text);
      return repaired;
    },

    async save(previous, next) {
      assertCountLimits(previous, next);
      const previousValues = splitByKey(previous);
      const nextValues = splitByKey(next);
      const changedKeys = [...new Set([...nextValues.keys(), ...previousValues.keys()])].filter(
        (key) => previousValues.get(key) !== nextValues.get(key),
      );
      const writes = encodeKeys(changedKeys, next);
      for (const [, text] of writes) assertSizeLimit(text ?? '');

      try {
        for (const [key, text] of writes) await writeText(key, text);
      } catch (error) {
        await restoreKeys(changedKeys, previous);
        throw error;
      }
    },

    async clear(previous) {
      const keys = await listKeys();
      if (keys.length === 0) return;
      try {
        await storage.multiRemove(keys);
      } catch (error) {
        await restoreKeys([...splitByKey(previous).keys()], previous);
        throw error;
      }
    },
  };
}
