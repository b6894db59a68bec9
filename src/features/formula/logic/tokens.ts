/** The units that the keypad edits. Text need not be a valid formula to have tokens. */
import { COMPARISON_TOKENS, getRuleName, Lexer } from '@/core';

export type TokenKind =
  | 'number'
  /** A `d` with its sides, without the count. */
  | 'die'
  | 'variable'
  | 'sign'
  | 'factor'
  | 'open'
  | 'close'
  | 'comma'
  | 'rule'
  | 'comparison'
  | 'label'
  | 'mode'
  | 'versus'
  | 'repeat'
  | 'unknown';

export interface Token {
  kind: TokenKind;
  text: string;
}

const SYMBOL_KINDS = new Map<string, TokenKind>([
  ['<integer>', 'number'],
  ['+', 'sign'],
  ['-', 'sign'],
  ['*', 'factor'],
  ['/', 'factor'],
  ['(', 'open'],
  ['{', 'open'],
  [')', 'close'],
  ['}', 'close'],
  [',', 'comma'],
  ['vs', 'versus'],
  ['x', 'repeat'],
]);

/** Includes a short drop rule, as in `d6d1`, which a space would make ambiguous. */
const DIE = /d *(?:\d+(?:d\d+)?|[%f])|d/y;
const D20_MODE = /\( *(?:adv|dis)[a-z]* *\)|(?:adv|dis|(?:dis)?advantage)(?![a-z])/y;

function readToken(lexer: Lexer, previous: Token | undefined): Token {
  const { token } = lexer;
  const dieText = token === 'd' || token === 'df' ? lexer.peekPattern(DIE) : '';
  const modeText = lexer.peekPattern(D20_MODE);
  const text = dieText || modeText || lexer.getText(lexer);
  const isDetachedFromExplode = previous?.text[0] === '!' && lexer.hasLeadingSpace();
  lexer.skipText(text);
  if (dieText) return { kind: 'die', text: text.replaceAll(' ', '').replace('f', 'F') };
  if (modeText) return { kind: 'mode', text: text.includes('dis') ? '(dis)' : '(adv)' };
  if (token[0] === '@') return { kind: 'variable', text };
  if (token[0] === '[') return { kind: 'label', text };
  if (COMPARISON_TOKENS.includes(token))
    return { kind: isDetachedFromExplode ? 'unknown' : 'comparison', text };
  return { kind: getRuleName(token) ? 'rule' : (SYMBOL_KINDS.get(token) ?? 'unknown'), text };
}

/** `text` is a result of `normalizeText`. */
export function listTokens(text: string): (Token & { startIndex: number; endIndex: number })[] {
  const tokens = [];
  for (const lexer = new Lexer(text); lexer.token !== '<end>';) {
    const { startIndex } = lexer;
    const token: Token = readToken(lexer, tokens.at(-1));
    tokens.push({ ...token, startIndex, endIndex: lexer.previousEndIndex });
  }
  return tokens;
}

export function hasKind(token: Token | undefined, ...kinds: TokenKind[]): boolean {
  return token !== undefined && kinds.includes(token.kind);
}

export function createNumberToken(value: number): Token {
  return { kind: 'number', text: `${value}` };
}

/** Returns the index of the unclosed opening bracket nearest to the end of `tokens`, or -1. */
export function findOpenBracketIndex(tokens: readonly Token[]): number {
  let depth = 0;
  return tokens.findLastIndex(({ kind }) => {
    if (kind === 'close') depth++;
    return kind === 'open' && --depth < 0;
  });
}

/** True when a term can start after `token`. */
export function expectsTerm(token: Token | undefined): boolean {
  return (
    !token || hasKind(token, 'sign', 'factor', 'open', 'comma', 'versus', 'repeat', 'comparison')
  );
}

/** A space also separates two tokens that would otherwise read as one, such as `d20` and `5`. */
function needsLeadingSpace(tokens: readonly Token[], index: number): boolean {
  const token = tokens[index];
  const previous = tokens[index - 1];
  const followsUnarySign = previous.kind === 'sign' && expectsTerm(tokens[index - 2]);
  if (previous.kind === 'open' || followsUnarySign) return false;
  const endsWithName = previous.kind === 'variable' || /^[a-z]+$/i.test(previous.text);
  if (endsWithName && /^[a-z]/.test(token.text)) return true;
  if (hasKind(previous, 'sign', 'factor', 'comma', 'versus', 'repeat', 'unknown')) return true;
  if (previous.kind === 'comparison' && hasKind(tokens[index - 2], 'versus')) return false;
  if (token.kind === 'die') return !hasKind(previous, 'number', 'close');
  if (hasKind(token, 'number', 'variable')) return !hasKind(previous, 'rule', 'comparison');
  return !hasKind(token, 'close', 'comma', 'label', 'repeat', 'rule', 'comparison');
}

/** Returns the text of `tokens` with canonical spacing, and the space that an operator awaits. */
export function formatTokens(tokens: readonly Token[]): string {
  const text = tokens
    .map((token, index) =>
      index > 0 && needsLeadingSpace(tokens, index) ? ` ${token.text}` : token.text,
    )
    .join('');
  const last = tokens.at(-1);
  const endsWithOperator =
    hasKind(last, 'factor', 'versus', 'repeat') ||
    (hasKind(last, 'sign') && !expectsTerm(tokens.at(-2)));
  return endsWithOperator ? `${text} ` : text;
}
