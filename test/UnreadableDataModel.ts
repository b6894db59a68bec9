import assert from 'node:assert/strict';

import { isObject, parseJson } from '@/core/guards';

import { createPlainRecord } from './recordFactories';

type JsonObject = Record<string, unknown>;

function createPreset(id: string, fields: JsonObject): JsonObject {
  return { id, name: 'Roll', formula: '1d6', ...fields };
}

function getFirstPresetList(collections: JsonObject[]): JsonObject[] {
  return (collections.at(0)?.presets ?? []) as JsonObject[];
}

function addField(owner: JsonObject | undefined, marker: string): void {
  if (owner) owner[marker] = true;
}

/** Each edit leaves `marker` in the parsed value of `key`, in a form that the app cannot read. */
export const UNREADABLE_EDITS = {
  'an unknown formula': {
    key: 'presets',
    edit: (json, marker) =>
      getFirstPresetList(json).unshift(createPreset(marker, { formula: '2d6 §' })),
  },
  'an overlong label': {
    key: 'presets',
    edit: (json, marker) =>
      getFirstPresetList(json).push(
        createPreset(marker, { outcomes: [{ min: 1, max: 6, label: 'x'.repeat(2001) }] }),
      ),
  },
  'an overlong collection name': {
    key: 'presets',
    edit: (json, marker) => json.push({ id: marker, name: 'x'.repeat(33), presets: [] }),
  },
  'an unknown preset field': {
    key: 'presets',
    edit: (json, marker) => addField(getFirstPresetList(json).at(0), marker),
  },
  'a record with the wrong total': {
    key: 'rolls',
    edit: (json, marker) => json.splice(1, 0, { ...createPlainRecord(marker), total: 5 }),
  },
  'an unknown record field': { key: 'rolls', edit: (json, marker) => addField(json.at(0), marker) },
  'a die with too many sides': {
    key: 'dieTypes',
    edit: (json, marker) => json.push({ id: marker, sides: 2000 }),
  },
} as const satisfies Record<
  string,
  { key: string; edit: (json: JsonObject[], marker: string) => unknown }
>;

export type UnreadableEditName = keyof typeof UNREADABLE_EDITS;

/** The unreadable text that storage must hold, in a key or its recovery key, after every write. */
export class UnreadableDataModel {
  /** An unknown field has an `ownerId`, and is expected only while that item is stored. */
  private expectations: { key: string; text: string; ownerId?: unknown }[] = [];

  constructor(private readonly items: Map<string, string>) {}

  applyEdit(editName: UnreadableEditName, marker: string): void {
    const { key, edit } = UNREADABLE_EDITS[editName];
    const json = parseJson(this.items.get(key) ?? '[]');
    if (!Array.isArray(json)) return;
    edit(json as JsonObject[], marker);
    let ownerId: unknown;
    const text = JSON.stringify(json, (_, value: unknown) => {
      if (isObject(value) && marker in value) ownerId = value.id;
      return value;
    });
    this.items.set(key, text);
    if (text.includes(`"${marker}"`)) this.expectations.push({ key, text: `"${marker}"`, ownerId });
  }

  /** Removes the last character of a valid value. Returns false if `key` holds none. */
  truncateText(key: string): boolean {
    const text = this.items.get(key) ?? '';
    if (parseJson(text) === undefined) return false;
    this.items.set(key, text.slice(0, -1));
    this.expectations.push({ key, text: text.slice(0, -1) });
    return true;
  }

  /** Call it before `removedKey`, a key or a recovery key, is removed. */
  recordRemoval(removedKey: string): void {
    this.expectations = this.expectations.filter(
      ({ text }) => !this.items.get(removedKey)?.includes(text),
    );
  }

  checkItems(): void {
    this.expectations = this.expectations.filter(({ key, text, ownerId }) => {
      const storedText = `${this.items.get(key)}\n${this.items.get(`${key}.recovery`)}`;
      if (ownerId !== undefined && !storedText.includes(JSON.stringify(ownerId))) return false;
      assert(storedText.includes(text), `${key} lost the unreadable text ${text.slice(0, 80)}`);
      return true;
    });
  }
}
