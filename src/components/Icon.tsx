import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme, type ColorRole } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the enclosing control carries the accessible name. */
export function Icon({ name, size = 20, color = 'textSecondary' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
