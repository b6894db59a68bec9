import { MAX_HISTORY_LENGTH, type RollRecord } from '@/core';

export interface HistoryMerge {
  records: RollRecord[];
  addedCount: number;
  /** Local records that the cap removes. */
  evictedCount: number;
  /** New imported records that do not fit under the cap. */
  omittedCount: number;
}

/**
 * Merges two newest-first lists by `createdAt`. It does not sort, because history is in insertion
 * order: each list keeps its own order, and a record in both lists aligns them.
 */
function interleaveRecords(
  localRecords: readonly RollRecord[],
  importedRecords: readonly RollRecord[],
): RollRecord[] {
  const localIndexById = new Map(localRecords.map(({ id }, index) => [id, index]));
  const importedIds = new Set(importedRecords.map(({ id }) => id));
  const records: RollRecord[] = [];
  let localIndex = 0;
  for (const importedRecord of importedRecords) {
    const sharedIndex = localIndexById.get(importedRecord.id);
    const precedesImportedRecord = ({ id, createdAt }: RollRecord) =>
      sharedIndex === undefined
        ? !importedIds.has(id) && Date.parse(createdAt) >= Date.parse(importedRecord.createdAt)
        : localIndex <= sharedIndex;
    while (localIndex < localRecords.length && precedesImportedRecord(localRecords[localIndex])) {
      records.push(localRecords[localIndex++]);
    }
    if (sharedIndex === undefined) records.push(importedRecord);
  }
  return [...records, ...localRecords.slice(localIndex)];
}

/** Adds the newest imported records that fit when at most `maxEvictedCount` older local ones go. */
export function mergeHistory(
  localRecords: readonly RollRecord[],
  importedRecords: readonly RollRecord[],
  maxEvictedCount: number,
): HistoryMerge {
  const localIds = new Set(localRecords.map(({ id }) => id));
  const isNewRecord = ({ id }: RollRecord) => !localIds.has(id);
  const allRecords = interleaveRecords(localRecords, importedRecords);
  const maxAddedCount = MAX_HISTORY_LENGTH - localRecords.length + maxEvictedCount;
  const addedRecords = new Set(
    allRecords.slice(0, MAX_HISTORY_LENGTH).filter(isNewRecord).slice(0, maxAddedCount),
  );
  const candidates = allRecords.filter(
    (record) => !isNewRecord(record) || addedRecords.has(record),
  );
  const records = candidates.slice(0, MAX_HISTORY_LENGTH);
  return {
    records,
    addedCount: addedRecords.size,
    evictedCount: candidates.length - records.length,
    omittedCount: allRecords.length - candidates.length,
  };
}
