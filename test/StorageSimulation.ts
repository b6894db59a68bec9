import assert from 'node:assert/strict';

import type { DieType, PresetCollection, RollRecord } from '@/core';
import { createDataLayer, type DataLayer } from '@/data/createDataLayer';
import type { KeyValueStorage } from '@/services/types';

import { createTestServices } from './createTestDataLayer';
import { MemoryStorage } from './MemoryStorage';
import { getIds } from './recordFactories';
import { StorageModel } from './StorageModel';

export const STORE_NAMES = {
  rolls: 'history',
  dieTypes: 'customDice',
  presets: 'presets',
} as const;
export type ListKey = keyof typeof STORE_NAMES;
export const LIST_KEYS = Object.keys(STORE_NAMES) as ListKey[];

type ListValue = readonly (RollRecord | DieType | PresetCollection)[];

/** The items of the `presets` key are the presets, not their collections. */
export function getItemIds(value: ListValue): string[] {
  return value.flatMap((item) => ('presets' in item ? getIds(item.presets) : item.id));
}

function isListKey(key: string): key is ListKey {
  return key in STORE_NAMES;
}

/** One instance's connection to the shared storage. It reports every change to the models. */
class ObservedStorage implements KeyValueStorage {
  isTerminated = false;
  externalChangeListener: ((key: string) => void) | null = null;
  /** Per key, the model's item count at each requested removal that has not run. */
  readonly removalRequests: Record<ListKey, number[]> = { rolls: [], dieTypes: [], presets: [] };

  constructor(private readonly simulation: StorageSimulation) {}

  getItem(key: string): Promise<string | null> {
    return this.simulation.storage.getItem(key);
  }

  async setItem(key: string, text: string): Promise<void> {
    await this.simulation.storage.startOperation('write', key);
    this.applyChange(key, text, (model) =>
      model.checkWrite(getItemIds(JSON.parse(text) as ListValue)),
    );
  }

  async removeItem(key: string): Promise<void> {
    const itemCount = isListKey(key) ? this.removalRequests[key].shift() : undefined;
    await this.simulation.storage.startOperation('remove', key);
    this.applyChange(key, null, (model) => {
      assert(itemCount !== undefined, `${key} was removed without a request`);
      model.checkKeyRemoval(this, itemCount);
    });
  }

  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.simulation.storage.runExclusive(task);
  }

  subscribeToExternalChanges(listener: (key: string) => void): () => void {
    this.externalChangeListener = listener;
    return () => (this.externalChangeListener = null);
  }

  private applyChange(
    key: string,
    text: string | null,
    checkModel: (model: StorageModel) => void,
  ): void {
    if (this.isTerminated) return;
    const { storage, models, instances, violations } = this.simulation;
    if (text === null) storage.items.delete(key);
    else storage.items.set(key, text);
    try {
      if (isListKey(key)) checkModel(models[key]);
    } catch (error) {
      // A store would treat a thrown assertion as a storage fault.
      violations.push(error);
    }
    for (const { connection } of instances) {
      if (connection !== this) connection.externalChangeListener?.(key);
    }
  }
}

/** Two app instances, like two browser tabs, on one storage. */
export class StorageSimulation {
  readonly storage: MemoryStorage;
  readonly models = {
    rolls: new StorageModel('rolls'),
    dieTypes: new StorageModel('dieTypes'),
    presets: new StorageModel('presets'),
  };
  readonly violations: unknown[] = [];
  readonly instances: SimulatedInstance[];
  private idCount = 0;

  constructor(initialRecords: readonly RollRecord[]) {
    this.storage = new MemoryStorage({ rolls: initialRecords });
    for (const { id } of initialRecords) this.models.rolls.recordCreation(id, null);
    this.models.rolls.checkWrite(getIds(initialRecords));
    this.instances = [this.startInstance(), this.startInstance()];
  }

  createId = (): string => `id-${this.idCount++}`;

  /** Terminates the instance without letting its queued writes finish. */
  restartInstance(instance: SimulatedInstance): void {
    instance.connection.isTerminated = true;
    for (const key of LIST_KEYS) this.models[key].recordTermination(instance.connection);
    this.instances[this.instances.indexOf(instance)] = this.startInstance();
  }

  /** Ends every fault and retries every write, then compares the models, storage and instances. */
  async checkConvergence(): Promise<void> {
    this.storage.failingOperations.clear();
    await this.storage.waitUntilIdle();
    const allStores = this.instances.flatMap(({ stores }) => [
      stores.settings,
      ...LIST_KEYS.map((key) => stores[STORE_NAMES[key]]),
    ]);
    for (const store of allStores) assert(await store.updateValue(<Value>(value: Value) => value));
    await this.storage.waitUntilIdle();

    assert.ifError(this.violations[0]);
    for (const key of LIST_KEYS) this.models[key].checkConvergence();
    for (const store of allStores) {
      const { key } = store.repository;
      const displayedJson: unknown = JSON.parse(JSON.stringify(store.getValue()));
      assert.deepEqual(
        displayedJson,
        this.storage.readJson(key),
        `an instance displays stale ${key}`,
      );
    }
  }

  private startInstance(): SimulatedInstance {
    const connection = new ObservedStorage(this);
    const dataLayer = createDataLayer({
      ...createTestServices(),
      storage: connection,
      createId: this.createId,
    });
    dataLayer.actions.watchExternalChanges();
    void dataLayer.actions.hydrateStores();
    return { ...dataLayer, connection };
  }
}

export interface SimulatedInstance extends DataLayer {
  connection: ObservedStorage;
}
