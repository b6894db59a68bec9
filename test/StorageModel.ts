import assert from 'node:assert/strict';

import { MAX_HISTORY_LENGTH } from '@/core';

/** An app instance from its start to its termination. */
type Owner = object;

interface ModelItem {
  /** Null for an item that was stored beforehand or that an import adds. */
  owner: Owner | null;
  sequenceNumber: number;
  /** `optional`: an import or a terminated owner may or may not have stored it. */
  status: 'pending' | 'optional' | 'stored' | 'deleted';
  /** The instances in which the user deleted this one item. */
  deleteRequesters: Set<Owner>;
}

/** The expected contents of one storage key, independent of the stores' implementation. */
export class StorageModel {
  private readonly items = new Map<string, ModelItem>();
  private storedIds: readonly string[] = [];
  private evictedCount = 0;

  constructor(private readonly key: string) {}

  getItemCount(): number {
    return this.items.size;
  }

  recordCreation(id: string, owner: Owner | null): void {
    const status = owner ? 'pending' : 'optional';
    this.items.set(id, {
      owner,
      sequenceNumber: this.items.size,
      status,
      deleteRequesters: new Set(),
    });
  }

  recordDeleteRequest(id: string, requester: Owner): void {
    this.getItem(id).deleteRequesters.add(requester);
  }

  /** A terminated instance loses the changes that it has not stored. */
  recordTermination(owner: Owner): void {
    for (const item of this.items.values()) {
      if (item.owner === owner && item.status === 'pending') item.status = 'optional';
      item.deleteRequesters.delete(owner);
    }
  }

  /** The key's text no longer parses, so its items are expected in the recovery key instead. */
  recordDamage(): void {
    for (const id of this.storedIds) this.getItem(id).status = 'optional';
    this.storedIds = [];
  }

  /** `itemCountAtRequest` separates the items created before the user's request from later ones. */
  checkKeyRemoval(requester: Owner, itemCountAtRequest: number): void {
    for (const [id, item] of this.items) {
      const isOwnItem = item.owner === requester;
      if (isOwnItem && item.sequenceNumber >= itemCountAtRequest) {
        assert.notEqual(item.status, 'stored', `an earlier delete removed ${id}`);
      } else if (isOwnItem || item.status === 'stored') {
        item.status = 'deleted';
      }
    }
    this.storedIds = [];
  }

  checkWrite(ids: readonly string[]): void {
    const idSet = new Set(ids);
    assert.equal(idSet.size, ids.length, `${this.key} holds a duplicate`);
    for (const id of ids) {
      const item = this.getItem(id);
      assert.notEqual(item.status, 'deleted', `the deleted item ${id} returned`);
      item.status = 'stored';
    }
    this.storedIds.forEach((id, index) => {
      if (idSet.has(id)) return;
      const item = this.getItem(id);
      item.status = 'deleted';
      if (item.deleteRequesters.size > 0) return;
      const isOldest = !this.storedIds.slice(index).some((olderId) => idSet.has(olderId));
      const isPastCap = ++this.evictedCount <= this.items.size - MAX_HISTORY_LENGTH;
      assert(isOldest && isPastCap, `the stored item ${id} was lost`);
    });
    if (this.key === 'rolls') this.checkHistory(ids);
    this.storedIds = ids;
  }

  /** Valid once storage works again and every instance has retried its writes. */
  checkConvergence(): void {
    for (const [id, { status, deleteRequesters }] of this.items) {
      if (deleteRequesters.size > 0) assert.notEqual(status, 'stored', `${id} was never deleted`);
      else assert.notEqual(status, 'pending', `${id} was never stored`);
    }
  }

  private checkHistory(ids: readonly string[]): void {
    assert(ids.length <= MAX_HISTORY_LENGTH, `the history holds ${ids.length} records`);
    const lastSequenceNumbers = new Map<Owner, number>();
    for (const id of ids) {
      const { owner, sequenceNumber } = this.getItem(id);
      if (!owner) continue;
      assert(
        sequenceNumber < (lastSequenceNumbers.get(owner) ?? Infinity),
        `${id} is out of order`,
      );
      lastSequenceNumbers.set(owner, sequenceNumber);
    }
  }

  private getItem(id: string): ModelItem {
    const item = this.items.get(id);
    assert(item, `${this.key} holds the unknown item ${id}`);
    return item;
  }
}
