import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components';
import { EMPTY_POOL } from '@/core';
import { usePoolState } from '@/data';

import { ActiveCollectionSelector } from '../collections/CollectionSelector';
import { SavePresetSheet } from '../editor/SavePresetSheet';

export function PresetToolbar({ onManage }: { onManage: () => void }) {
  const unsavedPool = usePoolState(({ pool, preset }) => (preset ? EMPTY_POOL : pool));
  const [isSaving, setIsSaving] = useState(false);
  const closeSheet = () => setIsSaving(false);
  return (
    <View style={styles.toolbar}>
      <ActiveCollectionSelector onManage={onManage} />
      <IconButton icon="add" label="New saved roll" onPress={() => setIsSaving(true)} />
      {isSaving && <SavePresetSheet pool={unsavedPool} onClose={closeSheet} onSaved={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
});
