import { startTransition, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { AppText, Icon, Touchable, useSurfaceStyle } from '@/components';
import type { PresetCollection } from '@/core';
import { useActions } from '@/data';
import { RADII } from '@/theme';

import { CollectionPickerSheet } from './CollectionPickerSheet';
import { useActiveCollection } from './useActiveCollection';

interface CollectionSelectorProps {
  collection: PresetCollection;
  onSelect: (collectionId: string) => void;
  onManage?: () => void;
}

/** A button that fills the free width of its row and opens the collection picker. */
export function CollectionSelector({ collection, onSelect, onManage }: CollectionSelectorProps) {
  const surfaceStyle = useSurfaceStyle('surfaceRaised');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`Bag: ${collection.name}`}
        aria-expanded={isOpen}
        onPress={() => {
          Keyboard.dismiss();
          // A transition renders a long list of collections in several short tasks.
          startTransition(() => setIsOpen(true));
        }}
        style={[styles.selector, surfaceStyle]}
      >
        <AppText variant="captionStrong" numberOfLines={1} style={styles.name}>
          {collection.name}
        </AppText>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      {isOpen && (
        <CollectionPickerSheet
          title="Bags"
          selectedId={collection.id}
          onSelect={onSelect}
          onManage={onManage}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function ActiveCollectionSelector({ onManage }: { onManage?: () => void }) {
  const actions = useActions();
  return (
    <CollectionSelector
      collection={useActiveCollection()}
      onSelect={(activeCollectionId) => actions.updateSettings({ activeCollectionId })}
      onManage={onManage}
    />
  );
}

const styles = StyleSheet.create({
  selector: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
    paddingLeft: 16,
    paddingRight: 12,
    borderRadius: RADII.pill,
  },
  name: { flexShrink: 1 },
});
