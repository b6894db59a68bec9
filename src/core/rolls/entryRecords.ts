/** Converts between an entry and its stored record. */
import { pickValidFields } from '../guards';
import { findOutcome } from '../presets/findOutcome';
import type { PresetCollection } from '../presets/types';
import { createRollRecord, replayRecord, type RollRecord } from '../records';
import { findPresetRoll } from './presetRolls';
import { ROLL_SOURCE_GUARDS, type RollSource } from './rollSource';
import type { RollEntry } from './types';

/** These limits, in code points, keep a full history within its storage key. */
export const MAX_RECORD_LABEL_LENGTH = 120;
export const MAX_RECORD_NOTES_LENGTH = 160;

function abbreviateText(text: string, maxLength: number): string {
  const characters = Array.from(text);
  return characters.length <= maxLength ? text : `${characters.slice(0, maxLength - 1).join('')}…`;
}

function abbreviateNotes(notes: readonly string[]): readonly string[] {
  if (notes.join('').length <= MAX_RECORD_NOTES_LENGTH) return notes;
  const maxLength = Math.floor(MAX_RECORD_NOTES_LENGTH / notes.length);
  return notes.map((note) => abbreviateText(note, maxLength));
}

export function createEntryRecord(
  { result, outcome, source, repetition }: RollEntry,
  identity: Pick<RollRecord, 'id' | 'createdAt'>,
): RollRecord {
  const { total, grade, label, notes } = outcome;
  return {
    ...createRollRecord(result, identity),
    ...source,
    ...(repetition && { repetition }),
    ...(grade && { grade }),
    ...(label && { outcomeLabel: abbreviateText(label, MAX_RECORD_LABEL_LENGTH) }),
    ...(notes.length > 0 && { notes: abbreviateNotes(notes) }),
    ...(total !== result.total && { adjustedTotal: total }),
  };
}

/** Returns the full text of an abbreviated label while the record's table still has it. */
function expandOutcomeLabel(record: RollRecord, collections: readonly PresetCollection[]) {
  const { outcomeLabel = null, total, adjustedTotal = total } = record;
  if (!outcomeLabel?.endsWith('…')) return outcomeLabel;
  const outcomes = findPresetRoll(collections, record)?.definition.outcomes;
  const label = findOutcome(outcomes, adjustedTotal)?.label ?? '';
  return abbreviateText(label, MAX_RECORD_LABEL_LENGTH) === outcomeLabel ? label : outcomeLabel;
}

/** Replays `record`. `collections` only supply the full text of an abbreviated label. */
export function getRecordEntry(
  record: RollRecord,
  collections: readonly PresetCollection[] = [],
): RollEntry {
  return {
    result: replayRecord(record),
    outcome: {
      total: record.adjustedTotal ?? record.total,
      grade: record.grade ?? null,
      label: expandOutcomeLabel(record, collections),
      notes: [...(record.notes ?? [])],
    },
    source: pickValidFields<RollSource>(record, ROLL_SOURCE_GUARDS),
    repetition: record.repetition,
  };
}
