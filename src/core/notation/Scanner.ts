import type { TextRange } from './types';

/** A cursor over normalized text. A `read` method advances only when it finds its token. */
export class Scanner {
  index = 0;

  constructor(readonly text: string) {}

  /** Returns '' at the end of the text. */
  peekCharacter(): string {
    return this.text.charAt(this.index);
  }

  /** Returns the match of the sticky `pattern` at the cursor, or ''. */
  peekPattern(pattern: RegExp): string {
    pattern.lastIndex = this.index;
    return pattern.test(this.text) ? this.text.slice(this.index, pattern.lastIndex) : '';
  }

  readPattern(pattern: RegExp): string {
    const token = this.peekPattern(pattern);
    this.index += token.length;
    return token;
  }

  readCharacter(character: string): boolean {
    const isMatch = this.text[this.index] === character;
    if (isMatch) this.index++;
    return isMatch;
  }

  readInteger(): number | null {
    const { text, index: startIndex } = this;
    let index = startIndex;
    while (index < text.length && text[index] >= '0' && text[index] <= '9') index++;
    this.index = index;
    return index > startIndex ? Number(text.slice(startIndex, index)) : null;
  }

  skipSpaces(): void {
    while (this.text[this.index] === ' ') this.index++;
  }

  /** Returns the range from `startIndex` to the cursor, without trailing spaces. */
  getRangeFrom(startIndex: number): TextRange {
    let endIndex = this.index;
    while (endIndex > startIndex && this.text[endIndex - 1] === ' ') endIndex--;
    return { startIndex, endIndex };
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
