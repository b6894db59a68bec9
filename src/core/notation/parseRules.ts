import { MIN_SIDES } from '../dice/limits';
import type { Condition, GroupRules } from '../dice/types';
import { ParseFailure } from './ParseFailure';
import type { Scanner } from './Scanner';
import { createMissingPartFailure } from './syntaxFailures';
import type { TextRange } from './types';

type RuleName = keyof GroupRules;
type RuleEntry = { [Name in RuleName]: { name: Name; value: GroupRules[Name] } }[RuleName];

interface ParsedRules {
  rules: GroupRules;
  ranges: Partial<Record<RuleName, TextRange>>;
}

/** The lookaheads exclude words (`fire`, `dis`) and dice (`d%`, `d 4`) that start like a rule. */
const RULE_KEYWORD = /[<>=]|!!?|[kd][hl]|(?:min|r[or]?|[kf])(?![a-z])|d(?=\d| *$)/y;
const COMPARISON_OPERATOR = /[<>]=?|=/y;
/** Spaces before a number that is not the count of another group. */
const SPACES_BEFORE_AMOUNT = / +(?=\d+(?!\d| *d *[\d%f]))/y;
const EXPLODE_CONDITION_START = /\d| *[<>=]/y;

/** `draw` rules apply to each draw, `selection` rules to the resulting dice. */
const RULE_METADATA: Record<RuleName, { label: string; phase: 'draw' | 'selection' | 'score' }> = {
  success: { label: 'a success', phase: 'score' },
  failure: { label: 'a failure', phase: 'score' },
  reroll: { label: 'a reroll', phase: 'draw' },
  minimum: { label: 'a minimum', phase: 'draw' },
  explode: { label: 'an explode', phase: 'draw' },
  keepHighest: { label: 'a keep', phase: 'selection' },
  keepLowest: { label: 'a keep', phase: 'selection' },
  dropHighest: { label: 'a drop highest', phase: 'selection' },
  dropLowest: { label: 'a drop lowest', phase: 'selection' },
};

function parseRuleNumber(scanner: Scanner, ruleStartIndex: number): number {
  scanner.skipSpaces();
  const value = scanner.readInteger();
  if (value === null) throw createMissingPartFailure(scanner, ruleStartIndex, 'a number');
  if (Number.isSafeInteger(value)) return value;
  const range = scanner.getRangeFrom(ruleStartIndex);
  throw new ParseFailure('impossible-rule', 'The number in this rule is too large.', range);
}

/** A number without an operator is an equality. */
function parseCondition(scanner: Scanner, ruleStartIndex: number): Condition {
  scanner.skipSpaces();
  const startIndex = scanner.index;
  const operator = scanner.readPattern(COMPARISON_OPERATOR) || '=';
  if (operator === '=' && scanner.readPattern(/[<>]/y)) {
    const range = scanner.getRangeFrom(startIndex);
    const correction = `${scanner.text[startIndex + 1]}=`;
    const message = `Write “${scanner.getText(range)}” as “${correction}”.`;
    throw new ParseFailure(
      'malformed',
      message,
      range,
      scanner.createRewrites(range, [correction]),
    );
  }
  const value = parseRuleNumber(scanner, ruleStartIndex);
  if (operator === '>=' || operator === '<=' || operator === '=') return { operator, value };

  const range = scanner.getRangeFrom(startIndex);
  const [direction, strictValue] = operator === '>' ? ['more', value + 1] : ['less', value - 1];
  throw new ParseFailure(
    'ambiguous',
    `“${operator}${value}” can mean ${value} or ${direction}, or ${direction} than ${value}.`,
    range,
    scanner.createRewrites(range, [`${operator}=${value}`, `${operator}=${strictValue}`]),
  );
}

function parseReroll(
  scanner: Scanner,
  keyword: string,
  ruleStartIndex: number,
): GroupRules['reroll'] {
  const condition = parseCondition(scanner, ruleStartIndex);
  if (keyword !== 'r') return { mode: keyword === 'ro' ? 'once' : 'repeat', condition };
  const range = scanner.getRangeFrom(ruleStartIndex);
  const conditionText = scanner.getText(range).slice(keyword.length);
  throw new ParseFailure(
    'ambiguous',
    '“r” can mean reroll once (ro) or keep rerolling (rr).',
    range,
    scanner.createRewrites(range, [`ro${conditionText}`, `rr${conditionText}`]),
  );
}

/** Returns null when the explode rule has no condition. */
function parseExplodeThreshold(
  scanner: Scanner,
  keyword: string,
  ruleStartIndex: number,
): number | null {
  if (!scanner.peekPattern(EXPLODE_CONDITION_START)) return null;
  const hasSpace = scanner.peekCharacter() === ' ';
  const { operator, value } = parseCondition(scanner, ruleStartIndex);
  if (!hasSpace && operator === '>=') return value;

  const range = scanner.getRangeFrom(ruleStartIndex);
  if (!hasSpace) {
    const message = `“${scanner.getText(range)}” isn't supported. Dice explode on their highest face (${keyword}) or from a number up (${keyword}>=).`;
    throw new ParseFailure('unsupported', message, range);
  }
  const conditionText = `${operator}${value}`;
  throw new ParseFailure(
    'ambiguous',
    `“${conditionText}” can say which dice explode, or which count as successes.`,
    range,
    scanner.createRewrites(range, [keyword + conditionText, conditionText + keyword]),
  );
}

