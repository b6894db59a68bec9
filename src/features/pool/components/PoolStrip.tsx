import { useDeferredValue, useEffect, useRef, useState, type RefObject } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { AppText, Button, ScrollCueFrame } from '@/components';
import { isPoolFull, listGroupInfo, type Pool } from '@/core';
import { useActions, usePoolState } from '@/data';
import { useLayoutMode } from '@/theme';

import { CONTROL_GAP, getStripHeight } from '../logic/editorMetrics';
import { findIncreasedGroupIndex } from '../logic/findIncreasedGroupIndex';
import { listStripItems } from '../logic/listStripItems';
import { GroupChip } from './GroupChip';
import { PresetTag } from './PresetTag';

const REMOVAL_DEBOUNCE_MS = 400;

/** True briefly after a removal, when a repeated tap would hit the chip that took its position. */
function useRemovalDebounce(groupCount: number): boolean {
  const [debouncedCount, setDebouncedCount] = useState(groupCount);
  if (groupCount > debouncedCount) setDebouncedCount(groupCount);
  const isPending = groupCount < debouncedCount;
  useEffect(() => {
    if (!isPending) return;
    const timeoutId = setTimeout(() => setDebouncedCount(groupCount), REMOVAL_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [groupCount, isPending]);
  return isPending;
}

/** A new chip mounts in the interruptible render that adds its dice to the stage. */
function useDisplayedPool(): Pool {
  const pool = usePoolState((state) => state.pool);
  const deferredPool = useDeferredValue(pool);
  return pool.groups.length > deferredPool.groups.length ? deferredPool : pool;
}

interface PoolStripProps {
  onEditGroup: (groupIndex: number) => void;
  onEditFormula: () => void;
}

interface ChipListProps extends PoolStripProps {
  scrollProps: ScrollViewProps;
  width: number;
  scrollRef: RefObject<ScrollView | null>;
}

function ChipList({ onEditGroup, onEditFormula, scrollProps, width, scrollRef }: ChipListProps) {
  const { stepGroupCount } = useActions();
  const { fontScale } = useLayoutMode();
  const pool = useDisplayedPool();
  const { groups, repeatCount } = pool;
  const groupInfos = listGroupInfo(pool);
  const isInputPaused = useRemovalDebounce(groups.length);
  const chipRefs = useRef<(View | null)[]>([]);
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);
  const previousGroups = useRef(groups);
  const isChipEdit = useRef(false);

  // Scrolls the least distance that shows the whole chip of a die that was just added. A chip's
  // own button never scrolls the strip, which would move that button from under the finger.
  useEffect(() => {
    const groupIndex = isChipEdit.current
      ? -1
      : findIncreasedGroupIndex(previousGroups.current, groups);
    previousGroups.current = groups;
    isChipEdit.current = false;
    if (groupIndex < 0 || !contentRef.current) return;
    chipRefs.current[groupIndex]?.measureLayout(contentRef.current, (left, _top, chipWidth) => {
      const x = Math.min(left, Math.max(scrollOffset.current, left + chipWidth - width));
      scrollRef.current?.scrollTo({ x });
    });
  }, [groups, width, scrollRef]);

  const stepChip = (groupIndex: number, delta: number) => {
    isChipEdit.current = true;
    stepGroupCount(groupIndex, delta);
  };

  return (
    <ScrollView
      {...scrollProps}
      ref={scrollRef}
      onScroll={(event) => {
        scrollOffset.current = event.nativeEvent.contentOffset.x;
        scrollProps.onScroll?.(event);
      }}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[
          styles.chips,
          { height: getStripHeight(fontScale) },
          isInputPaused && styles.paused,
        ]}
      >
        <PresetTag />
        {groups.length === 0 && (
          <AppText color="textSecondary" maxFontSizeMultiplier={1.3} style={styles.placeholder}>
            Add dice to start a pool
          </AppText>
        )}
        {repeatCount !== undefined && (
          <Button
            variant="accent"
            icon="repeat"
            label={`${repeatCount}×`}
            aria-label={`Repeat ${repeatCount}×`}
            onPress={onEditFormula}
          />
        )}
        {listStripItems(pool).map((item, itemIndex) =>
          typeof item === 'string' ? (
            <AppText
              key={`text-${itemIndex}`}
              variant="strong"
              color="accent"
              style={styles.operator}
            >
              {item}
            </AppText>
          ) : (
            <GroupChip
              key={item.groupIndex}
              ref={(view) => {
                chipRefs.current[item.groupIndex] = view;
              }}
              {...item}
              group={groups[item.groupIndex]}
              label={groupInfos[item.groupIndex].label}
              labelIndex={groupInfos[item.groupIndex].labelIndex}
              canIncrease={!isPoolFull(pool)}
              onStep={stepChip}
              onEdit={onEditGroup}
            />
          ),
        )}
      </View>
    </ScrollView>
  );
}

export function PoolStrip(props: PoolStripProps) {
  const scrollRef = useRef<ScrollView>(null);
  const presetId = usePoolState(({ presetTag }) => presetTag?.presetId);
  return (
    // The key resets the scroll offset, so that a newly loaded preset's tag is in view.
    <ScrollCueFrame key={presetId} onScrollRequest={(x) => scrollRef.current?.scrollTo({ x })}>
      {(scrollProps, width) => (
        <ChipList {...props} scrollRef={scrollRef} scrollProps={scrollProps} width={width} />
      )}
    </ScrollCueFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: CONTROL_GAP },
  paused: { pointerEvents: 'box-only' },
  placeholder: { alignSelf: 'center', paddingLeft: 12 },
  operator: { alignSelf: 'center', paddingHorizontal: 4 },
});
