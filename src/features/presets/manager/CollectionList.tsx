import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components';
import { formatCount, type PresetCollection } from '@/core';
import { useActions, usePresetCollections } from '@/data';
import { useShareCollection } from '@/features/backup';

import { CollectionNameSheet } from '../collections/CollectionNameSheet';
import { useActiveCollection } from '../collections/useActiveCollection';
import { ManagedList } from './ManagedList';

function formatDeleteMessage({ presets }: PresetCollection): string {
  if (presets.length === 0) return 'This bag is empty.';
  return `This also deletes the ${formatCount(presets.length, 'saved roll')} in it, and can't be undone.`;
}

/** Manages the collections. `onOpened` follows a change of the active collection by a row press. */
export function CollectionList({ onOpened }: { onOpened: () => void }) {
  const actions = useActions();
  const shareCollection = useShareCollection();
  const activeId = useActiveCollection().id;
  const [nameSheet, setNameSheet] = useState<{ collection?: PresetCollection } | null>(null);
  const closeNameSheet = () => setNameSheet(null);
  return (
    <>
      <ManagedList
        items={usePresetCollections()}
        header={
          <AppText variant="caption" color="textSecondary" style={styles.explanation}>
            One bag per character or game.
          </AppText>
        }
        createLabel="New bag"
        formatCaption={({ id, presets }) =>
          formatCount(presets.length, 'roll') + (id === activeId ? ' · In use' : '')
        }
        formatDeleteMessage={formatDeleteMessage}
        listMenuItems={(collection) => [
          { label: 'Rename', icon: 'create-outline', onSelect: () => setNameSheet({ collection }) },
          {
            label: 'Share',
            icon: 'share-outline',
            disabled: collection.presets.length === 0,
            onSelect: () => shareCollection(collection),
          },
        ]}
        onCreate={() => setNameSheet({})}
        onOpen={({ id }) => {
          actions.updateSettings({ activeCollectionId: id });
          onOpened();
        }}
        onDuplicate={actions.duplicateCollection}
        onReorder={(collectionId, targetIndex) => {
          // Without a stored id, whichever collection moves to index 0 would become active.
          actions.updateSettings({ activeCollectionId: activeId });
          actions.reorderCollection(collectionId, targetIndex);
        }}
        onDelete={actions.deleteCollection}
      />
      {nameSheet && (
        <CollectionNameSheet
          {...nameSheet}
          offersTemplates={!nameSheet.collection}
          onClose={closeNameSheet}
          onSaved={closeNameSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ explanation: { flex: 1, paddingLeft: 8 } });
