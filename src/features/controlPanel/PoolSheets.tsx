import { useRef, useState } from 'react';

import { listRecentFormulas, type Pool } from '@/core';
import { useActions, usePoolState, useRollRecords } from '@/data';
import { FormulaSheet, GroupSheet } from '@/features/formula';
import { PresetEditorSheet, SavePresetSheet, useActiveCollection } from '@/features/presets';

const RECENT_FORMULA_COUNT = 8;

export type PoolSheet = { kind: 'formula' | 'save' } | { kind: 'group'; groupIndex: number };

/** Connects the open sheet of the control panel to the pool. */
export function PoolSheets({ sheet, onClose }: { sheet: PoolSheet; onClose: () => void }) {
  const { setPool, loadPool, loadAndRollPool } = useActions();
  const pool = usePoolState((state) => state.pool);
  const records = useRollRecords();
  const { variables } = useActiveCollection();
  const [typedFormula, setTypedFormula] = useState<string | null>(null);
  const isClosing = useRef(false);

  if (sheet.kind === 'group') {
    return (
      <GroupSheet pool={pool} groupIndex={sheet.groupIndex} onChange={setPool} onClose={onClose} />
    );
  }
  if (sheet.kind === 'save') {
    return <SavePresetSheet pool={pool} onSaved={onClose} onClose={onClose} />;
  }

  const closeAfter = (applyPool: (newPool: Pool) => void) => (newPool: Pool) => {
    if (isClosing.current) return;
    isClosing.current = true;
    applyPool(newPool);
    // The keypad unmounts in the next task. A transition would wait for the roll's frames.
    setTimeout(onClose);
  };
  return (
    <>
      <FormulaSheet
        pool={pool}
        recentFormulas={listRecentFormulas(records, RECENT_FORMULA_COUNT)}
        variables={variables}
        onLoad={closeAfter(loadPool)}
        onRoll={closeAfter(loadAndRollPool)}
        onSave={(_pool, formula) => setTypedFormula(formula)}
        onClose={onClose}
      />
      {typedFormula !== null && (
        <PresetEditorSheet
          preset={{ name: '', formula: typedFormula }}
          onSaved={onClose}
          onClose={() => setTypedFormula(null)}
        />
      )}
    </>
  );
}
