import { useState } from 'react';

import { Icon, ListRow } from '@/components';
import type { Bonus, PresetCollection } from '@/core';

import { ItemListSheet } from '../ItemListSheet';
import { BonusEditorSheet } from './BonusEditorSheet';
import { describeBonus } from './describeBonus';

interface BonusListSheetProps {
  collection: PresetCollection;
  onClose: () => void;
}

export function BonusListSheet({ collection, onClose }: BonusListSheetProps) {
  const [editor, setEditor] = useState<{ bonus?: Bonus } | null>(null);
  return (
    <>
      <ItemListSheet
        title="Bonuses"
        explanation="A bonus is a switch above your saved rolls that adds dice or a number, such as +1d4 or -5."
        addLabel="Add bonus"
        onAdd={() => setEditor({})}
        onClose={onClose}
      >
        {collection.bonuses?.map((bonus) => (
          <ListRow
            key={bonus.id}
            label={bonus.name}
            caption={describeBonus(bonus)}
            accessory={<Icon name="chevron-forward" size={16} />}
            onPress={() => setEditor({ bonus })}
          />
        ))}
      </ItemListSheet>
      {editor && (
        <BonusEditorSheet {...editor} collection={collection} onClose={() => setEditor(null)} />
      )}
    </>
  );
}
