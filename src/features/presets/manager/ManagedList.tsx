import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';

import {
  Button,
  ConfirmDialog,
  MenuSheet,
  SCREEN_CONTENT_STYLE,
  type MenuItem,
} from '@/components';
import { useLayoutMode } from '@/theme';

import { FixedRowList } from '../FixedRowList';
import { ManagedRow, type ManagedItem } from './ManagedRow';

interface ManagedListProps<Item> {
  /** A change resets the scroll position. */
  listKey?: string;
  items: readonly Item[];
  /** Shown beside the Reorder button. */
  header: ReactNode;
  emptyState?: ReactElement;
  createLabel: string;
  formatCaption: (item: Item) => string;
  formatDeleteMessage: (item: Item) => string;
  /** Returns the menu items that precede Duplicate, Move to top and Delete. */
  listMenuItems: (item: Item) => MenuItem[];
  onCreate: () => void;
  onOpen: (item: Item) => void;
  onDuplicate: (item: Item) => void;
  onReorder: (itemId: string, targetIndex: number) => void;
  onDelete: (itemId: string) => void;
}

/** The list, the reorder mode and the row menu that presets and collections share. */
export function ManagedList<Item extends ManagedItem>({
  listKey,
  items,
  header,
  emptyState,
  createLabel,
  formatCaption,
  formatDeleteMessage,
  listMenuItems,
  onCreate,
  onOpen,
  onDuplicate,
  onReorder,
  onDelete,
}: ManagedListProps<Item>) {
  const listRef = useRef<FlatList<Item>>(null);
  const rowHeight = 32 + 37 * useLayoutMode().fontScale;
  const [isReorderRequested, setIsReorderRequested] = useState(false);
  const [menuTarget, setMenuTarget] = useState<Item | null>(null);
  const [deleteTarget, setDeleteTarget] = useState<Item | null>(null);
  const canReorder = items.length > 1;
  const isReordering = isReorderRequested && canReorder;

  const buildMenu = (item: Item): MenuItem[] => [
    ...listMenuItems(item),
    { label: 'Duplicate', icon: 'copy-outline', onSelect: () => onDuplicate(item) },
    {
      label: 'Move to top',
      icon: 'arrow-up',
      disabled: item.id === items.at(0)?.id,
      onSelect: () => onReorder(item.id, 0),
    },
    {
      label: 'Delete',
      icon: 'trash-outline',
      color: 'danger',
      onSelect: () => setDeleteTarget(item),
    },
  ];

  return (
    <>
      <View style={[SCREEN_CONTENT_STYLE, styles.bar]}>
        {header}
        {canReorder && (
          <Button
            label={isReordering ? 'Done' : 'Reorder'}
            icon={isReordering ? 'checkmark' : 'swap-vertical'}
            variant={isReordering ? 'accent' : 'neutral'}
            onPress={() => setIsReorderRequested(!isReordering)}
          />
        )}
      </View>
      <FixedRowList
        key={listKey}
        listRef={listRef}
        data={items}
        rowHeight={rowHeight}
        maxToRenderPerBatch={5}
        windowSize={5}
        ListEmptyComponent={emptyState}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        renderItem={({ item, index }) => (
          <ManagedRow
            item={item}
            caption={formatCaption(item)}
            height={rowHeight}
            index={index}
            isLast={index === items.length - 1}
            isReordering={isReordering}
            onOpen={onOpen}
            onOpenMenu={setMenuTarget}
            onReorder={onReorder}
          />
        )}
      />
      <View style={[SCREEN_CONTENT_STYLE, styles.bar]}>
        <Button
          label={createLabel}
          icon="add"
          variant="primary"
          onPress={onCreate}
          style={styles.createButton}
        />
      </View>
      {menuTarget && (
        <MenuSheet
          title={menuTarget.name}
          items={buildMenu(menuTarget)}
          onClose={() => setMenuTarget(null)}
        />
      )}
      {deleteTarget && (
        <ConfirmDialog
          title={`Delete “${deleteTarget.name}”?`}
          message={formatDeleteMessage(deleteTarget)}
          confirmLabel="Delete"
          onConfirm={() => onDelete(deleteTarget.id)}
          onClose={() => setDeleteTarget(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexGrow: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingTop: 8,
    paddingBottom: 12,
  },
  createButton: { flex: 1, minHeight: 48 },
});
