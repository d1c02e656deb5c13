import type { KeyValueStorage } from '@/services/storage/deviceRows';

/** A device's storage, shared by its tabs. Like `localStorage`, it has a quota and tells other tabs of changes. */
export class FakeStorage {
  readonly rows = new Map<string, string>();
  quotaBytes = Infinity;
  private readonly watchers = new Set<(key: string) => void>();

  getUsedBytes() {
    return [...this.rows].reduce((sum, [key, value]) => sum + key.length + value.length, 0);
  }

  /** After `disconnect`, as after a crash, no further call has any effect. */
  connectTab(onChange: (key: string) => void): KeyValueStorage & { disconnect: () => void } {
    this.watchers.add(onChange);
    const setRow = (key: string, value?: string) => {
      if (!this.watchers.has(onChange) || this.rows.get(key) === value) return;
      if (value === undefined) this.rows.delete(key);
      else this.rows.set(key, value);
      for (const watcher of this.watchers) {
        if (watcher !== onChange) setTimeout(() => this.watchers.has(watcher) && watcher(key), 1);
      }
    };
    return {
      getItem: async (key) => this.rows.get(key) ?? null,
      setItem: async (key, value) => {
        const addedBytes = value.length - (this.rows.get(key)?.length ?? -key.length);
        if (this.getUsedBytes() + addedBytes > this.quotaBytes)
          throw new Error('QuotaExceededError');
        setRow(key, value);
      },
      removeItem: async (key) => setRow(key),
      getAllKeys: async () => [...this.rows.keys()],
      multiGet: async (keys) => keys.map((key) => [key, this.rows.get(key) ?? null]),
      multiRemove: async (keys) => keys.forEach((key) => setRow(key)),
      disconnect: () => void this.watchers.delete(onChange),
    };
  }
}
