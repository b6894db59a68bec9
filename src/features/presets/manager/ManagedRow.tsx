import { StyleSheet } from 'react-native';

import { Card, IconButton, ListRow } from '@/components';

export interface ManagedItem {
  id: string;
  name: string;
}

interface ManagedRowProps<Item> {
  item: Item;
  caption: string;
  index: number;
  isLast: boolean;
  isReordering: boolean;
  onOpen: (item: Item) => void;
  onOpenMenu: (item: Item) => void;
  onReorder: (itemId: string, targetIndex: number) => void;
}

export function ManagedRow<Item extends ManagedItem>({
  item,
  caption,
  index,
  isLast,
  isReordering,
  onOpen,
  onOpenMenu,
  onReorder,
}: ManagedRowProps<Item>) {
  return (
    <Card style={styles.card}>
      <ListRow
        label={item.name}
        caption={caption}
        onPress={() => onOpen(item)}
        style={styles.summary}
      />
      {isReordering ? (
        <>
          <IconButton
            icon="arrow-up"
            label={`Move ${item.name} up`}
            disabled={index === 0}
            onPress={() => onReorder(item.id, index - 1)}
          />
          <IconButton
            icon="arrow-down"
            label={`Move ${item.name} down`}
            disabled={isLast}
            onPress={() => onReorder(item.id, index + 1)}
          />
        </>
      ) : (
        <IconButton
          icon="ellipsis-horizontal"
          variant="plain"
          label={`Manage ${item.name}`}
          onPress={() => onOpenMenu(item)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 4, marginBottom: 8, paddingRight: 8 },
  summary: { flex: 1, minHeight: 60, paddingLeft: 16 },
});
