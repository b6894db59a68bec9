import { View } from 'react-native';

import { AppText, Icon, ListRow, Sheet } from '@/components';
import { formatCount, type PresetCollection } from '@/core';
import { usePresetCollections } from '@/data';

interface ShareCollectionSheetProps {
  onSelect: (collection: PresetCollection) => void;
  onClose: () => void;
}

export function ShareCollectionSheet({ onSelect, onClose }: ShareCollectionSheetProps) {
  const collections = usePresetCollections().filter(({ presets }) => presets.length > 0);
  return (
    <Sheet title="Share a bag" onClose={onClose}>
      <AppText color="textSecondary">
        {collections.length > 0
          ? "The file holds that bag's saved rolls, stats and bonuses, and nothing else. Your friend imports it in Settings."
          : 'Your bags are empty. Build a pool on the Roll tab and save it, then share its bag here.'}
      </AppText>
      <View>
        {collections.map((collection) => (
          <ListRow
            key={collection.id}
            icon="bookmark-outline"
            label={collection.name}
            caption={formatCount(collection.presets.length, 'saved roll')}
            accessory={<Icon name="share-outline" />}
            onPress={() => onSelect(collection)}
          />
        ))}
      </View>
    </Sheet>
  );
}
