import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII } from '@/theme';

import { useSurfaceStyle } from './useSurfaceStyle';

export function Card({ style, ...props }: ViewProps) {
  return <View style={[styles.card, useSurfaceStyle('surface'), style]} {...props} />;
}

const styles = StyleSheet.create({ card: { borderRadius: RADII.medium } });
