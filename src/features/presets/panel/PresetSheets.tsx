import { StyleSheet, View } from 'react-native';

import { Button } from '@/components';
import { EMPTY_POOL, type Preset } from '@/core';
import { useActions, usePoolState } from '@/data';

import { BonusListSheet } from '../bonuses/BonusListSheet';
import { CollectionPickerSheet } from '../collections/CollectionPickerSheet';
import { TemplatePickerSheet } from '../collections/TemplatePickerSheet';
import { useActiveCollection } from '../collections/useActiveCollection';
import { PresetEditorSheet } from '../editor/PresetEditorSheet';
import { SavePresetSheet } from '../editor/SavePresetSheet';
import { VariableListSheet } from '../variables/VariableListSheet';
import { PresetSearchSheet } from './PresetSearchSheet';
import { PresetTileMenu } from './PresetTileMenu';

export type PresetSheet =
  | { kind: 'collections' | 'templates' | 'search' | 'create' | 'variables' | 'bonuses' }
  | { kind: 'menu' | 'edit'; preset: Preset };

interface PresetSheetsProps {
  sheet: PresetSheet;
  /** Null closes the sheet. */
  onChange: (sheet: PresetSheet | null) => void;
  onManage: () => void;
}

/** Connects the open sheet of the saved view to the active collection. */
export function PresetSheets({ sheet, onChange, onManage }: PresetSheetsProps) {
  const { updateSettings } = useActions();
  const collection = useActiveCollection();
  const unsavedPool = usePoolState(({ pool, presetTag }) => (presetTag ? EMPTY_POOL : pool));
  const closeSheet = () => onChange(null);
  // The saved view has no control for a collection's first variable or bonus.
  const contentButtons = (
    <View style={styles.buttonRow}>
      <Button
        icon="person-outline"
        label="Stats"
        aria-label={`Stats of ${collection.name}`}
        onPress={() => onChange({ kind: 'variables' })}
        style={styles.button}
      />
      <Button
        icon="sparkles-outline"
        label="Bonuses"
        aria-label={`Bonuses of ${collection.name}`}
        onPress={() => onChange({ kind: 'bonuses' })}
        style={styles.button}
      />
    </View>
  );

  switch (sheet.kind) {
    case 'collections':
      return (
        <CollectionPickerSheet
          offersTemplates
          title="Bags"
          selectedId={collection.id}
          selectedAccessory={contentButtons}
          onSelect={(activeCollectionId) => updateSettings({ activeCollectionId })}
          onManage={onManage}
          onClose={closeSheet}
        />
      );
    case 'templates':
      return <TemplatePickerSheet collectionId={collection.id} onClose={closeSheet} />;
    case 'search':
      return (
        <PresetSearchSheet
          collection={collection}
          onOpenMenu={(preset) => onChange({ kind: 'menu', preset })}
          onClose={closeSheet}
        />
      );
    case 'create':
      return <SavePresetSheet pool={unsavedPool} onClose={closeSheet} onSaved={closeSheet} />;
    case 'variables':
      return <VariableListSheet collection={collection} onClose={closeSheet} />;
    case 'bonuses':
      return <BonusListSheet collection={collection} onClose={closeSheet} />;
    case 'menu':
      return (
        <PresetTileMenu
          collection={collection}
          preset={sheet.preset}
          onEdit={() => onChange({ kind: 'edit', preset: sheet.preset })}
          onClose={closeSheet}
        />
      );
    case 'edit':
      return <PresetEditorSheet preset={sheet.preset} onClose={closeSheet} onSaved={closeSheet} />;
  }
}

const styles = StyleSheet.create({
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingLeft: 32, paddingBottom: 8 },
  button: { paddingHorizontal: 12 },
});
