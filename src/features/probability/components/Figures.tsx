import { StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from '@/components';
import { useLayoutMode } from '@/theme';

/** Lays figures out in equal columns, or stacked under large text. */
export function FigureRow({ style, ...props }: ViewProps) {
  const { hasLargeText } = useLayoutMode();
  return <View style={[styles.stack, !hasLargeText && styles.row, style]} {...props} />;
}

/** The style of a child of `FigureRow`. */
export function useFigureStyle() {
  const { hasLargeText } = useLayoutMode();
  return [styles.figure, !hasLargeText && styles.column];
}

interface FigureProps {
  label: string;
  value: string;
  isAccented?: boolean;
}

export function FigureText({ label, value, isAccented }: FigureProps) {
  return (
    <>
      <AppText variant="captionStrong" color={isAccented ? 'accent' : 'textSecondary'}>
        {label}
      </AppText>
      <AppText variant="heading" color={isAccented ? 'accent' : 'textPrimary'} style={styles.value}>
        {value}
      </AppText>
    </>
  );
}

/** A labelled number, which a screen reader reads as one item. */
export function Figure(props: FigureProps) {
  return (
    <View accessible style={useFigureStyle()}>
      <FigureText {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 8 },
  row: { flexDirection: 'row' },
  figure: { alignItems: 'center' },
  column: { flex: 1 },
  value: { textAlign: 'center' },
});
