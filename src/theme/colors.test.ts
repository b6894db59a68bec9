import { computeContrast } from '@test/computeContrast';

import { THEME_COLORS } from './colors';

const TEXT_ROLES = ['textPrimary', 'textSecondary', 'accent', 'success', 'danger'] as const;
const SURFACE_ROLES = [
  'background',
  'surface',
  'surfaceRaised',
  'surfaceSelected',
  'stageCenter',
  'stageEdge',
] as const;

it.each(Object.entries(THEME_COLORS))('meets WCAG AA for all text in the %s theme', (_, colors) => {
  for (const textRole of TEXT_ROLES) {
    for (const surfaceRole of SURFACE_ROLES) {
      expect(computeContrast(colors[textRole], colors[surfaceRole])).toBeGreaterThanOrEqual(4.5);
    }
  }
});
