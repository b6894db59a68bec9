import { useEffect, useRef } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

/** A virtualized list grows in batches, so scrolling continues until its size is stable this long. */
const SETTLE_TIMEOUT_MS = 400;

interface AutoScrollListProps<Item> extends FlatListProps<Item> {
  data: readonly Item[];
}

/** A `FlatList` that scrolls to its end when an item is appended to `data`. */
export function AutoScrollList<Item extends { id: string }>({
  data,
  ...props
}: AutoScrollListProps<Item>) {
  const listRef = useRef<FlatList<Item>>(null);
  const previousDataRef = useRef(data);
  const deadlineRef = useRef(0);

  useEffect(() => {
    const lastId = data.at(-1)?.id;
    if (lastId && !previousDataRef.current.some(({ id }) => id === lastId)) {
      deadlineRef.current = performance.now() + SETTLE_TIMEOUT_MS;
      listRef.current?.scrollToEnd({ animated: false });
    }
    previousDataRef.current = data;
  }, [data]);

  return (
    <FlatList
      ref={listRef}
      data={data}
      onContentSizeChange={(_width, height) => {
        if (performance.now() > deadlineRef.current) return;
        deadlineRef.current = performance.now() + SETTLE_TIMEOUT_MS;
        listRef.current?.scrollToOffset({ offset: height, animated: false });
      }}
      {...props}
    />
  );
}
