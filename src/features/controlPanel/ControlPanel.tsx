import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card, ScrollCueFrame } from '@/components';
import { useSetting } from '@/data';
import { getPoolEditorHeight, PoolEditor } from '@/features/pool';
import { PresetPanel, useActiveCollection } from '@/features/presets';
import { RADII, useLayoutMode } from '@/theme';

import { FormulaButton } from './FormulaButton';
import type { PoolSheet } from './PoolSheets';

/** Holds the toolbar, the bonus toggles and two rows of tiles. */
const MIN_HEIGHT_WITH_BONUSES = 210;

/** Takes the height of the pool editor, so that switching views does not resize the stage. */
function PresetView({ padding, onManage }: { padding: number; onManage: () => void }) {
  const { bonuses = [] } = useActiveCollection();
  const editorHeight = getPoolEditorHeight(useLayoutMode());
  const height = Math.max(editorHeight, bonuses.length > 0 ? MIN_HEIGHT_WITH_BONUSES : 0);
  return (
    <View style={[styles.flexible, { height: height + 2 * padding, padding, paddingBottom: 0 }]}>
      <PresetPanel onManage={onManage} />
    </View>
  );
}

interface ControlPanelProps {
  onOpenSheet: (sheet: PoolSheet) => void;
  onOpenCustomDice: () => void;
  onManagePresets: () => void;
}

/** The element tree is the same in every layout mode, so a rotation unmounts no open sheet. */
export function ControlPanel({
  onOpenSheet,
  onOpenCustomDice,
  onManagePresets,
}: ControlPanelProps) {
  const scrollRef = useRef<ScrollView>(null);
  const showsPresets = useSetting('panelView') === 'presets';
  const { isCompact, isSplit, isExpanded } = useLayoutMode();
  // In the expanded layout, the recent rolls take the height that the pool editor leaves.
  const fillsColumn = isSplit && (showsPresets || !isExpanded);
  const padding = isCompact ? 4 : 6;
  const openFormulaSheet = () => onOpenSheet({ kind: 'formula' });

  return (
    <Card style={[styles.panel, fillsColumn && styles.fill]}>
      {showsPresets ? (
        <PresetView padding={padding} onManage={onManagePresets} />
      ) : (
        <ScrollCueFrame
          isVertical
          style={styles.flexible}
          onScrollRequest={(y) => scrollRef.current?.scrollTo({ y })}
        >
          {(scrollProps) => (
            <ScrollView
              {...scrollProps}
              ref={scrollRef}
              bounces={false}
              contentContainerStyle={[styles.editor, { padding }]}
            >
              <PoolEditor
                formulaButton={
                  <FormulaButton onPress={openFormulaSheet} style={styles.formulaTile} />
                }
                onEditGroup={(groupIndex) => onOpenSheet({ kind: 'group', groupIndex })}
                onEditFormula={openFormulaSheet}
                onSave={() => onOpenSheet({ kind: 'save' })}
                onOpenCustomDice={onOpenCustomDice}
              />
            </ScrollView>
          )}
        </ScrollCueFrame>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: { flexShrink: 1, overflow: 'hidden', borderRadius: RADII.medium },
  flexible: { flexGrow: 1, flexShrink: 1 },
  editor: { flexGrow: 1 },
  formulaTile: { flex: 1, backgroundColor: 'transparent' },
});
