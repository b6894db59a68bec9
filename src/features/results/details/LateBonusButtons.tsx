import { StyleSheet, View } from 'react-native';

import { AppText, Button } from '@/components';
import { listLateBonuses, type LateBonus } from '@/core';
import { useActions, usePresetCollections, type StageRoll } from '@/data';

function formatLateBonus({ bonus, amount }: LateBonus): string {
  return `${bonus.name} ${amount < 0 ? '−' : '+'}${Math.abs(amount)}`;
}

/** Offers the bonuses that can still be added to `roll`. It renders nothing if there is none. */
export function LateBonusButtons({ roll, onAdded }: { roll: StageRoll; onAdded: () => void }) {
  const { addLateBonus } = useActions();
  const lateBonuses = listLateBonuses(roll.entries, usePresetCollections());
  if (lateBonuses.length === 0) return null;
  return (
    <View style={styles.row}>
      <AppText variant="label" color="textSecondary" style={styles.label}>
        Add to this roll
      </AppText>
      {lateBonuses.map((lateBonus) => (
        <Button
          key={lateBonus.bonus.id}
          label={formatLateBonus(lateBonus)}
          aria-label={`Add ${formatLateBonus(lateBonus)} to this roll`}
          onPress={() => {
            onAdded();
            addLateBonus(roll, lateBonus);
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  label: { width: '100%' },
});
