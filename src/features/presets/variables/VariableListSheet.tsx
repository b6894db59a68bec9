import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, IntegerStepper } from '@/components';
import { MAX_VARIABLE_VALUE, type PresetCollection, type Variable } from '@/core';
import { useActions } from '@/data';

import { ItemListSheet } from '../ItemListSheet';
import { VariableEditorSheet } from './VariableEditorSheet';

interface VariableRowProps {
  collectionId: string;
  variable: Variable;
  onEdit: (editor: { variable: Variable }) => void;
}

function VariableRow({ collectionId, variable, onEdit }: VariableRowProps) {
  const { saveVariable } = useActions();
  return (
    <View style={styles.row}>
      <View style={styles.stepper}>
        <IntegerStepper
          label={variable.isPrompted ? `${variable.name} (asked)` : variable.name}
          value={variable.value}
          min={-MAX_VARIABLE_VALUE}
          max={MAX_VARIABLE_VALUE}
          onChange={(value) => saveVariable(collectionId, { ...variable, value }, variable.name)}
        />
      </View>
      <IconButton
        icon="create-outline"
        variant="plain"
        label={`Edit ${variable.name}`}
        onPress={() => onEdit({ variable })}
      />
    </View>
  );
}

interface VariableListSheetProps {
  collection: PresetCollection;
  onClose: () => void;
}

export function VariableListSheet({ collection, onClose }: VariableListSheetProps) {
  const [editor, setEditor] = useState<{ variable?: Variable } | null>(null);
  const { id, variables = [] } = collection;
  return (
    <>
      <ItemListSheet
        title="Stats"
        explanation={`Use a stat in a formula, as in 1d20 + @${variables.at(0)?.name ?? 'str'}. Change it here, and every roll follows.`}
        addLabel="Add stat"
        onAdd={() => setEditor({})}
        onClose={onClose}
      >
        {variables.map((variable) => (
          <VariableRow
            key={variable.name}
            collectionId={id}
            variable={variable}
            onEdit={setEditor}
          />
        ))}
      </ItemListSheet>
      {editor && (
        <VariableEditorSheet {...editor} collection={collection} onClose={() => setEditor(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', marginRight: -8 },
  stepper: { flex: 1 },
});
