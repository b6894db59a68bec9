import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Sheet } from '@/components';
import { createSuccessPool, formatFormula, formatTotal, supportsPartialReroll } from '@/core';
import { useActions, useStageState, type StageRoll } from '@/data';

import type { RolledDieView } from '../logic/dieViews';
import { formatClipboardText, listResultNotes } from '../logic/rollText';
import { CopyButton } from './CopyButton';
import { RerollButtons } from './RerollButtons';
import { ResultDice } from './ResultDice';

interface ValuesSheetProps {
  roll: StageRoll;
  onOpenOdds: () => void;
  onClose: () => void;
}

/** Every value of a roll, with its follow-up actions. */
export function ValuesSheet({ roll, onOpenOdds, onClose }: ValuesSheetProps) {
  const { rerollDice, loadPool, showMessage } = useActions();
  const [selection, setSelection] = useState<readonly RolledDieView[]>([]);
  const { results, preset } = roll;
  const [firstResult] = results;
  const isOnStage = useStageState((state) => state.showsRolledDice);
  const canSelect = isOnStage && supportsPartialReroll(firstResult.pool);
  const successPool = results.length === 1 ? createSuccessPool(firstResult) : null;

  const toggleDie = (die: RolledDieView) =>
    setSelection((current) => {
      const otherDice = current.filter(({ key }) => key !== die.key);
      return otherDice.length < current.length ? otherDice : [...current, die];
    });

  const rerollSelection = () => {
    onClose();
    rerollDice(roll, selection);
  };

  const footer = (
    <>
      {canSelect && (
        <RerollButtons
          result={firstResult}
          selectedCount={selection.length}
          onSelect={setSelection}
          onReroll={rerollSelection}
        />
      )}
      {successPool && (
        <Button
          variant="accent"
          label={`Roll the ${formatTotal(firstResult)}`}
          onPress={() => {
            onClose();
            loadPool(successPool);
            showMessage('Dice loaded. Tap their chip to change the target.', 'hint');
          }}
          style={styles.followUp}
        />
      )}
      <CopyButton text={formatClipboardText(roll)} style={styles.action} />
      <Button label="Odds" icon="stats-chart-outline" onPress={onOpenOdds} style={styles.action} />
    </>
  );

  return (
    <Sheet title={preset?.name ?? 'All dice'} onClose={onClose} footer={footer}>
      {results.map((result, index) => (
        <View key={index} style={styles.result}>
          <View style={styles.summary}>
            <AppText variant="button" color="textSecondary" style={styles.formula}>
              {results.length > 1 && `${index + 1}. `}
              {formatFormula({ ...result.pool, repeatCount: 1 })}
            </AppText>
            <AppText variant="heading">{formatTotal(result)}</AppText>
          </View>
          {listResultNotes(result, preset?.outcomes).map(({ text, color }) => (
            <AppText key={color} variant="strong" color={color}>
              {text}
            </AppText>
          ))}
          <ResultDice
            result={result}
            selection={selection}
            onToggle={canSelect ? toggleDie : undefined}
          />
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  result: { gap: 8 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  formula: { flex: 1 },
  action: { flexGrow: 1 },
  followUp: { flexGrow: 1, flexBasis: 280 },
});
