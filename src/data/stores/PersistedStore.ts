import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/types';

import type { Repository } from '../repositories/repository';
import type { StorageQueue } from './storageQueue';
import { StorageRow } from './StorageRow';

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
  createId: () => string;
  /** Runs after each write or removal that the user caused, whether or not it succeeded. */
  onWriteSettled: (key: string) => void;
  /** Receives a message for the user. */
  onFailure: (message: string) => void;
}

/**
 * One storage key. The displayed value is the stored value with the pending changes applied. Each
 * public operation resolves to whether it succeeded, and reports a failure through `onFailure`.
 */
export class PersistedStore<Value> {
  readonly state: StoreApi<Value>;
  readonly row: StorageRow<Value>;
  private storedValue: Value;
  /** Kept between reads, because pending changes can refer to an id in it. */
  private defaultValue: Value;
  /** Oldest first. */
  private readonly pendingChanges: PendingChange<Value>[] = [];
  /** The queued write that has not started; later mutations join it. */
  private queuedWrite: Promise<void> | null = null;
  private hasFailedWrite = false;

  constructor(
    readonly repository: Repository<Value>,
    private readonly context: PersistenceContext,
  ) {
    this.row = new StorageRow(repository, context.storage);
    this.defaultValue = this.createDefaultValue();
    this.storedValue = this.defaultValue;
    this.state = createStore(() => this.defaultValue);
  }

  /** False while the stored value is unknown: the displayed value is then based on the default. */
  get hasBeenRead(): boolean {
    return this.row.hasBeenRead;
  }

  getValue(): Value {
    return this.state.getState();
  }

  /** The value of an absent key. Call it outside a mutation, since it can draw a new id. */
  createDefaultValue(): Value {
    return this.repository.createDefaultValue(this.context.createId);
  }

  /** Reads the key. A read that throws leaves the displayed value unchanged. */
  loadValue(): Promise<boolean> {
    const read = this.context.enqueueTask(() => this.readStoredValue());
    return this.settleTask(read, `Couldn't load your ${this.repository.displayName}.`);
  }

  /** Reads the recovery key, which start-up does not need, into `row.unreadableData`. */
  loadRecoveredText(): Promise<boolean> {
    return this.settleTask(this.context.enqueueTask(() => this.row.readRecoveredText()));
  }

  /** Displays `mutation` at once. If its write fails, it stays pending for the next write. */
  updateValue(mutation: Mutation<Value>, failureMessage?: string): Promise<boolean> {
    this.pendingChanges.push({ mutation, isRemoval: false });
    const write = (this.queuedWrite ??= this.enqueueWrite());
    this.state.setState(mutation(this.getValue()), true);
    return this.settleWrite(write, failureMessage);
  }

  /** Writes the changes that a failed write left pending. A repeated failure is not reported. */
  retryWrite(): void {
    if (this.hasFailedWrite) void this.settleTask((this.queuedWrite ??= this.enqueueWrite()));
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
    return this.settleWrite(write);
  }

  /** Removes the key without reading it. If that fails, the previous value is displayed again. */
  removeValue(): Promise<boolean> {
    const defaultValue = this.createDefaultValue();
    const change = { mutation: () => defaultValue, isRemoval: true };
    const removal = this.context
      .enqueueTask(async () => {
        await this.row.removeKeys();
        this.defaultValue = defaultValue;
        this.storedValue = defaultValue;
        this.pendingChanges.splice(0, this.pendingChanges.indexOf(change));
      })
      .finally(() => {
        this.pendingChanges.splice(this.pendingChanges.indexOf(change), 1);
        this.publishValue();
      });
    this.pendingChanges.push(change);
    this.queuedWrite = null;
    this.state.setState(defaultValue, true);
    return this.settleWrite(removal, `Couldn't delete your ${this.repository.displayName}.`);
  }

  private enqueueWrite(): Promise<void> {
    const releaseQueuedWrite = () => {
      if (this.queuedWrite === write) this.queuedWrite = null;
    };
    const write: Promise<void> = this.context
      .enqueueTask(() => {
        releaseQueuedWrite();
        this.hasFailedWrite = false;
        return this.writePendingChanges();
      })
      .catch((error: unknown) => {
        this.hasFailedWrite = true;
        throw error;
      })
      // The task never starts if the lock is refused.
      .finally(releaseQueuedWrite);
    return write;
  }

  /** One read-modify-write of the changes that precede the first pending removal. */
  private async writePendingChanges(finalMutation?: Mutation<Value>): Promise<void> {
    await this.readStoredValue();
    const removalIndex = this.pendingChanges.findIndex((change) => change.isRemoval);
    const changes = this.pendingChanges.slice(0, removalIndex < 0 ? undefined : removalIndex);
    if (changes.length === 0 && !finalMutation) return;

    const changedValue = applyChanges(this.storedValue, changes);
    const value = finalMutation ? finalMutation(changedValue) : changedValue;
    this.storedValue = await this.row.writeValue(value);
    this.pendingChanges.splice(0, changes.length);
    if (this.storedValue !== value) this.publishValue();
  }

  private async readStoredValue(): Promise<void> {
    const { displayName, normalizeValue = (value: Value) => value } = this.repository;
    const change = await this.row.readChange();
    if (!change) return;
    if (change.isDamaged) {
      this.context.onFailure(`Couldn't read your ${displayName}: damaged data. See Settings.`);
    }
    this.storedValue = normalizeValue(change.value ?? this.defaultValue, this.defaultValue);
    this.publishValue();
  }

  private publishValue(): void {
    this.state.setState(applyChanges(this.storedValue, this.pendingChanges), true);
  }

  private async settleWrite(
    write: Promise<void>,
    failureMessage = `Couldn't save your ${this.repository.displayName}.`,
  ): Promise<boolean> {
    const isWritten = await this.settleTask(write, failureMessage);
    this.context.onWriteSettled(this.repository.key);
    return isWritten;
  }

  private async settleTask(task: Promise<unknown>, failureMessage?: string): Promise<boolean> {
    try {
      await task;
      return true;
    } catch {
      if (failureMessage) this.context.onFailure(failureMessage);
      return false;
    }
  }
}

function applyChanges<Value>(value: Value, changes: readonly PendingChange<Value>[]): Value {
  return changes.reduce((current, { mutation }) => mutation(current), value);
}
