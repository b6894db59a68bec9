import { StyleSheet, Text, type TextProps } from 'react-native';

import glyphMap from '../../assets/fonts/icons.generated.json';
import ionicons from '../../assets/fonts/icons.otf';

interface IconSetProps extends TextProps {
  name: keyof typeof glyphMap;
  size: number;
  color: string;
}

/** A subset of Ionicons: the full font would take a third of the start-up download budget. */
export function IconSet({ name, size, color, ...props }: IconSetProps) {
  return (
    <Text style={[styles.glyph, { fontSize: size, color }]} {...props}>
      {String.fromCodePoint(glyphMap[name])}
    </Text>
  );
}

export const ICON_FONT_ASSETS = { ionicons };

const styles = StyleSheet.create({ glyph: { fontFamily: 'ionicons', userSelect: 'none' } });
