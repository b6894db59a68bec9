import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText, Card, Icon, IconButton } from '@/components';
import { formatDieName, type DieType } from '@/core';
import { DieGlyph } from '@/features/dice';

function renderDeleteCue() {
  return (
    <View style={styles.deleteCue}>
      <Icon name="trash-outline" size={24} color="danger" />
    </View>
  );
}

interface CustomDieRowProps {
  die: DieType;
  onDelete: (die: DieType) => void;
}

export function CustomDieRow({ die, onDelete }: CustomDieRowProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const name = formatDieName(die);
  const handleSwipe = () => {
    swipeableRef.current?.close();
    onDelete(die);
  };
  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      renderRightActions={renderDeleteCue}
      onSwipeableWillOpen={handleSwipe}
      containerStyle={styles.container}
    >
      <Card style={styles.row}>
        <DieGlyph die={{ sides: die.sides, value: die.sides }} size={48} />
        <View style={styles.text}>
          <AppText variant="heading">{name}</AppText>
          {die.label !== null && <AppText color="textSecondary">{die.label}</AppText>}
        </View>
        <IconButton
          icon="trash-outline"
          color="danger"
          label={`Delete ${name}`}
          onPress={() => onDelete(die)}
        />
      </Card>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  text: { flex: 1, alignItems: 'flex-start' },
  deleteCue: { width: 96, alignItems: 'center', justifyContent: 'center' },
});
