import { ScrollView, StyleSheet } from 'react-native';

import { AppText, Button } from '@/components';
import { useLayoutMode } from '@/theme';

export function EmptyCollection({ onOpenTemplates }: { onOpenTemplates: () => void }) {
  const { isCompact } = useLayoutMode();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {!isCompact && <AppText variant="strong">No saved rolls yet</AppText>}
      <AppText variant="caption" color="textSecondary" style={styles.explanation}>
        A saved roll takes one tap. Add your own with New, or begin with a ready-made set.
      </AppText>
      <Button
        variant="accent"
        icon="sparkles-outline"
        label="Choose a starter bag"
        onPress={onOpenTemplates}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 4, padding: 8 },
  explanation: { maxWidth: 280, marginBottom: 6, textAlign: 'center' },
});
