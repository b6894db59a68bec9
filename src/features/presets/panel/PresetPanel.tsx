import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Preset } from '@/core';

import { BonusToggleRow } from '../bonuses/BonusToggles';
import { useActiveCollection } from '../collections/useActiveCollection';
import { EmptyCollection } from './EmptyCollection';
import { PresetSheets, type PresetSheet } from './PresetSheets';
import { PresetToolbar } from './PresetToolbar';
import { TileGrid } from './TileGrid';

/** The saved view of the control panel. Fills its parent, and owns the state of its sheets. */
export function PresetPanel({ onManage }: { onManage: () => void }) {
  const { id, name, presets, variables, bonuses } = useActiveCollection();
  const [sheet, setSheet] = useState<PresetSheet | null>(null);
  const openMenu = (preset: Preset) => setSheet({ kind: 'menu', preset });
  return (
    <View style={styles.panel}>
      <PresetToolbar
        collectionName={name}
        variables={variables}
        hasPresets={presets.length > 0}
        onOpenSheet={setSheet}
      />
      {bonuses && bonuses.length > 0 && (
        <BonusToggleRow bonuses={bonuses} onEdit={() => setSheet({ kind: 'bonuses' })} />
      )}
      {presets.length > 0 ? (
        <TileGrid key={id} presets={presets} onOpenMenu={openMenu} />
      ) : (
        <EmptyCollection onOpenTemplates={() => setSheet({ kind: 'templates' })} />
      )}
      {sheet && <PresetSheets sheet={sheet} onChange={setSheet} onManage={onManage} />}
    </View>
  );
}

const styles = StyleSheet.create({ panel: { flex: 1, gap: 4 } });
