/** Limits the text of the field and the keys, so that a small phone shows the whole keypad. */
export const MAX_KEY_FONT_SCALE = 1.25;
