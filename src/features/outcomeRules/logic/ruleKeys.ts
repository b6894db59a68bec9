import { GRADES } from '@/core';

export interface RuleKey {
  text: string;
  /** Shown to the user. */
  caption: string;
  /** True for a key that begins a rule. */
  startsLine?: boolean;
}

export const LINE_KEYS: readonly RuleKey[] = [
  ...[...GRADES, 'note'].map((kind) => `${kind} when`),
  'add:',
].map((text) => ({ text, caption: 'New line', startsLine: true }));

export const METRIC_KEYS: readonly RuleKey[] = [
  { text: 'total', caption: 'The result' },
  { text: 'natural', caption: 'First dice alone' },
  { text: 'margin', caption: 'Beats target by' },
  { text: 'target', caption: 'Number to meet' },
  { text: 'count(=1)', caption: 'Dice showing 1' },
  { text: 'dice', caption: 'Dice rolled' },
  { text: 'matches', caption: 'Most alike' },
  { text: 'highest', caption: 'Highest die' },
  { text: 'lowest', caption: 'Lowest die' },
];

export interface TextSelection {
  start: number;
  end: number;
}

/** A key that begins a rule goes on a new line after the caret's. Any other replaces `selection`. */
export function insertRuleKey(
  text: string,
  selection: TextSelection,
  key: RuleKey,
): { text: string; caretIndex: number } {
  const lineEnd = `${text}\n`.indexOf('\n', Math.min(selection.end, text.length));
  const prefix = text.slice(0, key.startsLine ? lineEnd : selection.start);
  const suffix = text.slice(key.startsLine ? lineEnd : selection.end);
  const [separatedPattern, separator] = key.startsLine ? [/(^|\n)$/, '\n'] : [/(^|[\s({])$/, ' '];
  const head = `${prefix}${separatedPattern.test(prefix) ? '' : separator}${key.text}${/^[ )}:]/.test(suffix) ? '' : ' '}`;
  return { text: head + suffix, caretIndex: head.length };
}
