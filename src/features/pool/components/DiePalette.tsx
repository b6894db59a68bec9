import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type RefObject } from 'react';
import { FlatList, View, type ScrollViewProps } from 'react-native';

import { ScrollCueFrame } from '@/components';
import { STANDARD_SIDES } from '@/core';
import { useCustomDice } from '@/data';
import { MIN_TOUCH_SIZE, useLayoutMode } from '@/theme';

import { arrangePaletteColumns, VISIBLE_COLUMN_COUNT } from '../logic/paletteLayout';
import { CustomDiceTile, DieTile, type PaletteDie } from './PaletteTile';

const STANDARD_DICE: readonly PaletteDie[] = STANDARD_SIDES.map((sides) => ({ sides }));

/** The one-row palette starts centred on D4 to D20: six tiles around the start of the fifth. */
const SINGLE_ROW_CENTER_INDEX = 4;
const SINGLE_ROW_VISIBLE_TILE_COUNT = 6.7;

interface DiePaletteProps {
  onOpenCustomDice: () => void;
}

interface PaletteListProps extends DiePaletteProps {
  scrollProps: ScrollViewProps;
  width: number;
  listRef: RefObject<FlatList | null>;
}

function PaletteList({ onOpenCustomDice, scrollProps, width, listRef }: PaletteListProps) {
  const customDice = useCustomDice();
  const isFocused = useIsFocused();
  const { paletteRowCount: rowCount, gutter, fontScale } = useLayoutMode();
  const revealedDieCount = useRef(customDice.length);

  const isSingleRow = rowCount === 1;
  // Null is the tile that opens the custom dice manager.
  const columns = arrangePaletteColumns([...STANDARD_DICE, ...customDice, null], rowCount);
  const gap = isSingleRow ? 2 : gutter;
  const regularColumnCount = Math.min(columns.length, VISIBLE_COLUMN_COUNT + 0.5);
  const visibleColumnCount = isSingleRow ? SINGLE_ROW_VISIBLE_TILE_COUNT : regularColumnCount;
  const stride = Math.max((width + gap) / visibleColumnCount, MIN_TOUCH_SIZE * fontScale + gap);
  const tileHeight = 38 + 14 * fontScale;
  const initialOffset = isSingleRow ? SINGLE_ROW_CENTER_INDEX * stride - (width + gap) / 2 : 0;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: initialOffset, animated: false });
  }, [listRef, initialOffset]);

  useEffect(() => {
    if (!isFocused) return;
    if (customDice.length > revealedDieCount.current) {
      listRef.current?.scrollToOffset({
        offset: columns.length * stride - gap - width,
        animated: false,
      });
    }
    revealedDieCount.current = customDice.length;
  }, [listRef, isFocused, customDice.length, columns.length, stride, gap, width]);

  return (
    <View testID="die-palette" style={{ height: rowCount * (tileHeight + gap) - gap }}>
      {width > 0 && (
        <FlatList
          {...scrollProps}
          ref={listRef}
          data={columns}
          contentOffset={{ x: initialOffset, y: 0 }}
          initialNumToRender={16 / rowCount}
          windowSize={3}
          maxToRenderPerBatch={4}
          getItemLayout={(_, index) => ({ index, length: stride, offset: stride * index })}
          renderItem={({ item, index }: { item: (PaletteDie | null)[]; index: number }) => (
            <View
              style={{
                width: stride - gap,
                gap,
                marginRight: index < columns.length - 1 ? gap : 0,
              }}
            >
              {item.map((die) => (
                <View key={die?.sides ?? 0} style={{ height: tileHeight }}>
                  {die ? <DieTile die={die} /> : <CustomDiceTile onPress={onOpenCustomDice} />}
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
