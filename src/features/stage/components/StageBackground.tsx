import { StyleSheet } from 'react-native';

import { Defs, RadialGradient, Rect, Stop, Svg } from '@/components/svg';
import { useTheme } from '@/theme';

export function StageBackground() {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <RadialGradient id="stage-gradient" cx="50%" cy="42%" r="72%">
          <Stop offset="0" stopColor={colors.stageCenter} />
          <Stop offset="1" stopColor={colors.stageEdge} />
        </RadialGradient>
      </Defs>
      <Rect width={100} height={100} fill="url(#stage-gradient)" />
    </Svg>
  );
}
