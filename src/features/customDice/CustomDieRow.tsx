import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText, Card, Icon, IconButton, PanView, useDragToDismiss } from '@/components';
import { formatDieName, type DieType } from '@/core';
import { DieGlyph } from '@/features/dice';

interface CustomDieRowProps {
  die: DieType;
  onDelete: (die: DieType) => void;
}

export function CustomDieRow({ die, onDelete }: CustomDieRowProps) {
  const name = formatDieName(die);
  const { panProps, dragStyle } = useDragToDismiss('left', () => onDelete(die));
  return (
    <PanView {...panProps} style={styles.container}>
      <View style={styles.deleteCue}>
        <Icon name="trash-outline" size={24} color="danger" />
      </View>
      <Animated.View style={dragStyle}>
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
      </Animated.View>
    </PanView>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  text: { flex: 1, alignItems: 'flex-start' },
  deleteCue: { position: 'absolute', top: 0, right: 36, bottom: 0, justifyContent: 'center' },
});
