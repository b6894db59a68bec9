import assert from 'node:assert/strict';

import type { DieType, PresetCollection, RollRecord } from '@/core';
import { createDataLayer, type DataLayer } from '@/data/createDataLayer';
import type { KeyValueStorage } from '@/services/types';

import { createTestServices } from './createTestDataLayer';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { MemoryStorage } from './MemoryStorage';
import { getIds } from './recordFactories';
import { StorageModel } from './StorageModel';
import {
  UNREADABLE_EDITS,
  UnreadableDataModel,
  type UnreadableEditName,
} from './UnreadableDataModel';

export const STORE_NAMES = {
  rolls: 'history',
  dieTypes: 'customDice',
  presets: 'presets',
} as const;
export type ListKey = keyof typeof STORE_NAMES;
export const LIST_KEYS = Object.keys(STORE_NAMES) as ListKey[];

const UNREADABLE_ID_PREFIX = 'unreadable-';

type ListValue = readonly (RollRecord | DieType | PresetCollection)[];

/** The items of the `presets` key are the presets, not their collections. */
export function getItemIds(value: ListValue): string[] {
  return value.flatMap((item) => ('presets' in item ? getIds(item.presets) : item.id));
}

function checkCollectionIds(text: string | null): void {
  const ids = getIds(JSON.parse(text ?? '[]') as PresetCollection[]);
  assert.equal(new Set(ids).size, ids.length, 'two collections have the same id');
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
  private runningRemovalItemCount: number | undefined;

  constructor(private readonly simulation: StorageSimulation) {}

  getItem(key: string): Promise<string | null> {
    return this.simulation.storage.getItem(key);
  }

  async setItem(key: string, text: string): Promise<void> {
    await this.simulation.storage.startOperation('write', key);
    this.applyChange(key, text, (model) =>
      model.checkWrite(
        getItemIds(JSON.parse(text) as ListValue).filter(
          (id) => !id.startsWith(UNREADABLE_ID_PREFIX),
        ),
      ),
    );
  }

  async removeItem(key: string): Promise<void> {
    // A removal starts with the recovery key.
    const [mainKey, suffix] = key.split('.');
    if (suffix && isListKey(mainKey))
      this.runningRemovalItemCount = this.removalRequests[mainKey].shift();
    const itemCount = this.runningRemovalItemCount;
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
    const { storage, models, unreadableModel, instances, violations } = this.simulation;
    if (text === null) unreadableModel.recordRemoval(key);
    if (text === null) storage.items.delete(key);
    else storage.items.set(key, text);
    try {
      if (isListKey(key)) checkModel(models[key]);
      if (key === 'presets') checkCollectionIds(text);
      unreadableModel.checkItems();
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
  readonly unreadableModel: UnreadableDataModel;
  readonly appLifecycle = new FakeAppLifecycle();
  readonly violations: unknown[] = [];
  readonly instances: SimulatedInstance[];
  private idCount = 0;

  constructor(initialRecords: readonly RollRecord[]) {
    this.storage = new MemoryStorage({ rolls: initialRecords });
    this.unreadableModel = new UnreadableDataModel(this.storage.items);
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

  /** Writes as a newer version of the app would. */
  addUnreadableData(editName: UnreadableEditName): void {
    this.changeExternally(UNREADABLE_EDITS[editName].key, () =>
      this.unreadableModel.applyEdit(editName, UNREADABLE_ID_PREFIX + this.createId()),
    );
  }

  truncateKey(key: ListKey): void {
    this.changeExternally(key, () => {
      if (this.unreadableModel.truncateText(key)) this.models[key].recordDamage();
    });
  }

  /** Ends every fault and causes a retry, then compares the models, storage and instances. */
  async checkConvergence(retryCause: 'background' | 'other-key'): Promise<void> {
    await this.storage.waitUntilIdle();
    this.storage.failingOperations.clear();
    if (retryCause === 'background') this.appLifecycle.enterBackground();
    else for (const { actions } of this.instances) actions.updateSettings({ sound: false });
    await this.storage.waitUntilIdle();
    for (const key of LIST_KEYS) this.models[key].checkConvergence();

    // A write reads its key, which an instance has not done if its reads failed.
    const allStores = this.instances.flatMap(({ stores }) => [
      stores.settings,
      ...LIST_KEYS.map((key) => stores[STORE_NAMES[key]]),
    ]);
    for (const store of allStores) assert(await store.updateValue(<Value>(value: Value) => value));
    await this.storage.waitUntilIdle();

    assert.ifError(this.violations[0]);
    for (const store of allStores) {
      const { key, decode } = store.repository;
      const displayedJson: unknown = JSON.parse(JSON.stringify(store.getValue()));
      assert.deepEqual(
        displayedJson,
        JSON.parse(JSON.stringify(decode(this.storage.readJson(key)))),
        `an instance displays stale ${key}`,
      );
    }
  }

  private changeExternally(key: string, applyChange: () => void): void {
    void this.storage.runExclusive(() => {
      applyChange();
      for (const { connection } of this.instances) connection.externalChangeListener?.(key);
      return Promise.resolve();
    });
  }

  private startInstance(): SimulatedInstance {
    const connection = new ObservedStorage(this);
    const dataLayer = createDataLayer({
      ...createTestServices(),
      storage: connection,
      createId: this.createId,
      appLifecycle: this.appLifecycle,
    });
    dataLayer.actions.watchExternalChanges();
    void dataLayer.actions.hydrateStores();
    return { ...dataLayer, connection };
  }
}

export interface SimulatedInstance extends DataLayer {
  connection: ObservedStorage;
}
