import type { TextRange } from './types';

export const INTEGER_TOKEN = '<integer>';
export const END_TOKEN = '<end>';

/** Letters of any script, digits and the underscore, in normalized text. */
export const NAME_CHARACTER = '[a-z0-9_\\u00c0-\\u1fff\\u3040-\\ud7ff]';
/** The lookahead keeps a larger pattern from backtracking into the name. */
export const VARIABLE_SOURCE = `@${NAME_CHARACTER}+(?!${NAME_CHARACTER})`;
export const COMPARISON_TOKENS: readonly string[] = ['>=', '<=', '=', '>', '<', '=>', '=<'];

const SPACE_CODE = ' '.charCodeAt(0);
const ZERO_CODE = '0'.charCodeAt(0);
const NINE_CODE = '9'.charCodeAt(0);

/**
 * In order: a keyword that a letter may follow, a comparison, an explode mark, a chat command, a
 * variable, a label, a word in any script, any other character.
 */
const NON_INTEGER_TOKEN = new RegExp(
  '[kd][hl]|d[fs]|(?:x|vs)(?=d)|[<>]=?|=[<>]?|![!o]?|/r(?:oll)?(?![a-ce-z])|' +
    `${VARIABLE_SOURCE}|\\[[^\\]]*\\]?|[a-z\\u0080-\\uffff]+|[^]`,
  'y',
);

/** Reads normalized text one token at a time. Spaces separate tokens and are skipped. */
export class Lexer {
  /** The text of the current token, or INTEGER_TOKEN, or END_TOKEN. */
  token: string = END_TOKEN;
  /** The value of the latest INTEGER_TOKEN, exact if it is a safe integer. */
  integer = 0;
  startIndex = 0;
  endIndex = 0;
  previousEndIndex = 0;
  /** The code unit at `endIndex`, or 0 at the end: a read past it deoptimizes `advance`. */
  private nextCode: number;

  constructor(readonly text: string) {
    this.nextCode = text ? text.charCodeAt(0) : 0;
    this.advance();
  }

  /** Moves to the next token and returns it. */
  advance(): string {
    const { text } = this;
    const { length } = text;
    let index = this.endIndex;
    this.previousEndIndex = index;
    let code = this.nextCode;
    while (code === SPACE_CODE) code = ++index < length ? text.charCodeAt(index) : 0;
    const startIndex = index;

    let token = END_TOKEN;
    if (code >= ZERO_CODE && code <= NINE_CODE) {
      let integer = 0;
      do {
        integer = integer * 10 + (code - ZERO_CODE);
        code = ++index < length ? text.charCodeAt(index) : 0;
      } while (code >= ZERO_CODE && code <= NINE_CODE);
      this.integer = integer;
      token = INTEGER_TOKEN;
    } else if (index < length) {
      token = text[index];
      code = ++index < length ? text.charCodeAt(index) : 0;
      // A second character mostly sorts after the digits, so most tokens skip the pattern.
      if (code > NINE_CODE || token === '!' || token === '[' || token === '@') {
        NON_INTEGER_TOKEN.lastIndex = startIndex;
        NON_INTEGER_TOKEN.test(text);
        index = NON_INTEGER_TOKEN.lastIndex;
        token = text.slice(startIndex, index);
        code = index < length ? text.charCodeAt(index) : 0;
      }
    }
    this.startIndex = startIndex;
    this.endIndex = index;
    this.nextCode = code;
    this.token = token;
    return token;
  }

  /** Moves past `text`, which starts at the current token. */
  skipText(text: string): void {
    this.endIndex = this.startIndex + text.length;
    this.nextCode = this.text.charCodeAt(this.endIndex) || 0;
    this.advance();
  }

  /** Returns the match of the sticky `pattern` at the start of the current token, or ''. */
  peekPattern(pattern: RegExp): string {
    pattern.lastIndex = this.startIndex;
    return pattern.exec(this.text)?.[0] ?? '';
  }

  hasLeadingSpace(): boolean {
    return this.startIndex > this.previousEndIndex;
  }

  /** Returns the range from `startIndex` to the end of the previous token. */
  getRangeFrom(startIndex: number): TextRange {
    return { startIndex, endIndex: this.previousEndIndex };
  }

  getText({ startIndex, endIndex }: TextRange): string {
    return this.text.slice(startIndex, endIndex);
  }

  /** Returns one copy of the text per item of `replacements`, substituted for `range`. */
  createRewrites({ startIndex, endIndex }: TextRange, replacements: readonly string[]): string[] {
    return replacements.map(
      (replacement) => this.text.slice(0, startIndex) + replacement + this.text.slice(endIndex),
    );
  }
}
