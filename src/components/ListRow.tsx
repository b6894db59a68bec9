import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  label: string;
  caption?: string;
  icon?: IconName;
  color?: ColorRole;
  /** Decorative content at the trailing edge. */
  accessory?: ReactNode;
}

/** A full-width pressable row of a section or a menu. */
export function ListRow({ label, caption, icon, color, accessory, style, ...props }: ListRowProps) {
  return (
    <Touchable
      aria-label={caption ? `${label}, ${caption}` : label}
      style={[styles.row, style]}
      {...props}
    >
      {icon && <Icon name={icon} color={color ?? 'accent'} />}
      <View style={styles.text}>
        <AppText variant="button" color={color}>
          {label}
        </AppText>
        {caption ? (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        ) : null}
      </View>
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingVertical: 8,
    borderRadius: 8,
  },
  text: { flex: 1, alignItems: 'flex-start' },
});
