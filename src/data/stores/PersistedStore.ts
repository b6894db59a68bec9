import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/types';

import { parseJson } from '../repositories/guards';
import type { Repository } from '../repositories/repository';
import type { StorageQueue } from './storageQueue';

/**
 * A change to a stored value. It must be pure and idempotent: it is applied to the displayed value
 * at once, and again to the freshly read value on every attempt to write.
 */
export type Mutation<Value> = (value: Value) => Value;

export interface PersistenceContext {
  storage: KeyValueStorage;
  enqueueTask: StorageQueue;
  /** Receives a message for the user. */
  onFailure: (message: string) => void;
}

/**
 * One storage key. The displayed value is the stored value with the pending mutations applied. A
 * mutation stays pending until a read-modify-write that includes it succeeds.
 */
export class PersistedStore<Value> {
  readonly state: StoreApi<Value>;
  /** False until a read succeeds: the displayed value is then based on the default. */
  hasBeenRead = false;
  private storedText: string | null = null;
  private storedValue: Value;
  private pendingMutations: Mutation<Value>[] = [];
  private pendingRemovalCount = 0;
  /** The queued write that has not started; later mutations join it. */
  private queuedWrite: Promise<void> | null = null;

  constructor(
    readonly repository: Repository<Value>,
    private readonly context: PersistenceContext,
  ) {
    this.storedValue = repository.defaultValue;
    this.state = createStore(() => repository.defaultValue);
  }

  getValue(): Value {
    return this.state.getState();
  }

  /** Reads the key. A read that throws leaves the displayed value unchanged. */
  loadValue(): Promise<boolean> {
    const read = this.context.enqueueTask(() => this.readStoredValue());
    return this.settleTask(read, `Couldn't load your ${this.repository.displayName}.`);
  }

  /** Resolves to whether the write succeeded. A failed mutation is retried with the next write. */
  updateValue(mutation: Mutation<Value>, failureMessage?: string): Promise<boolean> {
    const mutations = this.pendingMutations;
    mutations.push(mutation);
    this.state.setState(mutation(this.getValue()), true);
    this.queuedWrite ??= this.enqueueWrite(mutations);
    const message = failureMessage ?? `Couldn't save your ${this.repository.displayName}.`;
    return this.settleTask(this.queuedWrite, message);
  }

  /** Removes the key without reading it. If that fails, the stored value is displayed again. */
  removeValue(): Promise<boolean> {
    // Empties the list that queued writes hold, and gives later mutations a list of their own.
    this.pendingMutations.length = 0;
    this.pendingMutations = [];
    this.queuedWrite = null;
    this.pendingRemovalCount++;
    this.publishValue();
    const removal = this.context
      .enqueueTask(async () => {
        await this.context.storage.removeItem(this.repository.key);
        this.storedText = null;
        this.storedValue = this.repository.defaultValue;
      })
      .finally(() => {
        this.pendingRemovalCount--;
        this.publishValue();
      });
    return this.settleTask(removal, `Couldn't delete your ${this.repository.displayName}.`);
  }

  private enqueueWrite(mutations: Mutation<Value>[]): Promise<void> {
    const releaseQueuedWrite = () => {
      if (this.queuedWrite === write) this.queuedWrite = null;
    };
    const write: Promise<void> = this.context
      .enqueueTask(() => {
        releaseQueuedWrite();
        return this.writeMutations(mutations);
      })
      // The task never starts if the lock is refused.
      .finally(releaseQueuedWrite);
    return write;
  }

  private async writeMutations(mutations: Mutation<Value>[]): Promise<void> {
    await this.readStoredValue();
    const mutationCount = mutations.length;
    if (mutationCount === 0) return;
    const value = applyMutations(this.storedValue, mutations);
    const text = JSON.stringify(value);
    await this.context.storage.setItem(this.repository.key, text);
    this.storedText = text;
    mutations.splice(0, mutationCount);
    this.storedValue = value;
  }

  private async readStoredValue(): Promise<void> {
    const text = await this.context.storage.getItem(this.repository.key);
    this.hasBeenRead = true;
    if (text === this.storedText) return;
    this.storedText = text;
    this.storedValue = text === null ? this.repository.defaultValue : this.decodeText(text);
    this.publishValue();
  }

  private decodeText(text: string): Value {
    const { decode, defaultValue, displayName } = this.repository;
    const value = decode(parseJson(text));
    if (value === null) this.context.onFailure(`Couldn't read your ${displayName}: damaged data.`);
    return value ?? defaultValue;
  }

  private publishValue(): void {
    const base = this.pendingRemovalCount > 0 ? this.repository.defaultValue : this.storedValue;
    this.state.setState(applyMutations(base, this.pendingMutations), true);
  }

  private async settleTask(task: Promise<void>, failureMessage: string): Promise<boolean> {
    try {
      await task;
      return true;
    } catch {
      this.context.onFailure(failureMessage);
      return false;
    }
  }
}

function applyMutations<Value>(value: Value, mutations: readonly Mutation<Value>[]): Value {
  return mutations.reduce((current, mutation) => mutation(current), value);
}
