import type { Bonus, PresetCollection, PresetContent } from '@/core';

/** A collection in its stored and backup shape, with a line for the picker. */
export interface CollectionTemplate extends PresetCollection {
  description: string;
}

interface TemplateContent extends Pick<CollectionTemplate, 'id' | 'name' | 'description'> {
  values?: Record<string, number>;
  promptedValues?: Record<string, number>;
  bonuses?: readonly Omit<Bonus, 'id'>[];
  presets: readonly PresetContent[];
}

/** Numbers the presets and bonuses, and lists the values as variables. */
export function createTemplate(content: TemplateContent): CollectionTemplate {
  const { values = {}, promptedValues = {}, bonuses, presets, ...identity } = content;
  const variables = [
    ...Object.entries(values).map(([name, value]) => ({ name, value })),
    ...Object.entries(promptedValues).map(([name, value]) => ({ name, value, isPrompted: true })),
  ];
  return {
    ...identity,
    presets: presets.map((preset, index) => ({ id: `${identity.id}-preset-${index}`, ...preset })),
    variables,
    bonuses: bonuses?.map((bonus, index) => ({ id: `${identity.id}-bonus-${index}`, ...bonus })),
  };
}
