import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/types';

import { parseJson } from '../repositories/guards';
import { exceedsRowLimit, MAX_ROW_BYTE_COUNT, type Repository } from '../repositories/repository';
import type { StorageQueue } from './storageQueue';

/**
 * A change to a stored value. It must be pure and idempotent: it is applied to the displayed value
 * at once, and again to the freshly read value on every attempt to write.
 */
export type Mutation<Value> = (value: Value) => Value;

interface PendingChange<Value> {
  mutation: Mutation<Value>;
  /** True when a queued `removeItem` stores this change instead of a write. */
  isRemoval: boolean;
}

export interface PersistenceContext {
  storage: KeyValueStorage;
  enqueueTask: StorageQueue;
  /** Receives a message for the user. */
  onFailure: (message: string) => void;
}

/**
 * One storage key. The displayed value is the stored value with the pending changes applied. Each
 * public operation resolves to whether it succeeded, and reports a failure through `onFailure`.
 */
export class PersistedStore<Value> {
  readonly state: StoreApi<Value>;
  /** False while the stored value is unknown: the displayed value is then based on the default. */
  hasBeenRead = false;
  private storedText: string | null = null;
  private storedValue: Value;
  /** Oldest first. */
  private readonly pendingChanges: PendingChange<Value>[] = [];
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

  /** The value of an absent key. Call it outside a mutation, since it can draw a new id. */
  createDefaultValue(): Value {
    return this.repository.defaultValue;
  }

  /** Reads the key. A read that throws leaves the displayed value unchanged. */
  loadValue(): Promise<boolean> {
    const read = this.context.enqueueTask(() => this.readStoredValue());
    return this.settleTask(read, `Couldn't load your ${this.repository.displayName}.`);
  }

  /** Displays `mutation` at once. If its write fails, it is retried with the next write. */
  updateValue(mutation: Mutation<Value>, failureMessage?: string): Promise<boolean> {
    this.pendingChanges.push({ mutation, isRemoval: false });
    const write = (this.queuedWrite ??= this.enqueueWrite());
    this.state.setState(mutation(this.getValue()), true);
    return this.settleTask(write, failureMessage);
  }

  /**
   * Displays `mutation` only once it is stored, and discards it if it throws or its write fails. A
   * change that exceeds the storage quota therefore cannot make every later write fail.
   */
  commitValue(mutation: Mutation<Value>): Promise<boolean> {
    const write = this.context.enqueueTask(async () => {
      await this.writePendingChanges(mutation);
      this.publishValue();
    });
    return this.settleTask(write);
  }

  /** Removes the key without reading it. If that fails, the previous value is displayed again. */
  removeValue(): Promise<boolean> {
    const { key, defaultValue, displayName } = this.repository;
    const change = { mutation: () => defaultValue, isRemoval: true };
    const removal = this.context
      .enqueueTask(async () => {
        await this.context.storage.removeItem(key);
        this.setStoredValue(null, defaultValue);
        this.pendingChanges.splice(0, this.pendingChanges.indexOf(change));
      })
      .finally(() => {
        this.pendingChanges.splice(this.pendingChanges.indexOf(change), 1);
        this.publishValue();
      });
    this.pendingChanges.push(change);
    this.queuedWrite = null;
    this.state.setState(defaultValue, true);
    return this.settleTask(removal, `Couldn't delete your ${displayName}.`);
  }

  private enqueueWrite(): Promise<void> {
    const releaseQueuedWrite = () => {
      if (this.queuedWrite === write) this.queuedWrite = null;
    };
    const write: Promise<void> = this.context
      .enqueueTask(() => {
        releaseQueuedWrite();
        return this.writePendingChanges();
      })
      // The task never starts if the lock is refused.
      .finally(releaseQueuedWrite);
    return write;
  }

  /** One read-modify-write of the changes that precede the first pending removal. */
  private async writePendingChanges(finalMutation?: Mutation<Value>): Promise<void> {
    const { key } = this.repository;
    await this.readStoredValue();
    const removalIndex = this.pendingChanges.findIndex((change) => change.isRemoval);
    const changes = this.pendingChanges.slice(0, removalIndex < 0 ? undefined : removalIndex);
    if (changes.length === 0 && !finalMutation) return;

    const changedValue = applyChanges(this.storedValue, changes);
    const value = finalMutation ? finalMutation(changedValue) : changedValue;
    const text = JSON.stringify(value);
    if (exceedsRowLimit(text)) {
      throw new RangeError(`the value of key "${key}" exceeds ${MAX_ROW_BYTE_COUNT} bytes`);
    }
    await this.context.storage.setItem(key, text);
    this.setStoredValue(text, value);
    this.pendingChanges.splice(0, changes.length);
  }

  private async readStoredValue(): Promise<void> {
    const text = await this.context.storage.getItem(this.repository.key);
    if (this.hasBeenRead && text === this.storedText) return;
    this.setStoredValue(text, text === null ? this.repository.defaultValue : this.decodeText(text));
    this.publishValue();
  }

  private decodeText(text: string): Value {
    const { decode, defaultValue, displayName } = this.repository;
    const value = decode(parseJson(text));
    if (value === null) this.context.onFailure(`Couldn't read your ${displayName}: damaged data.`);
    return value ?? defaultValue;
  }

  private setStoredValue(text: string | null, value: Value): void {
    this.hasBeenRead = true;
    this.storedText = text;
    this.storedValue = value;
  }

  private publishValue(): void {
    this.state.setState(applyChanges(this.storedValue, this.pendingChanges), true);
  }

  private async settleTask(
    task: Promise<void>,
    failureMessage = `Couldn't save your ${this.repository.displayName}.`,
  ): Promise<boolean> {
    try {
      await task;
      return true;
    } catch {
      this.context.onFailure(failureMessage);
      return false;
    }
  }
}

function applyChanges<Value>(value: Value, changes: readonly PendingChange<Value>[]): Value {
  return changes.reduce((current, { mutation }) => mutation(current), value);
}
