import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Sheet } from '@/components';

interface ItemListSheetProps {
  title: string;
  explanation: string;
  addLabel: string;
  onAdd: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** The frame of the variable and bonus lists, whose changes are stored as they are made. */
export function ItemListSheet({
  title,
  explanation,
  addLabel,
  onAdd,
  onClose,
  children,
}: ItemListSheetProps) {
  const footer = (
    <>
      <Button icon="add" label={addLabel} onPress={onAdd} style={styles.action} />
      <Button variant="primary" label="Done" onPress={onClose} style={styles.action} />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <AppText variant="caption" color="textSecondary">
        {explanation}
      </AppText>
      <View style={styles.items}>{children}</View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  items: { gap: 4 },
  action: { flexGrow: 1, flexBasis: 120, minHeight: 48 },
});
