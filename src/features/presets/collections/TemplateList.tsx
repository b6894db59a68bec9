import { StyleSheet, View } from 'react-native';

import { Icon, ListRow } from '@/components';
import { resolvePresetRequest } from '@/core';
import { COLLECTION_TEMPLATES, type CollectionTemplate } from '@/data/templates';
import { DieGlyph } from '@/features/dice';

/** The first die of the template's first preset. */
function TemplateGlyph({ template }: { template: CollectionTemplate }) {
  const [preset] = template.presets;
  const resolution = resolvePresetRequest({ collection: template, preset, definition: preset });
  if (!resolution.ok) return null;
  const [{ sides, isFudge }] = resolution.request.pool.groups;
  return <DieGlyph die={{ sides, isFudge, value: isFudge ? 1 : sides }} size={36} />;
}

export function TemplateList({ onSelect }: { onSelect: (template: CollectionTemplate) => void }) {
  return (
    <View>
      {COLLECTION_TEMPLATES.map((template) => (
        <View key={template.id} style={styles.item}>
          <View style={styles.glyph}>
            <TemplateGlyph template={template} />
          </View>
          <ListRow
            label={template.name}
            caption={template.description}
            accessory={<Icon name="add" color="accent" />}
            onPress={() => onSelect(template)}
            style={styles.row}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { justifyContent: 'center' },
  glyph: { position: 'absolute' },
  row: { paddingLeft: 48 },
});
