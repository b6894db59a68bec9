import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button, ConfirmDialog, EmptyState, SCREEN_CONTENT_STYLE } from '@/components';
import { formatDieName, MAX_SIDES, MIN_SIDES, type DieType } from '@/core';
import { useActions, useCustomDice } from '@/data';
import { DieGlyph } from '@/features/dice';

import { AddDieSheet, EMPTY_DIE_DRAFT } from './AddDieSheet';
import { CustomDieRow } from './CustomDieRow';

export function CustomDiceManager() {
  const { deleteCustomDie } = useActions();
  const newestFirstDice = [...useCustomDice()].reverse();
  const [draft, setDraft] = useState(EMPTY_DIE_DRAFT);
  const [isAdding, setIsAdding] = useState(false);
  const [dieToDelete, setDieToDelete] = useState<DieType | null>(null);

  return (
    <>
      <FlatList
        data={newestFirstDice}
        windowSize={3}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        renderItem={({ item }) => <CustomDieRow die={item} onDelete={setDieToDelete} />}
        ListEmptyComponent={
          <EmptyState
            illustration={<DieGlyph die={{ sides: 30, value: 30 }} size={96} />}
            title="No custom dice yet"
            message={`Make a die with any number of sides from ${MIN_SIDES} to ${MAX_SIDES}.`}
          />
        }
      />
      <View style={[SCREEN_CONTENT_STYLE, styles.footer]}>
        <Button
          variant="primary"
          icon="add"
          label="Add"
          onPress={() => setIsAdding(true)}
          style={styles.addButton}
        />
      </View>
      {isAdding && (
        <AddDieSheet draft={draft} onChangeDraft={setDraft} onClose={() => setIsAdding(false)} />
      )}
      {dieToDelete && (
        <ConfirmDialog
          title={`Delete ${formatDieName(dieToDelete)}?`}
          message="It leaves the palette and the pool. Its rolls stay in History."
          confirmLabel="Delete"
          onConfirm={() => deleteCustomDie(dieToDelete)}
          onClose={() => setDieToDelete(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 0, paddingTop: 8 },
  addButton: { minHeight: 52 },
});
