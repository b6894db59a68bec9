import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_CONTENT_STYLE, SegmentedControl, type SegmentOption } from '@/components';

import { CollectionList } from './CollectionList';
import { PresetList } from './PresetList';

type ManagerView = 'presets' | 'collections';

const VIEW_OPTIONS: readonly SegmentOption<ManagerView>[] = [
  { value: 'presets', label: 'Rolls' },
  { value: 'collections', label: 'Bags' },
];

export function PresetManager() {
  const [view, setView] = useState<ManagerView>('presets');
  return (
    <>
      <View style={[SCREEN_CONTENT_STYLE, styles.switchRow]}>
        <SegmentedControl label="Manage" options={VIEW_OPTIONS} value={view} onChange={setView} />
      </View>
      {view === 'presets' ? <PresetList /> : <CollectionList onOpened={() => setView('presets')} />}
    </>
  );
}

const styles = StyleSheet.create({ switchRow: { flexGrow: 0, paddingBottom: 0 } });
