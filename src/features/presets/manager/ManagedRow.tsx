import { StyleSheet } from 'react-native';

import { AppText, Card, IconButton, Touchable } from '@/components';
import { RADII } from '@/theme';

const ROW_MARGIN = 8;

export interface ManagedItem {
  id: string;
  name: string;
}

interface ManagedRowProps<Item> {
  item: Item;
  caption: string;
  /** Includes the margin under the row. */
  height: number;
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
  height,
  index,
  isLast,
  isReordering,
  onOpen,
  onOpenMenu,
  onReorder,
}: ManagedRowProps<Item>) {
  return (
    <Card style={[styles.card, { height: height - ROW_MARGIN }]}>
      <Touchable
        aria-label={`${item.name}, ${caption}`}
        onPress={() => onOpen(item)}
        style={styles.summary}
      >
        <AppText variant="button" numberOfLines={1}>
          {item.name}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {caption}
        </AppText>
      </Touchable>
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
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginBottom: ROW_MARGIN,
    paddingRight: 8,
  },
  summary: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingLeft: 16,
    borderRadius: RADII.medium,
  },
});
