/** The colours that every dice set shares. */
export const DIE_COLORS = {
  numeral: '#FFFBEF',
  /** The outline of numerals and badges, and the darkest shade of a face. */
  ink: '#0B0916',
  highlight: '#FFFFFF',
  mutedBody: '#4B4F5E',
  mutedEdge: '#9296A6',
  mutedNumeral: '#E6E7EE',
  critical: '#FFDF80',
  success: '#7FE3A6',
  failure: '#FF8AA3',
  failureBody: '#4A1626',
  held: '#9FD0FF',
  strike: '#FF5C7F',
} as const;

export const DIE_SHADOWS = {
  dark: { color: '#010106', opacity: 0.8 },
  light: { color: '#3F2A0C', opacity: 0.5 },
};

/** Per label: the body of its dice, and a swatch for text that shows on both themes' surfaces. */
export const LABEL_COLORS = [
  { body: '#9F4C0A', swatch: '#BF5E0C' },
  { body: '#0C6B78', swatch: '#108595' },
  { body: '#96217E', swatch: '#C53FA8' },
  { body: '#3B6E13', swatch: '#498819' },
  { body: '#2550B0', swatch: '#4673DD' },
  { body: '#A31F3A', swatch: '#D8435F' },
  { body: '#6630BE', swatch: '#8A5FE3' },
  { body: '#6E620E', swatch: '#897B14' },
] as const;
