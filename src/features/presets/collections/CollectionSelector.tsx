import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { AppText, Icon, Touchable, useSurfaceStyle } from '@/components';
import type { PresetCollection } from '@/core';
import { RADII } from '@/theme';

import { CollectionPickerSheet } from './CollectionPickerSheet';

/** Fills the free width of its row. */
export function CollectionButton({ name, onPress }: { name: string; onPress: () => void }) {
  return (
    <Touchable
      aria-label={`Bag: ${name}`}
      onPress={onPress}
      style={[styles.selector, useSurfaceStyle('surfaceRaised')]}
    >
      <AppText variant="button" numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.name}>
        {name}
      </AppText>
      <Icon name="chevron-down" size={16} />
    </Touchable>
  );
}

interface CollectionSelectorProps {
  collection: PresetCollection;
  offersTemplates?: boolean;
  onSelect: (collectionId: string) => void;
}

/** A `CollectionButton` that opens the collection picker. */
export function CollectionSelector({ collection, ...pickerProps }: CollectionSelectorProps) {
  const [isOpen, setIsOpen] = useState(false);
  const openPicker = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };
  return (
    <>
      <CollectionButton name={collection.name} onPress={openPicker} />
      {isOpen && (
        <CollectionPickerSheet
          {...pickerProps}
          title="Bags"
          selectedId={collection.id}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  selector: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
    paddingLeft: 12,
    paddingRight: 8,
    borderRadius: RADII.small,
  },
  name: { flexShrink: 1 },
});
