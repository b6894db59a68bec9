import type { KeyValueStorage } from '@/services/types';

export type StorageQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Serializes all storage tasks, in call order and under the cross-tab lock. */
export function createStorageQueue(storage: KeyValueStorage): StorageQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(() => storage.runExclusive(task));
    tail = result.catch(() => undefined);
    return result;
  };
}
