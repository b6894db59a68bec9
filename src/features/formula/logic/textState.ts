export interface TextSelection {
  start: number;
  end: number;
}

/**
 * How the last key left the token before the caret, which decides what the next key does to it.
 *
 * - `default`: the keypad chose this number or die, so the next number, or that die's key, replaces it.
 * - `sides`: digits extend the sides of this die.
 * - `count`: repeated presses of a die key set the count, so Backspace lowers it.
 */
export type PendingInput = 'default' | 'sides' | 'count';

export interface TextState {
  text: string;
  selection: TextSelection;
  /** Applies only while the caret is at `caretIndex`. */
  pending?: { input: PendingInput; caretIndex: number };
}

export function createTextState(text: string, caretIndex = text.length): TextState {
  return { text, selection: { start: caretIndex, end: caretIndex } };
}
