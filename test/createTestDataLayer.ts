import { randomUUID } from 'node:crypto';

import { createDataLayer } from '@/data/createDataLayer';
import type { PickedTextFile, Services, TelemetryEvent } from '@/services/types';

import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeEffects } from './FakeEffects';
import { MemoryStorage } from './MemoryStorage';
import { ScriptedRandomSource, SeededRandomSource } from './randomSources';

export interface TestOptions {
  storage?: MemoryStorage;
  /** The die values to draw, in order. Without it, draws are seeded. */
  dieValues?: readonly number[];
}

export function createTestServices({ storage = new MemoryStorage(), dieValues }: TestOptions = {}) {
  return {
    storage,
    random: dieValues ? new ScriptedRandomSource(dieValues) : new SeededRandomSource(1),
    visualRandom: new SeededRandomSource(2),
    effects: new FakeEffects(),
    clipboard: { writeText: jest.fn<Promise<void>, [string]>().mockResolvedValue() },
    fileTransfer: {
      exportTextFile: jest.fn<Promise<void>, [string, string]>().mockResolvedValue(),
      pickTextFile: jest
        .fn<Promise<PickedTextFile>, [number]>()
        .mockResolvedValue({ status: 'cancelled' }),
    },
    wakeLock: { acquireLock: jest.fn(() => jest.fn()) },
    appLifecycle: new FakeAppLifecycle(),
    telemetry: { reportEvent: jest.fn<undefined, [TelemetryEvent]>() },
    createId: (): string => randomUUID(),
    getCurrentDate: () => new Date('2027-01-08T20:00:00.000Z'),
  } satisfies Services;
}

/** Creates a hydrated data layer on fake services. */
export async function createTestDataLayer(options?: TestOptions) {
  const services = createTestServices(options);
  const dataLayer = { ...createDataLayer(services), services };
  await dataLayer.actions.hydrateStores();
  return dataLayer;
}

export type TestDataLayer = Awaited<ReturnType<typeof createTestDataLayer>>;
