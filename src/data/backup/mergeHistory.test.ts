import fc from 'fast-check';

import { MAX_HISTORY_LENGTH, type RollRecord } from '@/core';
import { PROPERTY_OPTIONS } from '@test/poolArbitraries';
import { SeededRandomSource } from '@test/randomSources';
import { createPlainHistory, createPlainRecord, getIds } from '@test/recordFactories';

import { mergeHistory } from './mergeHistory';

/** Each id ends with the minute of its record: `a3 b1`. */
function parseRecords(text: string): RollRecord[] {
  return text.split(' ').map((id) => createPlainRecord(id, Number(id.slice(1))));
}

test.each([
  ['interleaves by date', 'a5 b3 c1', 'x6 y2 z0', 'x6 a5 b3 y2 c1 z0'],
  ['keeps records with equal dates together', 'b1 a1', 'z1 x1 y1', 'b1 a1 z1 x1 y1'],
  ['restores a deleted repetition at its index', 'n2 c1 a1', 'c1 b1 a1', 'n2 c1 b1 a1'],
  ['keeps the local order after a clock change', 'a1 b9', 'x0', 'a1 b9 x0'],
  ['keeps the imported order after a clock change', 'a0', 'x1 y9', 'x1 y9 a0'],
])('%s', (_, localText, importedText, expectedText) => {
  const { records } = mergeHistory(parseRecords(localText), parseRecords(importedText), 0);
  expect(getIds(records).join(' ')).toBe(expectedText);
});

test.each([
  [1000, 0, { addedCount: 20, evictedCount: 0, omittedCount: 30 }],
  [1000, 10, { addedCount: 30, evictedCount: 10, omittedCount: 20 }],
  [1000, Infinity, { addedCount: 50, evictedCount: 30, omittedCount: 0 }],
  [-1000, Infinity, { addedCount: 20, evictedCount: 0, omittedCount: 30 }],
])(
  '480 records and 50 from minute %d, with maxEvictedCount %d',
  (minuteOffset, maxEvictedCount, expectedCounts) => {
    const importedRecords = createPlainHistory('imported', 50, minuteOffset);
    const merge = mergeHistory(createPlainHistory('local', 480), importedRecords, maxEvictedCount);
    expect(merge).toMatchObject(expectedCounts);
    expect(merge.records.filter(({ id }) => id.startsWith('imported'))).toEqual(
      importedRecords.slice(0, merge.addedCount),
    );
  },
);

test('for any two histories, the counts are exact and a second merge adds nothing', () => {
  const length = fc.oneof(fc.nat(MAX_HISTORY_LENGTH), fc.constant(MAX_HISTORY_LENGTH));
  const maxClockErrorMinutes = fc.constantFrom(1, 5, 1000);
  fc.assert(
    fc.property(
      fc.record({ seed: fc.integer(), lengths: fc.tuple(length, length), maxClockErrorMinutes }),
      fc.constantFrom(0, Infinity),
      (input, maxEvictedCount) => {
        const random = new SeededRandomSource(input.seed);
        const allRecords = Array.from({ length: 1200 }, (_, index) =>
          createPlainRecord(
            `${index}`,
            (random.drawUint32() % input.maxClockErrorMinutes) - (index >> 2),
          ),
        );
        const [local, imported] = input.lengths.map((recordCount) =>
          allRecords.filter(() => random.drawUint32() % 2 === 0).slice(0, recordCount),
        );
        const { records, addedCount, evictedCount, omittedCount } = mergeHistory(
          local,
          imported,
          maxEvictedCount,
        );

        const unionSize = new Set([...local, ...imported]).size;
        const keptIds = getIds(records.filter((record) => local.includes(record)));
        expect(new Set(records).size).toBe(Math.min(unionSize, MAX_HISTORY_LENGTH));
        expect(keptIds).toEqual(getIds(local).slice(0, local.length - evictedCount));
        expect(records).toHaveLength(keptIds.length + addedCount);
        expect(local.length + addedCount + omittedCount).toBe(unionSize);
        expect(evictedCount).toBeLessThanOrEqual(maxEvictedCount);
        expect(mergeHistory(records, imported, maxEvictedCount).addedCount).toBe(0);
      },
    ),
    { ...PROPERTY_OPTIONS, numRuns: 100 },
  );
});
