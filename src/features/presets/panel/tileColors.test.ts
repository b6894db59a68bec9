import { THEME_COLORS } from '@/theme/colors';
import { computeContrast } from '@test/computeContrast';

import { TILE_COLORS } from './tileColors';

it.each(TILE_COLORS)('meets WCAG AA for the text of the $id tile', ({ fills }) => {
  for (const scheme of ['light', 'dark'] as const) {
    for (const role of ['textPrimary', 'textSecondary', 'accent'] as const) {
      expect(computeContrast(THEME_COLORS[scheme][role], fills[scheme])).toBeGreaterThanOrEqual(
        4.5,
      );
    }
  }
});
