import { useRef, useState } from 'react';

import { listRecentFormulas, type Pool } from '@/core';
import { useActions, useDataLayer, usePoolState } from '@/data';
import { FormulaSheet, GroupSheet } from '@/features/formula';
import { PresetEditorSheet, SavePresetSheet, useActiveCollection } from '@/features/presets';

import { scheduleClose } from './scheduleClose';

const RECENT_FORMULA_COUNT = 8;

export type PoolSheet = { kind: 'formula' | 'save' } | { kind: 'group'; groupIndex: number };

function PoolFormulaSheet({ onClose }: { onClose: () => void }) {
  const { stores, actions } = useDataLayer();
  // Read without a subscription, so that the roll that closes the sheet does not render it.
  const [pool] = useState(() => stores.pool.getState().pool);
  const [recentFormulas] = useState(() =>
    listRecentFormulas(stores.history.getValue(), RECENT_FORMULA_COUNT),
  );
  const { variables } = useActiveCollection();
  const [typedFormula, setTypedFormula] = useState<string | null>(null);
  const isClosing = useRef(false);

  const closeAfter = (applyPool: (newPool: Pool) => void) => (newPool: Pool) => {
    if (isClosing.current) return;
    isClosing.current = true;
    applyPool(newPool);
    // Unmounting the keypad would delay the roll's first frame.
    scheduleClose(onClose);
  };
  return (
    <>
      <FormulaSheet
        pool={pool}
        recentFormulas={recentFormulas}
        variables={variables}
        onLoad={closeAfter(actions.loadPool)}
        onRoll={closeAfter(actions.loadAndRollPool)}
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

/** Connects the open sheet of the control panel to the pool. */
export function PoolSheets({ sheet, onClose }: { sheet: PoolSheet; onClose: () => void }) {
  const { setPool } = useActions();
  const pool = usePoolState((state) => state.pool);
  switch (sheet.kind) {
    case 'group':
      return (
        <GroupSheet
          pool={pool}
          groupIndex={sheet.groupIndex}
          onChange={setPool}
          onClose={onClose}
        />
      );
    case 'save':
      return <SavePresetSheet pool={pool} onSaved={onClose} onClose={onClose} />;
    case 'formula':
      return <PoolFormulaSheet onClose={onClose} />;
  }
}
