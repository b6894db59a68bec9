import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_900Black } from '@expo-google-fonts/figtree/900Black';
import { StyleSheet, type TextStyle } from 'react-native';

export const FONT_ASSETS = { Figtree_500Medium, Figtree_700Bold, Figtree_900Black };

export const FONT_FAMILIES = {
  medium: 'Figtree_500Medium',
  bold: 'Figtree_700Bold',
  black: 'Figtree_900Black',
} as const satisfies Record<string, keyof typeof FONT_ASSETS>;

function createTextStyle(weight: keyof typeof FONT_FAMILIES, fontSize: number, lineHeight: number) {
  return {
    fontFamily: FONT_FAMILIES[weight],
    fontSize,
    lineHeight,
    fontVariant: ['tabular-nums'],
  } satisfies TextStyle;
}

export const TEXT_STYLES = StyleSheet.create({
  total: createTextStyle('black', 60, 64),
  totalCompact: createTextStyle('black', 40, 44),
  title: createTextStyle('black', 28, 34),
  heading: createTextStyle('black', 20, 26),
  strong: createTextStyle('black', 15, 20),
  button: createTextStyle('bold', 15, 20),
  body: createTextStyle('medium', 15, 20),
  captionStrong: createTextStyle('bold', 13, 16),
  caption: createTextStyle('medium', 13, 17),
  small: createTextStyle('bold', 11, 14),
  label: { ...createTextStyle('black', 11, 14), letterSpacing: 1, textTransform: 'uppercase' },
});

export type TextVariant = keyof typeof TEXT_STYLES;
