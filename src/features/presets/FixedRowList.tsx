import { useEffect, useRef, type RefObject } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

interface FixedRowListProps<Item> extends FlatListProps<Item> {
  listRef: RefObject<FlatList<Item> | null>;
  data: readonly Item[];
  rowHeight: number;
}

/** A `FlatList` with rows of equal height. It scrolls to its end when `data` gains a last item. */
export function FixedRowList<Item extends { id: string }>({
  listRef,
  data,
  rowHeight,
  ...props
}: FixedRowListProps<Item>) {
  const previousDataRef = useRef(data);
  useEffect(() => {
    const lastId = data.at(-1)?.id;
    if (lastId && !previousDataRef.current.some(({ id }) => id === lastId)) {
      listRef.current?.scrollToOffset({ offset: data.length * rowHeight, animated: false });
    }
    previousDataRef.current = data;
  }, [data, listRef, rowHeight]);

  return (
    <FlatList
      ref={listRef}
      data={data}
      getItemLayout={(_, index) => ({ index, length: rowHeight, offset: rowHeight * index })}
      {...props}
    />
  );
}
