import { useEffect, useRef } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

/** A virtualized list grows in batches, so scrolling continues until its size is stable this long. */
const SETTLE_TIMEOUT_MS = 400;

interface AutoScrollListProps<Item> extends FlatListProps<Item> {
  data: readonly Item[];
  /** The row to scroll to on mount. Unlike `initialScrollIndex`, it needs no fixed row height. */
  initialRowIndex?: number;
}

/** A `FlatList` that scrolls to its end when an item is appended to `data`. */
export function AutoScrollList<Item extends { id: string }>({
  data,
  initialRowIndex,
  ...props
}: AutoScrollListProps<Item>) {
  const listRef = useRef<FlatList<Item>>(null);
  const previousDataRef = useRef(data);
  /** Undefined targets the end of the list. */
  const targetRowIndexRef = useRef(initialRowIndex);
  const deadlineRef = useRef(initialRowIndex === undefined ? 0 : Infinity);

  useEffect(() => {
    const lastId = data.at(-1)?.id;
    if (lastId && !previousDataRef.current.some(({ id }) => id === lastId)) {
      targetRowIndexRef.current = undefined;
      deadlineRef.current = performance.now() + SETTLE_TIMEOUT_MS;
      listRef.current?.scrollToEnd({ animated: false });
    }
    previousDataRef.current = data;
  }, [data]);

  function scrollToTarget(contentHeight: number) {
    const index = targetRowIndexRef.current;
    const rowCount = Math.ceil(previousDataRef.current.length / (props.numColumns ?? 1));
    if (index !== undefined && index < rowCount) {
      listRef.current?.scrollToIndex({ index, animated: false });
    } else {
      listRef.current?.scrollToOffset({ offset: contentHeight, animated: false });
    }
  }

  return (
    <FlatList
      ref={listRef}
      data={data}
      onContentSizeChange={(_width, height) => {
        if (performance.now() > deadlineRef.current) return;
        deadlineRef.current = performance.now() + SETTLE_TIMEOUT_MS;
        // Deferred, because the new rows may report their layout after this event.
        setTimeout(() => scrollToTarget(height));
      }}
      onScrollToIndexFailed={({ index, averageItemLength }) => {
        // The row is not rendered yet. Scrolling towards it grows the content, which retries.
        deadlineRef.current = Infinity;
        listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
      }}
      {...props}
    />
  );
}
