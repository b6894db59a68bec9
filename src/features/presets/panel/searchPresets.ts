import type { Preset } from '@/core';

/** Ignores letter case, accents and spaces, so that `1d20+7` matches `1d20 + 7`. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\s]/g, '')
    .toLowerCase();
}

/** Returns the presets in whose names and formulas, steps included, every word of `query` occurs. */
export function searchPresets(presets: readonly Preset[], query: string): readonly Preset[] {
  const words = query.split(/\s+/).map(normalizeSearchText).filter(Boolean);
  if (words.length === 0) return presets;
  return presets.filter((preset) => {
    const texts = [preset, ...(preset.steps ?? [])]
      .flatMap(({ name, formula }) => [name, formula])
      .map(normalizeSearchText);
    return words.every((word) => texts.some((text) => text.includes(word)));
  });
}
