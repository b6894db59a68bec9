import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ListRow, Sheet } from '@/components';
import { formatCount } from '@/core';
import { usePresetCollections } from '@/data';

import { CollectionNameSheet } from './CollectionNameSheet';

interface CollectionPickerSheetProps {
  title: string;
  selectedId: string;
  /** Shown under the row of the selected collection. */
  selectedAccessory?: ReactNode;
  offersTemplates?: boolean;
  onSelect: (collectionId: string) => void;
  onManage?: () => void;
  /** Called on cancel, and before `onSelect` and `onManage`. */
  onClose: () => void;
}

/** Chooses an existing collection or creates one. */
export function CollectionPickerSheet({
  title,
  selectedId,
  selectedAccessory,
  offersTemplates,
  onSelect,
  onManage,
  onClose,
}: CollectionPickerSheetProps) {
  const collections = usePresetCollections();
  const [isCreating, setIsCreating] = useState(false);

  function selectCollection(collectionId: string) {
    onClose();
    onSelect(collectionId);
  }

  if (isCreating) {
    return (
      <CollectionNameSheet
        offersTemplates={offersTemplates}
        onClose={() => setIsCreating(false)}
        onSaved={selectCollection}
      />
    );
  }
  const footer = (
    <>
      <Button
        label="New bag"
        icon="add"
        onPress={() => setIsCreating(true)}
        style={styles.action}
      />
      {onManage && (
        <Button
          label="Manage"
          aria-label="Manage saved rolls"
          icon="options-outline"
          onPress={() => {
            onClose();
            onManage();
          }}
          style={styles.action}
        />
      )}
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <View role="radiogroup" aria-label={title}>
        {collections.map(({ id, name, presets }) => (
          <Fragment key={id}>
            <ListRow
              role="radio"
              aria-checked={id === selectedId}
              icon={id === selectedId ? 'radio-button-on' : 'radio-button-off'}
              color={id === selectedId ? 'accent' : undefined}
              label={name}
              caption={formatCount(presets.length, 'roll')}
              onPress={() => selectCollection(id)}
            />
            {id === selectedId && selectedAccessory}
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
