import { startTransition } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, IconButton, SegmentedControl, type SegmentOption } from '@/components';
import { useActions, useSetting, type Settings } from '@/data';
import { PoolEditor } from '@/features/pool';
import { PresetGrid, PresetToolbar } from '@/features/presets';
import { RADII, useLayoutMode } from '@/theme';

import { FormulaButton } from './FormulaButton';
import type { PoolSheet } from './PoolSheets';

const PANEL_VIEW_OPTIONS: readonly SegmentOption<Settings['panelView']>[] = [
  { value: 'dice', label: 'Dice' },
  { value: 'presets', label: 'Saved', testID: 'presets-segment' },
];

/** The height of `PoolEditor` at the default text size; saved rolls take the same space. */
const BODY_HEIGHTS = { regular: 228, compact: 164 };

interface ControlPanelProps {
  onOpenSheet: (sheet: PoolSheet) => void;
  onOpenCustomDice: () => void;
  onManagePresets: () => void;
}

export function ControlPanel({
  onOpenSheet,
  onOpenCustomDice,
  onManagePresets,
}: ControlPanelProps) {
  const { updateSettings } = useActions();
  const panelView = useSetting('panelView');
  const { isCompact, isSplit, isExpanded, hasLargeText, gutter, fontScale } = useLayoutMode();
  const bodyHeight = BODY_HEIGHTS[isCompact ? 'compact' : 'regular'] * fontScale;
  const showsPresets = panelView === 'presets';
  // In the expanded layout, the recent rolls take the height that the pool editor leaves.
  const fillsColumn = isSplit && !hasLargeText && (showsPresets || !isExpanded);
  const openFormulaSheet = () => onOpenSheet({ kind: 'formula' });
  const presetToolbar = <PresetToolbar onManage={onManagePresets} />;

  return (
    <Card style={[styles.panel, { padding: gutter, gap: gutter }, fillsColumn && styles.fill]}>
      {!isCompact && (
        <View style={styles.row}>
          <SegmentedControl
            label="Control panel"
            options={PANEL_VIEW_OPTIONS}
            value={panelView}
            onChange={(view) => updateSettings({ panelView: view })}
            style={{ minWidth: 132 * Math.max(1, 0.65 * fontScale) }}
          />
          {showsPresets ? (
            presetToolbar
          ) : (
            <>
              <FormulaButton onPress={openFormulaSheet} />
              <IconButton
                testID="save-preset-button"
                icon="bookmark-outline"
                label="Save this roll"
                onPress={() => onOpenSheet({ kind: 'save' })}
              />
            </>
          )}
        </View>
      )}
      {showsPresets ? (
        <View
          style={[
            { gap: gutter },
            fillsColumn ? styles.fill : { height: bodyHeight, flexShrink: 1 },
          ]}
        >
          {isCompact && <View style={styles.row}>{presetToolbar}</View>}
          <PresetGrid />
        </View>
      ) : (
        <PoolEditor
          onEditGroup={(groupIndex) =>
            startTransition(() => onOpenSheet({ kind: 'group', groupIndex }))
          }
          onEditRepeat={openFormulaSheet}
          onOpenCustomDice={onOpenCustomDice}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: { flexShrink: 1, overflow: 'hidden', borderRadius: RADII.large },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
