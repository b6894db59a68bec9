/**
 * Chromium caches `localStorage` per tab, and a write can reach another tab after the lock does.
 * Each write therefore holds a second lock whose name carries a hash of the value. Lock state is
 * consistent across tabs, so the next operation on that key can wait until its cache matches.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from './types';

const LOCK_NAME = 'tumblewick-storage';
/** Bounds the wait when something other than the app changed the key. */
const WRITE_MARKER_LIFETIME_MS = 3000;
const POLL_INTERVAL_MS = 5;

/** Browsers omit Web Locks on plain-HTTP origins, such as the dev server on a LAN address. */
const locks = isSecureContext ? navigator.locks : null;

function waitForDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

function hashText(text: string | null): number {
  let hash = 0;
  for (let index = 0; text && index < text.length; index++) {
    hash = (Math.imul(hash, 31) + text.charCodeAt(index)) | 0;
  }
  return hash;
}

/** Per key, the hash of the last value that this tab wrote or waited for. */
const seenHashes = new Map<string, number>();

/** Waits until this tab sees the latest write of `key`. Returns that write's sequence number. */
async function waitForLatestWrite(key: string): Promise<number> {
  const latestWrite = (await locks?.query())?.held
    ?.map(({ name = '' }) => name.split(':'))
    .filter(([prefix, markerKey]) => prefix === LOCK_NAME && markerKey === key)
    .map(([, , ...numbers]) => numbers.map(Number))
    .sort(([left], [right]) => left - right)
    .at(-1);
  if (!latestWrite) return 0;
  const [sequenceNumber, hash] = latestWrite;
  const deadline = performance.now() + WRITE_MARKER_LIFETIME_MS;
  while (seenHashes.get(key) !== hash && performance.now() < deadline) {
    seenHashes.set(key, hashText(await AsyncStorage.getItem(key)));
    if (seenHashes.get(key) !== hash) await waitForDelay(POLL_INTERVAL_MS);
  }
  return sequenceNumber;
}

/** A null `text` removes the key. */
async function writeItem(key: string, text: string | null): Promise<void> {
  const sequenceNumber = (await waitForLatestWrite(key)) + 1;
  await (text === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, text));
  if (!locks) return;
  const hash = hashText(text);
  seenHashes.set(key, hash);
  const markerName = [LOCK_NAME, key, sequenceNumber, hash].join(':');
  await new Promise<void>((resolve, reject) => {
    const holdMarker = () => {
      resolve();
      return waitForDelay(WRITE_MARKER_LIFETIME_MS);
    };
    locks.request(markerName, holdMarker).catch(reject);
  });
}

export const storage = {
  async getItem(key) {
    await waitForLatestWrite(key);
    return AsyncStorage.getItem(key);
  },
  setItem: writeItem,
  removeItem: (key) => writeItem(key, null),
  runExclusive: (task) => (locks ? locks.request(LOCK_NAME, task) : task()),

  subscribeToExternalChanges(listener) {
    const handleStorageEvent = (event: StorageEvent) => listener(event.key);
    window.addEventListener('storage', handleStorageEvent);
    return () => window.removeEventListener('storage', handleStorageEvent);
  },
} satisfies KeyValueStorage;
