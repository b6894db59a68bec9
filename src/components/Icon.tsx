import { useTheme, type ColorRole } from '@/theme';

import type glyphMap from '../../assets/fonts/icons.generated.json';
import { IconSet } from './IconSet';

/** After using another Ionicons name, run `npm run generate:icon-font` to add it to this type. */
export type IconName = keyof typeof glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the enclosing control carries the accessible name. */
export function Icon({ name, size = 20, color = 'textSecondary' }: IconProps) {
  const { colors } = useTheme();
  return <IconSet aria-hidden name={name} size={size} color={colors[color]} />;
}
