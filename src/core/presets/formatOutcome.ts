import type { OutcomeRange } from './types';

/** Returns `7`, `7–9`, `10+`, `6 or less` or `-4 to -1`. */
export function formatOutcomeBounds({ min, max }: Omit<OutcomeRange, 'label'>): string {
  if (min === null) return `${max} or less`;
  if (max === null) return `${min}+`;
  if (min === max) return `${min}`;
  return min < 0 ? `${min} to ${max}` : `${min}–${max}`;
}

export function formatOutcome(outcome: OutcomeRange): string {
  return `${formatOutcomeBounds(outcome)}: ${outcome.label}`;
}

/** Quotes the start of `text`, to identify a line or an outcome in a message. */
export function quoteExcerpt(text: string): string {
  return `“${text.replace(/\s+/g, ' ').replace(/^(.{24}).+/u, '$1…')}”`;
}
