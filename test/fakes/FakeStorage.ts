import type { KeyValueStorage } from '@/services/storage';

export type StringMap = Pick<Map<string, string>, 'get' | 'keys'> & {
  set(key: string, value: string): unknown;
  delete(key: string): unknown;
};

export class FakeStorage implements KeyValueStorage {
  failsReads = false;
  blocksReads = false;
  /** The number of writes that still succeed. Every later one rejects. */
  remainingWrites = Infinity;
  /** Rejects this many writes, then succeeds again. */
  pendingFailureCount = 0;
  /** Keeps the value of a rejected write, as the iOS cache does. */
  cachesFailedWrites = false;
  writeDelayMs = 0;
  /** The key of each attempted write or removal, in order. */
  readonly writtenKeys: string[] = [];

  constructor(readonly values: StringMap = new Map()) {}

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    if (this.blocksReads) await new Promise(() => {});
    if (this.failsReads) throw new Error('Simulated read failure.');
    return keys.map((key) => [key, this.values.get(key) ?? null]);
  }

  setItem(key: string, value: string): Promise<void> {
    return this.write([key], () => this.values.set(key, value));
  }

  multiRemove(keys: readonly string[]): Promise<void> {
    return this.write(keys, () => keys.forEach((key) => this.values.delete(key)));
  }

  private async write(keys: readonly string[], applyWrite: () => void): Promise<void> {
    this.writtenKeys.push(...keys);
    if (this.writeDelayMs > 0)
      await new Promise((resolve) => setTimeout(resolve, this.writeDelayMs));
    const fails = this.pendingFailureCount > 0 || this.remainingWrites <= 0;
    if (!fails || this.cachesFailedWrites) applyWrite();
    if (fails) {
      this.pendingFailureCount = Math.max(this.pendingFailureCount - 1, 0);
      throw new Error(`Simulated write failure for keys ${keys.join(', ')}.`);
    }
    this.remainingWrites--;
  }
}
