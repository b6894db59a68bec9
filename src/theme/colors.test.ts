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

function computeLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

it.each(Object.entries(THEME_COLORS))('meets WCAG AA for all text in the %s theme', (_, colors) => {
  for (const textRole of TEXT_ROLES) {
    for (const surfaceRole of SURFACE_ROLES) {
      const ratio =
        (computeLuminance(colors[textRole]) + 0.05) /
        (computeLuminance(colors[surfaceRole]) + 0.05);
      expect(Math.max(ratio, 1 / ratio)).toBeGreaterThanOrEqual(4.5);
    }
  }
});
