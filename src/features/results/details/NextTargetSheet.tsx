import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, IntegerStepper, Sheet } from '@/components';
import { formatCount, type Condition, type Pool } from '@/core';

/** A larger die gets a stepper instead of one button per target. */
const MAX_LISTED_SIDES = 20;

const TARGET_SUFFIXES: Record<Condition['operator'], string> = {
  '>=': '+',
  '<=': ' or less',
  '=': ' only',
};

interface NextTargetSheetProps {
  /** One group. The operator of its success rule carries over. */
  pool: Pool;
  onRollPool: (pool: Pool) => void;
  onClose: () => void;
}

/** Asks what each die of `pool` needs for a success, and rolls it. */
export function NextTargetSheet({ pool, onRollPool, onClose }: NextTargetSheetProps) {
  const [group] = pool.groups;
  const { operator, value: previousTarget } = group.rules?.success ?? {
    operator: '>=',
    value: group.sides,
  };
  const minTarget = operator === '>=' ? 2 : 1;
  const maxTarget = operator === '<=' ? group.sides - 1 : group.sides;
  const [typedTarget, setTypedTarget] = useState(previousTarget);
  const isListed = group.sides <= MAX_LISTED_SIDES;
  const targets = isListed
    ? Array.from({ length: maxTarget - minTarget + 1 }, (_, index) => minTarget + index)
    : [typedTarget];

  return (
    <Sheet title={`Roll ${formatCount(group.count, 'die', 'dice')}`} onClose={onClose}>
      <AppText color="textSecondary">What does each die need this time?</AppText>
      {!isListed && (
        <IntegerStepper
          label="Target"
          value={typedTarget}
          min={minTarget}
          max={maxTarget}
          onChange={setTypedTarget}
        />
      )}
      <View style={styles.row}>
        {targets.map((value, index) => (
          <Button
            key={index}
            variant="accent"
            label={`${isListed ? '' : 'Roll for '}${value}${TARGET_SUFFIXES[operator]}`}
            onPress={() =>
              onRollPool({
                ...pool,
                groups: [{ ...group, rules: { success: { operator, value } } }],
              })
            }
            style={styles.target}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  target: { flexGrow: 1, minWidth: '17%', minHeight: 52, paddingHorizontal: 8 },
});
