import { MAX_TOTAL, toggleSign } from '@/core';

const MAX_DIGIT_COUNT = `${MAX_TOTAL}`.length;

export type NumberKey = number | 'sign' | 'backspace';

/** @param isReplaceable True when `text` was not typed, so that a digit starts a new number. */
export function applyNumberKey(text: string, key: NumberKey, isReplaceable: boolean): string {
  if (key === 'sign') return toggleSign(text);
  if (key === 'backspace') return text.slice(0, -1);
  const nextText = `${isReplaceable ? '' : text}${key}`.replace(/^(-?)0+(?=\d)/, '$1');
  return nextText.replace('-', '').length > MAX_DIGIT_COUNT ? text : nextText;
}