/** Parses the amount of `kh`, `kl`, `dh` or `dl`, which defaults to 1. */
function parseOptionalAmount(scanner: Scanner, ruleStartIndex: number): number {
  scanner.readPattern(SPACES_BEFORE_AMOUNT);
  return scanner.peekPattern(/\d/y) ? parseRuleNumber(scanner, ruleStartIndex) : 1;
}

/** Parses the amount of `d`. After a space, `dN` is also a die unless N is below MIN_SIDES. */
function parseShortDropAmount(scanner: Scanner, ruleStartIndex: number): number {
  const amount = parseRuleNumber(scanner, ruleStartIndex);
  if (scanner.text[ruleStartIndex - 1] !== ' ' || amount < MIN_SIDES) return amount;
  const range = scanner.getRangeFrom(ruleStartIndex);
  throw new ParseFailure(
    'ambiguous',
    `“d${amount}” can mean drop the lowest ${amount}, or add a D${amount}.`,
    range,
    scanner.createRewrites(range, [`dl${amount}`, `+d${amount}`]),
  );
}

/** Parses the rule whose `keyword` starts at `ruleStartIndex` and ends at the cursor. */
function parseRule(
  scanner: Scanner,
  keyword: string,
  ruleStartIndex: number,
  sides: number,
): RuleEntry {
  switch (keyword) {
    case 'k':
      return { name: 'keepHighest', value: parseRuleNumber(scanner, ruleStartIndex) };
    case 'kh':
      return { name: 'keepHighest', value: parseOptionalAmount(scanner, ruleStartIndex) };
    case 'kl':
      return { name: 'keepLowest', value: parseOptionalAmount(scanner, ruleStartIndex) };
    case 'd':
      return { name: 'dropLowest', value: parseShortDropAmount(scanner, ruleStartIndex) };
    case 'dh':
      return { name: 'dropHighest', value: parseOptionalAmount(scanner, ruleStartIndex) };
    case 'dl':
      return { name: 'dropLowest', value: parseOptionalAmount(scanner, ruleStartIndex) };
    case 'r':
    case 'ro':
    case 'rr':
      return { name: 'reroll', value: parseReroll(scanner, keyword, ruleStartIndex) };
    case 'min':
      return { name: 'minimum', value: parseRuleNumber(scanner, ruleStartIndex) };
    case '!':
    case '!!': {
      const mode = keyword === '!' ? 'separate' : 'compound';
      const threshold = parseExplodeThreshold(scanner, keyword, ruleStartIndex) ?? sides;
      return { name: 'explode', value: { mode, threshold } };
    }
    case 'f':
      return { name: 'failure', value: parseCondition(scanner, ruleStartIndex) };
    default:
      // The keyword of a success rule is the first character of its condition.
      scanner.index = ruleStartIndex;
      return { name: 'success', value: parseCondition(scanner, ruleStartIndex) };
  }
}

/** The rewrite moves the draw rule at `drawRange` before the selection rule at `selectionStartIndex`. */
function createRuleOrderFailure(
  scanner: Scanner,
  selectionStartIndex: number,
  drawRange: TextRange,
): ParseFailure {
  const range = { startIndex: selectionStartIndex, endIndex: drawRange.endIndex };
  const drawText = scanner.getText(drawRange);
  const precedingText = scanner.text.slice(selectionStartIndex, drawRange.startIndex);
  return new ParseFailure(
    'ambiguous',
    `Dice are kept or dropped last, so “${drawText}” goes before that rule.`,
    range,
    scanner.createRewrites(range, [drawText + precedingText]),
  );
}

function readRuleKeyword(scanner: Scanner): string {
  scanner.skipSpaces();
  return scanner.readPattern(RULE_KEYWORD);
}

/** Parses the rules after `NdS` without validating their values. Returns null for no rules. */
export function parseRules(scanner: Scanner, sides: number): ParsedRules | null {
  let keyword = readRuleKeyword(scanner);
  if (!keyword) return null;

  const { rules, ranges }: ParsedRules = { rules: {}, ranges: {} };
  let selectionStartIndex: number | undefined;
  for (; keyword; keyword = readRuleKeyword(scanner)) {
    const ruleStartIndex = scanner.index - keyword.length;
    const { name, value } = parseRule(scanner, keyword, ruleStartIndex, sides);
    const range = scanner.getRangeFrom(ruleStartIndex);
    const { label, phase } = RULE_METADATA[name];
    if (name in rules) {
      throw new ParseFailure('impossible-rule', `These dice already have ${label} rule.`, range);
    }
    if (phase === 'selection') selectionStartIndex ??= ruleStartIndex;
    if (phase === 'draw' && selectionStartIndex !== undefined) {
      throw createRuleOrderFailure(scanner, selectionStartIndex, range);
    }
    Object.assign(rules, { [name]: value });
    ranges[name] = range;
  }
  return { rules, ranges };
}
