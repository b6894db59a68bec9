import fc from 'fast-check';

import { MAX_HISTORY_LENGTH } from '@/core';
import { PROPERTY_OPTIONS } from '@test/poolArbitraries';
import { createPlainHistory, createPlainRecord } from '@test/recordFactories';
import {
  getItemIds,
  LIST_KEYS,
  StorageSimulation,
  STORE_NAMES,
  type ListKey,
  type SimulatedInstance,
} from '@test/StorageSimulation';
import { UNREADABLE_EDITS, type UnreadableEditName } from '@test/UnreadableDataModel';

import { BackupError, importBackup, type Backup } from '../backup';
import { previewImport } from '../backup/previewImport';

type Models = StorageSimulation['models'];
type Command = fc.AsyncCommand<Models, StorageSimulation>;

interface CommandContext {
  simulation: StorageSimulation;
  instance: SimulatedInstance;
}

/** Generates a command for either instance. No command waits for the storage work that it starts. */
function createCommand<Argument>(
  name: string,
  argumentArbitrary: fc.Arbitrary<Argument>,
  runCommand: (context: CommandContext, argument: Argument) => unknown,
): fc.Arbitrary<Command> {
  return fc.tuple(fc.nat(1), argumentArbitrary).map(([instanceIndex, argument]) => ({
    check: () => true,
    run: async (_, simulation) => {
      await runCommand({ simulation, instance: simulation.instances[instanceIndex] }, argument);
    },
    toString: () => `${name}(instance ${instanceIndex}, ${JSON.stringify(argument)})`,
  }));
}

function getDisplayedIds({ stores }: SimulatedInstance, key: ListKey): string[] {
  return getItemIds(stores[STORE_NAMES[key]].getValue());
}

function createItem({ simulation, instance }: CommandContext, key: ListKey): void {
  const { actions, stores, connection } = instance;
  const model = simulation.models[key];
  const previousIds = new Set(getDisplayedIds(instance, key));
  if (key === 'rolls') actions.rollQuickDie(6);
  else if (key === 'dieTypes') actions.addCustomDie(101 + model.getItemCount(), null);
  else actions.savePreset({ name: 'Roll', formula: '1d6' }, stores.presets.getValue()[0].id);
  const newIds = getDisplayedIds(instance, key).filter((id) => !previousIds.has(id));
  expect(newIds).toHaveLength(1);
  model.recordCreation(newIds[0], connection);
}

function deleteItem(
  { simulation, instance }: CommandContext,
  [key, index]: [ListKey, number],
): void {
  const { actions, stores, connection } = instance;
  const id = getDisplayedIds(instance, key).at(index);
  if (id === undefined) return;
  simulation.models[key].recordDeleteRequest(id, connection);
  if (key === 'rolls') actions.deleteRollRecords([id]);
  else if (key === 'dieTypes') actions.deleteCustomDie(stores.customDice.getValue()[index]);
  else actions.deletePreset(id);
}

const REMOVED_KEYS = {
  deleteHistory: ['rolls'],
  deleteCustomDice: ['dieTypes'],
  deleteAllPresets: ['presets'],
  resetSettings: [],
  deleteAllData: LIST_KEYS,
} as const;
type RemovalActionName = keyof typeof REMOVED_KEYS;

function removeKeys({ simulation, instance }: CommandContext, actionName: RemovalActionName): void {
  for (const key of REMOVED_KEYS[actionName]) {
    instance.connection.removalRequests[key].push(simulation.models[key].getItemCount());
  }
  const { lastPool, activeCollectionId } = instance.stores.settings.getValue();
  void instance.actions[actionName]();
  if (actionName === 'resetSettings') {
    expect(instance.stores.settings.getValue()).toMatchObject({ lastPool, activeCollectionId });
  }
}

function importFile({ simulation, instance }: CommandContext, collectionId: string): void {
  const record = createPlainRecord(simulation.createId(), 1000);
  const preset = { id: simulation.createId(), name: 'Imported', formula: '1d6' };
  const backup: Backup = {
    kind: 'full',
    exportedAt: record.createdAt,
    settings: null,
    dieTypes: [],
    presets: [{ id: collectionId, name: 'Imported', presets: [preset] }],
    rolls: [record],
  };
  simulation.models.rolls.recordCreation(record.id, null);
  simulation.models.presets.recordCreation(preset.id, null);
  const options = { replacesItems: false, replacesSettings: false, evictsOldRecords: true };
  importBackup(instance, previewImport(instance, backup), options).catch((error: unknown) => {
    if (!(error instanceof BackupError)) simulation.violations.push(error);
  });
}

const listKey = fc.constantFrom(...LIST_KEYS);
const failingOperations = fc.subarray(['read', 'write', 'remove'] as const, { maxLength: 2 });

const COMMANDS = [
  createCommand('createItem', fc.constant('rolls'), createItem),
  createCommand('createItem', listKey, createItem),
  createCommand('deleteItem', fc.tuple(listKey, fc.nat(2)), deleteItem),
  createCommand(
    'removeKeys',
    fc.constantFrom(...(Object.keys(REMOVED_KEYS) as RemovalActionName[])),
    removeKeys,
  ),
  createCommand('importFile', fc.constantFrom('default', 'other'), importFile),
  createCommand('addPoolDie', fc.constantFrom(6, 20), ({ instance }, sides) =>
    instance.actions.addPoolDie(sides),
  ),
  createCommand(
    'addUnreadableData',
    fc.constantFrom(...(Object.keys(UNREADABLE_EDITS) as UnreadableEditName[])),
    ({ simulation }, editName) => simulation.addUnreadableData(editName),
  ),
  createCommand('truncateKey', fc.option(listKey, { freq: 2 }), ({ simulation }, key) => {
    if (key) simulation.truncateKey(key);
  }),
  createCommand('enterBackground', fc.constant(null), ({ simulation }) =>
    simulation.appLifecycle.enterBackground(),
  ),
  createCommand('restartInstance', fc.constant(null), ({ simulation, instance }) =>
    simulation.restartInstance(instance),
  ),
  createCommand('setFaults', failingOperations, ({ simulation: { storage } }, operations) => {
    storage.failingOperations.clear();
    for (const operation of operations) storage.failingOperations.add(operation);
  }),
  // Stops at an arbitrary point inside a read-modify-write.
  createCommand('runMicrotasks', fc.nat(120), async (_, microtaskCount) => {
    for (let index = 0; index < microtaskCount; index++) await Promise.resolve();
  }),
  createCommand('waitUntilIdle', fc.constant(null), ({ simulation }) =>
    simulation.storage.waitUntilIdle(),
  ),
];

test.each([
  { recordCount: 3, numRuns: 300 },
  { recordCount: MAX_HISTORY_LENGTH - 1, numRuns: 20 },
])(
  'from $recordCount records, no sequence of actions, restarts and faults loses, duplicates or restores an item, or destroys unreadable data',
  async ({ recordCount, numRuns }) => {
    const initialRecords = createPlainHistory('initial', recordCount);
    await fc.assert(
      fc.asyncProperty(
        fc.commands(COMMANDS, { maxCommands: 80, size: 'max' }),
        fc.constantFrom('background', 'other-key'),
        async (commands, retryCause) => {
          const simulation = new StorageSimulation(initialRecords);
          await fc.asyncModelRun(() => ({ model: simulation.models, real: simulation }), commands);
          await simulation.checkConvergence(retryCause);
        },
      ),
      { ...PROPERTY_OPTIONS, numRuns },
    );
  },
);
