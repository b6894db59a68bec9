import { useEffect, useRef, useState, type RefObject } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { AppText, Button, ScrollCueFrame } from '@/components';
import { isPoolFull } from '@/core';
import { usePoolState } from '@/data';
import { MIN_TOUCH_SIZE, useLayoutMode } from '@/theme';

import { findGrownGroupIndex } from '../logic/findGrownGroupIndex';
import { GroupChip } from './GroupChip';

const CHIP_GAP = 8;
const REMOVAL_PAUSE_MS = 400;

/** True briefly after a removal, when a repeated tap would hit the chip that took its position. */
function useRemovalPause(groupCount: number): boolean {
  const [settledCount, setSettledCount] = useState(groupCount);
  if (groupCount > settledCount) setSettledCount(groupCount);
  const isPaused = groupCount < settledCount;
  useEffect(() => {
    if (!isPaused) return;
    const timeoutId = setTimeout(() => setSettledCount(groupCount), REMOVAL_PAUSE_MS);
    return () => clearTimeout(timeoutId);
  }, [groupCount, isPaused]);
  return isPaused;
}

interface PoolStripProps {
  onEditGroup: (groupIndex: number) => void;
  onEditRepeat: () => void;
}

interface ChipListProps extends PoolStripProps {
  scrollProps: ScrollViewProps;
  width: number;
  height: number;
  scrollRef: RefObject<ScrollView | null>;
}

function ChipList({
  onEditGroup,
  onEditRepeat,
  scrollProps,
  width,
  height,
  scrollRef,
}: ChipListProps) {
  const groups = usePoolState(({ pool }) => pool.groups);
  const repeatCount = usePoolState(({ pool }) => pool.repeatCount);
  const isFull = usePoolState(({ pool }) => isPoolFull(pool));
  const isInputPaused = useRemovalPause(groups.length);
  const chipRefs = useRef<(View | null)[]>([]);
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);
  const previousGroups = useRef(groups);

  // Scrolls the least distance that shows the whole chip of a die that was just added.
  useEffect(() => {
    const groupIndex = findGrownGroupIndex(previousGroups.current, groups);
    previousGroups.current = groups;
    if (groupIndex < 0 || !contentRef.current) return;
    chipRefs.current[groupIndex]?.measureLayout(contentRef.current, (left, _top, chipWidth) => {
      const x = Math.min(left, Math.max(scrollOffset.current, left + chipWidth - width));
      scrollRef.current?.scrollTo({ x });
    });
  }, [groups, width, scrollRef]);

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
        style={[styles.chips, { height }, isInputPaused && styles.paused]}
      >
        {repeatCount !== undefined && (
          <Button
            variant="accent"
            icon="repeat"
            label={`${repeatCount}×`}
            aria-label={`Repeat ${repeatCount}×`}
            onPress={onEditRepeat}
          />
        )}
        {groups.map((group, groupIndex) => (
          <GroupChip
            key={groupIndex}
            ref={(view) => {
              chipRefs.current[groupIndex] = view;
            }}
            group={group}
            groupIndex={groupIndex}
            canIncrease={!isFull}
            onEdit={onEditGroup}
          />
        ))}
      </View>
    </ScrollView>
  );
}

export function PoolStrip(props: PoolStripProps) {
  const scrollRef = useRef<ScrollView>(null);
  const isEmpty = usePoolState(({ pool }) => pool.groups.length === 0);
  const { fontScale } = useLayoutMode();
  const height = Math.max(MIN_TOUCH_SIZE, 36 * fontScale);
  if (isEmpty) {
    return (
      <View style={[styles.empty, { height }]}>
        <AppText color="textSecondary" maxFontSizeMultiplier={1.6}>
          Add dice to start a pool
        </AppText>
      </View>
    );
  }
  return (
    <ScrollCueFrame onScrollRequest={(x) => scrollRef.current?.scrollTo({ x })}>
      {(scrollProps, width) => (
        <ChipList
          {...props}
          scrollRef={scrollRef}
          scrollProps={scrollProps}
          width={width}
          height={height}
        />
      )}
    </ScrollCueFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: CHIP_GAP },
  paused: { pointerEvents: 'box-only' },
  empty: { alignItems: 'center', justifyContent: 'center' },
});
