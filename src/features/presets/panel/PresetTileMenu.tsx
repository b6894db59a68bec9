import { View } from 'react-native';

import { ListRow, Sheet } from '@/components';
import { formatFormula, type Preset, type PresetCollection } from '@/core';
import { useActions, usePresetPreview } from '@/data';

import { OutcomeTable } from '../OutcomeTable';
import { listVariations, type Variation } from './listVariations';

interface VariationRowProps extends Variation {
  preset: Preset;
  onPress: () => void;
}

function VariationRow({ preset, options, ...rowProps }: VariationRowProps) {
  const preview = usePresetPreview(preset, options);
  const caption = preview.ok ? formatFormula(preview.request.pool) : preview.message;
  return <ListRow {...rowProps} caption={caption} disabled={!preview.ok} />;
}

interface PresetTileMenuProps {
  collection: PresetCollection;
  preset: Preset;
  onEdit: () => void;
  onClose: () => void;
}

export function PresetTileMenu({ collection, preset, onEdit, onClose }: PresetTileMenuProps) {
  const { rollPreset, loadPreset } = useActions();
  return (
    <Sheet title={preset.name} onClose={onClose}>
      <View>
        {listVariations(collection, preset).map((variation, index) => (
          <VariationRow
            key={index}
            {...variation}
            preset={preset}
            onPress={() => {
              onClose();
              rollPreset(preset.id, variation.options);
            }}
          />
        ))}
        <VariationRow
          label="Load without rolling"
          icon="download-outline"
          options={{}}
          preset={preset}
          onPress={() => {
            onClose();
            loadPreset(preset.id);
          }}
        />
        <ListRow label="Edit" icon="create-outline" onPress={onEdit} />
      </View>
      {preset.outcomes && <OutcomeTable outcomes={preset.outcomes} />}
    </Sheet>
  );
}
