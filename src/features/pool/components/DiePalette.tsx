import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type RefObject } from 'react';
import { FlatList, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { ScrollCueFrame } from '@/components';
import { STANDARD_SIDES } from '@/core';
import { useCustomDice } from '@/data';
import { MIN_TOUCH_SIZE, useLayoutMode } from '@/theme';

import { CONTROL_GAP, getPaletteTileHeight } from '../logic/editorMetrics';
import { arrangePalettePages, PAGE_COLUMN_COUNT, type PalettePage } from '../logic/paletteLayout';
import { CustomDiceButton, DieTile, type PaletteDie } from './PaletteTile';

const STANDARD_DICE: readonly PaletteDie[] = STANDARD_SIDES.map((sides) => ({ sides }));

/** The one-row palette starts centred on D4 to D20: six tiles around the start of the fifth. */
const SINGLE_ROW_CENTER_INDEX = 4;
/** By row count. The fraction leaves part of a column visible, as a cue that the palette scrolls. */
const MAX_VISIBLE_COLUMN_COUNTS = { 1: 6.7, 2: 5.4 };

interface DiePaletteProps {
  /** When present, the last tile opens the custom dice manager. */
  onOpenCustomDice?: () => void;
}

interface PaletteListProps extends DiePaletteProps {
  scrollProps: ScrollViewProps;
  width: number;
  listRef: RefObject<FlatList | null>;
}

function PaletteList({ onOpenCustomDice, scrollProps, width, listRef }: PaletteListProps) {
  const customDice = useCustomDice();
  const isFocused = useIsFocused();
  const { paletteRowCount: rowCount, fontScale } = useLayoutMode();
  const revealedDieCount = useRef(customDice.length);

  // Null is the tile that opens the custom dice manager.
  const extraTiles = onOpenCustomDice ? [...customDice, null] : customDice;
  const pages = arrangePalettePages(STANDARD_DICE, extraTiles, rowCount);
  const columnCount = Math.ceil((STANDARD_DICE.length + extraTiles.length) / rowCount);
  const stride = Math.max(
    (width + CONTROL_GAP) / Math.min(columnCount, MAX_VISIBLE_COLUMN_COUNTS[rowCount]),
    MIN_TOUCH_SIZE * Math.max(1, 0.7 * fontScale) + CONTROL_GAP,
  );
  const pageWidth = stride * PAGE_COLUMN_COUNT;
  const tileSize = { width: stride - CONTROL_GAP, height: getPaletteTileHeight(fontScale) };
  const initialOffset =
    rowCount === 1 ? SINGLE_ROW_CENTER_INDEX * stride - (width + CONTROL_GAP) / 2 : 0;
  const maxOffset = columnCount * stride - CONTROL_GAP - width;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: initialOffset, animated: false });
  }, [listRef, initialOffset]);

  useEffect(() => {
    if (!isFocused) return;
    if (customDice.length > revealedDieCount.current) {
      listRef.current?.scrollToOffset({ offset: maxOffset, animated: false });
    }
    revealedDieCount.current = customDice.length;
  }, [listRef, isFocused, customDice.length, maxOffset]);

  return (
    <View
      testID="die-palette"
      style={{ height: rowCount * (tileSize.height + CONTROL_GAP) - CONTROL_GAP }}
    >
      {width > 0 && (
        <FlatList
          {...scrollProps}
          ref={listRef}
          data={pages}
          contentOffset={{ x: initialOffset, y: 0 }}
          initialNumToRender={4 / rowCount}
          windowSize={3}
          maxToRenderPerBatch={1}
          getItemLayout={(_, index) => ({ index, length: pageWidth, offset: pageWidth * index })}
          renderItem={({
            item,
            index,
          }: {
            item: PalettePage<PaletteDie | null>;
            index: number;
          }) => (
            <View style={[styles.page, index < pages.length - 1 && { width: pageWidth }]}>
              {item.map((row, rowIndex) => (
                <View key={rowIndex} style={styles.row}>
                  {row.map((die) => (
                    <View key={die?.sides ?? 0} style={tileSize}>
                      {die ? (
                        <DieTile die={die} />
                      ) : (
                        <CustomDiceButton onPress={onOpenCustomDice} />
                      )}
                    </View>
                  ))}
                </View>
              ))}
            </View>
          )}
        />
      )}
    </View>
  );
}

export function DiePalette({ onOpenCustomDice }: DiePaletteProps) {
  const listRef = useRef<FlatList>(null);
  return (
    <ScrollCueFrame onScrollRequest={(offset) => listRef.current?.scrollToOffset({ offset })}>
      {(scrollProps, width) => (
        <PaletteList
          listRef={listRef}
          scrollProps={scrollProps}
          width={width}
          onOpenCustomDice={onOpenCustomDice}
        />
      )}
    </ScrollCueFrame>
  );
}

const styles = StyleSheet.create({
  page: { gap: CONTROL_GAP },
  row: { flexDirection: 'row', gap: CONTROL_GAP },
});
