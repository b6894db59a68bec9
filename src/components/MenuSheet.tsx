import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem extends Pick<
  ListRowProps,
  'label' | 'caption' | 'icon' | 'color' | 'disabled'
> {
  onSelect: () => void;
}

interface MenuSheetProps {
  title: string;
  items: readonly MenuItem[];
  /** Called on cancel, and before an item's `onSelect`. */
  onClose: () => void;
  /** Shown under the items. */
  children?: ReactNode;
}

export function MenuSheet({ title, items, onClose, children }: MenuSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {items.map(({ onSelect, ...rowProps }) => (
          <ListRow
            key={rowProps.label}
            {...rowProps}
            onPress={() => {
              onClose();
              onSelect();
            }}
          />
        ))}
      </View>
      {children}
    </Sheet>
  );
}
