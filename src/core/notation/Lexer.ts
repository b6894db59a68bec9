import type { TextRange } from './types';

/** Letters of any script, digits and the underscore, in normalized text. */
export const NAME_CHARACTER = '[a-z0-9_\\u00c0-\\u1fff\\u3040-\\ud7ff]';
/** The lookahead keeps a larger pattern from backtracking into the name. */
export const VARIABLE_SOURCE = `@${NAME_CHARACTER}+(?!${NAME_CHARACTER})`;

/** Returns two-character `tokens` by a key that packs their code units. */
function indexPairs(tokens: readonly string[]): Map<number, string> {
  return new Map(tokens.map((token) => [(token.charCodeAt(0) << 16) | token.charCodeAt(1), token]));
}

/** By ASCII code: true for a character that starts no longer token. */
const IS_PUNCTUATION = Array.from({ length: 0x80 }, (_, code) =>
  '+-*(){},'.includes(String.fromCharCode(code)),
);
/** Any character may follow these. */
const PAIR_TOKENS = indexPairs('kh kl dh dl df ds >= <= => =< !! !o'.split(' '));
/** Frequent matches of WORD_TOKEN, which are faster to look up. */
const PAIR_WORDS = indexPairs(['ro', 'rr', 'vs']);
/** In order: a keyword before a die, a word in any script, a chat command, a variable. */
const WORD_TOKEN = new RegExp(
  `(?:x|vs)(?=d)|[a-z\\u0080-\\uffff]+|/r(?:oll)?(?![a-ce-z])|${VARIABLE_SOURCE}`,
  'y',
);

/** Returns the word that starts at `startIndex`, or else the character there. */
function readWord(text: string, startIndex: number, pairKey: number): string {
  const word = PAIR_WORDS.get(pairKey);
  if (word && text.charCodeAt(startIndex + 2) < 0x61 /* a */) return word;
  WORD_TOKEN.lastIndex = startIndex;
  return WORD_TOKEN.test(text) ? text.slice(startIndex, WORD_TOKEN.lastIndex) : text[startIndex];
}

/** Reads normalized text one token at a time. Spaces separate tokens and are skipped. */
export class Lexer {
  /** The text of the current token, or `<integer>`, or `<end>`. */
  token: string;
  /** The value of the latest `<integer>`, exact if it is a safe integer. */
  integer: number;
  startIndex: number;
  endIndex: number;
  previousEndIndex: number;

  constructor(readonly text: string) {
    // Field initializers would compile to one more call.
    this.integer = this.startIndex = this.endIndex = this.previousEndIndex = 0;
    this.token = '';
    this.advance();
  }

  /**
   * Moves to the next token and returns it. The code units are literals, which an interpreter reads
   * faster than constants: 0x20 is a space, 0x21 is `!`, and 0x30 to 0x39 are the digits.
   */
  advance(): string {
    const { text } = this;
    let index = this.endIndex;
    this.previousEndIndex = index;
    let code = text.charCodeAt(index);
    while (code === 0x20) code = text.charCodeAt(++index);
    this.startIndex = index;

    if (code <= 0x39 && code >= 0x30) {
      let integer = code - 0x30;
      while ((code = text.charCodeAt(++index)) <= 0x39 && code >= 0x30)
        integer = integer * 10 + (code - 0x30);
      this.integer = integer;
      this.endIndex = index;
      return (this.token = '<integer>');
    }
    let token = text[index];
    if (!token) {
      this.endIndex = index;
      return (this.token = '<end>');
    }
    if (token === '[') {
      token = text.slice(index, text.indexOf(']', index) + 1 || text.length);
    } else if (!IS_PUNCTUATION[code]) {
      const nextCode = text.charCodeAt(index + 1);
      // A second character mostly sorts after the digits, so most tokens need no further reading.
      if (nextCode > 0x39 || nextCode === 0x21 || token === '@') {
        const pairKey = (code << 16) | nextCode;
        token = PAIR_TOKENS.get(pairKey) ?? readWord(text, index, pairKey);
      }
    }
    this.endIndex = index + token.length;
    return (this.token = token);
  }

  /** Moves past `text`, which starts at the current token. */
  skipText(text: string): void {
    this.endIndex = this.startIndex + text.length;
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
