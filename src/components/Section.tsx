import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';

export function SectionHeading({ title }: { title: string }) {
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="label"
      color="textSecondary"
      style={styles.heading}
    >
      {title}
    </AppText>
  );
}

/** A card of rows, under an optional heading. */
export function Section({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionHeading title={title} />}
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  heading: { paddingHorizontal: 8, paddingTop: 8 },
  card: { paddingHorizontal: 16, paddingVertical: 4 },
});
