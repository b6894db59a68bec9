import { createStore } from 'zustand/vanilla';

import { parseJson } from '@/core/guards';
import type { KeyValueStorage } from '@/services/types';

import { exceedsRowLimit, MAX_ROW_BYTE_COUNT, type Repository } from '../repositories/repository';
import {
  findUnreadFragments,
  isBlankFragment,
  restoreUnreadFragments,
  type UnreadFragment,
} from '../repositories/unreadFragments';

/** What one key holds besides its decoded value. */
export interface UnreadableData {
  fragments: readonly UnreadFragment[];
  /** The key's whole text while it does not decode; otherwise empty. */
  damagedText: string;
  /** The text of the recovery key, once it has been read. */
  recoveredText: string;
}

const NO_UNREADABLE_DATA: UnreadableData = { fragments: [], damagedText: '', recoveredText: '' };

/** Lists `data` in the form that a backup holds. The list is empty if everything was readable. */
export function listUnreadableParts({ fragments, damagedText, recoveredText }: UnreadableData) {
  return [
    ...fragments
      .filter((fragment) => !isBlankFragment(fragment))
      .map(({ path, field, json }) => ({ path, field, json })),
    ...[damagedText, recoveredText].filter((text) => text !== '').map((text) => ({ text })),
  ];
}

/** Reads and writes one key without destroying what does not decode. The caller holds the queue. */
export class StorageRow<Value> {
  readonly unreadableData = createStore(() => NO_UNREADABLE_DATA);
  readonly recoveryKey: string;
  /** Null for an absent key; undefined until a read or a removal succeeds. */
  private text: string | null | undefined;

  constructor(
    private readonly repository: Repository<Value>,
    private readonly storage: KeyValueStorage,
  ) {
    this.recoveryKey = `${repository.key}.recovery`;
  }

  get hasBeenRead(): boolean {
    return this.text !== undefined;
  }

  /** Resolves to null if the text is unchanged. `value` is null for an absent or damaged key. */
  async readChange(): Promise<{ value: Value | null; isDamaged: boolean } | null> {
    const text = await this.storage.getItem(this.repository.key);
    if (text === this.text) return null;
    const json = text === null ? null : parseJson(text);
    const value = this.repository.decode(json);
    this.unreadableData.setState({
      fragments: findUnreadFragments(json, value),
      damagedText: value === null ? (text ?? '') : '',
    });
    this.text = text;
    return { value, isDamaged: text !== null && value === null };
  }

  async readRecoveredText(): Promise<string> {
    const recoveredText = (await this.storage.getItem(this.recoveryKey)) ?? '';
    this.unreadableData.setState({ recoveredText });
    return recoveredText;
  }

  /** Must follow `readChange` within one task of the queue. Resolves to the written value. */
  async writeValue(value: Value): Promise<Value> {
    const { fragments, damagedText } = this.unreadableData.getState();
    const { json, keptFragments, orphanedItems } = restoreUnreadFragments(value, fragments);
    const text = JSON.stringify(json);
    const smallerValue = exceedsRowLimit(text) && this.repository.shrinkValue?.(value);
    if (smallerValue) return this.writeValue(smallerValue);

    const displacedText = orphanedItems.length > 0 ? JSON.stringify(orphanedItems) : damagedText;
    if (displacedText !== '') await this.appendRecoveredText(displacedText);
    await this.writeText(this.repository.key, text);
    this.text = text;
    this.unreadableData.setState({ fragments: keptFragments, damagedText: '' });
    return value;
  }

  async removeKeys(): Promise<void> {
    await this.storage.removeItem(this.recoveryKey);
    await this.storage.removeItem(this.repository.key);
    this.text = null;
    this.unreadableData.setState(NO_UNREADABLE_DATA);
  }

  /** Idempotent, because the write that follows it can fail and be retried. */
  private async appendRecoveredText(text: string): Promise<void> {
    const previousText = await this.readRecoveredText();
    if (previousText.endsWith(text)) return;
    const recoveredText = previousText === '' ? text : `${previousText}\n${text}`;
    await this.writeText(this.recoveryKey, recoveredText);
    this.unreadableData.setState({ recoveredText });
  }

  private async writeText(key: string, text: string): Promise<void> {
    if (exceedsRowLimit(text)) {
      throw new RangeError(`the value of key "${key}" exceeds ${MAX_ROW_BYTE_COUNT} bytes`);
    }
    await this.storage.setItem(key, text);
  }
}
