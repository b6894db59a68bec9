import type { KeyValueStorage } from '@/services/types';

type Operation = 'read' | 'write' | 'remove';

/** An in-memory `KeyValueStorage` with switches for faults and latency. */
export class MemoryStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  /** The key of every successful `setItem`, in order. */
  readonly writtenKeys: string[] = [];
  /** Operations in this set throw. */
  readonly failingOperations = new Set<Operation>();
  /** Restricts `failingOperations` to one key. */
  failingKey: string | null = null;
  latencyMs = 0;
  private lockTail: Promise<unknown> = Promise.resolve();
  private readonly listeners = new Set<(key: string | null) => void>();

  /** Stores each of `initialValues` as JSON. */
  constructor(initialValues: Record<string, unknown> = {}) {
    for (const [key, value] of Object.entries(initialValues)) {
      this.items.set(key, JSON.stringify(value));
    }
  }

  async getItem(key: string): Promise<string | null> {
    await this.startOperation('read', key);
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    await this.startOperation('write', key);
    this.items.set(key, value);
    this.writtenKeys.push(key);
  }

  async removeItem(key: string): Promise<void> {
    await this.startOperation('remove', key);
    this.items.delete(key);
  }

  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lockTail.then(task);
    this.lockTail = result.catch(() => undefined);
    return result;
  }

  subscribeToExternalChanges(listener: (key: string | null) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitExternalChange(key: string | null): void {
    for (const listener of this.listeners) listener(key);
  }

  /** Returns the parsed value of `key`, or null if it is absent. */
  readJson(key: string): unknown {
    return JSON.parse(this.items.get(key) ?? 'null');
  }

  readAllJson(): Record<string, unknown> {
    return Object.fromEntries([...this.items.keys()].map((key) => [key, this.readJson(key)]));
  }

  /** Resolves once no task holds the lock and none follows within a microtask drain. */
  async waitUntilIdle(): Promise<void> {
    let awaitedTail;
    while (awaitedTail !== this.lockTail) {
      awaitedTail = this.lockTail;
      await awaitedTail;
      for (let turn = 0; turn < 30; turn++) await Promise.resolve();
    }
  }

  /** Waits for `latencyMs`, then throws if `operation` is set to fail. */
  async startOperation(operation: Operation, key: string): Promise<void> {
    if (this.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, this.latencyMs));
    if (this.failingOperations.has(operation) && (this.failingKey ?? key) === key) {
      throw new Error(`injected ${operation} failure for key "${key}"`);
    }
  }
}
